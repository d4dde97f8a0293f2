import fastifyPlugin from 'fastify-plugin';

/**
 * Node closes only the connections that are idle when the shutdown starts. Without this header,
 * one that was busy then would hold the shutdown up until its keep-alive timeout.
 */
export const drainPlugin = fastifyPlugin(async (app) => {
  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
  });
  app.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) reply.header('connection', 'close');
    done();
  });
});
