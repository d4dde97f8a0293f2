import { act, screen, userEvent } from '@testing-library/react-native';

import type { AlarmDetail } from '@/models/alarm';
import { recordResponse } from '@/services/responseSender';

import { createMe, USER_ID } from '../../../test/accountFixtures';
import { createAlarm, createResponse } from '../../../test/alarmFixtures';
import { renderScreen } from '../../../test/renderScreen';
import { ActiveAlarmBar } from './ActiveAlarmBar';

function renderBar(...alarms: AlarmDetail[]) {
  return renderScreen(ActiveAlarmBar, {
    me: createMe(),
    routes: { 'GET /alarms/active': { items: alarms } },
  });
}

test('marks a response that has not reached the server', async () => {
  const alarm = createAlarm();
  await renderBar(alarm);

  await act(() => recordResponse(alarm, '10'));

  expect(await screen.findByText(/^Not sent yet: ≤10 min/)).toBeVisible();
});

test('shows which of several alarms still needs a response', async () => {
  await renderBar(
    createAlarm({ responses: [createResponse(USER_ID)] }),
    createAlarm({ id: 'alarm-2', address: 'Polna 3' }),
  );

  await userEvent.press(await screen.findByRole('button', { name: /2 active alarms/ }));

  expect(await screen.findByText(/^Polna 3\s.*\sAnswer now$/)).toBeOnTheScreen();
});
