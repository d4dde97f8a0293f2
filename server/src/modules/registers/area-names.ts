import { getNameKey, splitWords } from '../search/query/words.ts';

const UNIT_PREFIX_PATTERN =
  /^(?:miasto i gmina |gmina |miasto |powiat |m\. ?st\. ?|gm\. ?|pow\. ?|m\. ?)/i;
const COUNTY_ADJECTIVE_PATTERN = /[scz]ki\b/i;
const COUNTY_STEM_LENGTH = 2;

/** Counties that are not named after their seat. */
const COUNTY_SEATS = new Map([
  ['bieszczadzki', 'ustrzyki dolne'],
  ['gdanski', 'pruszcz gdanski'],
  ['tatrzanski', 'zakopane'],
  ['warszawski zachodni', 'ozarow mazowiecki blonie'],
]);

/** Turns "gm. Zaleszany (gmina wiejska)" into "Zaleszany". */
export function normalizeGminaName(name: string) {
  return name
    .replace(/\s*(?:\(.*\)|[–-] (?:gmina|miasto|obszar).*)$/i, '')
    .replace(UNIT_PREFIX_PATTERN, '');
}

/** Returns the county's official adjective. A list that names the seat instead gives undefined. */
export function normalizeCountyName(name: string) {
  const county = normalizeGminaName(name);
  const [firstWord = ''] = county.split(' ');
  return COUNTY_ADJECTIVE_PATTERN.test(firstWord) ? county.toLowerCase() : undefined;
}

export function isSameGmina(left: string, right: string) {
  return getNameKey(normalizeGminaName(left)) === getNameKey(normalizeGminaName(right));
}

/**
 * Lists name a county by its adjective or its seat, and these can differ from the third letter on
 * (niżański, Nisko). That is enough to tell apart the counties of two gminas with one name.
 */
export function isCompatibleCounty(left: string, right: string) {
  const listStems = (county: string) => {
    const key = getNameKey(normalizeGminaName(county));
    return splitWords(`${key} ${COUNTY_SEATS.get(key) ?? ''}`).map((word) =>
      word.slice(0, COUNTY_STEM_LENGTH),
    );
  };
  return listStems(left).some((stem) => listStems(right).includes(stem));
}
