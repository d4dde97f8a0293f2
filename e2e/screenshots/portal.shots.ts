import type { Page } from '@playwright/test';

import { createBrigade, getDemoBrigade, signInAs } from '../support/api';
import { expect, test } from '../support/portal';
import {
  captureAfterPress,
  captureLoadingAndOffline,
  captureScreen,
  forceError,
  forceLoading,
  translate,
} from '../support/screenshots';
import { LONG_BRIGADE_NAME } from './longNames';

/** The tab bar, the rail of icons, the sidebar, and a table beside its detail. */
const LAYOUTS = [
  { width: 360, height: 740, paths: ['map', 'unit', 'incidents', 'board'] },
  { width: 1024, height: 768, paths: ['map', 'unit', 'unit/crew'] },
  { width: 1280, height: 800, paths: ['map', 'unit', 'unit/crew', 'incidents', 'board', 'menu'] },
  { width: 2560, height: 1440, paths: ['map', 'unit/crew', 'incidents/statistics'] },
];
const DETAIL_PATHS = ['unit/vehicles', 'unit/details/edit', 'board/edit', 'menu/account'];
/** The forced requests never reach the server, so no record needs to have this id. */
const ID = '00000000-0000-4000-8000-000000000000';
/** The views with a desktop layout of their own, and the API request that each waits for. */
const QUERY_VIEWS = {
  expiries: { path: 'unit', pathGlob: '/brigades/*/expiry-matrix' },
  crew: { path: 'unit/crew', pathGlob: '/brigades/*/expiry-matrix' },
  incidents: { path: 'incidents', pathGlob: '/brigades/*/incidents*' },
  'live-alarm': { path: `alarms/${ID}/live`, pathGlob: `/alarms/${ID}` },
  'brigade-panel': { path: `brigades/${ID}`, pathGlob: `/brigades/${ID}` },
};
const TILE_TIMEOUT_MS = 60_000;

/** A tile is a complete image before Leaflet has faded it in, and while it waits for a retry. */
function waitForTiles(page: Page) {
  const pendingTiles = page.locator('.leaflet-tile:not(.leaflet-tile-loaded[style*="opacity: 1"])');
  return expect(pendingTiles).toHaveCount(0, { timeout: TILE_TIMEOUT_MS });
}

async function capturePath(page: Page, path: string, suffix: string | number) {
  await page.goto(`/app/${path}`);
  await page.getByRole('heading').or(page.getByRole('searchbox')).first().waitFor();
  await expect(page.getByRole('progressbar', { name: translate('ui.loading') })).toHaveCount(0);
  // The map writes its fragment once the camera has stopped.
  if (path === 'map') await page.waitForURL(/#map=15/);
  await waitForTiles(page);
  await captureScreen(page, `${path.replaceAll('/', '-')}-${suffix}`);
}

for (const { paths, ...viewport } of LAYOUTS) {
  test(`${viewport.width} wide`, async ({ openPortal }) => {
    const page = await openPortal({ user: await signInAs('admin'), viewport });
    for (const path of paths) await capturePath(page, path, viewport.width);
  });
}

test('details beside their lists', async ({ openPortal }) => {
  const page = await openPortal({ user: await signInAs('admin'), path: '/app/unit/crew' });
  await captureAfterPress(page, 'Jan Zieliński', 'member');
  await captureAfterPress(page, translate('unit.qualifications.add'), 'qualification-form');

  await page.goto('/app/incidents');
  await page.getByRole('table').getByRole('button').nth(1).click();
  await captureScreen(page, 'incident');

  await page.goto('/app/board');
  await page.getByRole('button', { name: 'Zebranie sprawozdawcze' }).first().click();
  await captureScreen(page, 'board-item');

  for (const path of DETAIL_PATHS) await capturePath(page, path, 'pane');
  await page.goto(`/app/brigades/${(await getDemoBrigade()).id}`);
  await page.getByRole('heading').first().waitFor();
  await captureScreen(page, 'brigade-panel');
});

test('dialogs', async ({ openPortal }) => {
  const page = await openPortal({ user: await signInAs('admin'), path: '/app/incidents' });
  await captureAfterPress(page, translate('incidents.filter.title'), 'filter-dialog');
  await page.keyboard.press('Escape');
  await captureAfterPress(page, translate('ui.more'), 'menu-dialog');
  await page.keyboard.press('Escape');
  await page.getByRole('link', { name: translate('alarm.form.newTitle') }).click();
  await captureScreen(page, 'new-alarm-dialog');
});

test('a visitor', async ({ openPortal }) => {
  const page = await openPortal({ path: '/app/unit' });
  await captureScreen(page, 'signed-out');
  await page.getByRole('link', { name: translate('common.tabs.map') }).click();
  await page.getByRole('searchbox').fill('Olszanów');
  await page.getByRole('button', { name: 'OSP Olszanów' }).first().waitFor();
  await captureScreen(page, 'search');
  await page.getByRole('link', { name: translate('common.gate.signIn') }).click();
  await captureScreen(page, 'sign-in');
});

test('the join dialog', async ({ openPortal }) => {
  const [{ member }, { brigade }] = await Promise.all([createBrigade(), createBrigade()]);
  const page = await openPortal({ user: member, path: `/app/join?brigadeId=${brigade.id}` });
  await page.getByRole('button', { name: translate('auth.join.submit') }).waitFor();
  await waitForTiles(page);
  await captureScreen(page, 'join-dialog');
});

test('a brigade without records', async ({ openPortal }) => {
  const { commander } = await createBrigade({ name: LONG_BRIGADE_NAME });
  const page = await openPortal({ user: commander, path: '/app/unit' });
  await page.getByText(translate('portal.expiries.emptyTitle')).waitFor();
  await captureScreen(page, 'expiries-empty');
  await captureAfterPress(page, translate('portal.expiries.showAll'), 'crew-without-records');
  await capturePath(page, 'incidents', 'empty');
  await capturePath(page, 'board', 'empty');
});

for (const [name, { path, pathGlob }] of Object.entries(QUERY_VIEWS)) {
  test(`states of ${name}`, async ({ openPortal }) => {
    const page = await openPortal({
      user: await signInAs('commander'),
      path: `/app/${path}`,
      prepare: (page) => forceLoading(page, pathGlob),
    });
    await page.getByRole('progressbar').last().waitFor();
    await waitForTiles(page);
    await captureLoadingAndOffline(page, name);

    await forceError(page, pathGlob);
    await page.reload();
    await page
      .getByRole('button', { name: translate('ui.retry') })
      .last()
      .waitFor();
    await waitForTiles(page);
    await captureScreen(page, `${name}-error`);
  });
}
