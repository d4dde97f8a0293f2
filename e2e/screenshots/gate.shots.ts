import { signInAs } from '../support/api';
import { test } from '../support/fixtures';
import {
  captureScreen,
  forceError,
  forceLoading,
  forceOffline,
  translate,
} from '../support/screenshots';

const path = '/app/unit';

test('visitor', async ({ openApp }) => {
  await captureScreen(await openApp({ path }), 'visitor');
});

test('newcomer', async ({ openApp }) => {
  const page = await openApp({ path, user: await signInAs('newcomer') });
  await page.getByText(translate('common.gate.join')).waitFor();
  await captureScreen(page, 'newcomer');
});

test('loading and offline', async ({ openApp }) => {
  const user = await signInAs('newcomer');
  const page = await openApp({ path, user, prepare: (page) => forceLoading(page, '/me') });
  await captureScreen(page, 'loading');
  await forceOffline(page);
  await captureScreen(page, 'offline');
});

test('error', async ({ openApp }) => {
  const user = await signInAs('newcomer');
  const page = await openApp({ path, user, prepare: (page) => forceError(page, '/me') });
  await page.getByRole('button', { name: translate('ui.retry') }).waitFor();
  await captureScreen(page, 'error');
});
