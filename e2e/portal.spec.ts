import { readFile } from 'node:fs/promises';

import AxeBuilder from '@axe-core/playwright';
import type { Locator, Page, Response } from '@playwright/test';

import { callApi, createBrigade, getDemoBrigade, signInAs } from './support/api';
import { expect, test } from './support/portal';

const MAX_FIRST_LOAD_BYTES = 900_000;
const MAX_TAB_PRESS_COUNT = 40;
const SECTION_NAMES = ['Incidents', 'Board', 'Menu', 'Unit'];

function getLoadedTiles(page: Page, zoom: number) {
  return page.locator(`.leaflet-tile-loaded[src*="/base-light/${zoom}/"]`);
}

async function expectNoSeriousViolation(page: Page) {
  await expect(page.getByRole('heading').first()).toBeVisible();
  await expect(page.getByRole('progressbar', { name: /Loading/ })).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(findings, page.url()).toEqual([]);
}

async function pressTabUntilFocused(page: Page, target: Locator) {
  await target.waitFor();
  for (let pressCount = 0; pressCount < MAX_TAB_PRESS_COUNT; pressCount++) {
    await page.keyboard.press('Tab');
    if (await target.evaluate((element) => element === document.activeElement)) break;
  }
  await expect(target).toBeFocused();
}

async function downloadFile(page: Page, buttonName: string): Promise<string> {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  return readFile(await (await download).path(), 'latin1');
}

test("a visitor's members-only section survives reload", async ({ openPortal }) => {
  const page = await openPortal();
  await page.getByText('Board', { exact: true }).click();
  await page.reload();

  await expect(page.getByText('Join a brigade to use dispatch')).toBeVisible();
  await expect(page).toHaveURL('/app/board');
});

test('a visitor finds a brigade, and its URL survives reload and Back', async ({ openPortal }) => {
  const { id, name } = await getDemoBrigade();
  const page = await openPortal();
  const heading = page.getByRole('heading', { name });

  await page.getByRole('searchbox').fill(name);
  await page.getByRole('button', { name }).first().click();
  await expect(page).toHaveURL(`/app/brigades/${id}`);
  await page.reload();
  await expect(heading).toBeVisible();
  await expectNoSeriousViolation(page);

  await page.goBack();
  await expect(page).toHaveURL(/\/app\/map(#|$)/);
  await expect(heading).toBeHidden();
});

test("the map's position survives reload", async ({ openPortal }) => {
  const page = await openPortal({ path: '/app/map#map=14/51.10000/19.66000' });
  await page.getByRole('button', { name: 'Zoom in' }).click();
  await expect(page).toHaveURL(/#map=15\/51\.(09|10)\d+\/19\.6[56]/);

  await page.reload();

  await expect(getLoadedTiles(page, 15).first()).toBeVisible();
});

test("Back after a reload elsewhere restores the map's position", async ({ openPortal }) => {
  const page = await openPortal({ path: '/app/map#map=14/51.10000/19.66000' });
  await page.getByRole('link', { name: 'Menu' }).click();
  await expect(page).toHaveURL('/app/menu');
  await page.reload();
  await page.getByRole('heading', { name: 'Menu' }).waitFor();

  await page.goBack();

  await expect(getLoadedTiles(page, 14).first()).toBeVisible();
});

test('a link pasted into an open tab moves the map', async ({ openPortal }) => {
  const page = await openPortal({ path: '/app/map#map=14/51.10000/19.66000' });
  await getLoadedTiles(page, 14).first().waitFor();

  await page.goto('/app/map#map=16/51.08059/19.69307');

  await expect(getLoadedTiles(page, 16).first()).toBeVisible();
});

test("a reload at the device's position does not send it", async ({ openPortal }) => {
  const page = await openPortal({ geolocation: { latitude: 51.10333, longitude: 19.65906 } });
  const sentTexts: string[] = [];
  page.on('request', (request) =>
    sentTexts.push(request.url().replace(/#.*/, ''), request.headers().referer ?? ''),
  );
  await page.getByRole('button', { name: 'My location' }).click();
  await expect(page).toHaveURL(/#map=16\/51\.103/);

  await page.reload();
  await getLoadedTiles(page, 16).first().waitFor();

  expect(sentTexts.filter((text) => text.includes('51.103'))).toEqual([]);
});

test('a tile that failed is requested again', async ({ openPortal }) => {
  const failedUrls = new Set<string>();
  const page = await openPortal({
    path: '/app/map#map=14/51.10000/19.66000',
    prepare: (page) =>
      page.route('**/tiles/base-light/**', (route) => {
        const url = route.request().url();
        if (failedUrls.has(url)) return route.continue();
        failedUrls.add(url);
        return route.fulfill({ status: 503 });
      }),
  });

  await expect(getLoadedTiles(page, 14).first()).toBeVisible();
});

test("the crew's filter survives reload", async ({ openPortal }) => {
  const page = await openPortal({ user: await signInAs('commander'), path: '/app/unit/crew' });
  await page.getByRole('radio', { name: 'Drivers' }).click();
  await expect(page).toHaveURL('/app/unit/crew?filter=drivers');

  await page.reload();

  await expect(page.getByRole('radio', { name: 'Drivers' })).toBeChecked();
});

test("the incidents' filter follows the URL's valid params", async ({ openPortal }) => {
  const path = '/app/incidents?class=P&report=missing&from=2026-13-45';
  const page = await openPortal({ user: await signInAs('commander'), path });

  await page.getByRole('checkbox', { name: 'Fire' }).click();

  await expect(page).toHaveURL('/app/incidents?report=missing');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
});

test("Back from an incident keeps the history's filter", async ({ openPortal }) => {
  const path = '/app/incidents?class=P';
  const page = await openPortal({ user: await signInAs('commander'), path });
  await page.getByRole('table').getByRole('button').last().click();
  await page.getByRole('heading', { name: 'Incident', exact: true }).waitFor();

  await page.goBack();

  await expect(page).toHaveURL(path);
  await expect(page.getByRole('checkbox', { name: 'Fire' })).toBeVisible();
});

test('a list marks the row that is open beside it', async ({ openPortal }) => {
  const { commander } = await createBrigade();
  const page = await openPortal({ user: commander, path: '/app/unit/vehicles' });

  await page.getByRole('button', { name: /^Marks/ }).click();

  await expect(page.locator('[aria-current=true]')).toHaveAccessibleName(/^Marks/);
});

test('the first load, fonts included, is at most 900 KB', async ({ openPortal }) => {
  const responses: Response[] = [];
  const page = await openPortal({
    locale: 'pl-PL',
    prepare: async (page) => page.on('response', (response) => responses.push(response)),
  });
  await page.getByRole('searchbox').waitFor();
  await page.evaluate(() => document.fonts.ready);

  const files = responses.filter((response) =>
    /^\/(assets\/|$)/.test(new URL(response.url()).pathname),
  );
  const sizes = await Promise.all(files.map((response) => response.request().sizes()));
  const totalBytes = sizes.reduce((sum, { responseBodySize }) => sum + responseBodySize, 0);
  console.log(`The portal's first load is ${Math.round(totalBytes / 1000)} KB.`);

  expect(files.map((response) => response.url()).join()).toContain('.woff2');
  expect(totalBytes).toBeLessThanOrEqual(MAX_FIRST_LOAD_BYTES);
});

test('a member opens beside the crew with the keyboard alone', async ({ openPortal }) => {
  const { commander, member } = await createBrigade();
  const page = await openPortal({ user: commander, path: '/app/unit/crew' });
  const memberButton = page.getByRole('table').getByRole('button', { name: member.displayName });

  await pressTabUntilFocused(page, memberButton);
  await expect(memberButton).toHaveCSS('outline-style', 'solid');
  await page.keyboard.press('Enter');

  await expect(page).toHaveURL(`/app/unit/crew/${member.membershipId}`);
  await expect(page.getByRole('heading', { name: member.displayName })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Crew' })).toBeVisible();
});

test('Back and Forward follow the sidebar and the panes', async ({ openPortal }) => {
  const { commander } = await createBrigade();
  const page = await openPortal({ user: commander, path: '/app/board' });

  await page.getByRole('link', { name: 'Unit' }).click();
  await page.getByRole('button', { name: /^Marks/ }).click();
  await page.getByRole('button', { name: /^Vehicles/ }).click();
  await expect(page).toHaveURL('/app/unit/vehicles');

  await page.goBack();
  await expect(page).toHaveURL('/app/unit');
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Board' })).toBeVisible();
  await page.goForward();
  await expect(page.getByRole('button', { name: /^Vehicles/ })).toBeVisible();
});

test('a reload asks before it discards an unsaved form', async ({ openPortal }) => {
  const { commander } = await createBrigade();
  const page = await openPortal({ user: commander, path: '/app/unit/vehicle' });
  await page.getByLabel('Name').click();
  await page.keyboard.type('GBA');
  const dialogTypes: string[] = [];
  page.on('dialog', (dialog) => {
    dialogTypes.push(dialog.type());
    void dialog.accept();
  });

  await page.reload();

  expect(dialogTypes).toEqual(['beforeunload']);
});

test('Escape after choosing an address asks before closing New alarm', async ({ openPortal }) => {
  const { brigade, commander } = await createBrigade();
  const page = await openPortal({ user: commander, path: `/app/brigades/${brigade.id}/new-alarm` });
  await page.getByLabel('Address', { exact: true }).fill('strazacka 5');
  await page
    .getByRole('button', { name: /Strażacka 5/ })
    .first()
    .press('Enter');

  await page.keyboard.press('Escape');
  await page.getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a double click on Save adds one vehicle', async ({ openPortal }) => {
  const { brigade, commander } = await createBrigade();
  const page = await openPortal({ user: commander, path: '/app/unit/vehicle' });
  await page.getByLabel('Name').fill('GBA');
  await page.getByLabel('Callsign').fill('529-21');
  await page.getByLabel('Seats').fill('6');

  await page.getByRole('button', { name: 'Save' }).dblclick();
  await expect(page).toHaveURL('/app/unit/vehicles');

  expect(await callApi(commander, 'GET', `/brigades/${brigade.id}/vehicles`)).toMatchObject({
    items: [{ name: 'GBA' }],
  });
});

for (const [reducedMotion, expectedAnimations] of [
  ['no-preference', ['FadeInDown', 'FadeOut']],
  ['reduce', []],
] as const) {
  test(`a toast follows prefers-reduced-motion: ${reducedMotion}`, async ({ openPortal }) => {
    const { member } = await createBrigade();
    const animations: string[] = [];
    const page = await openPortal({
      user: member,
      path: '/app/menu/account/profile',
      reducedMotion,
    });
    await page.exposeFunction('recordAnimation', (name: string) => animations.push(name));
    await page.evaluate(`addEventListener('animationstart', ({ target, animationName }) => {
      if (target.role === 'alert') recordAnimation(animationName);
    })`);

    await page.getByRole('button', { name: 'Save' }).click();
    await page.getByRole('alert').waitFor();
    await page.getByRole('alert').waitFor({ state: 'detached' });

    await expect.poll(() => animations).toEqual(expectedAnimations);
  });
}

test('an open tab shows a new alarm, and answering shares no position', async ({ openPortal }) => {
  const { brigade, commander, member } = await createBrigade();
  const page = await openPortal({
    user: member,
    path: '/app/board',
    geolocation: { latitude: brigade.lat + 0.004, longitude: brigade.lng },
  });
  await page.getByRole('heading', { name: 'Board' }).waitFor();

  const { id } = await callApi<{ id: string }>(
    commander,
    'POST',
    `/brigades/${brigade.id}/alarms`,
    { type: 'Pożar traw' },
  );
  await page.getByRole('dialog', { name: 'Alarm' }).getByRole('button', { name: '≤5 min' }).click();
  await expect(page.getByLabel(`${member.displayName}, ≤5 min`)).toBeVisible();
  await expectNoSeriousViolation(page);

  await expect(page.getByRole('button', { name: 'Navigate' })).toBeHidden();
  expect(await callApi(commander, 'GET', `/alarms/${id}`)).toMatchObject({
    responses: [{ choice: '5', lat: null, lng: null }],
  });
});

test("a report's confirmation form downloads as a PDF", async ({ openPortal }) => {
  const { brigade, commander, member } = await createBrigade();
  const alarmsPath = `/brigades/${brigade.id}/alarms`;
  const { id } = await callApi<{ id: string }>(commander, 'POST', alarmsPath, { type: 'Pożar' });
  await callApi(member, 'PUT', `/alarms/${id}/response`, { choice: '5' });
  await callApi(commander, 'POST', `/alarms/${id}/close`);
  const form = await callApi<{ values: object }>(commander, 'GET', `/alarms/${id}/report-form`);
  await callApi(commander, 'PUT', `/alarms/${id}/report`, form.values);
  const page = await openPortal({ user: commander, path: `/app/incidents/${id}` });

  expect(await downloadFile(page, 'Confirmation form (PDF)')).toMatch(/^%PDF-/);
});

test('the pay statement downloads as a spreadsheet', async ({ openPortal }) => {
  const page = await openPortal({ user: await signInAs('commander'), path: '/app/incidents/pay' });

  expect(await downloadFile(page, 'Get the spreadsheet (XLSX)')).toContain('xl/workbook.xml');
});

test("axe finds nothing serious on an admin's views", async ({ openPortal }) => {
  const page = await openPortal({ user: await signInAs('admin'), path: '/app/unit/crew' });
  await page.getByRole('table').waitFor();
  await expectNoSeriousViolation(page);

  for (const name of SECTION_NAMES) {
    await page.getByRole('link', { name }).click();
    await expectNoSeriousViolation(page);
  }
});

test('a window 360 wide has the tab bar and one pane', async ({ openPortal }) => {
  const { commander } = await createBrigade();
  const viewport = { width: 360, height: 740 };
  const page = await openPortal({ user: commander, path: '/app/unit/vehicles', viewport });

  await expect(page.getByRole('heading', { name: 'Vehicles', exact: true })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Unit' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Marks/ })).toBeHidden();
});
