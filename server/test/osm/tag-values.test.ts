import { describe, expect, it } from 'vitest';
import { parseKilometers, parseRoadRefs } from '../../src/modules/osm/tag-values.ts';

describe('parseRoadRefs', () => {
  it.each([
    [{ ref: 'A4' }, 'A4', 'motorway'],
    [{ ref: '42; S 7' }, 'S7;42', 'expressway'],
    [{ ref: 'DK42' }, '42', 'national'],
    [{ ref: '780', unsigned_ref: '780' }, '780', 'voivodeship'],
    [{ unsigned_ref: '3503E' }, '3503E', 'county'],
    [{ unsigned_ref: '109001E' }, undefined, undefined],
  ])('reads %o as %s', (tags, ref, network) => {
    expect(parseRoadRefs(tags)).toEqual({ ref, network });
  });
});

describe('parseKilometers', () => {
  it.each([
    ['95', 95],
    ['35.0 km', 35],
    ['95,4', 95.4],
    ['95+400', 95.4],
    ['12 mi', undefined],
  ])('reads %s as %s', (value, expected) => {
    expect(parseKilometers(value)).toBe(expected);
  });
});
