import type { App } from '../../server/src/app.ts';
import { NotFoundError } from '../../server/src/lib/errors.ts';
import { PUBLIC_ROUTE } from '../server/routes/options.ts';
import { type FakePushGateway, presentSend } from './fake-push-gateway.ts';

interface UserSelector {
  userId?: string;
  email?: string;
}

async function findUserId(app: App, { userId, email }: UserSelector) {
  if (!email) return userId;
  const query = 'select id from users where email = $1';
  const { rows } = await app.database.$client.query<{ id: string }>(query, [email]);
  if (!rows[0]) throw new NotFoundError('User');
  return rows[0].id;
}

export function registerPushRoutes(app: App, gateway: FakePushGateway) {
  async function listSends(selector: UserSelector) {
    const userId = await findUserId(app, selector);
    return gateway.sends.filter((send) => !userId || send.userId === userId);
  }

  app.get<{ Querystring: UserSelector & { afterId?: string } }>(
    '/dev/pushes',
    PUBLIC_ROUTE,
    async ({ query }) => {
      const sends = await listSends(query);
      const afterId = Number(query.afterId ?? 0);
      return { items: sends.filter((send) => send.id > afterId).map(presentSend) };
    },
  );

  app.post<{ Body?: UserSelector & { id?: number } }>(
    '/dev/pushes/replay',
    PUBLIC_ROUTE,
    async ({ body = {} }) => {
      const sends = await listSends(body);
      const send = sends.findLast(({ id, payload }) =>
        body.id ? id === body.id : payload.data.kind === 'alarm',
      );
      if (!send) throw new NotFoundError('Push');
      return presentSend(gateway.replay(send));
    },
  );
}
