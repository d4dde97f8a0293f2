import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { brigadeParamsSchema, listSchema, noContentSchema } from '../../lib/schemas.ts';
import { enforceSharedRateLimit } from '../auth/shared-rate-limit.ts';
import { approveJoinRequest, declineJoinRequest, listJoinRequests } from './join-requests.ts';
import { getJoinStatus, submitJoinRequest, withdrawJoinRequest } from './own-join-request.ts';
import {
  joinRequestBodySchema,
  joinRequestSchema,
  joinStatusSchema,
  membershipParamsSchema,
} from './schemas.ts';

/** Each request notifies the brigade's admins. */
const REQUESTS_PER_USER = { name: 'join-request', maxRequestCount: 20, windowMinutes: 24 * 60 };

const decisionSchema = { params: membershipParamsSchema, response: { 204: noContentSchema } };

export const joinRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/brigades/:brigadeId/join-request',
    {
      config: { access: 'signedIn' },
      schema: { params: brigadeParamsSchema, response: { 200: joinStatusSchema } },
    },
    ({ params, session }) => getJoinStatus(app.database, { ...params, userId: session.userId }),
  );

  app.put(
    '/brigades/:brigadeId/join-request',
    {
      config: { access: 'signedIn' },
      schema: {
        params: brigadeParamsSchema,
        body: joinRequestBodySchema,
        response: { 200: joinStatusSchema },
      },
    },
    async ({ params, session, body }) => {
      const applicant = { ...params, userId: session.userId };
      await enforceSharedRateLimit(app, REQUESTS_PER_USER, session.userId);
      await submitJoinRequest(app.database, applicant, body.note, app.clock.now());
      return getJoinStatus(app.database, applicant);
    },
  );

  app.delete(
    '/brigades/:brigadeId/join-request',
    {
      config: { access: 'signedIn' },
      schema: { params: brigadeParamsSchema, response: { 204: noContentSchema } },
    },
    async ({ params, session }, reply) => {
      await withdrawJoinRequest(app.database, { ...params, userId: session.userId });
      return reply.status(204).send();
    },
  );

  app.get(
    '/brigades/:brigadeId/join-requests',
    {
      config: { access: ['admin'] },
      schema: { params: brigadeParamsSchema, response: { 200: listSchema(joinRequestSchema) } },
    },
    async ({ params }) => ({ items: await listJoinRequests(app.database, params.brigadeId) }),
  );

  app.post(
    '/brigades/:brigadeId/join-requests/:membershipId/approve',
    { config: { access: ['admin'] }, schema: decisionSchema },
    async ({ params }, reply) => {
      await approveJoinRequest(app.database, params, app.clock.now());
      return reply.status(204).send();
    },
  );

  app.post(
    '/brigades/:brigadeId/join-requests/:membershipId/decline',
    { config: { access: ['admin'] }, schema: decisionSchema },
    async ({ params }, reply) => {
      await declineJoinRequest(app.database, params);
      return reply.status(204).send();
    },
  );
};
