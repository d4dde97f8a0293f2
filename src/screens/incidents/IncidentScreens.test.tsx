import { screen, userEvent } from '@testing-library/react-native';
import { useState, type ComponentProps } from 'react';

import { Button } from '@/components/ui';

import { BRIGADE_ID, createMe } from '../../../test/accountFixtures';
import { failWith } from '../../../test/fakeApi';
import { pressButton } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { IncidentsScreen } from './history/IncidentsScreen';
import { ReportScreen } from './report/ReportScreen';

const FORM_ROUTE = 'GET /alarms/alarm-1/report-form';
const SAVE_ROUTE = 'PUT /alarms/alarm-1/report';
const me = createMe(['member', 'commander']);

function createForm(values = {}) {
  return {
    crewOptions: [],
    vehicleOptions: [],
    values: {
      type: 'Pożar traw',
      incidentClass: 'P',
      address: 'Polna 3',
      controlRoomNumber: '',
      departedAt: '2027-01-08T10:00:00Z',
      arrivedAt: null,
      endedAt: '2027-01-08T11:00:00Z',
      vehicleIds: [],
      crewIds: [],
      description: '',
      version: 0,
      ...values,
    },
  };
}

/** Remounts the report, as leaving and reopening its screen does. */
function ReopenableReport(props: ComponentProps<typeof ReportScreen>) {
  const [mountCount, setMountCount] = useState(0);
  return (
    <>
      <Button label="Reopen" onPress={() => setMountCount(mountCount + 1)} />
      <ReportScreen key={mountCount} {...props} />
    </>
  );
}

async function renderEditedReport(form = createForm()) {
  const { api } = await renderScreen(ReopenableReport, {
    me,
    isGated: true,
    params: { alarmId: 'alarm-1' },
    routes: { [FORM_ROUTE]: form, [SAVE_ROUTE]: failWith(409, 'REPORT_CONFLICT') },
  });
  await userEvent.paste(await screen.findByLabelText('Description'), 'One hose line');
  return api;
}

test('says when there are no alarms', async () => {
  const routes = { [`GET /brigades/${BRIGADE_ID}/incidents`]: { items: [], nextCursor: null } };
  await renderScreen(IncidentsScreen, { me, isGated: true, routes });
  expect(await screen.findByText('No alarms yet')).toBeOnTheScreen();
});

test('restores the draft of a report', async () => {
  await renderEditedReport();
  await pressButton('Reopen');
  expect(await screen.findByLabelText('Description')).toHaveDisplayValue('One hose line');
});

test('refuses a return before the departure', async () => {
  await renderEditedReport(createForm({ endedAt: '2027-01-08T09:00:00Z' }));
  await pressButton('Save report');
  expect(await screen.findByText(/Times must be in order/)).toBeOnTheScreen();
});

test('keeps the edit when another commander saved first', async () => {
  const api = await renderEditedReport();
  api.setRoutes({ [FORM_ROUTE]: createForm({ version: 1, description: 'Their text' }) });
  await pressButton('Save report');
  await screen.findByText('Someone else saved this report');
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('One hose line');
});
