import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

const clientConfigSchema = z
  .object({
    /** The origin of share links. */
    publicUrl: z.string(),
    /** Null unless the operator has configured an identity provider. */
    identityProviderName: z.string().nullable(),
  })
  .meta({ id: 'ClientConfig' });

export const clientConfigRoutes: FastifyPluginAsyncZod = async (app) => {
  const { PUBLIC_URL, OIDC_ISSUER, OIDC_NAME } = app.config;
  app.get(
    '/config',
    { config: { access: 'public' }, schema: { response: { 200: clientConfigSchema } } },
    async () => ({
      publicUrl: PUBLIC_URL,
      identityProviderName: OIDC_ISSUER ? (OIDC_NAME ?? new URL(OIDC_ISSUER).hostname) : null,
    }),
  );
};
