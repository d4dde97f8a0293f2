import type { AlarmDetail, AlarmResponse, ResponseChoice } from '@/models/alarm';
import type { ApiSchema } from '@/models/api';

import type { Coordinates } from '@/models/geo';
import { httpClient } from '@/services/httpClient';
import type { QueuedResponse } from '@/services/local/responseQueue';

type HydrantList = { items: ApiSchema<'NearbyHydrant'>[] };

export async function fetchActiveAlarms(): Promise<AlarmDetail[]> {
  return (await httpClient.get<{ items: AlarmDetail[] }>('/alarms/active')).data.items;
}

export async function fetchAlarm(alarmId: string): Promise<AlarmDetail> {
  return (await httpClient.get<AlarmDetail>(`/alarms/${alarmId}`)).data;
}

export async function fetchAlarmHydrants(alarmId: string) {
  return (await httpClient.get<HydrantList>(`/alarms/${alarmId}/hydrants`)).data.items;
}

export async function createAlarm(
  brigadeId: string,
  alarm: ApiSchema<'NewAlarmInput'>,
  idempotencyKey: string,
): Promise<AlarmDetail> {
  const headers = { 'Idempotency-Key': idempotencyKey };
  const path = `/brigades/${brigadeId}/alarms`;
  return (await httpClient.post<AlarmDetail>(path, alarm, { headers })).data;
}

export async function updateAlarm(alarmId: string, changes: ApiSchema<'AlarmChangesInput'>) {
  return (await httpClient.patch<AlarmDetail>(`/alarms/${alarmId}`, changes)).data;
}

export async function assignRoles(alarmId: string, assignment: ApiSchema<'AssignmentInput'>) {
  return (await httpClient.put<AlarmDetail>(`/alarms/${alarmId}/assignment`, assignment)).data;
}

export async function resendAlarmPush(alarmId: string): Promise<AlarmDetail> {
  return (await httpClient.post<AlarmDetail>(`/alarms/${alarmId}/resend`)).data;
}

export async function closeAlarm(alarmId: string): Promise<AlarmDetail> {
  return (await httpClient.post<AlarmDetail>(`/alarms/${alarmId}/close`)).data;
}

/** `sentAt` lets the server correct `respondedAt` for the error of the device's clock. */
export async function sendResponse({ alarmId, ...response }: QueuedResponse) {
  const body = { ...response, sentAt: new Date().toISOString() };
  return (await httpClient.put<AlarmResponse>(`/alarms/${alarmId}/response`, body)).data;
}

export async function sendResponseFor(alarmId: string, userId: string, choice: ResponseChoice) {
  const path = `/alarms/${alarmId}/responses/${userId}`;
  return (await httpClient.put<AlarmResponse>(path, { choice })).data;
}

export async function sendPosition(alarmId: string, position: Coordinates): Promise<void> {
  await httpClient.put(`/alarms/${alarmId}/position`, position);
}

export async function sendPushReceipt(alarmId: string): Promise<void> {
  await httpClient.post(`/alarms/${alarmId}/receipt`);
}

export async function updateAvailability(brigadeId: string, unavailableUntil: string | null) {
  await httpClient.put(`/brigades/${brigadeId}/availability`, { unavailableUntil });
}
