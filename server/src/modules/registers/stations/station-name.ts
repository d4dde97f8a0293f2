import { isFormOfName } from '../../search/query/inflection.ts';
import { splitWords } from '../../search/query/words.ts';

const UNIT_PHRASES = [
  String.raw`ochotnicz\S* stra\S* po[żz]\S*`,
  String.raw`jednostk\S* ratowniczo\W+ga[sś]nicz\S*`,
  String.raw`komend\S* (?:powiatow|miejsk|wojew[oó]dzk)\S*`,
  String.raw`(?:pa[nń]stwow\S* )?stra[żz]y? po[żz]arn\S*`,
  String.raw`(?:remiza|stra[żz]nica)(?: stra[żz]acka)?`,
  String.raw`o\.?s\.?p\.?|jrg|psp|k[pmw]`,
];
const UNIT_PATTERN = new RegExp(
  String.raw`(?<!\p{L})(?:${UNIT_PHRASES.join('|')})(?!\p{L})`,
  'giu',
);
const VOLUNTEER_PATTERN = /ochotnicz|\bo\.?s\.?p\b/i;
const STATE_PATTERN = /pa[nń]stwow|komend|jednostk\S* ratowniczo|\b(?:jrg|psp)\b/i;
const STATE_SERVICE_PATTERN = /pa[nń]stwow\S* stra|\bpsp\b/i;
const PROFESSIONAL_PATTERN = /zak[lł]adow|lotnisk|wojskow|\bportow|\b(?:zsr|zsp|lsrg|wsp)\b/i;
const HEADQUARTERS_PATTERN = /^(?:komenda |k)([pmw])(?:owiatowa|iejska|ojew|\b)/i;
const NUMBER_PATTERN = /(?:\bnr\.?\s*|(?<=jrg)[\s-]*|(?<=ga[sś]nicza)\s+)(\d+)\b/i;
const NICKNAME_PATTERN = /[„"“»]([^”"“«]{3,})[”"“«]/;
const SUFFIX_PATTERN = /\s*[,(]?\s*\b(?:gmina|gm\.|powiat|pow\.|im\.|ksrg).*$/i;
const PREPOSITION_PATTERN = /^(?:.*?\s)?we?\s+/i;

export interface StationName {
  /** `professional` is an airport, military or works brigade. */
  service?: 'volunteer' | 'state' | 'professional';
  /** "OSP", "JRG", "KP PSP" and the like. Undefined if the name does not say. */
  abbreviation?: string;
  number?: string;
  nickname?: string;
  /** The place as the name has it: "Turbi" in "Ochotnicza Straż Pożarna w Turbi". */
  place: string;
  /** The folded words of `place`. */
  placeWords: string[];
  /** "w" or "we" if `place` is in the locative. */
  preposition?: string;
}

export function parseService(text: string): StationName['service'] {
  if (VOLUNTEER_PATTERN.test(text)) return 'volunteer';
  if (PROFESSIONAL_PATTERN.test(text) && !STATE_SERVICE_PATTERN.test(text)) return 'professional';
  return STATE_PATTERN.test(text) ? 'state' : undefined;
}

function getAbbreviation(name: string) {
  const service = parseService(name);
  if (service === 'volunteer') return 'OSP';
  if (service !== 'state') return undefined;
  const level = name.match(HEADQUARTERS_PATTERN)?.[1];
  return level ? `K${level.toUpperCase()} PSP` : 'JRG';
}

export function parseStationName(name: string): StationName {
  const remainder = name
    .replace(NUMBER_PATTERN, ' ')
    .replace(NICKNAME_PATTERN, ' ')
    .replace(UNIT_PATTERN, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[\s,:–-]+|[\s,:–-]+$/g, '');
  const lead = remainder.match(PREPOSITION_PATTERN)?.[0] ?? '';
  const place = remainder.slice(lead.length).replace(SUFFIX_PATTERN, '');
  return {
    service: parseService(name),
    abbreviation: getAbbreviation(name),
    number: name.match(NUMBER_PATTERN)?.[1],
    nickname: name.match(NICKNAME_PATTERN)?.[1],
    place,
    placeWords: splitWords(place),
    preposition: lead.trim().split(' ').at(-1)?.toLowerCase() || undefined,
  };
}

/** Returns the locality among `localities` of which `place` is a form. */
export function findNominative(place: string, localities: string[]) {
  const words = splitWords(place);
  return localities.find((locality) => isFormOfName(words, splitWords(locality)));
}

/** Tells whether two names are those of one place, either of them possibly in the locative. */
export function isSamePlace(left: StationName, right: StationName) {
  const leftWords = left.placeWords;
  const rightWords = right.placeWords;
  return (
    (leftWords.length > 0 &&
      leftWords[0] === rightWords[0] &&
      leftWords.join() === rightWords.join()) ||
    (left.preposition !== undefined && isFormOfName(leftWords, rightWords)) ||
    (right.preposition !== undefined && isFormOfName(rightWords, leftWords))
  );
}

/** Only a known locality gives the nominative. Without one the name stays in the locative. */
function formatPlace({ place, preposition }: StationName, localities: string[]) {
  if (!preposition) return place;
  const partNominatives = place.split(/\s*[–-]\s*/).map((part) => findNominative(part, localities));
  const compoundNominative = partNominatives.every(Boolean) && partNominatives.join('-');
  return findNominative(place, localities) || compoundNominative || `${preposition} ${place}`;
}

/** Returns a name such as "OSP Turbia". A name without a place gets `defaultPlace`. */
export function formatShortName(name: StationName, localities: string[], defaultPlace?: string) {
  return [
    name.abbreviation ?? 'OSP',
    name.number && `nr ${name.number}`,
    name.nickname && `„${name.nickname}”`,
    name.place ? formatPlace(name, localities) : defaultPlace,
  ]
    .filter(Boolean)
    .join(' ');
}
