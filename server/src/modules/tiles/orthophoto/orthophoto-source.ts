import type { TileCoordinates } from '../coordinates.ts';

export interface OrthophotoSource {
  /** Resolves to undefined where there is no imagery, and rejects when the source has failed. */
  fetchTile(tile: TileCoordinates): Promise<Buffer | undefined>;
}

/** The WMTS service of the Head Office of Geodesy and Cartography (GUGiK). */
const NATIONAL_SERVICE_URL =
  'https://mapy.geoportal.gov.pl/wss/service/PZGIK/ORTO/WMTS/StandardResolution' +
  '?SERVICE=WMTS&REQUEST=GetTile&VERSION=1.0.0&LAYER=ORTOFOTOMAPA&STYLE=default&FORMAT=image/jpeg' +
  '&TILEMATRIXSET=EPSG:3857&TILEMATRIX=EPSG:3857:{z}&TILEROW={y}&TILECOL={x}';
const DEFAULT_TIMEOUT_MS = 6000;
const MAX_BODY_BYTES = 2 * 1024 * 1024;

async function readBody(response: Response) {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > MAX_BODY_BYTES) throw new Error(`The body exceeds ${MAX_BODY_BYTES} bytes.`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** `urlTemplate` contains `{z}`, `{x}` and `{y}`. Nothing about the client is forwarded. */
export function createHttpOrthophotoSource(
  urlTemplate = NATIONAL_SERVICE_URL,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): OrthophotoSource {
  return {
    async fetchTile({ z, x, y }) {
      const url = urlTemplate.replace('{z}', `${z}`).replace('{x}', `${x}`).replace('{y}', `${y}`);
      const response = await fetch(url, { signal: AbortSignal.timeout(timeoutMs) });
      const body = await readBody(response);
      // WMTS reports a tile outside its coverage with the exception code TileOutOfRange.
      if ([204, 404].includes(response.status) || body.includes('TileOutOfRange')) return undefined;
      if (!response.ok) {
        throw new Error(`The orthophoto service returned status ${response.status}.`);
      }
      return body;
    },
  };
}
