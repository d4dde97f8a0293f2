import { eq } from 'drizzle-orm';
import { type Executor, requireRow } from '../../database/client.ts';
import { brigades } from '../brigades/tables.ts';
import { listActiveUserIds } from '../memberships/active-membership.ts';
import { listVehicles } from '../vehicles/vehicles.ts';
import { listPhotos } from './photos.ts';

export async function getBrigadeCard(executor: Executor, brigadeId: string) {
  const [rows, adminIds, vehicles, photos] = await Promise.all([
    executor.select().from(brigades).where(eq(brigades.id, brigadeId)),
    listActiveUserIds(executor, brigadeId, 'admin'),
    listVehicles(executor, brigadeId),
    listPhotos(executor, brigadeId),
  ]);
  return { ...requireRow(rows, 'Brigade'), hasAdmin: adminIds.length > 0, vehicles, photos };
}
