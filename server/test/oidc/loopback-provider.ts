import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import Provider, { type AccountClaims } from 'oidc-provider';
import { TEST_ENVIRONMENT } from '../support/test-environment.ts';

const CLIENT = { client_id: 'zastep', client_secret: 'client-secret' };
const CALLBACK_URL = `${TEST_ENVIRONMENT.PUBLIC_URL}/auth/oidc/callback`;
const LIFETIME_SECONDS = 600;

/** A real OpenID provider whose login page accepts the account that the test passes in. */
export async function startLoopbackProvider() {
  const httpServer = createServer().listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const issuer = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
  let currentClaims: AccountClaims;

  const provider = new Provider(issuer, {
    clients: [{ ...CLIENT, redirect_uris: [CALLBACK_URL] }],
    claims: { email: ['email', 'email_verified'], profile: ['name'] },
    cookies: { keys: ['cookie-key'] },
    features: { devInteractions: { enabled: false } },
    pkce: { required: () => true },
    ttl: Object.fromEntries(
      ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'].map((name) => [
        name,
        LIFETIME_SECONDS,
      ]),
    ),
    findAccount: (_context, accountId) => ({ accountId, claims: () => currentClaims }),
  });
  const handleProtocolRequest = provider.callback();

  httpServer.on('request', async (request, response) => {
    if (!request.url?.startsWith('/interaction/')) return handleProtocolRequest(request, response);
    const grant = new provider.Grant({ accountId: currentClaims.sub, clientId: CLIENT.client_id });
    grant.addOIDCScope('openid email profile');
    await provider.interactionFinished(request, response, {
      login: { accountId: currentClaims.sub },
      consent: { grantId: await grant.save() },
    });
  });

  return {
    environment: {
      OIDC_ISSUER: issuer,
      OIDC_CLIENT_ID: CLIENT.client_id,
      OIDC_CLIENT_SECRET: CLIENT.client_secret,
    },

    /** Follows the provider's redirects as a browser does. Returns the URL that leaves it. */
    async authorize(authorizationUrl: string, claims: AccountClaims) {
      currentClaims = claims;
      const cookies: string[] = [];
      let url = new URL(authorizationUrl);
      while (url.origin === issuer) {
        const response = await fetch(url, {
          redirect: 'manual',
          headers: { cookie: cookies.join('; ') },
        });
        cookies.push(...response.headers.getSetCookie().map((cookie) => cookie.split(';')[0]!));
        const location = response.headers.get('location');
        if (!location)
          throw new Error(`${url.pathname} answered ${response.status} without a redirect.`);
        url = new URL(location, issuer);
      }
      return url;
    },

    stop() {
      httpServer.close();
      httpServer.closeAllConnections();
    },
  };
}
