import fastify from 'fastify';
import { expect, it } from 'vitest';
import { accessPlugin } from '../../src/plugins/access.ts';

it('refuses a route that declares no access', async () => {
  const app = await fastify().register(accessPlugin);
  expect(() => app.get('/open', async () => ({}))).toThrow('does not declare config.access');
});

it('refuses a role route whose path identifies no brigade', async () => {
  const app = await fastify().register(accessPlugin);
  const options = { config: { access: ['admin'] } };
  expect(() => app.get('/crew', options, async () => ({}))).toThrow('has no :brigadeId');
});
