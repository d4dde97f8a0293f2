import type { Page } from '@playwright/test';

import { callApi, getDemoBrigade, signInAs } from '../support/api';
import { test } from '../support/fixtures';
import {
  captureScreen,
  forceError,
  forceLoading,
  forceOffline,
  forceResponse,
  pressButton,
  translate,
} from '../support/screenshots';

const DESKTOP_VIEWPORT = { width: 1440, height: 900 };

function toggleLayer(page: Page, layer: string) {
  return page.getByRole('checkbox', { name: translate(`map.layers.${layer}.chip`) }).click();
}

async function zoomOut(page: Page, stepCount: number) {
  await page.getByRole('region', { name: translate('map.label') }).focus();
  for (let step = 0; step < stepCount; step++) {
    await page.keyboard.press('Minus');
    await page.waitForTimeout(400);
  }
}

async function getAddressNearStation(): Promise<string> {
  const { lat, lng } = await getDemoBrigade();
  const path = `/reverse-geocode?lat=${lat + 0.0005}&lng=${lng}`;
  const user = await signInAs('member');
  return (await callApi<{ result: { label: string } }>(user, 'GET', path)).result.label;
}

test('layers', async ({ openApp }) => {
  const page = await openApp();
  await toggleLayer(page, 'hydrants');
  await toggleLayer(page, 'kmPosts');
  await page.getByRole('checkbox').first().scrollIntoViewIfNeeded();
  await captureScreen(page, 'hydrants');
  await toggleLayer(page, 'orthophoto');
  await captureScreen(page, 'orthophoto-village');
  await pressButton(page, translate('map.layers.title'));
  await captureScreen(page, 'layers');
  await page.getByText(translate('map.legend.countyRoad')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'layers-end');
});

test('country and list', async ({ openApp }) => {
  const page = await openApp();
  await toggleLayer(page, 'hydrants');
  await zoomOut(page, 5);
  await captureScreen(page, 'zoom-hint');
  await zoomOut(page, 4);
  await captureScreen(page, 'country');
  await pressButton(page, translate('map.list.open'));
  await captureScreen(page, 'list');
});

test('search', async ({ openApp }) => {
  const address = await getAddressNearStation();
  const page = await openApp();
  const field = page.getByRole('searchbox');
  await field.click();
  await captureScreen(page, 'search-empty');
  await field.fill('qqqqqq');
  await captureScreen(page, 'search-no-results');
  await field.fill((await getDemoBrigade()).name.replace('OSP ', ''));
  await captureScreen(page, 'search-results');
  await field.fill(address);
  await page.getByRole('button', { name: address }).first().click();
  await captureScreen(page, 'place');
  await pressButton(page, translate('map.place.showHydrants'));
  await page
    .getByRole('button', { name: translate('map.feature.hydrant'), exact: true })
    .first()
    .dispatchEvent('click');
  await captureScreen(page, 'hydrant');
  await toggleLayer(page, 'orthophoto');
  await captureScreen(page, 'orthophoto');
});

test('kilometre post', async ({ openApp }) => {
  const page = await openApp();
  await toggleLayer(page, 'kmPosts');
  const name = translate('map.feature.kmPost', { kilometre: '' }).trim();
  await page.getByRole('button', { name }).first().dispatchEvent('click');
  await captureScreen(page, 'km-post');
});

test('approximate address', async ({ openApp }) => {
  const page = await openApp();
  await page.getByRole('searchbox').fill('Olszanów Północna 999');
  await page
    .getByRole('button', { name: translate('map.search.approximate') })
    .first()
    .click();
  await captureScreen(page, 'place-approximate');
});

test('favourites', async ({ openApp }) => {
  const page = await openApp();
  await pressButton(page, (await getDemoBrigade()).name);
  await page.getByRole('switch', { name: translate('brigade.favorite') }).click();
  await pressButton(page, translate('ui.back'));
  await page.getByRole('searchbox').click();
  await captureScreen(page, 'search-favorites');
});

test('failures', async ({ openApp }) => {
  const page = await openApp({
    permissions: [],
    async prepare(page) {
      await forceError(page, '/brigade-pins');
      await forceError(page, '/search*');
      await forceResponse(page, '/tiles/orthophoto/status', { isAvailable: false });
    },
  });
  await toggleLayer(page, 'orthophoto');
  await page.getByText(translate('map.status.pinsFailed')).waitFor();
  await pressButton(page, translate('map.location.locate'));
  await captureScreen(page, 'errors');
  await page.getByRole('searchbox').fill('Lipowa 12');
  await page.getByRole('button', { name: translate('ui.retry'), exact: true }).waitFor();
  await captureScreen(page, 'search-error');
});

test('loading', async ({ openApp }) => {
  const page = await openApp({ prepare: (page) => forceLoading(page, '/brigade-pins') });
  await captureScreen(page, 'loading');
});

test('offline', async ({ openApp }) => {
  const { name, lat, lng } = await getDemoBrigade();
  const page = await openApp({ geolocation: { latitude: lat + 0.0006, longitude: lng } });
  await page.getByRole('button', { name }).waitFor();
  await pressButton(page, translate('map.location.locate'));
  await captureScreen(page, 'own-position');
  await forceOffline(page);
  await toggleLayer(page, 'hydrants');
  await page.getByText(translate('map.status.hydrant.notSaved')).waitFor();
  await captureScreen(page, 'offline');
  await page.getByRole('searchbox').fill(name.slice(0, 6));
  await captureScreen(page, 'search-offline');
  await page.getByRole('searchbox').fill('Lipowa 12');
  await captureScreen(page, 'search-offline-no-results');
});

test('saved area', async ({ openApp }) => {
  const page = await openApp();
  await captureScreen(page, 'home');
  await page.route('**/tiles/base-*/**', (route) => route.fulfill({ body: Buffer.alloc(20_000) }));
  await pressButton(page, translate('map.layers.title'));
  await pressButton(page, translate('map.savedArea.save'));
  await captureScreen(page, 'area-saving');
  await page
    .getByRole('button', { name: translate('map.savedArea.remove') })
    .waitFor({ timeout: 60_000 });
  await captureScreen(page, 'area-saved');
});

test('saved area failure', async ({ openApp }) => {
  const page = await openApp({ prepare: (page) => forceError(page, '/map-features*') });
  await pressButton(page, translate('map.layers.title'));
  await pressButton(page, translate('map.savedArea.save'));
  await page.getByText(translate('map.savedArea.failed')).waitFor();
  await captureScreen(page, 'area-failed');
});

test('desktop', async ({ openApp }) => {
  const { name } = await getDemoBrigade();
  const page = await openApp({ viewport: DESKTOP_VIEWPORT });
  await toggleLayer(page, 'hydrants');
  await page
    .getByRole('button', { name: translate('map.feature.hydrant'), exact: true })
    .first()
    .dispatchEvent('click');
  await page.getByRole('searchbox').fill(name.replace('OSP ', ''));
  await captureScreen(page, 'desktop-search');
  await page.getByRole('button', { name }).last().click();
  await captureScreen(page, 'desktop-brigade');
  await pressButton(page, translate('ui.back'));
  await captureScreen(page, 'desktop');
});
