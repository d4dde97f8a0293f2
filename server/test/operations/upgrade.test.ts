import { randomBytes, randomUUID } from 'node:crypto';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { afterAll, beforeAll, expect, it } from 'vitest';
import {
  createDatabaseIfAbsent,
  dropDatabase,
  getDatabaseUrl,
} from '../../../dev/server/databases.ts';
import { createDatabase, type Database } from '../../src/database/client.ts';
import { migrateDatabase } from '../../src/database/migrations.ts';
import { hashToken } from '../../src/lib/tokens.ts';
import { TestServer } from '../support/test-server.ts';

/** The first release ends with `0001_initial`. */
const FIRST_RELEASE_MIGRATION_COUNT = 2;

const databaseName = `zastep_test_upgrade_${randomBytes(4).toString('hex')}`;
const directory = await mkdtemp(path.join(tmpdir(), 'zastep-test-'));
const [brigadeId, userId, alarmId, token] = Array.from({ length: 4 }, () => randomUUID());
const server = new TestServer();

async function migrateToFirstRelease(database: Database) {
  const migrationsFolder = path.join(directory, 'migrations');
  await cp(new URL('../../migrations', import.meta.url), migrationsFolder, { recursive: true });
  const journalPath = path.join(migrationsFolder, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  const entries = journal.entries.slice(0, FIRST_RELEASE_MIGRATION_COUNT);
  await writeFile(journalPath, JSON.stringify({ ...journal, entries }));
  await migrate(database, { migrationsFolder });
}

/** Plain SQL, because the table definitions describe the current schema. */
function insertFirstReleaseRows(database: Database) {
  return database.$client.query(`
    insert into brigades (id, registry_id, name, kind, lat, lng)
      values ('${brigadeId}', 'test', 'OSP Testowo', 'OSP', 52, 19);
    insert into users (id, display_name) values ('${userId}', 'Piotr Nowak');
    insert into sessions (user_id, token_hash) values ('${userId}', '${hashToken(token)}');
    insert into memberships (user_id, brigade_id, status) values ('${userId}', '${brigadeId}', 'active');
    insert into alarms (id, brigade_id, type, incident_class, address, lat, lng, created_by)
      values ('${alarmId}', '${brigadeId}', 'Pożar traw', 'P', 'Polna 1', 52.01, 19.01, '${userId}');
    insert into responses (alarm_id, user_id, choice) values ('${alarmId}', '${userId}', '10');
    insert into alarm_deliveries (alarm_id, user_id, status) values ('${alarmId}', '${userId}', 'sent');`);
}

beforeAll(async () => {
  const databaseUrl = getDatabaseUrl(databaseName);
  await createDatabaseIfAbsent(databaseName);
  const database = createDatabase(databaseUrl);
  await migrateToFirstRelease(database);
  await insertFirstReleaseRows(database);
  await database.$client.end();

  await migrateDatabase(databaseUrl);
  await server.start({ environment: { DATABASE_URL: databaseUrl, DATA_DIRECTORY: directory } });
});

afterAll(async () => {
  await server.stop();
  await dropDatabase(databaseName);
  await rm(directory, { recursive: true, force: true });
});

it('serves an active alarm of the first release after the migrations', async () => {
  const response = await server.request({ token }, 'GET', `/alarms/${alarmId}`);
  expect(response.json()).toMatchObject({
    type: 'Pożar traw',
    address: 'Polna 1',
    lat: 52.01,
    lng: 19.01,
    status: 'active',
    brigade: { name: 'OSP Testowo' },
    members: [{ displayName: 'Piotr Nowak', delivery: 'sent' }],
    responses: [{ userId, choice: '10' }],
  });
});
