import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { BRIGADE_ID, createMe } from '../../../../test/accountFixtures';
import { failWith, type FakeRoutes } from '../../../../test/fakeApi';
import { pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { JoinScreen } from './JoinScreen';

const PATH = `/brigades/${BRIGADE_ID}/join-request`;
const NOTE_LABEL = 'Note for the admin (optional)';
const OPEN = {
  brigade: { id: BRIGADE_ID, name: 'OSP Lipowo', lat: 51.1, lng: 18.9 },
  hasAdmin: true,
  request: null,
};
const PENDING = {
  ...OPEN,
  request: { status: 'pending', note: '', requestedAt: '2026-01-01T12:00:00Z' },
};

function renderJoin(routes: FakeRoutes = {}) {
  return renderScreen(JoinScreen, {
    me: createMe([], { memberships: [] }),
    params: { brigadeId: BRIGADE_ID },
    routes: { [`GET ${PATH}`]: OPEN, ...routes },
  });
}

async function submitNote(note: string) {
  await fireEvent.changeText(await screen.findByLabelText(NOTE_LABEL), note);
  await pressButton('Send request');
}

test('sends a visitor to Sign in', async () => {
  await renderScreen(JoinScreen, { destinations: ['SignIn'] });
  await pressButton('Sign in');
  expect(await screen.findByText('SignIn screen')).toBeOnTheScreen();
});

test('shows "Awaiting approval" after sending the note', async () => {
  const { api } = await renderJoin({ [`PUT ${PATH}`]: PENDING });
  await submitNote('Driver');
  expect(await screen.findByText('Awaiting approval')).toBeOnTheScreen();
  expect(api.getRequests(`PUT ${PATH}`)).toMatchObject([{ body: { note: 'Driver' } }]);
});

test('keeps the note and gives the reason when the request is refused', async () => {
  await renderJoin({ [`PUT ${PATH}`]: failWith(409, 'MEMBERSHIP_LIMIT') });
  await submitNote('Driver');
  expect(await screen.findByText('One person can belong to at most 3 brigades.')).toBeOnTheScreen();
  expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Driver');
});

test('asks before discarding a typed note', async () => {
  await renderJoin();
  await fireEvent.changeText(await screen.findByLabelText(NOTE_LABEL), 'Driver');
  await pressButton('Back');
  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

test('says when the brigade has no admin', async () => {
  await renderJoin({ [`GET ${PATH}`]: { ...OPEN, hasAdmin: false } });
  expect(await screen.findByText('This brigade has no admin yet')).toBeOnTheScreen();
});

test('returns to the form after a confirmed withdrawal', async () => {
  const { api } = await renderJoin({ [`GET ${PATH}`]: PENDING, [`DELETE ${PATH}`]: null });
  await pressButton('Withdraw request');
  api.setRoutes({ [`GET ${PATH}`]: OPEN });
  await pressButton('Withdraw');
  expect(await screen.findByLabelText(NOTE_LABEL)).toBeOnTheScreen();
});

test('disables sending while offline', async () => {
  await renderJoin();
  await screen.findByLabelText(NOTE_LABEL);
  await act(() => onlineManager.setOnline(false));
  expect(screen.getByText('Offline – changes need a connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send request' })).toBeDisabled();
});
