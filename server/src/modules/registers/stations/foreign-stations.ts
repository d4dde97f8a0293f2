import type { StationRecord } from './station.ts';
import type { Surroundings } from './surroundings.ts';

/** Exceeds the error of the generalised outline, which is largest at the spits of the coast. */
const BORDER_ZONE_METERS = 8000;

const POLISH_NAME_PATTERN = /ochotnicz|stra[żz]y? po[żz]|remiza|ga[sś]nicz|\b(?:osp|psp|jrg)\b/i;
const FOREIGN_NAME_PATTERN =
  /feuerw|ger[aä]tehaus|hasi[cč]|po[zž][aá]rn[ií]|zbrojnic|ugniages|gaisr|\b(?:ffw?|sdh|hzs|dhz)\b|\p{Script=Cyrillic}/iu;
const POLISH_POSTCODE_PATTERN = /^\d{2}-\d{3}$/;

/** Near the border the tags decide, and a station without any evidence is kept. */
export function isForeignStation({ tags }: StationRecord, surroundings: Surroundings) {
  const { isInsideBoundary, isInsideOutline, borderDistanceMeters } = surroundings;
  if (borderDistanceMeters > BORDER_ZONE_METERS) return !isInsideOutline;
  if (isInsideBoundary !== null) return !isInsideBoundary;
  if (tags['addr:country']) return tags['addr:country'].toUpperCase() !== 'PL';
  const names = [tags.name, tags.short_name, tags.operator].join(' ');
  if (POLISH_NAME_PATTERN.test(names) || tags.ksrg) return false;
  if (tags['addr:postcode']) return !POLISH_POSTCODE_PATTERN.test(tags['addr:postcode']);
  return FOREIGN_NAME_PATTERN.test(names);
}
