import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import { NotFoundError } from '../lib/errors.ts';

/** The pool connects on first use. Close it with `database.$client.end()`. */
export function createDatabase(connectionString: string, poolOptions: pg.PoolConfig = {}) {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 5000, ...poolOptions });
  // A dropped connection fails its pending query and the pool replaces it. The same error is
  // also emitted as an event, which would end the process if it had no listener.
  const ignoreConnectionError = () => undefined;
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return drizzle({ client: pool, casing: 'snake_case' });
}

export type Database = ReturnType<typeof createDatabase>;

/** The database or an open transaction. */
export type Executor = PgDatabase<NodePgQueryResultHKT, Record<string, never>>;

/** Returns the first row, or refuses the request with 404. */
export function requireRow<Row>(rows: Row[], resourceName: string): Row {
  const [row] = rows;
  if (row === undefined) throw new NotFoundError(resourceName);
  return row;
}
