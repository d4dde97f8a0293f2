import { callApi, createBrigade, signInAs } from '../support/api';
import { test } from '../support/fixtures';
import {
  captureAfterPress,
  captureScrolled,
  captureScreen,
  forceOffline,
  translate,
} from '../support/screenshots';
import { LONG_PERSON_NAME } from './longNames';

const path = '/app/board';
const WEEK_MS = 7 * 24 * 3_600_000;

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

test('announcement', async ({ openApp }) => {
  const page = await openApp({ path, user: await signInAs('commander') });
  await captureAfterPress(page, 'Nowy kod do bramy', 'announcement');
  await captureAfterPress(page, translate('ui.delete'), 'delete-confirmation');
});

test('new notice', async ({ openApp }) => {
  const page = await openApp({ path, user: await signInAs('commander') });
  await captureAfterPress(page, translate('board.form.newTitle'), 'form-new');
  await page.getByRole('switch').click();
  await captureAfterPress(page, translate('board.form.post'), 'form-errors');
  await captureAfterPress(page, translate('ui.back'), 'form-unsaved');
});

test('calendar', async ({ openApp }) => {
  const page = await openApp({ path, user: await signInAs('member') });
  await page.getByText(translate('board.views.calendar'), { exact: true }).click();
  await captureScreen(page, 'calendar');
  await captureScrolled(page, 'calendar-end');
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'calendar-day');
});

test('calendar link', async ({ openApp }) => {
  const page = await openApp({ path: `${path}/subscribe`, user: (await createBrigade()).member });
  await captureScreen(page, 'subscribe');
  await captureAfterPress(page, translate('board.feed.create'), 'subscribe-created');
});

test('long names, then offline', async ({ openApp }) => {
  const { brigade, commander } = await createBrigade();
  const title = 'Walne zebranie sprawozdawczo-wyborcze z udziałem przedstawicieli gminy';
  await callApi(commander, 'PATCH', '/me', { displayName: LONG_PERSON_NAME });
  await callApi(commander, 'POST', `/brigades/${brigade.id}/board-items`, {
    title,
    mandatory: true,
    deadline: new Date(Date.now() + WEEK_MS),
  });
  const page = await openApp({ path, user: commander });
  await page.getByRole('radio', { name: translate('board.pollAnswers.maybe') }).click();
  await captureScreen(page, 'notices-answered');
  await captureAfterPress(page, title, 'item-long-names');
  await page.goBack();
  await forceOffline(page);
  await captureScreen(page, 'notices-offline');
});
