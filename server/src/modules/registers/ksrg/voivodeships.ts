import type { Position } from '../../../lib/schemas.ts';
import { splitWords } from '../../search/query/words.ts';

/** West, south, east and north in degrees, with a margin of at least 5 km. */
const BOUNDING_BOXES: Record<string, [number, number, number, number]> = {
  dolnoslaskie: [14.7, 50.0, 17.9, 51.9],
  kujawskopomorskie: [17.1, 52.2, 19.9, 53.9],
  lodzkie: [17.9, 50.7, 20.8, 52.5],
  lubelskie: [21.5, 50.1, 24.3, 52.4],
  lubuskie: [14.4, 51.2, 16.6, 53.2],
  malopolskie: [18.9, 49.1, 21.6, 50.6],
  mazowieckie: [19.1, 50.9, 23.3, 53.6],
  opolskie: [16.8, 49.9, 18.8, 51.3],
  podkarpackie: [21.0, 48.9, 23.7, 50.9],
  podlaskie: [21.4, 52.2, 24.1, 54.5],
  pomorskie: [16.6, 53.4, 19.8, 54.9],
  slaskie: [17.9, 49.3, 20.1, 51.2],
  swietokrzyskie: [19.6, 50.1, 22.0, 51.4],
  warminskomazurskie: [19.0, 53.0, 22.9, 54.6],
  wielkopolskie: [15.6, 51.0, 19.2, 53.8],
  zachodniopomorskie: [14.0, 52.5, 17.1, 54.7],
};

/** The boxes overlap, so this only rules positions out. An unknown name rules out nothing. */
export function isNearVoivodeship({ lat, lng }: Position, voivodeship: string) {
  const key = splitWords(voivodeship)
    .join('')
    .replace(/^woj(ewodztwo)?/, '');
  const box = Object.hasOwn(BOUNDING_BOXES, key) ? BOUNDING_BOXES[key] : undefined;
  if (!box) return true;
  const [west, south, east, north] = box;
  return lng >= west && lng <= east && lat >= south && lat <= north;
}
