import { ALARM_ID, createAlarm, createResponse } from '../../test/alarmFixtures';
import { failWith, installFakeApi, NETWORK_FAILURE } from '../../test/fakeApi';
import { FAKE_POSITION } from '../../test/fakeDeviceServices';
import { clearSession, startSession } from './local/sessionStore';
import { reportPosition } from './positionReporter';
import { handlePushReceipt } from './pushReceipt';
import { recordResponse } from './responseSender';

const RESPONSE_ROUTE = `PUT /alarms/${ALARM_ID}/response`;
const POSITION_ROUTE = `PUT /alarms/${ALARM_ID}/position`;

let api: ReturnType<typeof installFakeApi>;

const reportFix = (timestamp = Date.now()) => reportPosition({ ...FAKE_POSITION, timestamp });
const countPositions = () => api.getRequests(POSITION_ROUTE).length;

beforeEach(async () => {
  await startSession('token');
  api = installFakeApi({ [RESPONSE_ROUTE]: createResponse('user'), [POSITION_ROUTE]: null });
});

afterEach(() => jest.useRealTimers());

test('sends nothing outside an alarm', async () => {
  await reportFix();

  expect(api.requests).toEqual([]);
});

test('sends the coordinates only to the alarm that the member answered', async () => {
  recordResponse(createAlarm(), 'later');

  await reportFix();

  expect(api.requests).toMatchObject([
    { route: RESPONSE_ROUTE },
    { route: POSITION_ROUTE, body: { lat: FAKE_POSITION.lat, lng: FAKE_POSITION.lng } },
  ]);
});

test('sends no position before the server has the response', async () => {
  api.setRoutes({ [RESPONSE_ROUTE]: NETWORK_FAILURE });
  recordResponse(createAlarm(), '5');

  await reportFix();

  expect(countPositions()).toBe(0);
});

test('ignores a fix that was recorded minutes ago', async () => {
  recordResponse(createAlarm(), '5');

  await reportFix(Date.now() - 5 * 60_000);

  expect(countPositions()).toBe(0);
});

test('continues after a request without an answer', async () => {
  api.setRoutes({ [POSITION_ROUTE]: NETWORK_FAILURE });
  recordResponse(createAlarm(), '5');

  await reportFix();
  await reportFix();

  expect(countPositions()).toBe(2);
});

test('stops when the server refuses a position', async () => {
  api.setRoutes({ [POSITION_ROUTE]: failWith(409, 'SHARING_NOT_ALLOWED') });
  recordResponse(createAlarm(), '5');

  await reportFix();
  await reportFix();

  expect(countPositions()).toBe(1);
});

test.each([
  ['"Not coming"', () => recordResponse(createAlarm(), 'no')],
  ['sign-out', clearSession],
  ['2 hours', () => jest.useFakeTimers({ now: Date.now() + 2 * 3_600_000, advanceTimers: true })],
  [
    'the stand-down push',
    () =>
      handlePushReceipt({
        kind: 'alarmClosed',
        alarmId: ALARM_ID,
        brigadeId: '',
        alarmCreatedAt: '',
      }),
  ],
])('stops after %s', async (_name, endSharing) => {
  recordResponse(createAlarm(), '5');
  await reportFix();

  await endSharing();
  await reportFix();

  expect(countPositions()).toBe(1);
});
