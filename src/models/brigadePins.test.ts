import { filterPinsByName } from './brigadePins';

const PINS = ['OSP Andrespol', 'OSP Olszanów', 'OSP Łęki-Kolonia'].map((name) => ({
  id: name,
  name,
  kind: 'OSP' as const,
  inRescueSystem: null,
  lat: 52,
  lng: 19,
}));

const findNames = (text: string) => filterPinsByName(PINS, text).map(({ name }) => name);

it('matches only the start of a word', () => {
  expect(findNames('osp ol')).toEqual(['OSP Olszanów']);
});

it('matches both parts of a hyphenated name, without diacritics', () => {
  expect(findNames('kol leki')).toEqual(['OSP Łęki-Kolonia']);
});
