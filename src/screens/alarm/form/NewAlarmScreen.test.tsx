import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { BRIGADE_ID, createMe } from '../../../../test/accountFixtures';
import { createAlarm } from '../../../../test/alarmFixtures';
import { NETWORK_FAILURE } from '../../../../test/fakeApi';
import { createSearchResult } from '../../../../test/mapFixtures';
import { renderScreen } from '../../../../test/renderScreen';
import { NewAlarmScreen } from './NewAlarmScreen';

jest.mock('expo-crypto', () => require('node:crypto'));

const CREATE_ROUTE = `POST /brigades/${BRIGADE_ID}/alarms`;

function openForm() {
  return renderScreen(NewAlarmScreen, {
    me: createMe(['member', 'commander']),
    params: { brigadeId: BRIGADE_ID },
    destinations: ['LiveAlarm'],
    routes: { [CREATE_ROUTE]: NETWORK_FAILURE, 'GET /search': { items: [createSearchResult()] } },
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

test('a typed type selects the class of its preset', async () => {
  await openForm();

  await fireEvent.changeText(screen.getByLabelText('Incident type'), 'accident on DK42');

  expect(screen.getByRole('radio', { name: 'Local hazard' })).toBeChecked();
});

test('a typed type keeps the class that the commander chose', async () => {
  await openForm();
  await userEvent.press(screen.getByRole('radio', { name: 'Exercise' }));

  await fireEvent.changeText(screen.getByLabelText('Incident type'), 'Forest fire');

  expect(screen.getByRole('radio', { name: 'Exercise' })).toBeChecked();
});

describe('after an address was chosen', () => {
  const PIN_WARNING = /The pin still marks Polna 14, Lipowo/;

  async function chooseAddressThenType(text: string) {
    const view = await openForm();
    await fireEvent.changeText(screen.getByLabelText('Address'), 'polna');
    await fireEvent.press(await screen.findByText('Polna 14, Lipowo'));
    await fireEvent.changeText(screen.getByLabelText('Address'), text);
    return view;
  }

  test('warns that the pin does not follow another address', async () => {
    await chooseAddressThenType('Leśna 2');

    expect(screen.getByText(PIN_WARNING)).toBeVisible();
  });

  test('sends an outdated pin as approximate', async () => {
    const { api } = await chooseAddressThenType('Leśna 2');
    await userEvent.press(screen.getByRole('radio', { name: 'Grass fire' }));

    await raiseAlarm();

    await waitFor(
      () => expect(api.getRequests(CREATE_ROUTE)[0]?.body).toMatchObject({ isApproximate: true }),
      { timeout: 5000 },
    );
  });

  test('does not warn about text that is added to it', async () => {
    await chooseAddressThenType('Polna 14, Lipowo, od podwórza');

    expect(screen.queryByText(PIN_WARNING)).toBeNull();
  });

  test('removes the outdated pin on request', async () => {
    await chooseAddressThenType('Leśna 2');

    await fireEvent.press(screen.getByRole('button', { name: 'Remove the pin' }));

    expect(screen.getByTestId('map').props.markers).toEqual([]);
  });
});
