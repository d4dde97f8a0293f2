import type { FastifyInstance, FastifyRequest } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import { z } from 'zod';
import { ApiError, ForbiddenError } from '../lib/errors.ts';
import { parseBearerToken } from '../lib/tokens.ts';
import { findSession, type Session } from '../modules/auth/sessions.ts';
import {
  type ActiveMembership,
  findActiveMembership,
} from '../modules/memberships/active-membership.ts';
import type { Role } from '../modules/memberships/tables.ts';

/**
 * Who may call a route.
 * - `ownCredential`: the handler verifies a credential itself, such as an intake key.
 * - A list of roles: an active member who has one of them, in the brigade that the path's
 *   `:brigadeId` or `:alarmId` identifies.
 */
export type Access = 'public' | 'ownCredential' | 'signedIn' | Role[];

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on `signedIn` and role routes. */
    session: Session;
    /** Set on role routes. */
    membership: ActiveMembership;
  }
}

const scopeSchema = z.union([z.object({ alarmId: z.uuid() }), z.object({ brigadeId: z.uuid() })]);

export function requiresSession(access?: Access) {
  return access === 'signedIn' || Array.isArray(access);
}

async function requireSession(app: FastifyInstance, request: FastifyRequest) {
  const token = parseBearerToken(request.headers.authorization);
  const session = token && (await findSession(app.database, token));
  if (!session) throw new ApiError(401, 'UNAUTHENTICATED', 'A valid bearer token is required.');
  return session;
}

async function requireMembership(app: FastifyInstance, request: FastifyRequest, roles: Role[]) {
  const { data: scope } = scopeSchema.safeParse(request.params);
  if (!scope) throw new ApiError(400, 'INVALID_REQUEST', 'brigadeId and alarmId must be UUIDs.');
  const membership = await findActiveMembership(app.database, request.session.userId, scope);
  if (!membership?.roles.some((role) => roles.includes(role))) {
    throw new ForbiddenError(`An active membership with role ${roles.join(' or ')} is required.`);
  }
  return membership;
}

export const accessPlugin = fastifyPlugin(async (app) => {
  app.decorateRequest('session');
  app.decorateRequest('membership');

  app.addHook('onRoute', (route) => {
    const access = route.config?.access;
    const routeName = `${route.method} ${route.url}`;
    if (!access) throw new Error(`Route ${routeName} does not declare config.access.`);
    if (Array.isArray(access) && !/:(brigadeId|alarmId)\b/.test(route.url)) {
      throw new Error(`Route ${routeName} requires a role but has no :brigadeId or :alarmId.`);
    }
    if (requiresSession(access)) {
      route.schema = { ...route.schema, security: [{ bearerToken: [] }] };
    }
  });

  app.addHook('onRequest', async (request, reply) => {
    const { access } = request.routeOptions.config;
    if (request.is404 || access === 'public') return;
    reply.header('cache-control', 'no-store');
    if (access === 'ownCredential') return;
    request.session = await requireSession(app, request);
    if (Array.isArray(access)) request.membership = await requireMembership(app, request, access);
  });
});
