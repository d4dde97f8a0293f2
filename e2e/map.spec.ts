import type { Locator, Page, Request } from '@playwright/test';

import { createBrigade, getDemoBrigade, type TestUser } from './support/api';
import { API_URL } from './support/environment';
import { expect, test, type OpenAppOptions } from './support/fixtures';

/** Far enough from the demo brigade that the map has to move. */
const POSITION = { latitude: 52.412_345, longitude: 16.934_567 };
/** Longer than two intervals of the preview's location updates. */
const SILENCE_DURATION_MS = 4500;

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

/** True for the position itself and for a rounded copy. */
function includesPosition(numbers: number[]): boolean {
  const includesValue = (value: number) =>
    numbers.some((number) => Math.abs(number - value) < 0.006);
  return includesValue(POSITION.latitude) && includesValue(POSITION.longitude);
}

/** Also true for a bounding box that is centred on the position. */
function revealsPosition(request: Request): boolean {
  const numbers = listDecimals(
    `${request.url()} ${request.postData()} ${JSON.stringify(request.headers())}`,
  );
  const [minLng = 0, minLat = 0, maxLng = 0, maxLat = 0] = listDecimals(
    new URL(request.url()).searchParams.get('bbox') ?? '',
  );
  return includesPosition([...numbers, (minLat + maxLat) / 2, (minLng + maxLng) / 2]);
}

/** Presses "My location", waits until the map is centred, searches, and returns all traffic. */
async function recordLocateTraffic(
  openApp: (options: OpenAppOptions) => Promise<Page>,
  user?: TestUser,
) {
  const traffic = {
    requests: [] as Request[],
    socketUrls: [] as string[],
    sentFrames: [] as string[],
  };
  const page = await openApp({
    user,
    geolocation: POSITION,
    async prepare(page) {
      page.on('request', (request) => traffic.requests.push(request));
      page.on('websocket', (socket) => {
        if (!socket.url().startsWith(API_URL.replace('http', 'ws'))) return;
        traffic.socketUrls.push(socket.url());
        socket.on('framesent', ({ payload }) => traffic.sentFrames.push(String(payload)));
      });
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
  await page.waitForTimeout(SILENCE_DURATION_MS);
  return traffic;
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

test('acceptance 03: "my location" centres the map and sends no position of a visitor', async ({
  openApp,
}) => {
  const { requests, socketUrls } = await recordLocateTraffic(openApp);

  expect(requests.filter(revealsPosition).map((request) => request.url())).toEqual([]);
  expect(requests.filter((request) => request.method() !== 'GET')).toEqual([]);
  expect(socketUrls).toEqual([]);
});

test('acceptance 03: "my location" sends no position of a member outside an alarm', async ({
  openApp,
}) => {
  const { member } = await createBrigade();

  const { requests, sentFrames } = await recordLocateTraffic(openApp, member);

  expect(requests.filter(revealsPosition).map((request) => request.url())).toEqual([]);
  // The socket is open, so the frame with the token shows that frames were recorded.
  expect(sentFrames).toContainEqual(expect.stringContaining(member.token));
  expect(sentFrames.filter((frame) => includesPosition(listDecimals(frame)))).toEqual([]);
});

test('a saved area shows its map and hydrants offline', async ({ openApp }) => {
  const page = await openApp();
  // Every tile request gets this tile, because rendering all of them takes over a minute.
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
