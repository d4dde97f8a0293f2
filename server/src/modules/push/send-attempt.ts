import { inArray } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import type { Executor } from '../../database/client.ts';
import { listDevices } from './devices.ts';
import type { SendOutcome } from './push-gateway.ts';
import { type Device, devices, type PushJob } from './tables.ts';

export interface PushResult {
  /** `sentDeviceIds` includes the devices that this attempt reached. */
  job: PushJob;
  status: 'sent' | 'failed' | 'noDevice';
  shouldRetry: boolean;
  /** No earlier attempt had reached a device, and this one has. */
  isFirstSuccess: boolean;
}

interface DeviceResult {
  deviceId: string;
  outcome: SendOutcome;
  relayError?: unknown;
}

async function sendToDevice(app: FastifyInstance, job: PushJob, device: Device) {
  const { userId, tag, title, message, data, expiresAt } = job;
  const result: DeviceResult = { deviceId: device.id, outcome: 'failed' };
  try {
    const payload = { tag, title, message, data, expiresAt, device };
    return { ...result, outcome: await app.pushGateway.send(userId, payload) };
  } catch (relayError) {
    return { ...result, relayError };
  }
}

function isTargetDevice(job: PushJob, device: Device) {
  if (device.userId !== job.userId || job.sentDeviceIds.includes(device.id)) return false;
  return job.deviceId === null || job.deviceId === device.id;
}

function listDeviceIds(deviceResults: DeviceResult[], outcome: SendOutcome) {
  return deviceResults.filter((result) => result.outcome === outcome).map((row) => row.deviceId);
}

async function sendJob(app: FastifyInstance, job: PushJob, candidateDevices: Device[]) {
  const targets = candidateDevices.filter((device) => isTargetDevice(job, device));
  const isExpired = job.expiresAt <= app.clock.now();
  const deviceResults = isExpired
    ? []
    : await Promise.all(targets.map((device) => sendToDevice(app, job, device)));

  const sentDeviceIds = [...job.sentDeviceIds, ...listDeviceIds(deviceResults, 'sent')];
  const unsentStatus = targets.length > 0 ? 'failed' : 'noDevice';
  const result: PushResult = {
    job: { ...job, sentDeviceIds },
    status: sentDeviceIds.length > 0 ? 'sent' : unsentStatus,
    shouldRetry: listDeviceIds(deviceResults, 'failed').length > 0,
    isFirstSuccess: job.sentDeviceIds.length === 0 && sentDeviceIds.length > 0,
  };
  return { result, deviceResults };
}

/** Sends the jobs to their users' current devices, and deletes the devices with dead tokens. */
export async function attemptJobs(app: FastifyInstance, database: Executor, jobs: PushJob[]) {
  const userIds = jobs.map((job) => job.userId);
  const candidateDevices = await listDevices(database, userIds);
  const attempts = await Promise.all(jobs.map((job) => sendJob(app, job, candidateDevices)));

  const deviceResults = attempts.flatMap((attempt) => attempt.deviceResults);
  const deadDeviceIds = listDeviceIds(deviceResults, 'deadToken');
  const deadTokens = candidateDevices
    .filter((device) => deadDeviceIds.includes(device.id))
    .map((device) => device.token);
  if (deadTokens.length > 0) {
    await database.delete(devices).where(inArray(devices.token, deadTokens));
  }
  return {
    results: attempts.map((attempt) => attempt.result),
    wasRelayCalled: deviceResults.length > 0,
    relayError: deviceResults.find((result) => result.relayError)?.relayError,
  };
}
