import { createBrigade } from '../support/api';
import { test } from '../support/fixtures';
import { captureAfterPress, captureScreen, translate } from '../support/screenshots';

test('alert check', async ({ openApp }) => {
  const page = await openApp({
    path: '/app/unit',
    user: (await createBrigade()).commander,
    prepare: (page) =>
      page.addInitScript(() => localStorage.setItem('dev.deniedRequirements', '["doNotDisturb"]')),
  });
  await page.getByText(translate('alarm.alertCheck.warningTitle')).waitFor();
  await captureScreen(page, 'alert-warning');
  await page.getByRole('button', { name: translate('alarm.alertCheck.fix') }).click();
  await captureScreen(page, 'alert-check-blocked');
  await page
    .getByRole('button', { name: translate('alarm.alertCheck.doNotDisturb.title') })
    .click();
  await captureScreen(page, 'alert-check-ready');
  await captureAfterPress(page, translate('alarm.alertCheck.sendTest'), 'alert-check-test');
});

test('alert check for a visitor', async ({ openApp }) => {
  await captureScreen(await openApp({ path: '/app/alert-check' }), 'alert-check-signed-out');
});

test('availability', async ({ openApp }) => {
  const page = await openApp({ path: '/app/unit', user: (await createBrigade()).member });
  await page.getByRole('button', { name: translate('alarm.availability.title') }).click();
  await page.getByRole('radio', { name: translate('alarm.availability.durations.day') }).click();
  await captureScreen(page, 'availability');
  await page.getByRole('button', { name: translate('alarm.availability.save') }).click();
  await page.getByText(translate('alarm.availability.available')).waitFor({ state: 'hidden' });
  await captureScreen(page, 'unavailable');
});

test('intake keys', async ({ openApp }) => {
  const page = await openApp({
    path: '/app/unit/intake-keys',
    user: (await createBrigade()).commander,
  });
  await page.getByRole('button', { name: translate('alarm.intake.create') }).click();
  await page.getByRole('textbox').fill('Terminal DTG-53');
  await page.getByRole('button', { name: translate('alarm.intake.generate') }).click();
  await page.getByText(translate('alarm.intake.shownOnce')).waitFor();
  await captureScreen(page, 'intake-created');
  await page.getByRole('button', { name: translate('alarm.intake.done') }).click();
  await captureScreen(page, 'intake-list');
});

test('dev panel', async ({ openApp }) => {
  const page = await openApp({ user: (await createBrigade()).member, showsDevPanel: true });
  await captureScreen(page, 'dev-launcher');
  await page.getByRole('button', { name: 'Dev panel' }).click();
  await captureScreen(page, 'dev-panel');
});
