import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { QueryView, Screen } from '@/components/ui';

import { renderScreen } from '../../../test/renderScreen';

function SavedData({ fetchedAt, hasFailed = false }: { fetchedAt: string; hasFailed?: boolean }) {
  const query = {
    data: [],
    dataUpdatedAt: Date.parse(fetchedAt),
    error: null,
    isFetching: false,
    isRefetchError: hasFailed,
    refetch: jest.fn(),
  };
  return <QueryView query={query}>{() => null}</QueryView>;
}

test("the offline banner dates the screen's oldest data", async () => {
  await renderScreen(() => (
    <Screen>
      <SavedData fetchedAt="2027-01-09T10:00:00Z" />
      <SavedData fetchedAt="2027-01-08T10:00:00Z" />
    </Screen>
  ));

  await act(() => onlineManager.setOnline(false));

  expect(screen.getByText('As of 8 Jan 2027, 11:00')).toBeOnTheScreen();
});

test('a failed refresh dates the data that stays visible', async () => {
  await renderScreen(() => <SavedData fetchedAt="2027-01-09T10:00:00Z" hasFailed />);

  expect(screen.getByText('As of 9 Jan 2027, 11:00')).toBeOnTheScreen();
});
