import { eq } from 'drizzle-orm';
import type { Executor } from '../../../database/client.ts';
import type { PayRates } from '../schemas.ts';
import { payRates } from '../tables.ts';

export async function findPayRates(executor: Executor, brigadeId: string) {
  const [rates] = await executor.select().from(payRates).where(eq(payRates.brigadeId, brigadeId));
  return rates;
}

export async function savePayRates(executor: Executor, brigadeId: string, rates: PayRates) {
  await executor
    .insert(payRates)
    .values({ brigadeId, ...rates })
    .onConflictDoUpdate({ target: payRates.brigadeId, set: rates });
}
