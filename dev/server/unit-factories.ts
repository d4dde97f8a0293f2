import type { Executor } from '../../server/src/database/client.ts';
import type { RecordOwner } from '../../server/src/modules/crew/members.ts';
import { qualifications } from '../../server/src/modules/crew/tables.ts';

/** The qualifications that make a member a qualified driver. */
export const DRIVER_TYPES = ['driver C', 'emergency vehicle permit'];

export async function addQualifications(
  executor: Executor,
  { userId, brigadeId }: RecordOwner,
  types: string[],
  validUntil: string | null = null,
) {
  await executor
    .insert(qualifications)
    .values(types.map((type) => ({ userId, brigadeId, type, validUntil })));
}
