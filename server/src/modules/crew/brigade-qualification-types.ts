import { eq } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { listMarks } from '../marks/marks.ts';
import { CATALOGUE, getTypeName, removeDuplicateTypes } from './qualification-types.ts';
import { qualifications } from './tables.ts';

/** Returns the catalogue, then the custom types that the brigade's records and marks use. */
export async function listQualificationTypes(executor: Executor, brigadeId: string) {
  const rows = await executor
    .selectDistinct({ type: qualifications.type })
    .from(qualifications)
    .where(eq(qualifications.brigadeId, brigadeId))
    .orderBy(qualifications.type);
  const marks = await listMarks(executor, brigadeId);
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
