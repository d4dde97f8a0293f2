import { eq } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { functionMarks } from '../marks/tables.ts';
import { CATALOGUE, getTypeKey, getTypeName, removeDuplicateTypes } from './qualification-types.ts';
import { qualifications } from './tables.ts';

/** Returns the catalogue, then the custom types that the brigade's records and marks use. */
export async function listQualificationTypes(executor: Executor, brigadeId: string) {
  const rows = await executor
    .selectDistinct({ type: qualifications.type })
    .from(qualifications)
    .where(eq(qualifications.brigadeId, brigadeId))
    .orderBy(qualifications.type);
  const marks = await executor
    .select()
    .from(functionMarks)
    .where(eq(functionMarks.brigadeId, brigadeId))
    .orderBy(functionMarks.createdAt);
  const types = removeDuplicateTypes([
    ...CATALOGUE.map((entry) => entry.type),
    ...marks.flatMap((mark) => mark.requiredQualTypes),
    ...rows.map((row) => row.type),
  ]);
  return types.map((type) => ({
    type,
    name: getTypeName(type),
    validityYears: CATALOGUE.find((entry) => entry.type === type)?.validityYears ?? null,
  }));
}

/** Returns a function that maps a type to the spelling that the brigade already uses, if any. */
export async function loadTypeResolver(executor: Executor, brigadeId: string) {
  const knownTypes = (await listQualificationTypes(executor, brigadeId)).map(({ type }) => type);
  return (type: string) =>
    knownTypes.find((known) => getTypeKey(known) === getTypeKey(type)) ?? type;
}
