import { screen } from '@testing-library/react-native';

import type { ApiSchema } from '@/models/api';

import { renderScreen } from '../../../../test/renderScreen';
import { TripSummary } from './TripSummary';

function renderSummary(reportOverrides: Partial<ApiSchema<'Report'>> = {}) {
  const incident = {
    createdAt: '2027-01-08T10:00:40Z',
    report: {
      departedAt: '2027-01-08T10:05:00Z',
      endedAt: '2027-01-08T11:30:00Z',
      isManual: false,
      ...reportOverrides,
    },
  } as ApiSchema<'Incident'>;
  return renderScreen(() => <TripSummary incident={incident} />);
}

test('counts the time to departure from the minute of the alarm', async () => {
  await renderSummary();
  expect(screen.getByText('5 min')).toBeOnTheScreen();
});

test('shows a long trip in hours and minutes', async () => {
  await renderSummary();
  expect(screen.getByText('1 h 25 min')).toBeOnTheScreen();
});

test('omits the time to departure of a trip without an alarm', async () => {
  await renderSummary({ isManual: true });
  expect(screen.queryByText('Time to departure')).toBeNull();
});
