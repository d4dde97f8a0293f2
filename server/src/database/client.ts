import { Socket } from 'node:net';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import { NotFoundError } from '../lib/errors.ts';

type Transaction = Parameters<Parameters<NodePgDatabase['transaction']>[0]>[0];

const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

/**
 * For the pools of the running server. PostgreSQL releases the row locks of an instance whose host
 * has vanished, and the instance discards a connection on which PostgreSQL has gone silent.
 */
export function getPoolTimeouts(timeoutMs = 15_000): pg.PoolConfig {
  const createSocket = () => {
    const socket = new Socket();
    return socket.setTimeout(timeoutMs * 1.25, () => socket.destroy());
  };
  return {
    statement_timeout: timeoutMs,
    idle_in_transaction_session_timeout: timeoutMs,
    stream: createSocket,
  };
}

/**
 * Drizzle does not return a connection to the pool when `begin` fails, so each database restart
 * would shrink the pool permanently. This function acquires and releases the connection itself.
 * A transaction object holds only its connection, so each connection keeps its first one, and
 * with it the statements that `defineStatement` has built.
 */
function createTransactionRunner(pool: pg.Pool): NodePgDatabase['transaction'] {
  const databasesByClient = new WeakMap<pg.PoolClient, NodePgDatabase>();
  const transactionsByClient = new WeakMap<pg.PoolClient, Transaction>();
  return async (callback, config) => {
    const client = await pool.connect();
    const database = databasesByClient.get(client) ?? drizzle({ client, ...DRIZZLE_OPTIONS });
    databasesByClient.set(client, database);
    const runCallback = (newTransaction: Transaction) => {
      const transaction = transactionsByClient.get(client) ?? newTransaction;
      transactionsByClient.set(client, transaction);
      return callback(transaction);
    };
    return database.transaction(runCallback, config).finally(() => client.release());
  };
}

/** The pool connects on first use. Close it with `database.$client.end()`. */
export function createDatabase(connectionString: string, poolOptions: pg.PoolConfig = {}) {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 5000, ...poolOptions });
  // A dropped connection fails its pending query and the pool replaces it. The same error is
  // also emitted as an event, which would end the process if it had no listener.
  const ignoreConnectionError = () => undefined;
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  const database = drizzle({ client: pool, ...DRIZZLE_OPTIONS });
  database.transaction = createTransactionRunner(pool);
  return database;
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
