import { drizzle } from 'drizzle-orm/node-postgres';
import type { PoolClient } from 'pg';
import type { Database, Executor } from './client.ts';

const executorsByClient = new WeakMap<PoolClient, Executor>();

/**
 * Like `database.transaction`, but `task` gets the same executor whenever it gets the same
 * connection, so the statements of `defineStatement` are not built again for each transaction.
 */
export async function runTransaction<Result>(
  database: Database,
  task: (transaction: Executor) => Promise<Result>,
) {
  const client = await database.$client.connect();
  const executor = executorsByClient.get(client) ?? drizzle({ client, casing: 'snake_case' });
  executorsByClient.set(client, executor);
  try {
    return await executor.transaction(() => task(executor));
  } finally {
    client.release();
  }
}
