import type { Position } from '../../../lib/schemas.ts';

/** Poland with a margin. The ranges are disjoint, so the order of the two values is irrelevant. */
const isLatitude = (degrees: number) => degrees >= 48 && degrees <= 56;
const isLongitude = (degrees: number) => degrees >= 13 && degrees <= 25;

const FRACTION = String.raw`\d{1,2}(?:[.,]\d+)?`;
/** People often omit the mark before N or E. */
const SECONDS_MARK = String.raw`(?:["″”]|['′’]{2}|(?=[NE]\b))`;
const SEXAGESIMAL = String.raw`(\d{2})\s*[°º]\s*(${FRACTION})\s*['′’](?:\s*(${FRACTION})\s*${SECONDS_MARK})?`;
const DECIMAL = String.raw`(\d{2}[.,]\d{2,})`;
const ANGLE_PATTERN = new RegExp(String.raw`(?<![\d.])(?:${SEXAGESIMAL}|${DECIMAL})`, 'g');
const SEPARATOR_PATTERN = /^(?:[\s,;:=/&°]|%2C|%20|[ne]|lng|lon|long|d[lł]\.?)+$/i;

const SIXTIETHS = String.raw`[ :]+([0-5]?\d(?:[.,]\d+)?)`;
const UNMARKED_LATITUDE = String.raw`(4[89]|5[0-5])${SIXTIETHS}(?:${SIXTIETHS})?`;
const UNMARKED_LONGITUDE = String.raw`(1[3-9]|2[0-4])${SIXTIETHS}(?:${SIXTIETHS})?`;
/** Without N and E, the text must be exactly six numbers: others are phone numbers and times. */
const UNMARKED_PAIR_PATTERNS = [
  String.raw`\b${UNMARKED_LATITUDE} ?N[\s,;]*${UNMARKED_LONGITUDE} ?E\b`,
  String.raw`\bN ?${UNMARKED_LATITUDE}[\s,;]*E ?${UNMARKED_LONGITUDE}(?![\d:])`,
  String.raw`^(?=(?:\S+ +){5})${UNMARKED_LATITUDE}[\s,;]+${UNMARKED_LONGITUDE}$`,
].map((source) => new RegExp(source, 'i'));

const parseDecimal = (text = '0') => Number(text.replace(',', '.'));

function parseSexagesimal([degrees, minutes, seconds]: (string | undefined)[]) {
  return parseDecimal(degrees) + parseDecimal(minutes) / 60 + parseDecimal(seconds) / 3600;
}

function parseAngle([, degrees, minutes, seconds, decimalDegrees]: RegExpExecArray) {
  return parseSexagesimal(decimalDegrees ? [decimalDegrees] : [degrees, minutes, seconds]);
}

/** Reads degrees, minutes and seconds without their symbols: "51 07 43 N 18 55 12 E". */
function parseUnmarkedPair(text: string) {
  const match = UNMARKED_PAIR_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  if (!match) return undefined;
  return { lat: parseSexagesimal(match.slice(1, 4)), lng: parseSexagesimal(match.slice(4)) };
}

/** Finds a pair of coordinates in or near Poland anywhere in `text`, such as in a map link. */
export function parseCoordinates(text: string): Position | undefined {
  const angles = [...text.matchAll(ANGLE_PATTERN)];
  for (const [index, first] of angles.entries()) {
    const second = angles[index + 1];
    if (!second) break;
    if (!SEPARATOR_PATTERN.test(text.slice(first.index + first[0].length, second.index))) continue;
    const pair = [parseAngle(first), parseAngle(second)];
    const lat = pair.find(isLatitude);
    const lng = pair.find(isLongitude);
    if (lat && lng) return { lat, lng };
  }
  return parseUnmarkedPair(text);
}
