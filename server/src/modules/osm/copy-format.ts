import { getTableColumns } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { ByteWriter } from './byte-writer.ts';
import { type Geometry, writeGeometry } from './ewkb.ts';

// The binary format of COPY: https://www.postgresql.org/docs/current/sql-copy.html.

/** The signature, no flags and no header extension. */
export const COPY_HEADER = Buffer.from('PGCOPY\n\xff\r\n\0\0\0\0\0\0\0\0\0', 'latin1');
export const COPY_TRAILER = Buffer.from([0xff, 0xff]);
const NULL_LENGTH = -1;
const JSONB_VERSION = 1;

type ValueWriter = (bytes: ByteWriter, value: unknown) => void;

const VALUE_WRITERS: Partial<Record<string, ValueWriter>> = {
  text: (bytes, value) => bytes.writeText(value as string),
  boolean: (bytes, value) => bytes.writeInt8(value ? 1 : 0),
  smallint: (bytes, value) => bytes.writeInt16(value as number),
  integer: (bytes, value) => bytes.writeInt32(value as number),
  real: (bytes, value) => bytes.writeFloat32(value as number),
  'double precision': (bytes, value) => bytes.writeFloat64(value as number),
  geometry: (bytes, value) => writeGeometry(bytes, value as Geometry),
  jsonb: (bytes, value) => {
    bytes.writeInt8(JSONB_VERSION);
    bytes.writeText(JSON.stringify(value));
  },
};

export interface CopyColumn {
  property: string;
  writeValue: ValueWriter;
}

export function listCopyColumns(table: PgTable): CopyColumn[] {
  return Object.entries(getTableColumns(table))
    .filter(([, column]) => !column.generated)
    .map(([property, column]) => {
      const typeName = column.getSQLType().replace(/\(.*\)$/, '');
      const writeValue = VALUE_WRITERS[typeName];
      if (!writeValue) throw new Error(`Column ${property} has the unsupported type ${typeName}.`);
      return { property, writeValue };
    });
}

export function writeRow(bytes: ByteWriter, columns: CopyColumn[], row: Record<string, unknown>) {
  bytes.writeInt16(columns.length);
  for (const { property, writeValue } of columns) {
    const lengthOffset = bytes.length;
    bytes.writeInt32(NULL_LENGTH);
    const value = row[property];
    if (value === undefined || value === null) continue;
    const valueOffset = bytes.length;
    writeValue(bytes, value);
    bytes.overwriteInt32(lengthOffset, bytes.length - valueOffset);
  }
}
