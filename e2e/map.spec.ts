import type { Locator, Page, Request } from '@playwright/test';

import { getDemoBrigade } from './support/api';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';

/** Far enough from the demo brigade that the map has to move. */
const POSITION = { latitude: 52.412_345, longitude: 16.934_567 };

function countLoadedTiles(page: Page, layerName: string): Promise<number> {
  return page
    .locator(`img[src*="/tiles/${layerName}/"]`)
    .evaluateAll(
      (images: HTMLImageElement[]) => images.filter((image) => image.naturalWidth > 1).length,
    );
}

async function getCenter(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

function listDecimals(text: string): number[] {
  return (decodeURIComponent(text).match(/\d+\.\d+/g) ?? []).map(Number);
}

/** The position itself, a rounded copy, or the centre of a bounding box around it. */
function revealsPosition(request: Request): boolean {
  const numbers = listDecimals(
    `${request.url()} ${request.postData()} ${JSON.stringify(request.headers())}`,
  );
  const [minLng = 0, minLat = 0, maxLng = 0, maxLat = 0] = listDecimals(
    new URL(request.url()).searchParams.get('bbox') ?? '',
  );
  const candidates = [...numbers, (minLat + maxLat) / 2, (minLng + maxLng) / 2];
  const containsValue = (value: number) =>
    candidates.some((candidate) => Math.abs(candidate - value) < 0.006);
  return containsValue(POSITION.latitude) && containsValue(POSITION.longitude);
}

test('acceptance 01: a visitor opens a Brigade Card from its pin, with no sign-in prompt', async ({
  openApp,
}) => {
  const { name } = await getDemoBrigade();
  const page = await openApp();

  await page.getByRole('button', { name, exact: true }).click();

  await expect(page.getByRole('heading', { name })).toBeVisible();
  await expect(page.getByText('Volunteer', { exact: true })).toBeVisible();
  await expect(page.getByText('In rescue system', { exact: true })).toBeVisible();
  await expect(page.getByText(/sign in|request to join/i)).toHaveCount(0);
});

test('acceptance 02: hydrants and the orthophoto appear and disappear with their toggles', async ({
  openApp,
}) => {
  const page = await openApp();
  const hydrants = page.getByRole('button', { name: 'Hydrant', exact: true });
  async function toggleLayers() {
    await page.getByRole('checkbox', { name: 'Hydrants' }).click();
    await page.getByRole('checkbox', { name: 'Orthophoto' }).click();
  }

  await toggleLayers();
  await expect(hydrants.first()).toBeVisible();
  await expect.poll(() => countLoadedTiles(page, 'orthophoto')).toBeGreaterThan(0);

  await toggleLayers();
  await expect(hydrants).toHaveCount(0);
  await expect.poll(() => countLoadedTiles(page, 'orthophoto')).toBe(0);
});

test('acceptance 03: "my location" centres the map and no request carries the position', async ({
  openApp,
}) => {
  const requests: Request[] = [];
  const socketUrls: string[] = [];
  const page = await openApp({
    geolocation: POSITION,
    async prepare(page) {
      page.on('request', (request) => requests.push(request));
      page.on('websocket', (socket) => socketUrls.push(socket.url()));
    },
  });
  await page.getByRole('checkbox', { name: 'Hydrants' }).click();

  await page.getByRole('button', { name: 'My location' }).click();

  const mapCenter = await getCenter(page.getByRole('region', { name: 'Map' }));
  await expect
    .poll(async () => {
      const { x, y } = await getCenter(page.getByRole('img', { name: 'Your position' }));
      return Math.hypot(x - mapCenter.x, y - mapCenter.y);
    })
    .toBeLessThan(3);
  await page.getByText('No hydrants mapped here').waitFor();
  const searchResponse = page.waitForResponse(/\/search\?/);
  await page.getByRole('searchbox').fill('Lipowa');
  await searchResponse;

  expect(requests.filter(revealsPosition).map((request) => request.url())).toEqual([]);
  expect(requests.filter((request) => request.method() !== 'GET')).toEqual([]);
  expect(socketUrls.filter((url) => url.startsWith(API_URL.replace('http', 'ws')))).toEqual([]);
});

test('a saved area shows its map and hydrants offline', async ({ openApp }) => {
  const page = await openApp();
  // One real tile stands for all of them, which spares the server rendering a thousand.
  const tile = await (await page.waitForResponse(/\/tiles\/base-light\//)).body();
  await page.route('**/tiles/base-*/**', (route) =>
    route.fulfill({ body: tile, contentType: 'image/png' }),
  );
  await page.getByRole('button', { name: 'Map layers' }).click();
  await page.getByRole('button', { name: 'Save my area' }).click();
  await page.getByRole('button', { name: 'Remove the saved area' }).waitFor({ timeout: 90_000 });

  await page.route(`${API_URL}/tiles/**`, (route) => route.abort());
  await page.context().setOffline(true);
  await page.getByRole('switch', { name: 'Hydrants' }).click();

  await expect(page.getByText('Offline – showing the saved map')).toBeVisible();
  await expect(page.locator('[aria-label="Hydrant"]').first()).toBeAttached();
  await expect(page.locator('img[src^="blob:"]').first()).toBeVisible();
});

test("the pager shows a brigade's next photo", async ({ openApp }) => {
  const page = await openApp({ path: `/app/brigades/${(await getDemoBrigade()).id}` });
  const firstPhoto = page.getByRole('img', { name: 'Nasza remiza' });
  await expect(firstPhoto).toBeInViewport();

  await page.getByRole('button', { name: 'Next photo' }).click();

  await expect(page.getByText(/^2\/\d+$/)).toBeVisible();
  await expect(firstPhoto).not.toBeInViewport({ ratio: 0.1 });
});
