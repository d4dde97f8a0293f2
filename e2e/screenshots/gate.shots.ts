import { callApi, createBrigade, signInAs } from '../support/api';
import { test } from '../support/fixtures';
import { captureScreen, translate } from '../support/screenshots';
import { LONG_BRIGADE_NAME } from './longNames';

const path = '/app/unit';

test('visitor', async ({ openApp }) => {
  await captureScreen(await openApp({ path }), 'visitor');
});

test('newcomer', async ({ openApp }) => {
  const page = await openApp({ path, user: await signInAs('newcomer') });
  await page.getByText(translate('common.gate.join')).waitFor();
  await captureScreen(page, 'newcomer');
});

test('pending request', async ({ openApp }) => {
  const { brigade, newcomer } = await createBrigade({ name: LONG_BRIGADE_NAME });
  await callApi(newcomer, 'PUT', `/brigades/${brigade.id}/join-request`, { note: '' });
  const page = await openApp({ path, user: newcomer });
  await page.getByText(translate('common.gate.viewRequest')).waitFor();
  await captureScreen(page, 'pending');
});
