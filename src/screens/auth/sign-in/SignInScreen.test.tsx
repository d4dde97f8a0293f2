import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getSessionToken } from '@/services/local/sessionStore';

import { createMe } from '../../../../test/accountFixtures';
import { failWith, NETWORK_FAILURE, type FakeRoutes } from '../../../../test/fakeApi';
import { pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/renderScreen';
import { SignInScreen } from './SignInScreen';

const EMAIL = 'jan@example.org';

function renderSignIn(routes: FakeRoutes = {}) {
  return renderScreen(SignInScreen, {
    routes: {
      'GET /config': { identityProviderName: null },
      'POST /auth/request': null,
      'POST /auth/verify': { token: 'new-token' },
      'GET /me': createMe(),
      ...routes,
    },
  });
}

async function submitEmail(email = EMAIL) {
  await fireEvent.changeText(screen.getByLabelText('Email address'), email);
  await pressButton('Send code');
}

async function submitCode(code = '123456') {
  await submitEmail();
  await fireEvent.changeText(await screen.findByLabelText('Six-digit code'), code);
}

afterEach(() => jest.useRealTimers());

test('returns to the previous screen after a correct code', async () => {
  const { getCurrentRoute } = await renderSignIn();
  await submitCode();
  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Previous'));
});

test('sends only the digits of a pasted code', async () => {
  const { api } = await renderSignIn({ 'POST /auth/verify': failWith(400, 'INVALID_CODE') });
  await submitCode(' 123 456');
  await screen.findByText('This code is wrong or has expired.');
  expect(api.getRequests('POST /auth/verify')).toMatchObject([
    { body: { email: EMAIL, code: '123456' } },
  ]);
});

test('shows the error of a malformed address beside the field', async () => {
  await renderSignIn();
  await submitEmail('jan@');
  expect(await screen.findByText('Enter an address like jan@example.com.')).toBeOnTheScreen();
});

test('keeps the e-mail and offers a retry when the server is unreachable', async () => {
  const { api } = await renderSignIn({ 'POST /auth/request': NETWORK_FAILURE });
  await submitEmail();
  await screen.findByText(/Can’t reach the server/);
  api.setRoutes({ 'POST /auth/request': null });
  await pressButton('Try again');
  expect(await screen.findByText(new RegExp(`We sent a code to ${EMAIL}`))).toBeOnTheScreen();
});

test('disables the code input during a lock-out', async () => {
  await renderSignIn({ 'POST /auth/verify': failWith(429, 'ADDRESS_LOCKED') });
  await submitCode();
  await screen.findByText('Too many wrong codes');
  expect(screen.getByLabelText('Six-digit code')).toBeDisabled();
});

test('offers a new code only after the countdown', async () => {
  jest.useFakeTimers();
  await renderSignIn();
  await submitEmail();
  await screen.findByText('You can ask for a new code in 0:45');
  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
  await act(() => jest.advanceTimersByTime(45_000));
  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeOnTheScreen();
});

test('asks a new user for a name before it returns', async () => {
  const { api, getCurrentRoute } = await renderSignIn({
    'GET /me': createMe([], { displayName: '' }),
    'PATCH /me': createMe(),
  });
  await submitCode();
  await fireEvent.changeText(await screen.findByLabelText('Full name'), 'Jan Nowak');
  await pressButton('Done');
  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Previous'));
  expect(api.getRequests('PATCH /me')).toMatchObject([{ body: { displayName: 'Jan Nowak' } }]);
});

describe('with an identity provider', () => {
  const routes = {
    'GET /config': { identityProviderName: 'Konto OSP' },
    'POST /auth/oidc/start': { authorizationUrl: 'https://id.test/auth', codeVerifier: 'verifier' },
    'POST /auth/oidc/finish': { token: 'provider-token' },
  };

  test('exchanges the callback URL and the verifier for a session', async () => {
    const callbackUrl = 'zastep://auth-callback?code=1';
    const { api, services } = await renderSignIn(routes);
    jest.mocked(services.links.openAuthSession).mockResolvedValue(callbackUrl);
    await pressButton('Sign in with Konto OSP');
    await waitFor(() => expect(getSessionToken()).toBe('provider-token'));
    expect(api.getRequests('POST /auth/oidc/finish')).toMatchObject([
      { body: { callbackUrl, codeVerifier: 'verifier' } },
    ]);
  });

  test('stays signed out when the user closes the browser', async () => {
    const { services, queryClient } = await renderSignIn(routes);
    await pressButton('Sign in with Konto OSP');
    await waitFor(() => expect(services.links.openAuthSession).toHaveBeenCalled());
    await waitFor(() => expect(queryClient.isMutating()).toBe(0));
    expect(getSessionToken()).toBeNull();
  });
});
