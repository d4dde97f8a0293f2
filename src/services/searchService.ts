import type { ApiSchema } from '@/models/api';
import type { Coordinates } from '@/models/geo';

import { httpClient, publicHttpClient } from './httpClient';

export type SearchResult = ApiSchema<'SearchResult'>;

export const MAX_SEARCH_TEXT_LENGTH = 200;

export interface SearchRequest {
  text: string;
  /** A station that ranks nearby results first; never the device's position or the map's centre. */
  near?: Coordinates;
  kinds?: SearchResult['kind'][];
}

export async function searchPlaces({ text, near, kinds }: SearchRequest, signal: AbortSignal) {
  const params = { q: text, near: near && `${near.lat},${near.lng}`, kinds: kinds?.join() };
  const { data } = await publicHttpClient.get<{ items: SearchResult[] }>('/search', {
    params,
    signal,
  });
  return data.items;
}

/** Needs a session. */
export async function reverseGeocode({ lat, lng }: Coordinates) {
  const { data } = await httpClient.get<{ result: SearchResult | null }>('/reverse-geocode', {
    params: { lat, lng },
  });
  return data.result;
}
