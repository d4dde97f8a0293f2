import { act, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useActiveMembership } from '@/hooks/useActiveMembership';
import { clearSession } from '@/services/local/sessionStore';
import { updateSettings } from '@/services/local/settingsStore';

import { createMe, createMembership } from '../../test/accountFixtures';
import { renderScreen } from '../../test/renderScreen';

function BrigadeName() {
  return <Text>{useActiveMembership().membership.brigade.name}</Text>;
}

test('leads a visitor to sign-in', async () => {
  await renderScreen(BrigadeName, { isGated: true, destinations: ['SignIn'] });

  expect(screen.getByText('Join a brigade to use dispatch')).toBeVisible();
  await userEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByText('SignIn screen')).toBeVisible();
});

test('tells an applicant that the request awaits approval', async () => {
  const me = createMe([], { memberships: [createMembership({ status: 'pending' })] });
  await renderScreen(BrigadeName, { isGated: true, me });

  expect(await screen.findByText('Awaiting approval')).toBeVisible();
});

test('follows the selected brigade', async () => {
  const brigade = { ...createMembership().brigade, id: 'brigade-2', name: 'OSP Dębowo' };
  const me = createMe([], { memberships: [createMembership(), createMembership({ brigade })] });
  await renderScreen(BrigadeName, { isGated: true, me });

  await act(() => updateSettings({ selectedBrigadeId: brigade.id }));

  expect(await screen.findByText('OSP Dębowo')).toBeVisible();
});

test('erases private queries and keeps public ones when the session ends', async () => {
  const { queryClient } = await renderScreen(BrigadeName, { isGated: true, me: createMe() });
  queryClient.setQueryData(['public', 'pins'], ['pin']);
  queryClient.setQueryData(['brigades', 'crew'], ['member']);

  await act(clearSession);

  const cachedData = queryClient
    .getQueryCache()
    .getAll()
    .flatMap(({ state }) => state.data ?? []);
  expect(cachedData).toEqual(['pin']);
});
