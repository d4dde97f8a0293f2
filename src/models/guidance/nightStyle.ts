import { getPosition, getTimes } from 'suncalc';

import type { Coordinates } from '@/models/geo';

/** True between sunset and sunrise at the position. */
export function isNight(time: Date, { lat, lng }: Coordinates): boolean {
  const { sunrise, sunset } = getTimes(time, lat, lng);
  // Polar day and polar night have neither.
  if (!sunrise || !sunset) return getPosition(time, lat, lng).altitude < 0;
  return time < sunrise || time >= sunset;
}
