import { and, eq, sql } from 'drizzle-orm';
import { type Executor, requireRow } from '../../database/client.ts';
import type { Language } from '../../lib/language.ts';
import { displayNameSchema } from '../accounts/schemas.ts';
import { users } from '../accounts/tables.ts';
import { findOrCreateUser } from '../accounts/users.ts';
import type { Identity } from './identity-provider.ts';
import { oidcIdentities } from './tables.ts';

/** An identity without a verified e-mail gets an account of its own, with no address. */
async function getUserToLink(transaction: Executor, identity: Identity, language: Language) {
  if (identity.verifiedEmail)
    return findOrCreateUser(transaction, identity.verifiedEmail, language);
  return requireRow(await transaction.insert(users).values({ language }).returning(), 'User');
}

/** Returns the id of the identity's user, linking or creating the account on first use. */
export function resolveIdentity(database: Executor, identity: Identity, language: Language) {
  const { issuer, subject } = identity;
  return database.transaction(async (transaction) => {
    // Two first sign-ins of one identity must not create two accounts.
    await transaction.execute(
      sql`select pg_advisory_xact_lock(hashtext(${issuer}), hashtext(${subject}))`,
    );
    const [linked] = await transaction
      .select({ userId: oidcIdentities.userId })
      .from(oidcIdentities)
      .where(and(eq(oidcIdentities.issuer, issuer), eq(oidcIdentities.subject, subject)));
    if (linked) return linked.userId;

    const user = await getUserToLink(transaction, identity, language);
    await transaction.insert(oidcIdentities).values({ issuer, subject, userId: user.id });
    const { data: displayName } = displayNameSchema.safeParse(identity.name);
    if (displayName && !user.displayName) {
      await transaction.update(users).set({ displayName }).where(eq(users.id, user.id));
    }
    return user.id;
  });
}
