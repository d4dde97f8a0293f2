import { createInstance } from 'i18next';

import pl from '@/locales/pl.json';

import { describeMissingCrew } from './readiness';

const i18n = createInstance();
beforeAll(() => i18n.init({ lng: 'pl', resources: { pl: { translation: pl } } }));

test.each([
  [2, true, true, '2 osób'],
  [0, false, true, 'kierowcy'],
  [1, true, false, 'dowódcy'],
  [2, false, false, 'kierowcy i\u00a0dowódcy'],
  [2, false, true, '2 osób, w tym kierowcy'],
  [4, false, false, '4 osób, w tym kierowcy i\u00a0dowódcy'],
])(
  'describes %i missing seats with hasDriver %s and hasCommander %s as "%s"',
  (missingCrewCount, hasDriver, hasCommander, expectedText) => {
    const readiness = { missingCrewCount, hasDriver, hasCommander };
    expect(describeMissingCrew(readiness, i18n.t)).toBe(expectedText);
  },
);
