import type { Page } from '@playwright/test';

import { expect, test } from './support/portal';

function getLoadedTiles(page: Page, zoom: number) {
  return page.locator(`.leaflet-tile-loaded[src*="/base-light/${zoom}/"]`);
}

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
