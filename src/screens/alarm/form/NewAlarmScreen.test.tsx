import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { BRIGADE_ID, createMe } from '../../../../test/accountFixtures';
import { createAlarm } from '../../../../test/alarmFixtures';
import { NETWORK_FAILURE } from '../../../../test/fakeApi';
import { renderScreen } from '../../../../test/renderScreen';
import { NewAlarmScreen } from './NewAlarmScreen';

jest.mock('expo-crypto', () => require('node:crypto'));

const CREATE_ROUTE = `POST /brigades/${BRIGADE_ID}/alarms`;

function openForm() {
  return renderScreen(NewAlarmScreen, {
    me: createMe(['member', 'commander']),
    params: { brigadeId: BRIGADE_ID },
    destinations: ['LiveAlarm'],
    routes: { [CREATE_ROUTE]: NETWORK_FAILURE },
  });
}

async function raiseAlarm() {
  await userEvent.press(screen.getByRole('button', { name: 'Raise alarm' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Ring the crew' }));
}

test('asks for the type before anything is sent', async () => {
  const { api } = await openForm();

  await userEvent.press(screen.getByRole('button', { name: 'Raise alarm' }));

  expect(await screen.findByText('Choose or enter the incident type.')).toBeVisible();
  expect(api.getRequests(CREATE_ROUTE)).toEqual([]);
});

test('repeats the same request and idempotency key after a failure', async () => {
  const { api, getCurrentRoute } = await openForm();
  await userEvent.press(screen.getByRole('radio', { name: 'Grass fire' }));
  await raiseAlarm();
  await screen.findByText(/reach the server/, {}, { timeout: 5000 });

  api.setRoutes({ [CREATE_ROUTE]: createAlarm() });
  await raiseAlarm();

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('LiveAlarm'), { timeout: 5000 });
  const [firstRequest, secondRequest] = api.getRequests(CREATE_ROUTE);
  expect(firstRequest?.headers['Idempotency-Key']).toEqual(expect.any(String));
  expect(secondRequest).toEqual(firstRequest);
});
