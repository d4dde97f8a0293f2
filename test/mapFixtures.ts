import type { ApiSchema } from '@/models/api';
import type { BrigadePin } from '@/models/brigadePins';

import { BRIGADE_ID } from './accountFixtures';

export function createPin(overrides: Partial<BrigadePin> = {}): BrigadePin {
  return {
    id: BRIGADE_ID,
    name: 'OSP Lipowo',
    kind: 'OSP',
    inRescueSystem: null,
    lat: 51.1,
    lng: 18.9,
    ...overrides,
  };
}

export function createPinsResponse(pins: BrigadePin[]): ApiSchema<'BrigadePins'> {
  return {
    ids: pins.map(({ id }) => id),
    names: pins.map(({ name }) => name),
    kinds: pins.map(({ kind }) => kind),
    inRescueSystem: pins.map(({ inRescueSystem }) => inRescueSystem),
    lats: pins.map(({ lat }) => lat),
    lngs: pins.map(({ lng }) => lng),
  };
}

export function createSearchResult(
  overrides: Partial<ApiSchema<'SearchResult'>> = {},
): ApiSchema<'SearchResult'> {
  return {
    kind: 'address',
    label: 'Polna 14, Lipowo',
    detail: null,
    lat: 51.2,
    lng: 18.8,
    approximate: false,
    brigadeId: null,
    ...overrides,
  };
}
