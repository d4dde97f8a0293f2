import { signInAs } from '../support/api';
import { test } from '../support/fixtures';
import { captureScreen, translate } from '../support/screenshots';

const path = '/app/unit';

test('visitor', async ({ openApp }) => {
  await captureScreen(await openApp({ path }), 'visitor');
});

test('newcomer', async ({ openApp }) => {
  const page = await openApp({ path, user: await signInAs('newcomer') });
  await page.getByText(translate('common.gate.join')).waitFor();
  await captureScreen(page, 'newcomer');
});
