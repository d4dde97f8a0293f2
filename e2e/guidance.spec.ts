import type { Page } from '@playwright/test';

import { expect, test, type OpenAppOptions } from './support/fixtures';
import {
  raiseAlarm,
  recordSpeech,
  setDeviceHour,
  toGeolocation,
  VILLAGE_INCIDENT,
} from './support/guidance';

/** Just beyond the roundabout. */
const NEARBY_INCIDENT = { address: 'Kolejowa', lat: 51.1027, lng: 19.6563 };
const FIX_INTERVAL_MS = 40;
const DRIVE_TIMEOUT_MS = 90_000;

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).last().click();

/** Answers an alarm in Polish, starts the guidance, and returns all that is spoken on the drive. */
async function simulateDrive(openApp: (options: OpenAppOptions) => Promise<Page>, rowName: string) {
  const { alarm, member } = await raiseAlarm(NEARBY_INCIDENT);
  const utterances: string[] = [];
  const page = await openApp({
    user: member,
    locale: 'pl-PL',
    showsDevPanel: true,
    geolocation: toGeolocation(alarm.brigade),
    async prepare(newPage) {
      await newPage.addInitScript(`localStorage.setItem('dev.fixIntervalMs', ${FIX_INTERVAL_MS})`);
      await recordSpeech(newPage, utterances);
    },
  });

  await page.getByLabel(/≤5/).click();
  await pressButton(page, 'Nawiguj');
  await pressButton(page, 'Jedź');
  await pressButton(page, 'Dev panel');
  await pressButton(page, rowName);
  await expect.poll(() => utterances.at(-1), { timeout: DRIVE_TIMEOUT_MS }).toMatch(/^Jesteś na/);
  return utterances;
}

test('acceptance 11: after sunset, Navigation shows the dark map and large buttons', async ({
  openApp,
}) => {
  const { alarm, member } = await raiseAlarm(VILLAGE_INCIDENT);
  const page = await openApp({
    user: member,
    colorScheme: 'light',
    geolocation: toGeolocation(alarm.brigade),
    prepare: (newPage) => setDeviceHour(newPage, 22),
  });

  await page.getByLabel(/≤5/).click();
  await pressButton(page, 'Navigate');
  await pressButton(page, /^Start$/);

  const map = page.getByRole('region', { name: 'Route map' });
  await expect(map.locator('img[src*="/tiles/base-dark/"]').first()).toBeAttached();
  await expect(map.locator('img[src*="/tiles/base-light/"]')).toHaveCount(0);
  for (const label of ['Exit navigation', 'Voice guidance']) {
    const box = await page.getByLabel(label).boundingBox();
    expect(Math.min(box?.width ?? 0, box?.height ?? 0)).toBeGreaterThanOrEqual(64);
  }
});

test('a simulated drive speaks each instruction of the route once', async ({ openApp }) => {
  expect(await simulateDrive(openApp, 'Drive to the incident')).toEqual([
    'Prowadzę do celu: Kolejowa.',
    'Skręć w prawo w ulicę Strażacką.',
    'Za 250 metrów skręć w prawo w ulicę Tadeusza Kościuszki.',
    'Skręć w prawo w ulicę Tadeusza Kościuszki.',
    'Za 200 metrów na rondzie zjedź drugim zjazdem w ulicę Kolejową.',
    'Na rondzie zjedź drugim zjazdem w ulicę Kolejową.',
    'Zjedź z ronda, a potem będziesz na miejscu.',
    'Jesteś na miejscu. Cel po prawej stronie.',
  ]);
});

test('a simulated drive reroutes after a wrong turn and arrives', async ({ openApp }) => {
  const utterances = await simulateDrive(openApp, 'Drive with a wrong turn');

  const laterUtterances = utterances.slice(utterances.indexOf('Wyznaczam nową trasę.'));
  expect(laterUtterances).toContain('Skręć w prawo w ulicę Ogrodową.');
});
