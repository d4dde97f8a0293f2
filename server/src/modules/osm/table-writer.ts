import { once } from 'node:events';
import { finished } from 'node:stream/promises';
import { getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import type pg from 'pg';
import copyStreams from 'pg-copy-streams';
import { ByteWriter } from './byte-writer.ts';
import { COPY_HEADER, COPY_TRAILER, listCopyColumns, writeRow } from './copy-format.ts';
import type { Geometry } from './ewkb.ts';
import { STAGING_SCHEMA } from './staging.ts';

/** The parser waits for PostgreSQL only when this much is unsent. */
const MAX_UNSENT_BYTES = 16 * 1024 * 1024;

type Row<Insert> = { [Key in keyof Insert]: Key extends 'geom' ? Geometry : Insert[Key] };

/** Streams rows into the staging copy of a table, on a connection of its own. */
export class TableWriter<Table extends PgTable> {
  rowCount = 0;
  private readonly pendingBytes = new ByteWriter();
  private readonly columns;
  private connection?: { client: pg.PoolClient; stream: copyStreams.CopyStreamQuery };

  constructor(
    readonly table: Table,
    private readonly pool: pg.Pool,
  ) {
    this.columns = listCopyColumns(table);
  }

  add(row: Row<Table['$inferInsert']>) {
    writeRow(this.pendingBytes, this.columns, row);
    this.rowCount++;
  }

  async flush() {
    if (this.pendingBytes.length === 0) return;
    const { stream } = (this.connection ??= await this.connect());
    if (stream.errored) throw stream.errored;
    if (stream.writableNeedDrain) await once(stream, 'drain');
    stream.write(this.pendingBytes.takeBytes());
  }

  async finish() {
    await this.flush();
    if (this.connection) await finished(this.connection.stream.end(COPY_TRAILER));
  }

  /** Aborts an unfinished COPY. */
  close() {
    this.connection?.client.release(!this.connection.stream.writableFinished);
    this.connection = undefined;
  }

  private async connect() {
    const client = await this.pool.connect();
    const columnList = this.columns.map(({ property }) => `"${toSnakeCase(property)}"`).join(', ');
    const stream = client.query(
      copyStreams.from(
        `copy ${STAGING_SCHEMA}.${getTableName(this.table)} (${columnList}) from stdin (format binary)`,
        { highWaterMark: MAX_UNSENT_BYTES },
      ),
    );
    // The next `flush` or `finish` throws the error.
    stream.on('error', () => undefined);
    stream.write(COPY_HEADER);
    return { client, stream };
  }
}
