import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { GeometryCollection, Topology } from 'topojson-specification';

/** The atlas identifies a country by its ISO 3166-1 numeric code. */
export const POLAND_ISO_CODE = '616';

export type WorldAtlas = Topology<{ countries: GeometryCollection }>;

/** Returns Natural Earth's countries at 1:10 million. They are large, so nothing caches them. */
export function loadWorldAtlas(): WorldAtlas {
  const atlasPath = createRequire(import.meta.url).resolve('world-atlas/countries-10m.json');
  return JSON.parse(readFileSync(atlasPath, 'utf8'));
}
