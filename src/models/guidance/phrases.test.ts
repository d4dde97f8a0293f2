import { i18n, type Language } from '@/locales/i18n';

import { createRoute, createTrace } from '../../../test/routeFixtures';
import { getDueAnnouncement, type Announcement } from './announcements';
import { phraseAnnouncement, phraseArrival, phraseDistance } from './phrases';
import { toPolishStreetPhrase } from './polishStreetNames';
import { measureRoute } from './route';

// prettier-ignore
const route = measureRoute(createRoute(
  [[0, 0], [0, 2000], [500, 2000], [500, 2060], [900, 2060], [920, 2080], [920, 2400]],
  {
    1: { modifier: 'right', streetName: 'Lipowa' },
    2: { modifier: 'left' },
    3: { modifier: 'right', roadRef: '42' },
    4: { type: 'roundabout', modifier: 'left', roundaboutExit: 3 },
    5: { type: 'exitRoundabout' },
  },
));

function listAnnouncements(speedMetersPerSecond: number): Announcement[] {
  const announcements: Announcement[] = [];
  for (const fix of createTrace(route, speedMetersPerSecond)) {
    const spokenStages = new Map(announcements.map(({ maneuver, stage }) => [maneuver, stage]));
    const announcement = getDueAnnouncement(route, fix, spokenStages);
    if (announcement) announcements.push(announcement);
  }
  return announcements;
}

function listPhrases(language: Language): string[] {
  const t = i18n.getFixedT(language);
  return listAnnouncements(10).map((announcement) => phraseAnnouncement(announcement, t, language));
}

test('speaks a drive in Polish', () => {
  expect(listPhrases('pl')).toEqual([
    'Jedź dalej przez 2 kilometry.',
    'Za 200 metrów skręć w prawo w ulicę Lipową.',
    'Skręć w prawo w ulicę Lipową.',
    'Za 200 metrów skręć w lewo.',
    'Skręć w lewo, a potem skręć w prawo.',
    'Skręć w prawo w drogę numer 42.',
    'Za 200 metrów na rondzie zjedź trzecim zjazdem.',
    'Na rondzie zjedź trzecim zjazdem.',
    'Zjedź z ronda.',
    'Za 200 metrów będziesz na miejscu.',
  ]);
});

test('speaks a drive in English', () => {
  expect(listPhrases('en')).toEqual([
    'Continue for 2 kilometres.',
    'In 200 metres, turn right onto Lipowa.',
    'Turn right onto Lipowa.',
    'In 200 metres, turn left.',
    'Turn left, then turn right.',
    'Turn right onto road 42.',
    'In 200 metres, at the roundabout, take the third exit.',
    'At the roundabout, take the third exit.',
    'Exit the roundabout.',
    'In 200 metres, you will arrive.',
  ]);
});

test('warns from further away at a higher speed', () => {
  const warning = listAnnouncements(25).find(({ stage }) => stage === 'prepare');

  expect(warning?.distanceMeters).toBeGreaterThan(450);
});

test.each([
  [130, '150 metrów'],
  [940, '900 metrów'],
  [960, 'kilometr'],
  [1400, 'półtora kilometra'],
  [4200, '4 kilometry'],
  [5000, '5 kilometrów'],
  [12_000, '12 kilometrów'],
  [22_000, '22 kilometry'],
])('speaks %i m as "%s"', (distanceMeters, expectedText) => {
  expect(phraseDistance(distanceMeters, i18n.getFixedT('pl'))).toBe(expectedText);
});

test.each([
  ['Szkolna', 'w ulicę Szkolną'],
  ['Zachodnia', 'w ulicę Zachodnią'],
  ['Krótka', 'w ulicę Krótką'],
  ['Kopernika', 'w ulicę Kopernika'],
  ['Fryderyka Chopina', 'w ulicę Fryderyka Chopina'],
  ['Wojska Polskiego', 'w ulicę Wojska Polskiego'],
  ['3 Maja', 'w ulicę Trzeciego Maja'],
  ['Aleja Krakowska', 'w aleję Krakowską'],
  ['Plac Wolności', 'na plac Wolności'],
])('speaks the street "%s" as "%s"', (streetName, expectedText) => {
  expect(toPolishStreetPhrase(streetName)).toBe(expectedText);
});

test('says on arrival how far the road ends short of the incident', () => {
  expect(phraseArrival({ ...route, destinationGapMeters: 310 }, false, i18n.getFixedT('en'))).toBe(
    'The road ends here. The incident is 300 metres away in a straight line.',
  );
});
