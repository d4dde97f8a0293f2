import type { FastifyInstance } from 'fastify';
import type { ActiveMembership } from '../memberships/active-membership.ts';
import { loadCapabilityData } from './capabilities.ts';
import { getExpiry } from './expiry.ts';
import { listCurrentMedicalChecks } from './medical-checks.ts';
import { canReadPrivateRecords, listMembers } from './members.ts';
import { CATALOGUE, getTypeName } from './qualification-types.ts';

interface ExpiringRecord {
  validUntil: string | null;
}

/** Returns the types in use, the catalogue's first, and each member's expiry for each of them. */
export async function getExpiryMatrix(app: FastifyInstance, viewer: ActiveMembership) {
  const { database, clock } = app;
  const [members, { qualificationsByUserId, today }, medicalChecks] = await Promise.all([
    listMembers(database, viewer.brigadeId),
    loadCapabilityData(database, viewer.brigadeId, clock.now()),
    listCurrentMedicalChecks(database, viewer.brigadeId),
  ]);
  const listQualifications = (userId: string) => qualificationsByUserId.get(userId) ?? [];
  const toExpiry = (record?: ExpiringRecord) =>
    record ? { validUntil: record.validUntil, ...getExpiry(record.validUntil, today) } : null;

  const usedTypes = members.flatMap(({ userId }) =>
    listQualifications(userId).map(({ type }) => type),
  );
  const catalogueTypes = CATALOGUE.map(({ type }) => type).filter((type) =>
    usedTypes.includes(type),
  );
  const types = [...new Set([...catalogueTypes, ...usedTypes.toSorted()])];

  return {
    types: types.map((type) => ({ type, name: getTypeName(type) })),
    members: members.map(({ membershipId, userId }) => ({
      membershipId,
      qualifications: types.map((type) =>
        toExpiry(listQualifications(userId).find((row) => row.type === type)),
      ),
      medicalCheck: canReadPrivateRecords(viewer, userId)
        ? toExpiry(medicalChecks.find((check) => check.userId === userId))
        : null,
    })),
  };
}
