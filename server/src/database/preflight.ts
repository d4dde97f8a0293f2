import { getErrorCode, OperatorError } from '../lib/errors.ts';
import { createDatabase } from './client.ts';

const INVALID_AUTHORIZATION_CLASS = '28';
const UNKNOWN_DATABASE = '3D000';

function describeConnectionError(error: unknown, databaseUrl: string) {
  const { host, username, pathname } = new URL(databaseUrl);
  const code = getErrorCode(error);
  // The driver reports a missing password itself, as a SASL error without a code.
  if (code?.startsWith(INVALID_AUTHORIZATION_CLASS) || String(error).includes('SASL')) {
    return `PostgreSQL at ${host} refused the login of "${username}". Set DATABASE_URL=postgres://user:password@${host}.`;
  }
  if (code === UNKNOWN_DATABASE) {
    return `PostgreSQL at ${host} has no database "${pathname.slice(1)}". Create it, or correct DATABASE_URL.`;
  }
  return `PostgreSQL at ${host} is unreachable (${code ?? String(error)}). Start it, or correct DATABASE_URL.`;
}

/** Throws an OperatorError unless the database accepts the login and offers PostGIS. */
export async function checkDatabase(databaseUrl: string) {
  const pool = createDatabase(databaseUrl).$client;
  const { rowCount } = await pool
    .query("select 1 from pg_available_extensions where name = 'postgis'")
    .catch((error: unknown) => {
      throw new OperatorError(describeConnectionError(error, databaseUrl));
    })
    .finally(() => pool.end());
  if (rowCount === 0) {
    const { host } = new URL(databaseUrl);
    throw new OperatorError(
      `PostgreSQL at ${host} has no PostGIS. Install it (Debian: postgresql-<version>-postgis-3).`,
    );
  }
}
