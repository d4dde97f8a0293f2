import { ROAD_NETWORKS } from '../geodata/classes.ts';
import type { Tags } from './elements.ts';

const NETWORK_PATTERNS = {
  motorway: /^A\d{1,2}[a-z]?$/,
  expressway: /^S\d{1,2}[a-z]?$/,
  national: /^\d{1,2}[a-z]?$/,
  voivodeship: /^\d{3}$/,
  // Four digits and the voivodeship's letter. Gmina roads have six digits.
  county: /^\d{4}[A-Z]?$/,
};

export const isTagSet = (value?: string) => value !== undefined && value !== 'no';

/** Returns the numbers of county and higher roads, the highest network first. */
export function parseRoadRefs({ ref, unsigned_ref: unsignedRef }: Tags) {
  if (!ref && !unsignedRef) return {};
  const candidates = [ref, unsignedRef]
    .flatMap((value) => value?.split(/[;,]/) ?? [])
    .map((value) => value.replace(/\s/g, '').replace(/^(D[KWP]|P)(?=\d)/, ''));
  const matches = ROAD_NETWORKS.flatMap((network) =>
    [...new Set(candidates)]
      .filter((value) => NETWORK_PATTERNS[network].test(value))
      .map((value) => ({ value, network })),
  );
  return {
    ref: matches.map(({ value }) => value).join(';') || undefined,
    network: matches[0]?.network,
  };
}

/** Reads "95", "35.0 km", "95,4" and "95+400". */
export function parseKilometers(value = '') {
  const match = /^(\d{1,4}(?:[.,]\d+)?)(?:\+(\d{3}))?\s*(?:km)?$/.exec(value.trim());
  if (!match?.[1]) return undefined;
  return Number(match[1].replace(',', '.')) + Number(match[2] ?? 0) / 1000;
}

/** Reads "80", "DN80" and "100 mm". */
export function parseDiameter(value = '') {
  const match = /^(?:DN|H)?\s*(\d{2,4})\s*(?:mm)?$/i.exec(value.trim());
  return match ? Number(match[1]) : undefined;
}

export function parsePopulation(value = '') {
  const digits = value.replace(/\s/g, '');
  return /^\d{1,9}$/.test(digits) ? Number(digits) : undefined;
}

export function parseLayer(value = '') {
  return /^-?\d$/.test(value) ? Number(value) : 0;
}
