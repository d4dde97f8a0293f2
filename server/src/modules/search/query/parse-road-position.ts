import { foldText } from './words.ts';

export interface RoadQuery {
  /** As OSM writes it: "A4", "S7", "42", "780" or "3503E". */
  ref: string;
  /** Undefined while only the road has been typed. */
  kilometers?: number;
}

const ROAD_WORD = String.raw`(?:d[kwp]|droga(?: krajowa| wojewodzka| powiatowa)?)(?: nr)?`;
/** A number without a prefix counts as a road only before "km" or a chainage with "+". */
const ROAD_PATTERN = new RegExp(
  [
    String.raw`\b([as])-?(\d{1,2})\b`,
    String.raw`\b${ROAD_WORD}[ .-]*(\d{4}[a-z]?|\d{1,3})\b`,
    String.raw`^([as]) (\d{1,2})\b(?= km| \d|$)`,
    String.raw`^(?:krajowa |wojewodzka |powiatowa )?(\d{4}[a-z](?= km| \d|$)|\d{1,3}(?= km \d| \d+ ?\+))`,
  ].join('|'),
);
const CHAINAGE = String.raw`(\d{1,3})(?: ?\+ ?(\d{0,3})|[.,](\d{1,3}))?(?![\d:])`;
const FOLLOWING_CHAINAGE_PATTERN = new RegExp(String.raw`^[ ,;]+(?:km[ .]*)?${CHAINAGE}`);
const LABELLED_CHAINAGE_PATTERNS = [
  new RegExp(String.raw`\bkm[ .]*${CHAINAGE}`),
  new RegExp(String.raw`\b${CHAINAGE} ?km\b`),
];

function parseChainage(textBeforeRoad: string, textAfterRoad: string) {
  const otherText = `${textBeforeRoad}|${textAfterRoad}`;
  const match = [
    textAfterRoad.match(FOLLOWING_CHAINAGE_PATTERN),
    ...LABELLED_CHAINAGE_PATTERNS.map((pattern) => otherText.match(pattern)),
  ].find(Boolean);
  if (!match) return undefined;
  const [, kilometers, meters = '', decimals = ''] = match;
  return (Number(kilometers) * 1000 + Number(meters || decimals.padEnd(3, '0'))) / 1000;
}

/** Parses "DK42 km 95+400", "dk 42 95,4", "S7 123.4" and "3503E km 2". */
export function parseRoadQuery(text: string): RoadQuery | undefined {
  const roadText = foldText(text).replace(/\s+/g, ' ').trim();
  const match = ROAD_PATTERN.exec(roadText);
  if (!match) return undefined;
  const [road, ...refParts] = match;
  const kilometers = parseChainage(
    roadText.slice(0, match.index),
    roadText.slice(match.index + road.length),
  );
  // "Polna Droga 7" is a house, not road 7.
  if (kilometers === undefined && match.index > 0) return undefined;
  return { ref: refParts.join('').toUpperCase(), kilometers };
}

function formatRoadRef(ref: string) {
  if (/^\d{1,2}$/.test(ref)) return `DK${ref}`;
  return /^\d{3}$/.test(ref) ? `DW${ref}` : ref;
}

export function formatRoadPosition(ref: string, kilometers: number) {
  const meters = Math.round(kilometers * 1000);
  const chainage = `${Math.floor(meters / 1000)}+${String(meters % 1000).padStart(3, '0')}`;
  return `${formatRoadRef(ref)} km ${chainage}`;
}
