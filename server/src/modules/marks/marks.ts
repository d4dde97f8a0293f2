import { and, arrayContains, eq, sql } from 'drizzle-orm';
import { type Executor, requireRow } from '../../database/client.ts';
import { defineStatement } from '../../database/prepared.ts';
import { ApiError, getErrorCode, NotFoundError } from '../../lib/errors.ts';
import { checkRowLimit } from '../../lib/row-limit.ts';
import { loadTypeResolver } from '../crew/brigade-qualification-types.ts';
import { type MemberKey, requireMember } from '../crew/members.ts';
import { getTypeName } from '../crew/qualification-types.ts';
import { memberships } from '../memberships/tables.ts';
import { type MarkFields, MAX_MARK_COUNT } from './schemas.ts';
import { type FunctionMark, functionMarks } from './tables.ts';

const UNIQUE_VIOLATION = '23505';

interface MarkKey {
  brigadeId: string;
  markId: string;
}

function matchMark({ brigadeId, markId }: MarkKey) {
  return and(eq(functionMarks.brigadeId, brigadeId), eq(functionMarks.id, markId));
}

function addTypeNames(mark: FunctionMark) {
  return { ...mark, requiredQualNames: mark.requiredQualTypes.map(getTypeName) };
}

function rejectDuplicateLabel(error: unknown): never {
  if (getErrorCode(error) !== UNIQUE_VIOLATION) throw error;
  throw new ApiError(409, 'MARK_LABEL_TAKEN', 'The brigade already has a mark with this label.');
}

async function resolveRequiredTypes(executor: Executor, brigadeId: string, fields: MarkFields) {
  const resolveType = await loadTypeResolver(executor, brigadeId);
  return { ...fields, requiredQualTypes: fields.requiredQualTypes.map(resolveType) };
}

const marksStatement = defineStatement('list_marks', (executor) =>
  executor
    .select()
    .from(functionMarks)
    .where(eq(functionMarks.brigadeId, sql.placeholder('brigadeId')))
    .orderBy(functionMarks.createdAt, functionMarks.label),
);

export async function listMarks(executor: Executor, brigadeId: string) {
  const rows = await marksStatement(executor).execute({ brigadeId });
  return rows.map(addTypeNames);
}

export async function createMark(executor: Executor, brigadeId: string, fields: MarkFields) {
  const markCount = await executor.$count(functionMarks, eq(functionMarks.brigadeId, brigadeId));
  checkRowLimit('marks', markCount, MAX_MARK_COUNT);
  const values = await resolveRequiredTypes(executor, brigadeId, fields);
  const rows = await executor
    .insert(functionMarks)
    .values({ ...values, brigadeId })
    .returning()
    .catch(rejectDuplicateLabel);
  return addTypeNames(requireRow(rows, 'Mark'));
}

export async function updateMark(executor: Executor, key: MarkKey, fields: MarkFields) {
  const values = await resolveRequiredTypes(executor, key.brigadeId, fields);
  const rows = await executor
    .update(functionMarks)
    .set(values)
    .where(matchMark(key))
    .returning()
    .catch(rejectDuplicateLabel);
  return addTypeNames(requireRow(rows, 'Mark'));
}

export function deleteMark(executor: Executor, key: MarkKey) {
  return executor.transaction(async (transaction) => {
    requireRow(await transaction.delete(functionMarks).where(matchMark(key)).returning(), 'Mark');
    await transaction
      .update(memberships)
      .set({ markIds: sql`array_remove(${memberships.markIds}, ${key.markId})` })
      .where(
        and(
          eq(memberships.brigadeId, key.brigadeId),
          arrayContains(memberships.markIds, [key.markId]),
        ),
      );
  });
}

export async function assignMarks(executor: Executor, key: MemberKey, markIds: string[]) {
  const member = await requireMember(executor, key);
  const brigadeMarkIds = (await listMarks(executor, key.brigadeId)).map((mark) => mark.id);
  if (markIds.some((markId) => !brigadeMarkIds.includes(markId))) throw new NotFoundError('Mark');
  await executor
    .update(memberships)
    .set({ markIds: [...new Set(markIds)] })
    .where(eq(memberships.id, member.membershipId));
}
