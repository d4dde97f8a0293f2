import { screen, userEvent } from '@testing-library/react-native';

import { createMe } from '../../../../test/accountFixtures';
import { NETWORK_FAILURE } from '../../../../test/fakeApi';
import { createFakeDeviceServices } from '../../../../test/fakeDeviceServices';
import { renderScreen } from '../../../../test/renderScreen';
import { AlertWarning } from '../AlertWarning';
import { AlertCheckScreen } from './AlertCheckScreen';

const me = createMe();

function createSilencedPhone() {
  const services = createFakeDeviceServices();
  const push = jest.mocked(services.push!);
  push.checkAlerts.mockResolvedValue([{ requirement: 'doNotDisturb', state: 'denied' }]);
  return { services, push };
}

test('warns while Do Not Disturb would silence an alarm', async () => {
  const { services } = createSilencedPhone();
  await renderScreen(AlertWarning, { me, services, routes: { 'PUT /devices': null } });

  expect(await screen.findByText('Do Not Disturb will silence alarms.')).toBeVisible();
});

describe('fixing Do Not Disturb', () => {
  async function fixDoNotDisturb() {
    const { services, push } = createSilencedPhone();
    const routes = { 'PUT /devices': null };
    const { api } = await renderScreen(AlertCheckScreen, { me, services, routes });
    await screen.findByText('This phone is registered for alarms');
    push.checkAlerts.mockResolvedValue([{ requirement: 'doNotDisturb', state: 'granted' }]);
    await userEvent.press(screen.getByRole('button', { name: /^Do Not Disturb/ }));
    await screen.findByText('Yes, it is set up to ring');
    return { api, push };
  }

  test('opens its settings page', async () => {
    const { push } = await fixDoNotDisturb();

    expect(push.openSettings).toHaveBeenCalledWith('doNotDisturb');
  });

  test('reports the new state to the server', async () => {
    const { api } = await fixDoNotDisturb();

    expect(api.getRequests('PUT /devices')).toMatchObject([
      { body: { canRing: false } },
      { body: { canRing: true } },
    ]);
  });
});

test('does not promise to ring when the phone could not be registered', async () => {
  await renderScreen(AlertCheckScreen, { me, routes: { 'PUT /devices': NETWORK_FAILURE } });

  expect(await screen.findByText('Not reliably')).toBeVisible();
});
