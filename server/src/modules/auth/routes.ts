import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { ApiError } from '../../lib/errors.ts';
import { getRequestLanguage } from '../../lib/language.ts';
import { emailSchema, noContentSchema } from '../../lib/schemas.ts';
import { findOrCreateUser } from '../accounts/users.ts';
import { deleteExpiredSignInData, deleteExpiredSignInDataJob } from './cleanup.ts';
import { codeSchema, sessionTokenSchema } from './schemas.ts';
import { createSession, revokeSession } from './sessions.ts';
import {
  enforceSharedRateLimit,
  enforceSignInIpLimit,
  refundSharedRateLimit,
} from './shared-rate-limit.ts';
import { consumeSignInCode, issueSignInCode } from './sign-in-codes.ts';
import { buildSignInMail } from './sign-in-mail.ts';

const CODES_PER_EMAIL = { name: 'sign-in-email', maxRequestCount: 5, windowMinutes: 15 };

export const authRoutes: FastifyPluginAsyncZod = async (app) => {
  let wasLastMailSent = true;
  app.healthChecks.set('mail', () => wasLastMailSent);
  app.jobs.schedule(deleteExpiredSignInDataJob, '17 * * * *', () => deleteExpiredSignInData(app));

  app.post(
    '/auth/request',
    {
      config: { access: 'public' },
      schema: { body: z.object({ email: emailSchema }), response: { 204: noContentSchema } },
    },
    async (request, reply) => {
      const { email } = request.body;
      await enforceSignInIpLimit(app, request.ip);
      await enforceSharedRateLimit(app, CODES_PER_EMAIL, email);
      const code = await issueSignInCode(app, email);
      const language = getRequestLanguage(request.headers['accept-language']);
      try {
        await app.mailer.send(buildSignInMail(email, code, language));
        wasLastMailSent = true;
      } catch (error) {
        wasLastMailSent = false;
        request.log.error({ err: error }, 'Sending the sign-in code failed');
        await refundSharedRateLimit(app, CODES_PER_EMAIL, email);
        throw new ApiError(503, 'MAIL_UNAVAILABLE', 'The mail server did not accept the message.');
      }
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/verify',
    {
      config: { access: 'public' },
      schema: {
        body: z.object({ email: emailSchema, code: codeSchema }),
        response: { 200: sessionTokenSchema },
      },
    },
    async (request) => {
      const { email, code } = request.body;
      await enforceSignInIpLimit(app, request.ip);
      await consumeSignInCode(app, email, code);
      const language = getRequestLanguage(request.headers['accept-language']);
      const user = await findOrCreateUser(app.database, email, language);
      return { token: await createSession(app.database, user.id) };
    },
  );

  app.post(
    '/auth/sign-out',
    { config: { access: 'signedIn' }, schema: { response: { 204: noContentSchema } } },
    async (request, reply) => {
      await revokeSession(app.database, request.session.id);
      return reply.status(204).send();
    },
  );
};
