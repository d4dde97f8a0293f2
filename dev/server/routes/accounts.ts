import type { App } from '../../../server/src/app.ts';
import { findOrCreateUser } from '../../../server/src/modules/accounts/users.ts';
import { createSession } from '../../../server/src/modules/auth/sessions.ts';
import { getDemoBrigade } from '../demo-brigade.ts';
import { createStaffedBrigade, createUser } from '../factories.ts';
import type { FakeMailer } from '../fake-mailer.ts';
import { TEST_LOGINS } from '../test-logins.ts';
import { PUBLIC_ROUTE } from './options.ts';

/** Keeps a test's brigade from covering the demo brigade's pin. */
const TEST_BRIGADE_LNG_OFFSET = 0.004;

export function registerAccountRoutes(app: App, mailer: FakeMailer) {
  app.get('/dev/state', PUBLIC_ROUTE, async () => ({
    logins: TEST_LOGINS,
    demoBrigade: await getDemoBrigade(app),
  }));

  app.get<{ Querystring: { email?: string } }>(
    '/dev/last-code',
    PUBLIC_ROUTE,
    async (request) => mailer.findLastCode(request.query.email) ?? null,
  );

  app.post<{ Body: { email: string } }>('/dev/sign-in', PUBLIC_ROUTE, async (request) => {
    const user = await findOrCreateUser(app.database, request.body.email);
    return { token: await createSession(app.database, user.id) };
  });

  app.post<{ Body?: { name?: string } }>('/dev/brigades', PUBLIC_ROUTE, async (request) => {
    const { lat, lng } = await getDemoBrigade(app);
    const values = { lat, lng: lng + TEST_BRIGADE_LNG_OFFSET, ...request.body };
    return {
      ...(await createStaffedBrigade(app.database, values)),
      newcomer: await createUser(app.database, { displayName: 'Kamil Sikora' }),
    };
  });
}
