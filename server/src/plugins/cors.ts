import fastifyCors from '@fastify/cors';
import fastifyPlugin from 'fastify-plugin';

export const corsPlugin = fastifyPlugin(async (app) => {
  const origins = app.config.CORS_ORIGINS?.split(',').map((origin) => origin.trim());
  if (!origins) return;
  await app.register(fastifyCors, {
    origin: origins,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['content-disposition', 'retry-after'],
    maxAge: 7200,
  });
});
