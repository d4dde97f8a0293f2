import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { defineStatement } from '../../database/prepared.ts';
import { generateToken, hashToken } from '../../lib/tokens.ts';
import { defineEvent } from '../../plugins/events.ts';
import { sessions } from './tables.ts';

export interface Session {
  id: string;
  userId: string;
}

export const sessionRevokedEvent = defineEvent<{ sessionId: string }>('session.revoked');

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(executor: Executor, userId: string) {
  const token = generateToken();
  await executor.insert(sessions).values({ userId, tokenHash: hashToken(token) });
  return token;
}

const sessionStatement = defineStatement('find_session', (executor) =>
  executor
    .select({ id: sessions.id, userId: sessions.userId })
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash'))),
);

export async function findSession(executor: Executor, token: string): Promise<Session | undefined> {
  const [session] = await sessionStatement(executor).execute({ tokenHash: hashToken(token) });
  return session;
}

/** Also unregisters the session's device, which references it. */
export async function revokeSession(executor: Executor, sessionId: string) {
  await executor.delete(sessions).where(eq(sessions.id, sessionId));
  await sessionRevokedEvent.publish(executor, { sessionId });
}
