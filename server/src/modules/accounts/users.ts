import { type Executor, requireRow } from '../../database/client.ts';
import type { Language } from '../../lib/language.ts';
import { users } from './tables.ts';

export async function findOrCreateUser(executor: Executor, email: string, language?: Language) {
  const rows = await executor
    .insert(users)
    .values({ email, language })
    .onConflictDoUpdate({ target: users.email, set: { email, language } })
    .returning();
  return requireRow(rows, 'User');
}
