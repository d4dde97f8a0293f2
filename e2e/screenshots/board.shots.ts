import { signInAs } from '../support/api';
import { test } from '../support/fixtures';
import { captureScreen, translate } from '../support/screenshots';

const path = '/app/board';

test('notices', async ({ openApp }) => {
  const page = await openApp({ path, user: await signInAs('commander') });
  const firstItem = page.getByRole('button', { name: 'Zebranie sprawozdawcze' }).first();
  await firstItem.waitFor();
  await captureScreen(page, 'notices');
  await firstItem.click();
  await captureScreen(page, 'item');
  await page.getByRole('button', { name: translate('ui.edit') }).click();
  await captureScreen(page, 'form');
});

test('calendar', async ({ openApp }) => {
  const page = await openApp({ path, user: await signInAs('member') });
  await page.getByText(translate('board.views.calendar'), { exact: true }).click();
  await captureScreen(page, 'calendar');
  await page.getByRole('button', { name: translate('board.feed.title') }).click();
  await captureScreen(page, 'subscribe');
});
