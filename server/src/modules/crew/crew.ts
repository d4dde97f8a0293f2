import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { requireRow } from '../../database/client.ts';
import { compareDisplayNames } from '../accounts/display-names.ts';
import { photos } from '../brigade-details/tables.ts';
import type { ActiveMembership } from '../memberships/active-membership.ts';
import { getCurrentUnavailability } from '../memberships/availability.ts';
import { getRingStatuses } from '../push/devices.ts';
import {
  type CapabilityData,
  getCapabilities,
  listUnassignedMarks,
  loadCapabilityData,
} from './capabilities.ts';
import { type ExpiryStatus, getExpiryStatus } from './expiry.ts';
import { listCurrentMedicalChecks, listMedicalChecks } from './medical-checks.ts';
import { canReadPrivateRecords, listMembers } from './members.ts';
import { listQualifications } from './qualifications.ts';

function getWorstQualificationStatus(userId: string, data: CapabilityData): ExpiryStatus {
  const statuses = (data.qualificationsByUserId.get(userId) ?? []).map(({ validUntil }) =>
    getExpiryStatus(validUntil, data.today),
  );
  if (statuses.includes('expired')) return 'expired';
  return statuses.includes('expiring') ? 'expiring' : 'valid';
}

async function loadCrew(app: FastifyInstance, viewer: ActiveMembership, membershipId?: string) {
  const { database } = app;
  const now = app.clock.now();
  const [rows, data, currentChecks] = await Promise.all([
    listMembers(database, viewer.brigadeId, membershipId),
    loadCapabilityData(database, viewer.brigadeId, now),
    listCurrentMedicalChecks(database, viewer.brigadeId),
  ]);
  const userIds = rows.map((row) => row.userId);
  const ringStatuses = await getRingStatuses(database, userIds);
  const medicalStatuses = new Map(
    currentChecks.map((check) => [check.userId, getExpiryStatus(check.validUntil, data.today)]),
  );
  const members = rows.map((row) => ({
    ...row,
    ...getCapabilities(row, data),
    unavailableUntil: getCurrentUnavailability(row.unavailableUntil, now),
    qualificationStatus: getWorstQualificationStatus(row.userId, data),
    medicalStatus: canReadPrivateRecords(viewer, row.userId)
      ? (medicalStatuses.get(row.userId) ?? ('missing' as const))
      : null,
    ringStatus: canReadPrivateRecords(viewer, row.userId)
      ? (ringStatuses.get(row.userId) ?? null)
      : null,
  }));
  return { members, data };
}

export async function listCrew(app: FastifyInstance, viewer: ActiveMembership) {
  const { members } = await loadCrew(app, viewer);
  return members.sort(compareDisplayNames);
}

export async function getMemberDetails(
  app: FastifyInstance,
  viewer: ActiveMembership,
  membershipId: string,
) {
  const { members, data } = await loadCrew(app, viewer, membershipId);
  const row = requireRow(members, 'Member');
  const member = { ...row, unassignedMarks: listUnassignedMarks(row, data) };
  const qualifications = await listQualifications(app.database, member, data.today);
  if (canReadPrivateRecords(viewer, member.userId)) {
    const medicalChecks = await listMedicalChecks(app.database, member, data.today);
    return { ...member, qualifications, medicalChecks };
  }
  return {
    ...member,
    qualifications: qualifications.map((qualification) => ({ ...qualification, document: null })),
    medicalChecks: null,
  };
}

export async function getUnitSummary(app: FastifyInstance, viewer: ActiveMembership) {
  const { members, data } = await loadCrew(app, viewer);
  const available = members.filter((member) => member.unavailableUntil === null);
  const countMedicalChecks = (status: ExpiryStatus) =>
    members.filter((member) => member.medicalStatus === status).length;
  return {
    memberCount: members.length,
    availableCount: available.length,
    availableDriverCount: available.filter((member) => member.isQualifiedDriver).length,
    availableCommanderCount: available.filter((member) => member.canCommand).length,
    unreachableCount: available.filter(({ ringStatus }) => ringStatus && ringStatus !== 'ok')
      .length,
    expiringMedicalCheckCount: countMedicalChecks('expiring'),
    expiredMedicalCheckCount: countMedicalChecks('expired'),
    vehicleNames: data.vehicles.map((vehicle) => vehicle.name),
    markLabels: data.marks.map((mark) => mark.label),
    photoCount: await app.database.$count(photos, eq(photos.brigadeId, viewer.brigadeId)),
  };
}
