import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { storeAlarm } from '@/hooks/alarms/alarmCache';
import type { AlarmDetail } from '@/models/alarm';
import type { DevicePosition } from '@/services/device/location';
import { grantSharing, revokeSharing, useSharingStore } from '@/services/local/sharingStore';

import { createMe } from '../../../test/accountFixtures';
import { ALARM_ID, createAlarm } from '../../../test/alarmFixtures';
import { failWith, NETWORK_FAILURE, type FakeRoutes } from '../../../test/fakeApi';
import { createFakeDeviceServices } from '../../../test/fakeDeviceServices';
import { renderScreen } from '../../../test/renderScreen';
import { createFix, createRoute } from '../../../test/routeFixtures';
import { GuidanceScreen } from './GuidanceScreen';

// prettier-ignore
const ROUTE = createRoute([[0, 0], [0, 1000], [1000, 1000]], { 1: { modifier: 'right', streetName: 'Lipowa' } });
// prettier-ignore
const NEW_ROUTE = createRoute([[-30, 100], [-400, 100], [-400, 1000]], { 1: { modifier: 'right', streetName: 'Polna' } });
const WRONG_TURN = [0, 1, 2, 3].map((second) =>
  createFix([-10 * second, 100], second, second && 270),
);

interface Options {
  alarm?: Partial<AlarmDetail>;
  routes?: FakeRoutes;
  services?: ReturnType<typeof createFakeDeviceServices>;
}

async function openGuidance({ alarm, routes, services }: Options = {}) {
  const view = await renderScreen(GuidanceScreen, {
    me: createMe(),
    params: { alarmId: ALARM_ID },
    services,
    routes: {
      [`GET /alarms/${ALARM_ID}`]: createAlarm(alarm),
      [`GET /alarms/${ALARM_ID}/hydrants`]: { items: [] },
      'GET /map-features': { items: [] },
      'GET /route': ({ params }) => ('heading' in params ? NEW_ROUTE : ROUTE),
      ...routes,
    },
  });
  const watchPosition = jest.mocked(view.services.location.watchPosition);

  async function drive(fixes: DevicePosition[]) {
    await waitFor(() => expect(watchPosition).toHaveBeenCalled());
    for (const fix of fixes) await act(() => watchPosition.mock.lastCall?.[0](fix));
  }
  const updateAlarm = (changes: Partial<AlarmDetail>) =>
    act(() => storeAlarm(view.queryClient, createAlarm(changes)));
  const getUtterances = () =>
    jest.mocked(view.services.speech.speak).mock.calls.map(([text]) => text);
  return { ...view, drive, updateAlarm, getUtterances };
}

async function startGuidance(options?: Options) {
  const view = await openGuidance(options);
  await fireEvent.press(await screen.findByRole('button', { name: 'Start' }));
  return view;
}

/** React's act() waits on the microtask and immediate queues, so those stay real. */
function installFakeClock(now = new Date()) {
  jest.useFakeTimers({ now, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
}

beforeEach(() => grantSharing(ALARM_ID, new Date().toISOString()));
afterEach(() => jest.useRealTimers());

describe('overview', () => {
  test('plans from the current position on request', async () => {
    const { api, drive } = await openGuidance();
    await drive([createFix([0, 0], 0)]);

    await fireEvent.press(await screen.findByRole('radio', { name: 'From here' }));

    await screen.findByRole('radio', { name: 'From here', checked: true });
    expect(api.getRequests('GET /route').at(-1)?.params.from).toBe('51.100000,18.900000');
  });

  test.each<[RegExp, Options]>([
    [/no position on the map/, { alarm: { lat: null, lng: null } }],
    [/Test alarm/, { alarm: { isTest: true } }],
    [/position is approximate/, { alarm: { isApproximate: true } }],
    [/cannot reach the incident by road/, { routes: { 'GET /route': failWith(422, 'NO_ROUTE') } }],
    [/outside the area/, { routes: { 'GET /route': failWith(422, 'OUTSIDE_ROUTING_AREA') } }],
    [/ends 300.m short/, { routes: { 'GET /route': { ...ROUTE, destinationGapMeters: 300 } } }],
  ])('explains %s', async (expectedText, options) => {
    await openGuidance(options);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('plans the route again on request after a failure', async () => {
    const { api } = await openGuidance({ routes: { 'GET /route': NETWORK_FAILURE } });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    api.setRoutes({ 'GET /route': ROUTE });

    await fireEvent.press(retryButton);

    expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  test('reports a missing voice', async () => {
    const services = createFakeDeviceServices();
    jest.mocked(services.speech.hasVoice).mockResolvedValue(false);
    await openGuidance({ services });

    expect(await screen.findByText(/No English voice/)).toBeOnTheScreen();
  });

  test('leads to the settings when location is denied', async () => {
    const services = createFakeDeviceServices();
    jest.mocked(services.location.getPermission).mockResolvedValue('denied');
    await openGuidance({ services });

    await fireEvent.press(await screen.findByRole('button', { name: 'Settings' }));

    expect(services.location.openSettings).toHaveBeenCalled();
  });

  // Jest's window has a font scale of 2, at which only one notice is shown.
  test('explains denied location rather than labelling a test alarm', async () => {
    const services = createFakeDeviceServices();
    jest.mocked(services.location.getPermission).mockResolvedValue('denied');

    await openGuidance({ services, alarm: { isTest: true } });

    expect(await screen.findByText(/Location is off/)).toBeOnTheScreen();
  });
});

describe('after a wrong turn', () => {
  test('follows a new route', async () => {
    const { drive } = await startGuidance();

    await drive(WRONG_TURN);

    expect(await screen.findByText('Polna')).toBeOnTheScreen();
  });

  test.each([
    ['without a grant', () => revokeSharing(ALARM_ID)],
    [
      'after the grant expired',
      () => useSharingStore.setState({ grants: [{ alarmId: ALARM_ID, expiresAt: 1 }] }),
    ],
  ])('sends no position %s', async (_name, endGrant) => {
    const { api, drive } = await startGuidance();
    await act(endGrant);

    await drive(WRONG_TURN);

    await screen.findByText('Off the route');
    expect(api.getRequests('GET /route')).toHaveLength(1);
  });

  test('says offline that it keeps the old route', async () => {
    const { drive } = await startGuidance();
    await act(() => onlineManager.setOnline(false));

    await drive(WRONG_TURN);

    expect(screen.getByText('Offline – keeping the previous route.')).toBeOnTheScreen();
  });

  test('retries a failed request', async () => {
    installFakeClock();
    const { api, drive } = await startGuidance();
    api.setRoutes({ 'GET /route': NETWORK_FAILURE });
    await drive(WRONG_TURN);
    await screen.findByText(/No new route yet/);

    api.setRoutes({ 'GET /route': NEW_ROUTE });
    await act(() => jest.advanceTimersByTime(5000));

    expect(await screen.findByText('Polna')).toBeOnTheScreen();
  });
});

describe('on the way', () => {
  test('says nothing after muting', async () => {
    const { drive, getUtterances } = await startGuidance();

    await fireEvent.press(screen.getByRole('switch', { name: 'Voice guidance' }));
    await drive([createFix([0, 980], 0)]);

    expect(getUtterances()).toEqual(['Driving to Północna 14, Lipowo.']);
  });

  test('shows house numbers only near the destination', async () => {
    const { drive } = await startGuidance();
    const hasHouseNumbers = () =>
      JSON.stringify(screen.getByTestId('map').props.tileLayers).includes('house-numbers');

    await drive([createFix([0, 900], 0)]);
    expect(hasHouseNumbers()).toBe(false);

    await drive([createFix([800, 1000], 90, 90)]);
    expect(hasHouseNumbers()).toBe(true);
  });

  test('loads hydrants only near the destination', async () => {
    const { api, drive } = await startGuidance();

    await drive([createFix([0, 900], 0)]);
    expect(api.getRequests('GET /map-features')).toEqual([]);

    await drive([createFix([800, 1000], 90, 90)]);
    await waitFor(() => expect(api.getRequests('GET /map-features')).not.toEqual([]));
  });

  test('turns the map to the heading again on recentring', async () => {
    const { drive } = await startGuidance();
    await fireEvent(screen.getByTestId('map'), 'userGesture');
    await drive([createFix([200, 1000], 0, 90)]);

    await fireEvent.press(screen.getByRole('button', { name: 'Recentre' }));

    expect(screen.getByTestId('map').props.move.camera.headingDegrees).toBeCloseTo(90, 0);
  });

  test('routes to a changed address', async () => {
    const { api, updateAlarm } = await startGuidance();
    api.setRoutes({ 'GET /route': NEW_ROUTE });

    await updateAlarm({ address: 'Polna 3', lat: 51.2 });

    expect(await screen.findByText('Polna')).toBeOnTheScreen();
  });

  test('shows a changed address until the driver confirms it', async () => {
    const { updateAlarm } = await startGuidance();
    await updateAlarm({ address: 'Polna 3' });

    await fireEvent.press(await screen.findByRole('button', { name: /^New address: Polna 3/ }));

    expect(screen.queryByText(/^New address/)).toBeNull();
  });

  test('names the nearest water source on arrival', async () => {
    const hydrant = { id: '1', kind: 'hydrant', lat: 51.11, lng: 18.92, distanceMeters: 40 };
    const routes = { [`GET /alarms/${ALARM_ID}/hydrants`]: { items: [hydrant] } };
    const { drive } = await startGuidance({ routes });

    await drive([createFix([1000, 1000], 0, 90)]);

    expect(await screen.findByText(/Hydrant: 40.m from the incident/)).toBeOnTheScreen();
  });

  test('frames the nearest water source on arrival', async () => {
    const { lat, lng } = createFix([1000, 1250], 0);
    const hydrant = { id: '1', kind: 'hydrant', lat, lng, distanceMeters: 250 };
    const incident = createFix([1000, 1000], 0, 90);
    const { drive } = await startGuidance({
      alarm: { lat: incident.lat, lng: incident.lng },
      routes: { [`GET /alarms/${ALARM_ID}/hydrants`]: { items: [hydrant] } },
    });

    await drive([incident]);
    await screen.findByText(/Hydrant: 250.m/);

    const { camera } = screen.getByTestId('map').props.move;
    expect(camera.lat).toBeCloseTo((hydrant.lat + incident.lat) / 2, 4);
  });

  test('announces that the alarm has closed', async () => {
    const { updateAlarm, getUtterances } = await startGuidance();

    await updateAlarm({ status: 'closed' });

    await waitFor(() => expect(getUtterances()).toContain('The alarm has been closed.'));
  });

  test('reports a lost signal', async () => {
    installFakeClock();
    const { drive } = await startGuidance();
    await drive([createFix([0, 100], 0)]);

    await act(() => jest.advanceTimersByTime(8000));

    expect(screen.getByText('Searching for GPS…')).toBeOnTheScreen();
  });

  test('switches to the dark map at sunset', async () => {
    installFakeClock(new Date('2026-06-21T20:58+02:00'));
    await startGuidance();
    const getBaseLayer = () => screen.getByTestId('map').props.tileLayers[0].name;
    expect(getBaseLayer()).toBe('base-light');

    await act(() => jest.advanceTimersByTime(10 * 60_000));

    expect(getBaseLayer()).toBe('base-dark');
  });

  test('lets the screen sleep again on exit', async () => {
    const { services } = await startGuidance();

    await fireEvent.press(screen.getByRole('button', { name: 'Exit navigation' }));

    expect(jest.mocked(services.screen.keepAwake).mock.results[0]?.value).toHaveBeenCalled();
  });
});
