import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { ApiError, NotFoundError } from '../../lib/errors.ts';
import { getRequestLanguage } from '../../lib/language.ts';
import { ADDRESS_LIMIT } from '../../plugins/rate-limit.ts';
import { sessionTokenSchema } from '../auth/schemas.ts';
import { createSession } from '../auth/sessions.ts';
import { enforceSignInIpLimit } from '../auth/shared-rate-limit.ts';
import { resolveIdentity } from './identities.ts';
import { CALLBACK_PATH, IdentityProvider, parseClientName } from './identity-provider.ts';

const authorizationSchema = z
  .object({ authorizationUrl: z.string(), codeVerifier: z.string() })
  .meta({ id: 'OidcAuthorization' });

const finishBodySchema = z.object({
  /** The URL at which the browser returned to the app. */
  callbackUrl: z.url().max(8192),
  codeVerifier: z.string().min(43).max(128),
});

export const oidcRoutes: FastifyPluginAsyncZod = async (app) => {
  const { PUBLIC_URL, OIDC_ISSUER, OIDC_CLIENT_ID } = app.config;
  const provider =
    OIDC_ISSUER && OIDC_CLIENT_ID
      ? new IdentityProvider({
          ...app.config,
          issuer: new URL(OIDC_ISSUER),
          clientId: OIDC_CLIENT_ID,
        })
      : undefined;
  /** The only addresses to which an authorization code is forwarded. */
  const clients = [
    { name: 'phone', redirectUrl: 'zastep://auth-callback' },
    { name: 'portal', redirectUrl: `${PUBLIC_URL}/app/auth-callback` },
  ];

  function requireProvider() {
    if (!provider) throw new NotFoundError('Identity provider');
    return provider;
  }

  app.post(
    '/auth/oidc/start',
    {
      config: { access: 'public', rateLimit: ADDRESS_LIMIT },
      schema: {
        body: z.object({ redirectUrl: z.string() }),
        response: { 200: authorizationSchema },
      },
    },
    async (request) => {
      const client = clients.find(({ redirectUrl }) => redirectUrl === request.body.redirectUrl);
      if (!client) throw new ApiError(400, 'INVALID_REQUEST', 'redirectUrl is not allowed.');
      return requireProvider()
        .startAuthorization(client.name)
        .catch((error: unknown) => {
          request.log.error({ err: error }, 'OpenID Connect discovery failed');
          throw new ApiError(503, 'OIDC_UNAVAILABLE', 'The identity provider is unavailable.');
        });
    },
  );

  app.get(
    CALLBACK_PATH,
    {
      config: { access: 'public' },
      schema: { querystring: z.object({ state: z.string() }).catchall(z.string()) },
    },
    async ({ query }, reply) => {
      const client = clients.find(({ name }) => name === parseClientName(query.state));
      if (!client) throw new ApiError(400, 'INVALID_REQUEST', 'state names no known client.');
      return reply
        .header('cache-control', 'no-store')
        .redirect(`${client.redirectUrl}?${new URLSearchParams(query)}`);
    },
  );

  app.post(
    '/auth/oidc/finish',
    {
      config: { access: 'public' },
      schema: { body: finishBodySchema, response: { 200: sessionTokenSchema } },
    },
    async (request) => {
      const { callbackUrl, codeVerifier } = request.body;
      await enforceSignInIpLimit(app, request.ip);
      const identity = await requireProvider()
        .finishAuthorization(new URL(callbackUrl).searchParams, codeVerifier)
        .catch((error: unknown) => {
          // The error's cause holds the authorization response, which must stay out of the log.
          request.log.warn({ reason: String(error) }, 'OpenID Connect code exchange failed');
          throw new ApiError(400, 'OIDC_FAILED', 'The provider did not confirm the sign-in.');
        });
      const language = getRequestLanguage(request.headers['accept-language']);
      const userId = await resolveIdentity(app.database, identity, language);
      return { token: await createSession(app.database, userId) };
    },
  );
};
