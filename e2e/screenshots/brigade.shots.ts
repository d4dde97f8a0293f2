import type { Page } from '@playwright/test';

import { callApi, getDemoBrigade, signInAs } from '../support/api';
import { test } from '../support/fixtures';
import {
  captureAfterPress,
  captureScreen,
  captureScrolled,
  forceResponse,
  translate,
} from '../support/screenshots';

const UNKNOWN_FACTS = {
  name: 'OSP Siemieniakowszczyzna-Kolonia Pierwsza',
  ...Object.fromEntries(
    ['inRescueSystem', 'foundedYear', 'crewCount', 'phone', 'email'].map((key) => [key, null]),
  ),
  vehicles: [],
  photos: [],
};

test('filled', async ({ openApp }) => {
  const { id } = await getDemoBrigade();
  const page = await openApp({ path: `/app/brigades/${id}`, user: await signInAs('newcomer') });
  await page.getByRole('switch', { name: translate('brigade.favorite') }).click();
  await captureScreen(page, 'filled');
  await captureScrolled(page, 'filled-end');
  await captureAfterPress(page, 'GBA', 'vehicle-photo');
});

test('own brigade', async ({ openApp }) => {
  const { id } = await getDemoBrigade();
  const page = await openApp({ path: `/app/brigades/${id}`, user: await signInAs('member') });
  await page.getByText(translate('brigade.ownBrigade')).waitFor();
  await captureScreen(page, 'own');
});

test('unknown facts', async ({ openApp }) => {
  const { id } = await getDemoBrigade();
  const card = { ...(await callApi<object>(null, 'GET', `/brigades/${id}`)), ...UNKNOWN_FACTS };
  const prepare = (page: Page) => forceResponse(page, '/brigades/*', card);
  await captureScreen(await openApp({ path: `/app/brigades/${id}`, prepare }), 'unknown-facts');
});

test('not found', async ({ openApp }) => {
  await captureScreen(await openApp({ path: '/app/brigades/0' }), 'not-found');
});
