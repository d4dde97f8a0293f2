import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { isFormOfName } from '../../src/modules/search/query/inflection.ts';
import { getHouseNumber, parseAddressQuery } from '../../src/modules/search/query/parse-address.ts';
import { parseCoordinates } from '../../src/modules/search/query/parse-coordinates.ts';
import {
  formatRoadPosition,
  parseRoadQuery,
} from '../../src/modules/search/query/parse-road-position.ts';
import { splitWords } from '../../src/modules/search/query/words.ts';
import { listSingleEdits } from '../../src/modules/search/spelling.ts';

fc.configureGlobal({ seed: 998, numRuns: 300 });

const placeName = fc.stringMatching(/^[BŁŚŻ][aąeęoóy][cćłńrsz]{1,2}[a-zółż]{2,8}$/);
const houseNumber = fc.stringMatching(/^[1-9]\d{0,2}[a-f]?$/);
const anyText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.stringMatching(/^[adkms\d +.,/°'-]{0,30}$/),
);

describe('addresses', () => {
  test('any text gives only folded words and numbers', () => {
    fc.assert(
      fc.property(anyText, (text) => {
        const { words, numbers } = parseAddressQuery(text);
        expect([...words, ...numbers].join('')).toMatch(/^[a-z\d/]*$/);
      }),
    );
  });

  test('the house number can precede or follow the name', () => {
    fc.assert(
      fc.property(placeName, houseNumber, (name, number) => {
        const expected = { words: splitWords(name), numbers: [number] };
        expect(parseAddressQuery(`${name} ${number}`)).toMatchObject(expected);
        expect(parseAddressQuery(`${number} ${name}`)).toMatchObject(expected);
      }),
    );
  });

  test('case, Unicode form and spacing do not matter', () => {
    fc.assert(
      fc.property(placeName, houseNumber, (name, number) => {
        const variant = ` ${name.toUpperCase().normalize('NFD')}\u00a0 ${number} `;
        expect(parseAddressQuery(variant)).toEqual(parseAddressQuery(`${name} ${number}`));
      }),
    );
  });

  test('the street type, apartment and postcode are not required words', () => {
    expect(parseAddressQuery('ul. Polna 5 a m. 4, 98-355 Trębaczew')).toMatchObject({
      words: ['polna', 'trebaczew'],
      numbers: ['5a'],
    });
  });

  test('a number of the street name is not the house number', () => {
    expect(getHouseNumber(parseAddressQuery('1-go Maja 5a').numbers, ['1', 'maja'])).toBe('5A');
  });
});

describe('road positions', () => {
  test('a formatted position parses to itself', () => {
    const ref = fc.stringMatching(/^([AS][1-9]\d?|[1-9]\d{0,2}|[1-9]\d{3}[A-Z])$/);
    fc.assert(
      fc.property(ref, fc.nat(999_999), (roadRef, meters) => {
        const expected = { ref: roadRef, kilometers: meters / 1000 };
        expect(parseRoadQuery(formatRoadPosition(roadRef, meters / 1000))).toEqual(expected);
      }),
    );
  });

  test('any text gives a finite chainage or none', () => {
    fc.assert(
      fc.property(anyText, (text) => Number.isFinite(parseRoadQuery(text)?.kilometers ?? 0)),
    );
  });

  test.each([
    ['dk 42 95,4', '42', 95.4],
    ['S7 123.4', 'S7', 123.4],
    ['droga krajowa nr 42, km 95', '42', 95],
    ['km 95+400 DK42', '42', 95.4],
    ['42 95+400', '42', 95.4],
  ])('parses "%s"', (text, ref, kilometers) => {
    expect(parseRoadQuery(text)).toEqual({ ref, kilometers });
  });

  test('an address is not a road position', () => {
    expect(parseRoadQuery('12 Posmykowizna 5a')).toBeUndefined();
  });
});

describe('coordinates', () => {
  test('a decimal pair in Poland parses in either order and with either decimal mark', () => {
    const degrees = (min: number, max: number) =>
      fc.integer({ min: min * 1e5, max: max * 1e5 }).map((value) => (value / 1e5).toFixed(5));
    const separator = fc.constantFrom(', ', ' ', ';', ',');
    fc.assert(
      fc.property(degrees(49, 55), degrees(14, 24), separator, (lat, lng, mark) => {
        const expected = { lat: Number(lat), lng: Number(lng) };
        expect(parseCoordinates(lat + mark + lng)).toEqual(expected);
        expect(parseCoordinates((lng + mark + lat).replaceAll('.', ','))).toEqual(expected);
      }),
    );
  });

  test.each([
    `51°07'30"N 18°45'00"E`,
    `N 51°7.5' E 18°45'`,
    'https://maps.example/@51.125,18.75,17z',
    `18°45'E 51°07'30N`,
    '51 07 30 N 18 45 00 E',
    '51 7 30,0n, 18 45 0,0e',
    'N 51 07.5 E 18 45',
    '51:07:30N 18:45:00E',
    '51 07 30, 18 45 00',
    'Pożar lasu, oddział 12 51 07 30 N 18 45 00 E, dojazd od północy',
  ])('parses %s', (text) => expect(parseCoordinates(text)).toEqual({ lat: 51.125, lng: 18.75 }));

  test.each([
    ['two clock times', '12.30 14.45'],
    ['a phone number and a time', 'tel. 51 07 30 18 45 00'],
    ['four bare numbers', '51 07 18 45'],
    ['an angle of over 59 minutes', '51 77 30 N 18 45 00 E'],
  ])('finds none in %s', (_description, text) => {
    expect(parseCoordinates(text)).toBeUndefined();
  });
});

test('a word is among the single edits of itself with one letter replaced or removed', () => {
  const word = fc.stringMatching(/^[a-z]{4,12}$/);
  fc.assert(
    fc.property(word, fc.nat(3), fc.stringMatching(/^[a-z]?$/), (original, index, letter) => {
      const typo = original.slice(0, index) + letter + original.slice(index + 1);
      expect(listSingleEdits(typo)).toContain(original);
    }),
  );
});

describe('inflection', () => {
  test.each([
    ['Turbi', 'Turbia'],
    ['Stalowej Woli', 'Stalowa Wola'],
    ['Kamieńskich Młynach', 'Kamieńskie Młyny'],
    ['Studzieńcu', 'Studzieniec'],
    ['Nowej Wsi', 'Nowa Wieś'],
    ['Dzierdziówce', 'Dzierdziówka'],
    ['Białymstoku', 'Białystok'],
  ])('"%s" is a form of "%s"', (locative, nominative) => {
    expect(isFormOfName(splitWords(locative), splitWords(nominative))).toBe(true);
  });

  test.each([
    ['Wólce', 'Wola'],
    ['Rudniku', 'Rudniki'],
    ['Rudniku Małym', 'Rudnik Wielki'],
  ])('"%s" is not a form of "%s"', (locative, nominative) => {
    expect(isFormOfName(splitWords(locative), splitWords(nominative))).toBe(false);
  });
});
