import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { AppText, QueryView, Screen } from '@/components/ui';
import { ApiError } from '@/services/apiError';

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

test('a refresh that is forbidden hides the cached data', async () => {
  const query = {
    data: 'Polna 3',
    error: new ApiError('FORBIDDEN', 'Not a member.', 403),
    isFetching: false,
    isRefetchError: true,
    refetch: jest.fn(),
  };
  await renderScreen(() => (
    <QueryView query={query}>{(address) => <AppText>{address}</AppText>}</QueryView>
  ));

  expect(screen.getByText(/don’t have permission/)).toBeOnTheScreen();
  expect(screen.queryByText('Polna 3')).toBeNull();
});
