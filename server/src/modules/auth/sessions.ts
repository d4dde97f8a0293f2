import { eq } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { defineBatchedLookup, defineStatement, inPlaceholder } from '../../database/prepared.ts';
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

const sessionsStatement = defineStatement('find_sessions', (executor) =>
  executor
    .select({
      tokenHash: sessions.tokenHash,
      session: { id: sessions.id, userId: sessions.userId },
    })
    .from(sessions)
    .where(inPlaceholder(sessions.tokenHash, 'tokenHashes')),
);

/** Takes the bearer token. Runs on every signed-in request. */
export const findSession = defineBatchedLookup<string, Session | undefined>(
  async (executor, tokens) => {
    const tokenHashes = tokens.map(hashToken);
    const rows = await sessionsStatement(executor).execute({ tokenHashes });
    const sessionsByHash = new Map(rows.map((row) => [row.tokenHash, row.session]));
    return tokenHashes.map((tokenHash) => sessionsByHash.get(tokenHash));
  },
);

/** Also unregisters the session's device, which references it. */
export async function revokeSession(executor: Executor, sessionId: string) {
  await executor.delete(sessions).where(eq(sessions.id, sessionId));
  await sessionRevokedEvent.publish(executor, { sessionId });
}
