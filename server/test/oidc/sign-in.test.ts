import { randomUUID } from 'node:crypto';
import type { AccountClaims } from 'oidc-provider';
import { afterAll, describe, expect, it } from 'vitest';
import { createUser } from '../../../dev/server/factories.ts';
import { type TestServer, useTestServer } from '../support/test-server.ts';
import { startLoopbackProvider } from './loopback-provider.ts';

const PHONE_REDIRECT_URL = 'zastep://auth-callback';
const PORTAL_REDIRECT_URL = 'https://zastep.test/app/auth-callback';

const postStart = (server: TestServer, redirectUrl = PHONE_REDIRECT_URL) =>
  server.request(null, 'POST', '/auth/oidc/start', { redirectUrl });

describe('with a provider', async () => {
  const provider = await startLoopbackProvider();
  const server = useTestServer(() => ({ environment: provider.environment }));
  afterAll(() => provider.stop());

  async function authorize(claims: Partial<AccountClaims> = {}, redirectUrl?: string) {
    const { authorizationUrl, codeVerifier } = (await postStart(server, redirectUrl)).json();
    const url = await provider.authorize(authorizationUrl, { sub: randomUUID(), ...claims });
    const redirect = await server.request(null, 'GET', url.pathname + url.search);
    return { callbackUrl: redirect.headers.location!, codeVerifier };
  }

  const postFinish = (body: object) => server.request(null, 'POST', '/auth/oidc/finish', body);

  async function signIn(claims: Partial<AccountClaims>) {
    const session = (await postFinish(await authorize(claims))).json();
    return (await server.request(session, 'GET', '/me')).json();
  }

  it.each([PHONE_REDIRECT_URL, PORTAL_REDIRECT_URL])('signs in through %s', async (redirectUrl) => {
    const result = await authorize({}, redirectUrl);
    expect(result.callbackUrl.split('?')[0]).toBe(redirectUrl);
    expect((await postFinish(result)).json()).toEqual({ token: expect.any(String) });
  });

  it("creates an account from the provider's claims", async () => {
    const me = await signIn({ email: 'Ola@Zastep.test', email_verified: true, name: 'Ola Kruk' });
    expect(me).toMatchObject({ email: 'ola@zastep.test', displayName: 'Ola Kruk' });
  });

  it('links a verified e-mail to its account and keeps the name', async () => {
    const { id, email, displayName } = await createUser(server.database);
    expect(await signIn({ email, email_verified: true, name: 'Inna Osoba' })).toMatchObject({
      id,
      displayName,
    });
  });

  it.each([false, undefined])(
    'does not link an e-mail when email_verified is %s',
    async (isVerified) => {
      const user = await createUser(server.database);
      const me = await signIn({ email: user.email, email_verified: isVerified });
      expect(me.id).not.toBe(user.id);
      expect(me.email).toBeNull();
    },
  );

  it('returns to the same account after the e-mail changes at the provider', async () => {
    const sub = randomUUID();
    const first = await signIn({ sub, email: 'before@zastep.test', email_verified: true });
    const second = await signIn({ sub, email: 'after@zastep.test', email_verified: true });
    expect(second.id).toBe(first.id);
  });

  it('refuses a code with the verifier of another attempt', async () => {
    const { callbackUrl } = await authorize();
    const { codeVerifier } = (await postStart(server)).json();
    expect((await postFinish({ callbackUrl, codeVerifier })).json().code).toBe('OIDC_FAILED');
  });

  it('accepts a code once', async () => {
    const result = await authorize();
    await postFinish(result);
    expect((await postFinish(result)).json().code).toBe('OIDC_FAILED');
  });

  it('refuses a redirect URL of another site', async () => {
    expect((await postStart(server, 'https://other.test/app/auth-callback')).statusCode).toBe(400);
  });

  it('forwards no code for a state that names no client', async () => {
    const response = await server.request(null, 'GET', '/auth/oidc/callback?code=1&state=other.1');
    expect(response.statusCode).toBe(400);
  });
});

describe('with a provider that is down', () => {
  const server = useTestServer(async () => {
    const provider = await startLoopbackProvider();
    provider.stop();
    return { environment: { ...provider.environment, LOG_LEVEL: 'silent' } };
  });

  it('answers OIDC_UNAVAILABLE', async () => {
    expect((await postStart(server)).json().code).toBe('OIDC_UNAVAILABLE');
  });
});

describe('without a provider', () => {
  const server = useTestServer();

  it('answers 404', async () => {
    expect((await postStart(server)).statusCode).toBe(404);
  });
});
