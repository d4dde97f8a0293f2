import type { Page } from '@playwright/test';

import type { AlarmDetail } from '../../src/models/alarm';
import type { Coordinates } from '../../src/models/geo';
import { getPointAt, measureRoute, type Route } from '../../src/models/guidance/route';
import { callApi } from '../support/api';
import { API_URL } from '../support/environment';
import { expect, test as baseTest, type OpenAppOptions } from '../support/fixtures';
import {
  raiseAlarm,
  recordSpeech,
  setDeviceHour,
  toGeolocation,
  VILLAGE_INCIDENT,
} from '../support/guidance';
import {
  captureScreen,
  forceError,
  forceLoading,
  forceOffline,
  forceResponse,
  translate,
} from '../support/screenshots';

const TOWN_INCIDENT = { address: 'Lipowa 14, Olszanów', lat: 51.10333, lng: 19.65906 };
const FOREST_INCIDENT = { type: 'Pożar lasu', address: 'Las Dębowski', lat: 51.1165, lng: 19.679 };
const NO_ROUTE_ERROR = { code: 'NO_ROUTE', message: 'Forced.' };
const CAMERA_ANIMATION_MS = 1200;

const pressButtonByKey = (page: Page, key: string) =>
  page
    .getByRole('button', { name: translate(key), exact: true })
    .last()
    .click();

async function moveVehicle(page: Page, position: Coordinates) {
  await page.context().setGeolocation(toGeolocation(position));
  await page.waitForTimeout(CAMERA_ANIMATION_MS);
}

/** Waits until the camera has stopped, that is until the markers keep their positions. */
async function captureMap(page: Page, name: string) {
  const getMarkerPositions = () =>
    page
      .locator('.leaflet-marker-icon')
      .evaluateAll((markers) => markers.map((marker) => marker.getBoundingClientRect().toJSON()));
  await expect(async () => {
    const positions = await getMarkerPositions();
    await page.waitForTimeout(CAMERA_ANIMATION_MS);
    expect(await getMarkerPositions()).toEqual(positions);
  }).toPass();
  await captureScreen(page, name);
}

async function captureBothOrientations(page: Page, name: string) {
  const { width, height } = page.viewportSize() ?? { width: 0, height: 0 };
  await captureMap(page, name);
  await page.setViewportSize({ width: height, height: width });
  await captureMap(page, `${name}-landscape`);
  await page.setViewportSize({ width, height });
}

function setVariantHour(page: Page, colorScheme: OpenAppOptions['colorScheme']) {
  return setDeviceHour(page, colorScheme === 'dark' ? 22 : 11);
}

type Scene = Awaited<ReturnType<typeof raiseAlarm>> & { page: Page };

const test = baseTest.extend<{
  openGuidance(incident: Partial<AlarmDetail>, options?: OpenAppOptions): Promise<Scene>;
}>({
  /** Answers a new alarm and opens its Navigation, at night in the dark variants. */
  openGuidance: ({ openApp, colorScheme }, provide) =>
    provide(async (incident, { prepare = recordSpeech, ...options } = {}) => {
      const scene = await raiseAlarm(incident);
      const page = await openApp({
        user: scene.member,
        geolocation: toGeolocation(scene.alarm.brigade),
        ...options,
        async prepare(newPage) {
          await setVariantHour(newPage, colorScheme);
          await prepare(newPage);
        },
      });
      await page.getByLabel(/≤5/).click();
      await pressButtonByKey(page, 'alarm.live.navigate');
      return { ...scene, page };
    }),
});

async function fetchStationRoute({ alarm, member }: Scene) {
  const query = `from=${alarm.brigade.lat},${alarm.brigade.lng}&to=${alarm.lat},${alarm.lng}`;
  return measureRoute(await callApi<Route>(member, 'GET', `/route?${query}`));
}

test('a drive', async ({ openGuidance }) => {
  const scene = await openGuidance(VILLAGE_INCIDENT);
  const { page } = scene;
  const route = await fetchStationRoute(scene);
  const moveBefore = (type: string, distanceMeters: number) => {
    const offsetMeters = route.maneuvers.find((each) => each.type === type)?.offsetMeters ?? 0;
    return moveVehicle(page, getPointAt(route, offsetMeters - distanceMeters));
  };

  await captureBothOrientations(page, 'overview');
  await pressButtonByKey(page, 'guidance.start');
  await moveBefore('roundabout', 90);
  await captureBothOrientations(page, 'roundabout');
  await moveBefore('arrive', 120);
  await captureMap(page, 'near-destination');
  await page.mouse.move(200, 300);
  await page.mouse.wheel(0, 100);
  await captureMap(page, 'panned');
  await pressButtonByKey(page, 'guidance.recenter');
  await moveBefore('arrive', 5);
  await captureMap(page, 'arrived');
});

test('changes on the way', async ({ openGuidance }) => {
  const { page, alarm, commander } = await openGuidance(VILLAGE_INCIDENT);
  await pressButtonByKey(page, 'guidance.start');

  await callApi(commander, 'PATCH', `/alarms/${alarm.id}`, TOWN_INCIDENT);
  await page.getByText(translate('guidance.notice.acknowledge')).waitFor();
  await captureBothOrientations(page, 'address-changed');
  await page.getByText(translate('guidance.notice.acknowledge')).click();
  await callApi(commander, 'POST', `/alarms/${alarm.id}/close`, {});
  await page.context().setGeolocation(null);
  await page.getByText(translate('guidance.notice.closed')).waitFor();
  await captureMap(page, 'closed-and-no-gps');
});

test('without a route while offline', async ({ openGuidance }) => {
  const { page } = await openGuidance(TOWN_INCIDENT, {
    prepare: (page) => page.route(`${API_URL}/route*`, (route) => route.abort()),
  });
  await forceOffline(page);
  await page.getByText(translate('guidance.noRoute.title')).waitFor();
  await captureMap(page, 'no-route-offline');
});

test('a test alarm without a response', async ({ openApp, colorScheme }) => {
  const { alarm, commander } = await raiseAlarm({ ...TOWN_INCIDENT, isTest: true });
  const page = await openApp({
    user: commander,
    path: `/app/alarms/${alarm.id}/live`,
    geolocation: toGeolocation(alarm.brigade),
    prepare: (page) => Promise.all([setVariantHour(page, colorScheme), recordSpeech(page)]),
  });
  await pressButtonByKey(page, 'alarm.live.navigate');
  await page.getByText(translate('guidance.origin.notSharing')).waitFor();
  await captureMap(page, 'test-not-sharing');
});

test('off the route and offline', async ({ openGuidance }) => {
  const { page } = await openGuidance(VILLAGE_INCIDENT);
  await pressButtonByKey(page, 'guidance.start');
  await captureMap(page, 'departure');

  await forceOffline(page);
  for (const lng of [19.6612, 19.6613, 19.6614]) await moveVehicle(page, { lat: 51.1, lng });
  await captureMap(page, 'off-route-offline');
});

test('a road that ends short', async ({ openGuidance }) => {
  const scene = await openGuidance(FOREST_INCIDENT);
  const route = await fetchStationRoute(scene);
  await captureMap(scene.page, 'road-ends-short');

  await pressButtonByKey(scene.page, 'guidance.start');
  await moveVehicle(scene.page, getPointAt(route, route.distanceMeters));
  await captureMap(scene.page, 'road-end-reached');
});

const OVERVIEW_STATES: Record<string, [Partial<AlarmDetail>, OpenAppOptions?]> = {
  'approximate-and-no-voice': [
    { ...TOWN_INCIDENT, isApproximate: true },
    { prepare: async () => undefined },
  ],
  'location-denied': [TOWN_INCIDENT, { geolocation: undefined }],
  'no-coordinates': [{ address: 'Za stawem Kowalskiego' }],
  'outside-area': [{ address: 'Zatoka', lat: 55.5, lng: 17 }],
  'no-route': [
    TOWN_INCIDENT,
    { prepare: (page) => forceResponse(page, '/route*', NO_ROUTE_ERROR, 422) },
  ],
  loading: [TOWN_INCIDENT, { prepare: (page) => forceLoading(page, '/route*') }],
  error: [TOWN_INCIDENT, { prepare: (page) => forceError(page, '/route*') }],
};

for (const [name, [incident, options]] of Object.entries(OVERVIEW_STATES)) {
  test(name, async ({ openGuidance }) => {
    const { page } = await openGuidance(incident, options);
    await captureMap(page, name);
  });
}
