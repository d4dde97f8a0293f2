import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Executor } from '../../database/client.ts';
import type { BrigadePins } from './schemas.ts';
import { brigades } from './tables.ts';

/** Five decimal places are about one metre. */
const roundCoordinate = (degrees: number) => Number(degrees.toFixed(5));

export function selectBrigadeSummaries(executor: Executor) {
  const { id, name, kind, inRescueSystem, lat, lng } = brigades;
  return executor.select({ id, name, kind, inRescueSystem, lat, lng }).from(brigades);
}

/** Rows are sorted by name, because neighbouring names then share prefixes and compress well. */
export async function buildPinsDownload(executor: Executor) {
  const rows = await selectBrigadeSummaries(executor).orderBy(brigades.name, brigades.id);
  const pins: BrigadePins = {
    ids: rows.map((row) => row.id),
    names: rows.map((row) => row.name),
    kinds: rows.map((row) => row.kind),
    inRescueSystem: rows.map((row) => row.inRescueSystem),
    lats: rows.map((row) => roundCoordinate(row.lat)),
    lngs: rows.map((row) => roundCoordinate(row.lng)),
  };
  const body = Buffer.from(JSON.stringify(pins));
  return {
    body,
    gzipBody: await promisify(gzip)(body, { level: 9 }),
    etag: `W/"${createHash('sha256').update(body).digest('base64url')}"`,
  };
}
