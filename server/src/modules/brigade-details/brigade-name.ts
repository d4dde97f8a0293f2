import { eq } from 'drizzle-orm';
import { type Executor, requireRow } from '../../database/client.ts';
import { brigades } from '../brigades/tables.ts';

export async function getBrigadeName(executor: Executor, brigadeId: string) {
  const rows = await executor
    .select({ name: brigades.name })
    .from(brigades)
    .where(eq(brigades.id, brigadeId));
  return requireRow(rows, 'Brigade').name;
}
