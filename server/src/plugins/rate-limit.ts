import fastifyRateLimit from '@fastify/rate-limit';
import fastifyPlugin from 'fastify-plugin';

/**
 * Per-instance limits, which routes enable with `config.rateLimit`. Signed-in requests are counted
 * per user, because a mobile carrier puts many users behind one address.
 */
export const rateLimitPlugin = fastifyPlugin(async (app) => {
  await app.register(fastifyRateLimit, {
    global: false,
    keyGenerator: (request) => request.session?.userId ?? request.ip,
  });
});
