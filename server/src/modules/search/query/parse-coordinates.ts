import type { Position } from '../../../lib/schemas.ts';

/** Poland with a margin. The ranges are disjoint, so the order of the two values is irrelevant. */
const isLatitude = (degrees: number) => degrees >= 48 && degrees <= 56;
const isLongitude = (degrees: number) => degrees >= 13 && degrees <= 25;

const FRACTION = String.raw`\d{1,2}(?:[.,]\d+)?`;
const SEXAGESIMAL = String.raw`(\d{2})\s*[°º]\s*(${FRACTION})\s*['′’](?:\s*(${FRACTION})\s*(?:["″”]|''))?`;
const DECIMAL = String.raw`(\d{2}[.,]\d{2,})`;
const ANGLE_PATTERN = new RegExp(String.raw`(?<![\d.])(?:${SEXAGESIMAL}|${DECIMAL})`, 'g');
const SEPARATOR_PATTERN = /^(?:[\s,;:=/&°]|%2C|%20|[ne]|lng|lon|long|d[lł]\.?)+$/i;

const parseDecimal = (text = '0') => Number(text.replace(',', '.'));

function getDegrees([, degrees, minutes, seconds, decimalDegrees]: RegExpExecArray) {
  if (decimalDegrees) return parseDecimal(decimalDegrees);
  return parseDecimal(degrees) + parseDecimal(minutes) / 60 + parseDecimal(seconds) / 3600;
}

/** Finds a pair of coordinates in or near Poland anywhere in `text`, such as in a map link. */
export function parseCoordinates(text: string): Position | undefined {
  const angles = [...text.matchAll(ANGLE_PATTERN)];
  for (const [index, first] of angles.entries()) {
    const second = angles[index + 1];
    if (!second) break;
    if (!SEPARATOR_PATTERN.test(text.slice(first.index + first[0].length, second.index))) continue;
    const pair = [getDegrees(first), getDegrees(second)];
    const lat = pair.find(isLatitude);
    const lng = pair.find(isLongitude);
    if (lat && lng) return { lat, lng };
  }
  return undefined;
}
