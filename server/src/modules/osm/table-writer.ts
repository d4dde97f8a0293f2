import { once } from 'node:events';
import { finished } from 'node:stream/promises';
import { getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type pg from 'pg';
import copyStreams from 'pg-copy-streams';
import { STAGING_SCHEMA } from './staging.ts';

const COPY_ESCAPES: Record<string, string> = {
  '\\': '\\\\',
  '\t': '\\t',
  '\n': '\\n',
  '\r': '\\r',
};

function formatValue(value: unknown): string {
  if (value === undefined || value === null) return '\\N';
  // jsonb cannot store the NUL character, and neither can text.
  if (typeof value === 'object') return formatValue(JSON.stringify(value, removeNulCharacters));
  if (typeof value !== 'string') return String(value);
  return value.replace(/[\\\t\n\r\0]/g, (character) => COPY_ESCAPES[character] ?? '');
}

function removeNulCharacters(_key: string, value: unknown) {
  return typeof value === 'string' ? value.replaceAll('\0', '') : value;
}

/** Streams rows into the staging copy of a table, on a connection of its own. */
export class TableWriter<Table extends PgTable> {
  rowCount = 0;
  private pendingText = '';
  private readonly properties: string[];
  private connection?: { client: pg.PoolClient; stream: copyStreams.CopyStreamQuery };

  constructor(
    readonly table: Table,
    private readonly pool: pg.Pool,
  ) {
    const columns = Object.entries(getTableColumns(table));
    this.properties = columns.filter(([, column]) => !column.generated).map(([name]) => name);
  }

  add(row: Table['$inferInsert']) {
    const values: Record<string, unknown> = row;
    this.pendingText += `${this.properties.map((name) => formatValue(values[name])).join('\t')}\n`;
    this.rowCount++;
  }

  /** Waits only until the previous batch is sent, so PostgreSQL works while the caller parses. */
  async flush() {
    if (!this.pendingText) return;
    const { stream } = (this.connection ??= await this.connect());
    if (stream.errored) throw stream.errored;
    if (stream.writableNeedDrain) await once(stream, 'drain');
    stream.write(this.pendingText);
    this.pendingText = '';
  }

  async finish() {
    await this.flush();
    if (this.connection) await finished(this.connection.stream.end());
  }

  /** Aborts an unfinished COPY. */
  close() {
    this.connection?.client.release(!this.connection.stream.writableFinished);
    this.connection = undefined;
  }

  private async connect() {
    const client = await this.pool.connect();
    const columnList = this.properties.map((name) => `"${toSnakeCase(name)}"`).join(', ');
    const stream = client.query(
      copyStreams.from(
        `copy ${STAGING_SCHEMA}.${getTableName(this.table)} (${columnList}) from stdin`,
      ),
    );
    // The next `flush` or `finish` throws the error.
    stream.on('error', () => undefined);
    return { client, stream };
  }
}
