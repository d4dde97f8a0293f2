import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { defineStatement } from '../../database/prepared.ts';
import { getWarsawDate } from '../../lib/time.ts';
import { evaluateMark } from '../marks/applicability.ts';
import { listMarks } from '../marks/marks.ts';
import { listVehicles } from '../vehicles/vehicles.ts';
import { isValidOn } from './expiry.ts';
import { listMembers, type Member } from './members.ts';
import { qualifications } from './tables.ts';

const COMMAND_TYPES = ['commander', 'chief'];

const qualificationsStatement = defineStatement('list_held_qualifications', (executor) => {
  const { userId, type, validUntil, brigadeId } = qualifications;
  return executor
    .select({ userId, type, validUntil })
    .from(qualifications)
    .where(eq(brigadeId, sql.placeholder('brigadeId')));
});

/** Loads what `getCapabilities` needs for every member of the brigade. */
export async function loadCapabilityData(executor: Executor, brigadeId: string, now: Date) {
  const marks = await listMarks(executor, brigadeId);
  const vehicles = await listVehicles(executor, brigadeId);
  const qualificationRows = await qualificationsStatement(executor).execute({ brigadeId });
  const qualificationsByUserId = new Map<string, typeof qualificationRows>();
  for (const row of qualificationRows) {
    const userRows = qualificationsByUserId.get(row.userId) ?? [];
    qualificationsByUserId.set(row.userId, [...userRows, row]);
  }
  // Any vehicle may be the one that leaves, so licence B suffices only if it covers all of them.
  const hasOnlyLightVehicles =
    vehicles.length > 0 && vehicles.every((vehicle) => vehicle.licenceCategory === 'B');
  const licenceTypes = hasOnlyLightVehicles ? ['driver B', 'driver C'] : ['driver C'];
  return { today: getWarsawDate(now), marks, vehicles, licenceTypes, qualificationsByUserId };
}

export type CapabilityData = Awaited<ReturnType<typeof loadCapabilityData>>;

export function getCapabilities(member: Member, data: CapabilityData) {
  const ownQualifications = data.qualificationsByUserId.get(member.userId) ?? [];
  const validTypes = ownQualifications
    .filter(({ validUntil }) => isValidOn(validUntil, data.today))
    .map(({ type }) => type);
  const hasAnyType = (types: string[]) => types.some((type) => validTypes.includes(type));
  return {
    marks: data.marks
      .filter((mark) => member.markIds.includes(mark.id))
      .map((mark) => evaluateMark(mark, ownQualifications, data.today)),
    isQualifiedDriver: hasAnyType(data.licenceTypes) && hasAnyType(['emergency vehicle permit']),
    canCommand: hasAnyType(COMMAND_TYPES) || member.roles.includes('commander'),
  };
}

export function listUnassignedMarks(member: Member, data: CapabilityData) {
  const ownQualifications = data.qualificationsByUserId.get(member.userId) ?? [];
  return data.marks
    .filter((mark) => !member.markIds.includes(mark.id))
    .map((mark) => evaluateMark(mark, ownQualifications, data.today));
}

interface CrewCapabilities {
  /** The assigned marks that apply today. */
  marks: { id: string; label: string; color: string }[];
  isQualifiedDriver: boolean;
  canCommand: boolean;
}

/** Returns the capabilities of the brigade's active members by user id, in four queries. */
export async function listCrewCapabilities(executor: Executor, brigadeId: string, now: Date) {
  const data = await loadCapabilityData(executor, brigadeId, now);
  const capabilitiesByUserId = new Map<string, CrewCapabilities>();
  for (const member of await listMembers(executor, brigadeId)) {
    const capabilities = getCapabilities(member, data);
    const marks = capabilities.marks
      .filter((mark) => mark.applies)
      .map(({ id, label, color }) => ({ id, label, color }));
    capabilitiesByUserId.set(member.userId, { ...capabilities, marks });
  }
  return capabilitiesByUserId;
}
