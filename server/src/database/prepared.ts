import { getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { createBatcher } from '../lib/batcher.ts';
import type { Executor } from './client.ts';

function cacheByExecutor<Value>(createValue: (executor: Executor) => Value) {
  const values = new WeakMap<Executor, Value>();
  return (executor: Executor) => {
    const value = values.get(executor) ?? createValue(executor);
    values.set(executor, value);
    return value;
  };
}

/**
 * Returns a function that gives an executor's prepared statement. Drizzle takes longer to build
 * a query than PostgreSQL takes to run it, so queries on the alarm path are built only once.
 * `name` must be unique in the server.
 */
export function defineStatement<Statement>(
  name: string,
  buildQuery: (executor: Executor) => { prepare(name: string): Statement },
) {
  return cacheByExecutor((executor) => buildQuery(executor).prepare(name));
}

/** Returns a lookup of one key. Concurrent lookups share one call of `findAll`; nothing is cached. */
export function defineBatchedLookup<Key, Value>(
  findAll: (executor: Executor, keys: readonly Key[]) => Promise<Value[]>,
) {
  const getBatcher = cacheByExecutor((executor) =>
    createBatcher<Key, Value>(0, (keys) => findAll(executor, keys)),
  );
  return (executor: Executor, key: Key) => getBatcher(executor)(key);
}

/** Like `inArray`, for an array that a statement gets as one placeholder. */
export function inPlaceholder(column: PgColumn, placeholderName: string): SQL {
  return sql`${column} = any(${sql.placeholder(placeholderName)})`;
}

/** PostgreSQL refuses JSON with a lone surrogate. UTF-8 encoding replaces it, as for any parameter. */
export function toJsonRows(rows: object[]) {
  return JSON.stringify(rows, (_key, value) =>
    typeof value === 'string' ? Buffer.from(value).toString() : value,
  );
}

/**
 * The source of an insert with any number of rows, which the placeholder `rows` holds as the
 * result of `toJsonRows`. Column defaults do not apply: an absent property is null.
 */
export function selectJsonRows(table: PgTable): SQL {
  const definitions = Object.entries(getTableColumns(table)).map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`select * from json_to_recordset(${sql.placeholder('rows')})
    as json_rows (${sql.join(definitions, sql`, `)})`;
}
