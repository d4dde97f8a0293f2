import { beforeAll, describe, expect, test } from 'vitest';
import { createUser } from '../../../dev/server/factories.ts';
import { geocodeText } from '../../src/modules/search/geocode-text.ts';
import { getDistanceMeters } from '../../src/lib/geometry.ts';
import type { SearchResult } from '../../src/modules/search/schemas.ts';
import { useTestServer } from '../support/test-server.ts';
import { createRegion, DISTANT_VILLAGE, ROAD_CORNER, STATION } from './region.ts';

const server = useTestServer();
let brigadeId: string;

beforeAll(async () => {
  brigadeId = (await createRegion(server.database)).id;
});

async function search(q: string, options: Record<string, string> = {}): Promise<SearchResult[]> {
  const query = new URLSearchParams({ q, near: `${STATION.lat},${STATION.lng}`, ...options });
  return (await server.request(null, 'GET', `/search?${query}`)).json().items;
}

const searchLabels = async (q: string) => (await search(q)).map(({ label }) => label);

describe('addresses', () => {
  test.each([
    ['lakie 12', 'Łąkie 12'],
    ['12 Łąkie', 'Łąkie 12'],
    ['brzeznica polnocna 14', 'Północna 14, Brzeźnica'],
    ['ul. Sikorskiego 10, Brzeźnica', 'gen. Sikorskiego 10, Brzeźnica'],
    ['Generała Władysława Sikorskiego 10', 'gen. Sikorskiego 10, Brzeźnica'],
    ['1 maja 5 a', '1 Maja 5A, Brzeźnica'],
    ['paderewskiego 51', 'Ignacego Paderewskiego 51, Brzeźnica'],
    ['jana pawla 2 15', 'Jana Pawła II 15, Brzeźnica'],
    ['al. AK 7', 'Aleja Armii Krajowej 7, Brzeźnica'],
    ['AK 7 w Brzeźnicy', 'Aleja Armii Krajowej 7, Brzeźnica'],
    ['JP II 15', 'Jana Pawła II 15, Brzeźnica'],
    ['JP2 15', 'Jana Pawła II 15, Brzeźnica'],
    ['ul. JPII 15, Brzeźnica', 'Jana Pawła II 15, Brzeźnica'],
    ['Powst. Wlkp. 3', 'Powstańców Wielkopolskich 3, Brzeźnica'],
    ['al. KEN 2', 'Aleja KEN 2, Brzeźnica'],
    ['poln 14 brz', 'Północna 14, Brzeźnica'],
    ['Północna 14/3', 'Północna 14/3, Brzeźnica'],
    ['na Północnej 14 w Brzeźnicy', 'Północna 14, Brzeźnica'],
    ['Północna 14, 98-331 Brzeźnica, łódzkie, Polska', 'Północna 14, Brzeźnica'],
    ['Brzeźnica, ul. Północna 14, 98-330 Pajęczno', 'Północna 14, Brzeźnica'],
    ['brzeznica gm zagorze polnocna 14', 'Północna 14, Brzeźnica'],
  ])('"%s" finds %s', async (q, label) => {
    expect((await search(q))[0]).toMatchObject({ kind: 'address', label, approximate: false });
  });

  test.each(['plonocna 14', 'polnocna 14 brzeznca', 'polmocna 14', 'pollnocna 14'])(
    'the typo in "%s" is corrected',
    async (q) => expect((await searchLabels(q))[0]).toBe('Północna 14, Brzeźnica'),
  );

  test('a missing number falls back to the closest one of that street, not to another town', async () => {
    expect(await search('Północna 99, Brzeźnica')).toMatchObject([
      { label: 'Północna 99, Brzeźnica', approximate: true, lat: 51.002, lng: 19.003 },
    ]);
  });

  test('a missing number stays in the nearby village although a distant namesake has it', async () => {
    expect((await search('Łąkie 77'))[0]).toMatchObject({ approximate: true, lat: 51.031 });
  });

  test('a village whose name only starts like the typed one is not offered for a number', async () => {
    expect(await searchLabels('Łąkie 77')).not.toContain('Łąkiewice 77');
  });

  test('a street is not taken from another town than the post town', async () => {
    expect(await search('Północna 14, 98-330 Pajęczno')).toEqual([]);
  });

  test('the bias point decides between namesakes', async () => {
    const near = `${DISTANT_VILLAGE.lat},${DISTANT_VILLAGE.lng}`;
    expect((await search('Łąkie', { near }))[0]).toMatchObject(DISTANT_VILLAGE);
  });

  test('an address without a locality takes that of its street', async () => {
    expect((await search('polnocna 16 brzeznica'))[0]).toMatchObject({ approximate: false });
  });

  test('an abbreviation is also the start of other names', async () => {
    expect(await searchLabels('ak')).toContain('Akacjowa, Brzeźnica');
  });

  test('a street without houses is found', async () => {
    expect(await searchLabels('lesna')).toEqual(['Leśna, Brzeźnica']);
  });
});

describe('OSM and the register', () => {
  test('an address of both sources appears once, where the register has it', async () => {
    expect(await search('sikorskiego 10')).toMatchObject([
      { lat: 51.0041, detail: 'gm. Zagórze, pow. pajęczański' },
    ]);
  });

  test('a number that only OSM has joins the same street', async () => {
    expect(await search('sikorskiego 12')).toMatchObject([{ approximate: false, lng: 19.001 }]);
  });
});

describe('localities and brigades', () => {
  test('a name finds the locality, then its brigade', async () => {
    expect(await search('brzez')).toMatchObject([
      { kind: 'locality', label: 'Brzeźnica' },
      { kind: 'brigade', label: 'OSP Brzeźnica', brigadeId },
    ]);
  });

  test.each(['OSP w Brzeźnicy', 'remiza brzeznica', 'Ochotnicza Straż Pożarna w Brzeźnicy'])(
    '"%s" finds the brigade',
    async (q) => expect((await search(q))[0]).toMatchObject({ brigadeId }),
  );

  test('`kinds` filters the results', async () => {
    expect(await search('brzez', { kinds: 'brigade' })).toMatchObject([{ brigadeId }]);
  });

  test.each(['', '%_\\', "'; --", '99999999999999999999', 'zzzzzzzz'])(
    '"%s" finds nothing',
    async (q) => {
      expect(await search(q)).toEqual([]);
    },
  );
});

describe('positions', () => {
  test('a chainage follows the road between its posts', async () => {
    const [result] = await search('DK42 95+500');
    expect(result).toMatchObject({ label: 'DK42 km 95+500', approximate: false });
    expect(getDistanceMeters(result!, ROAD_CORNER)).toBeLessThan(10);
  });

  test('a repeated chainage is ranked by distance', async () => {
    expect((await search('DK42 95')).map(({ lat }) => lat)).toEqual([51, DISTANT_VILLAGE.lat]);
  });

  test('a chainage beyond the last post is approximate', async () => {
    expect((await search('DK42 98'))[0]).toMatchObject({ approximate: true, lat: 51.0044 });
  });

  test('a house on a street named "Droga" is not read as a road number', async () => {
    expect(await search('Polna Droga 42')).toEqual([]);
  });

  test('a map link with an encoded comma gives its coordinates', async () => {
    expect(await search('https://example.test/?q=51.001%2C19.002')).toMatchObject([
      { lat: 51.001, lng: 19.002 },
    ]);
  });

  test('pasted coordinates name their locality', async () => {
    expect(await search('51.001, 19.002')).toMatchObject([
      { kind: 'coordinates', lat: 51.001, lng: 19.002, detail: 'Brzeźnica' },
    ]);
  });
});

describe('reverse geocoding', () => {
  test.each([
    [51.0021, 19.001, { label: 'Północna 14, Brzeźnica', approximate: false }],
    [51.0027, 19.001, { label: 'Północna 14, Brzeźnica', approximate: true }],
    [ROAD_CORNER.lat, ROAD_CORNER.lng, { label: 'DK42 km 95+500' }],
    [51.035, 19.01, { label: 'Łąkie', approximate: true }],
    [54, 16, null],
  ])('%d, %d is %o', async (lat, lng, result) => {
    const user = await createUser(server.database);
    const response = await server.request(user, 'GET', `/reverse-geocode?lat=${lat}&lng=${lng}`);
    expect(response.json()).toMatchObject({ result });
  });
});

describe('alarm texts', () => {
  test.each([
    ['P; pożar sadzy; BRZEZNICA UL. POLNOCNA 14; 12:45', 'Północna 14, Brzeźnica'],
    ['OSP Brzeźnica: MZ Łąkie 12 gm. Zagórze', 'Łąkie 12'],
    ['Łąkie 12:45 pożar traw', 'Łąkie'],
    ['Pożar stodoły w Łąkiewicach', 'Łąkiewice'],
    ['Wypadek DK42 km 95,5 Brzeźnica', 'DK42 km 95+500'],
    ['Łąkie, Północna 14', 'Łąkie'],
    ['Pożar na Północnej 14 w Brzeźnicy', 'Północna 14, Brzeźnica'],
    ['Pożar lasu 51.0100N 19.0200E', '51.01000, 19.02000'],
    ['Pożar lasu 51 00 36 N 19 01 12 E', '51.01000, 19.02000'],
    ['MZ Brzeźnica, al. AK 7', 'Aleja Armii Krajowej 7, Brzeźnica'],
    ['MZ Brzeźnica, JP II 15', 'Jana Pawła II 15, Brzeźnica'],
    ['MZ Brzeźnica, al. KEN 2', 'Aleja KEN 2, Brzeźnica'],
    ['Alarm, wyjazd', undefined],
  ])('"%s" is at %s', async (text, label) => {
    expect((await geocodeText(server.database, text, STATION))?.label).toBe(label);
  });

  test('a place beyond 30 km is ignored', async () => {
    expect(await geocodeText(server.database, 'Brzeźnica', DISTANT_VILLAGE)).toBeUndefined();
  });
});
