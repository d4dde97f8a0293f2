import { and, eq } from 'drizzle-orm';
import { type Executor, requireRow } from '../../database/client.ts';
import { ApiError } from '../../lib/errors.ts';
import { checkRowLimit } from '../../lib/row-limit.ts';
import { releaseMedia } from '../media/cleanup.ts';
import { requireOwnMedia } from '../media/media.ts';
import { media } from '../media/tables.ts';
import { memberships } from '../memberships/tables.ts';
import { loadTypeResolver } from './brigade-qualification-types.ts';
import { getExpiry } from './expiry.ts';
import type { RecordOwner } from './members.ts';
import { getTypeKey, getTypeName } from './qualification-types.ts';
import type { QualificationFields } from './record-schemas.ts';
import { qualifications } from './tables.ts';

const MAX_QUALIFICATION_COUNT = 50;

function matchOwner({ brigadeId, userId }: RecordOwner) {
  return and(eq(qualifications.brigadeId, brigadeId), eq(qualifications.userId, userId));
}

export async function listQualifications(executor: Executor, owner: RecordOwner, today: string) {
  const rows = await executor
    .select({
      id: qualifications.id,
      type: qualifications.type,
      validUntil: qualifications.validUntil,
      document: { id: media.id, mimeType: media.mimeType },
    })
    .from(qualifications)
    .leftJoin(media, eq(media.id, qualifications.documentId))
    .where(matchOwner(owner))
    .orderBy(qualifications.createdAt, qualifications.type);
  return rows.map((row) => ({
    ...row,
    ...getExpiry(row.validUntil, today),
    name: getTypeName(row.type),
  }));
}

/** The lock on the membership keeps parallel requests from adding the same type twice. */
async function lockQualifications(transaction: Executor, owner: RecordOwner) {
  await transaction
    .select({ id: memberships.id })
    .from(memberships)
    .where(and(eq(memberships.brigadeId, owner.brigadeId), eq(memberships.userId, owner.userId)))
    .for('no key update');
  return transaction.select().from(qualifications).where(matchOwner(owner));
}

function checkTypeIsNew(others: { type: string }[], type: string) {
  if (others.some((other) => getTypeKey(other.type) === getTypeKey(type))) {
    throw new ApiError(409, 'QUALIFICATION_EXISTS', 'The member already has this type.');
  }
}

export function createQualification(
  executor: Executor,
  owner: RecordOwner,
  fields: QualificationFields,
  editorId: string,
) {
  return executor.transaction(async (transaction) => {
    const existing = await lockQualifications(transaction, owner);
    checkRowLimit('qualifications', existing.length, MAX_QUALIFICATION_COUNT);
    checkTypeIsNew(existing, fields.type);
    const mediaId = fields.documentId;
    if (mediaId)
      await requireOwnMedia(transaction, { mediaId, userId: editorId, kind: 'document' });
    const resolveType = await loadTypeResolver(transaction, owner.brigadeId);
    const rows = await transaction
      .insert(qualifications)
      .values({
        ...fields,
        type: resolveType(fields.type),
        brigadeId: owner.brigadeId,
        userId: owner.userId,
      })
      .returning();
    return requireRow(rows, 'Qualification');
  });
}

export function updateQualification(
  executor: Executor,
  owner: RecordOwner,
  { id, ...fields }: QualificationFields & { id: string },
  editorId: string,
) {
  return executor.transaction(async (transaction) => {
    const existing = await lockQualifications(transaction, owner);
    const current = requireRow(
      existing.filter((row) => row.id === id),
      'Qualification',
    );
    const others = existing.filter((row) => row !== current);
    checkTypeIsNew(others, fields.type);
    const mediaId = fields.documentId;
    if (mediaId && mediaId !== current.documentId) {
      await requireOwnMedia(transaction, { mediaId, userId: editorId, kind: 'document' });
    }
    const remindedStage = fields.validUntil === current.validUntil ? undefined : null;
    const resolveType = await loadTypeResolver(transaction, owner.brigadeId);
    await transaction
      .update(qualifications)
      .set({ ...fields, type: resolveType(fields.type), remindedStage })
      .where(eq(qualifications.id, id));
    await releaseMedia(transaction, current.documentId);
  });
}

export function deleteQualification(executor: Executor, owner: RecordOwner, id: string) {
  return executor.transaction(async (transaction) => {
    const rows = await transaction
      .delete(qualifications)
      .where(and(matchOwner(owner), eq(qualifications.id, id)))
      .returning();
    await releaseMedia(transaction, requireRow(rows, 'Qualification').documentId);
  });
}

export async function getDocument(executor: Executor, owner: RecordOwner, qualificationId: string) {
  const rows = await executor
    .select({ id: media.id, mimeType: media.mimeType })
    .from(qualifications)
    .innerJoin(media, eq(media.id, qualifications.documentId))
    .where(and(matchOwner(owner), eq(qualifications.id, qualificationId)));
  return requireRow(rows, 'Document');
}
