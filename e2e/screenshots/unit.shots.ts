import type { Page } from '@playwright/test';

import { callApi, createBrigade, signInAs } from '../support/api';
import { test } from '../support/fixtures';
import {
  captureAfterPress,
  captureScreen,
  captureScrolled,
  forceError,
  forceOffline,
  pressButton,
  translate,
} from '../support/screenshots';
import { LONG_BRIGADE_NAME, LONG_PERSON_NAME } from './longNames';

function goBack(page: Page) {
  return page.getByRole('button', { name: translate('ui.back'), exact: true }).click();
}

test('crew', async ({ openApp }) => {
  const page = await openApp({ path: '/app/unit', user: await signInAs('admin') });
  await page.getByText('SLRt').waitFor();
  await captureScreen(page, 'unit');
  await captureAfterPress(page, translate('unit.crew.title'), 'crew');
  await captureAfterPress(page, 'Jan Zieliński', 'member');
  await captureScrolled(page, 'member-end');
  await captureAfterPress(page, translate('unit.member.editMarks'), 'member-marks');
  await goBack(page);
  await captureAfterPress(page, translate('unit.medical.add'), 'medical-form');
  await goBack(page);
  await captureAfterPress(page, translate('unit.expiry.expired'), 'qualification-form');
  await page.getByRole('button', { name: translate('ui.delete'), exact: true }).click();
  await captureScreen(page, 'delete-confirmation');
});

test('vehicles and marks', async ({ openApp }) => {
  const page = await openApp({ path: '/app/unit', user: await signInAs('commander') });
  await captureAfterPress(page, translate('unit.vehicles.title'), 'vehicles');
  await captureAfterPress(page, 'GBA', 'vehicle-form');
  await goBack(page);
  await goBack(page);
  await captureAfterPress(page, translate('unit.marks.title'), 'marks');
  await captureAfterPress(page, 'Kierowca', 'mark-form');
  await forceOffline(page);
  await captureScrolled(page, 'mark-form-offline');
});

test('details', async ({ openApp }) => {
  const page = await openApp({ path: '/app/unit/details', user: await signInAs('admin') });
  await page.getByText('1926').waitFor();
  await captureScreen(page, 'details');
  await captureScrolled(page, 'details-end');
  await captureAfterPress(page, translate('unit.station.edit'), 'station-form');
  await goBack(page);
  await captureAfterPress(page, translate('unit.details.edit'), 'details-form');
  await goBack(page);
  await captureAfterPress(page, 'Nocny wyjazd', 'photo-form');
});

test('empty brigade', async ({ openApp }) => {
  const { commander, member } = await createBrigade({ name: LONG_BRIGADE_NAME });
  await callApi(member, 'PATCH', '/me', { displayName: LONG_PERSON_NAME });
  const page = await openApp({ path: '/app/unit', user: commander });
  await captureAfterPress(page, translate('unit.crew.title'), 'crew-long-name');
  await captureAfterPress(page, LONG_PERSON_NAME, 'member-empty');
  await goBack(page);
  await goBack(page);
  await captureScreen(page, 'unit-empty');
  await pressButton(page, translate('unit.vehicles.title'));
  await pressButton(page, translate('unit.vehicles.add'));
  await pressButton(page, translate('ui.save'));
  await forceError(page, '/media*');
  await pressButton(page, translate('unit.upload.addPhoto'));
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, translate('unit.upload.library'));
  await (await fileChooser).setFiles('assets/icon.png');
  await captureScreen(page, 'vehicle-form-errors');
});

test('crew search without matches', async ({ openApp }) => {
  const page = await openApp({ path: '/app/unit/crew', user: await signInAs('member') });
  await page.getByRole('searchbox').fill('qqqq');
  await captureScreen(page, 'crew-no-matches');
});

test('details without photos', async ({ openApp }) => {
  const page = await openApp({ path: '/app/unit/details', user: (await createBrigade()).admin });
  await page.getByText(translate('unit.photos.empty')).waitFor();
  await captureScreen(page, 'details-empty');
});

test('display links', async ({ openApp }) => {
  const { commander } = await createBrigade();
  const page = await openApp({ path: '/app/unit/display-links', user: commander });
  await captureAfterPress(page, translate('portal.displayLinks.create'), 'display-link-form');
  await page.getByRole('textbox').fill('Telewizor w garażu');
  await captureAfterPress(page, translate('portal.displayLinks.generate'), 'display-link-created');
  await captureAfterPress(page, translate('portal.displayLinks.done'), 'display-links');
});

test('offline with saved data', async ({ openApp }) => {
  const page = await openApp({ path: '/app/unit', user: await signInAs('member') });
  await page.getByText('SLRt').waitFor();
  await forceOffline(page);
  await captureScreen(page, 'unit-member-offline');
});
