import type { Page } from '@playwright/test';

import { callApi, createBrigade, getDemoBrigade, signInAs } from '../support/api';
import { test } from '../support/fixtures';
import {
  captureScreen,
  forceError,
  forceLoading,
  forceOffline,
  translate,
} from '../support/screenshots';

const LONG_NAME = 'Aleksandra Brzęczyszczykiewicz-Chrząszczewska';

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name }).first().click();
}

function goBack(page: Page) {
  return page.getByRole('button', { name: translate('ui.back'), exact: true }).click();
}

async function captureAfterPress(page: Page, buttonName: string, screenshotName: string) {
  await pressButton(page, buttonName);
  await captureScreen(page, screenshotName);
}

async function captureScrolled(page: Page, screenshotName: string, distance = 2000) {
  await page.mouse.move(10, 300);
  await page.mouse.wheel(0, distance);
  await captureScreen(page, screenshotName);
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
  await captureAfterPress(page, translate('ui.delete'), 'delete-confirmation');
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
  const { commander, member } = await createBrigade({ name: 'OSP Sobienie Kiełczewskie Pierwsze' });
  await callApi(member, 'PATCH', '/me', { displayName: LONG_NAME });
  const page = await openApp({ path: '/app/unit', user: commander });
  await captureAfterPress(page, translate('unit.crew.title'), 'crew-long-name');
  await captureAfterPress(page, LONG_NAME, 'member-empty');
  await goBack(page);
  await goBack(page);
  await captureScreen(page, 'unit-empty');
  await captureAfterPress(page, translate('unit.marks.title'), 'marks-empty');
  await goBack(page);
  await captureAfterPress(page, translate('unit.vehicles.title'), 'vehicles-empty');
  await pressButton(page, translate('unit.vehicles.add'));
  await pressButton(page, translate('ui.save'));
  await forceError(page, '/media*');
  await pressButton(page, translate('unit.upload.addPhoto'));
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, translate('unit.upload.library'));
  await (await fileChooser).setFiles('assets/icon.png');
  await captureScreen(page, 'vehicle-form-errors');
});

test('query states', async ({ openApp }) => {
  const brigadePath = `/brigades/${(await getDemoBrigade()).id}`;
  const page = await openApp({
    path: '/app/unit',
    user: await signInAs('member'),
    prepare: async (page) => {
      await forceLoading(page, `${brigadePath}/crew`);
      await forceError(page, `${brigadePath}/vehicles`);
    },
  });
  await captureAfterPress(page, translate('unit.crew.title'), 'crew-loading');
  await goBack(page);
  await pressButton(page, translate('unit.vehicles.title'));
  await page.getByRole('button', { name: translate('ui.retry') }).waitFor();
  await captureScreen(page, 'vehicles-error');
  await goBack(page);
  await forceOffline(page);
  await captureScreen(page, 'unit-member-offline');
});
