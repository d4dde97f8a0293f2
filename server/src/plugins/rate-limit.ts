import fastifyRateLimit, { normalizeIP } from '@fastify/rate-limit';
import fastifyPlugin from 'fastify-plugin';
import { requiresSession } from './access.ts';

const DEFAULT_USER_LIMIT = { max: 1200, timeWindow: '1 minute' };

/** High, because a mobile carrier puts many users behind one address. */
export const ADDRESS_LIMIT = { max: 6000, timeWindow: '1 minute' };

/**
 * Limits per instance and route, set with `config.rateLimit`. Requests with a session are counted
 * per user and always have a limit. Other requests are counted per address, or per IPv6 /64.
 */
export const rateLimitPlugin = fastifyPlugin(async (app) => {
  app.addHook('onRoute', (route) => {
    if (!requiresSession(route.config?.access)) return;
    route.config = { rateLimit: DEFAULT_USER_LIMIT, ...route.config };
  });
  await app.register(fastifyRateLimit, {
    global: false,
    keyGenerator: (request) => request.session?.userId ?? normalizeIP(request.ip),
  });
});
