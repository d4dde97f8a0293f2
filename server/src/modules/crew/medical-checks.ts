import { and, desc, eq } from 'drizzle-orm';
import { type Executor, requireRow } from '../../database/client.ts';
import { ApiError } from '../../lib/errors.ts';
import { checkRowLimit } from '../../lib/row-limit.ts';
import { getExpiry } from './expiry.ts';
import type { RecordOwner } from './members.ts';
import type { MedicalCheckFields } from './record-schemas.ts';
import { medicalChecks } from './tables.ts';

const MAX_MEDICAL_CHECK_COUNT = 100;

function matchOwner({ brigadeId, userId }: RecordOwner) {
  return and(eq(medicalChecks.brigadeId, brigadeId), eq(medicalChecks.userId, userId));
}

function matchCheck(owner: RecordOwner, checkId: string) {
  return and(matchOwner(owner), eq(medicalChecks.id, checkId));
}

/** The latest examination comes first. It replaces earlier ones, even if it expires sooner. */
const LATEST_CHECK_FIRST = [desc(medicalChecks.date), desc(medicalChecks.validUntil)];

export async function listMedicalChecks(executor: Executor, owner: RecordOwner, today: string) {
  const rows = await executor
    .select()
    .from(medicalChecks)
    .where(matchOwner(owner))
    .orderBy(...LATEST_CHECK_FIRST);
  return rows.map((row, index) => ({
    ...row,
    ...getExpiry(row.validUntil, today),
    isCurrent: index === 0,
  }));
}

/** Returns each user's current medical check in the brigade. */
export function listCurrentMedicalChecks(executor: Executor, brigadeId: string) {
  return executor
    .selectDistinctOn([medicalChecks.userId])
    .from(medicalChecks)
    .where(eq(medicalChecks.brigadeId, brigadeId))
    .orderBy(medicalChecks.userId, ...LATEST_CHECK_FIRST);
}

function checkDate(fields: MedicalCheckFields, today: string) {
  if (fields.date > today) {
    throw new ApiError(422, 'MEDICAL_CHECK_IN_FUTURE', 'date must not be after today.');
  }
}

export async function createMedicalCheck(
  executor: Executor,
  owner: RecordOwner,
  fields: MedicalCheckFields,
  today: string,
) {
  checkDate(fields, today);
  const checkCount = await executor.$count(medicalChecks, matchOwner(owner));
  checkRowLimit('medical checks', checkCount, MAX_MEDICAL_CHECK_COUNT);
  const rows = await executor
    .insert(medicalChecks)
    .values({ ...fields, brigadeId: owner.brigadeId, userId: owner.userId })
    .returning();
  return requireRow(rows, 'Medical check');
}

export async function updateMedicalCheck(
  executor: Executor,
  owner: RecordOwner,
  { id, ...fields }: MedicalCheckFields & { id: string },
  today: string,
) {
  checkDate(fields, today);
  const condition = matchCheck(owner, id);
  const rows = await executor.select().from(medicalChecks).where(condition);
  const current = requireRow(rows, 'Medical check');
  const remindedStage = fields.validUntil === current.validUntil ? undefined : null;
  await executor
    .update(medicalChecks)
    .set({ ...fields, remindedStage })
    .where(condition);
}

export async function deleteMedicalCheck(executor: Executor, owner: RecordOwner, checkId: string) {
  const rows = await executor.delete(medicalChecks).where(matchCheck(owner, checkId)).returning();
  requireRow(rows, 'Medical check');
}
