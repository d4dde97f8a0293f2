import { randomUUID } from 'node:crypto';
import { eq, getTableColumns, getTableName } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createBrigade,
  createMember,
  createStaffedBrigade,
  createUser,
} from '../../../dev/server/factories.ts';
import { DELETED_USER_NAME } from '../../src/modules/accounts/delete-account.ts';
import { PERSONAL_DATA_SOURCES } from '../../src/modules/accounts/personal-data.ts';
import { users } from '../../src/modules/accounts/tables.ts';
import { findOrCreateUser } from '../../src/modules/accounts/users.ts';
import { alarms, responses } from '../../src/modules/alarms/tables.ts';
import { createSession } from '../../src/modules/auth/sessions.ts';
import { medicalChecks } from '../../src/modules/crew/tables.ts';
import { reports } from '../../src/modules/incidents/tables.ts';
import { notifyUsers } from '../../src/modules/notifications/notify.ts';
import { useTestServer } from '../support/test-server.ts';
import { PDF_CONTENT, uploadDocument } from '../support/uploads.ts';

const server = useTestServer();
let staff: Awaited<ReturnType<typeof createStaffedBrigade>>;

beforeEach(async () => {
  staff = await createStaffedBrigade(server.database);
});

const queryRows = async (statement: string, values: unknown[] = []) =>
  (await server.database.$client.query(statement, values)).rows;
const deleteAccount = (user: { token: string }) => server.request(user, 'DELETE', '/me');
const exportData = async (user: { token: string }) =>
  (await server.request(user, 'GET', '/me/export')).json();

function addMedicalCheck(userId: string, validUntil = '2030-01-01') {
  return server.database
    .insert(medicalChecks)
    .values({ userId, brigadeId: staff.brigade.id, date: '2026-01-01', validUntil });
}

async function addAlarmAnsweredBy(userId: string) {
  const [alarm] = await server.database
    .insert(alarms)
    .values({
      brigadeId: staff.brigade.id,
      createdBy: staff.commander.id,
      type: 'Pożar traw',
      incidentClass: 'P',
      address: 'Polna 1',
      status: 'closed',
    })
    .returning();
  await server.database
    .insert(responses)
    .values({ alarmId: alarm!.id, userId, choice: '5', lat: 52, lng: 19 });
  return alarm!.id;
}

async function listTablesContaining(text: string) {
  const tables = await queryRows(`select tablename from pg_tables where schemaname = 'public'`);
  const tableNames: string[] = [];
  for (const { tablename } of tables) {
    const rows = await queryRows(
      `select from "${tablename}" record where strpos(record::text, $1) > 0`,
      [text],
    );
    if (rows.length > 0) tableNames.push(tablename);
  }
  return tableNames;
}

describe('PERSONAL_DATA_SOURCES', () => {
  it('lists every column that references users', async () => {
    const foreignKeys = await queryRows(`
      select conrelid::regclass || '.' || attname as name
        from pg_constraint join pg_attribute on attrelid = conrelid and attnum = any(conkey)
       where confrelid = 'users'::regclass`);
    const listedNames = PERSONAL_DATA_SOURCES.flatMap(({ userColumns }) =>
      userColumns.map((column) => `${getTableName(column.table)}.${toSnakeCase(column.name)}`),
    );
    expect(listedNames.sort()).toEqual(foreignKeys.map(({ name }) => name).sort());
  });

  it('marks every token and hash as secret', () => {
    const exportedNames = PERSONAL_DATA_SOURCES.flatMap(({ userColumns, secretColumns }) =>
      Object.values(getTableColumns(userColumns[0].table))
        .filter((column) => !secretColumns?.includes(column))
        .map((column) => column.name),
    );
    expect(exportedNames.filter((name) => /token|hash|secret/i.test(name))).toEqual([]);
  });
});

describe('data export', () => {
  it("contains the account and the user's records", async () => {
    const alarmId = await addAlarmAnsweredBy(staff.member.id);
    expect(await exportData(staff.member)).toMatchObject({
      account: { email: staff.member.email },
      records: { memberships: [{ status: 'active' }], responses: [{ alarmId, choice: '5' }] },
    });
  });

  it('contains the reports that name the user as crew', async () => {
    const alarmId = await addAlarmAnsweredBy(staff.secondMember.id);
    await server.database.insert(reports).values({
      alarmId,
      type: 'Pożar traw',
      incidentClass: 'P',
      address: 'Polna 1',
      vehicleIds: [],
      crewIds: [staff.member.id],
      authorId: staff.commander.id,
      updatedAt: new Date(),
    });
    expect((await exportData(staff.member)).records.reports).toMatchObject([{ alarmId }]);
  });

  it('names the brigades and the alarms that the records refer to', async () => {
    await addAlarmAnsweredBy(staff.member.id);
    expect((await exportData(staff.member)).references).toMatchObject({
      brigades: [{ name: staff.brigade.name }],
      alarms: [{ type: 'Pożar traw' }],
    });
  });

  it('contains a document that a commander uploaded for the user', async () => {
    const { id: documentId } = await uploadDocument(server, staff.commander);
    const path = `/brigades/${staff.brigade.id}/crew/${staff.member.membershipId}/qualifications`;
    await server.request(staff.commander, 'POST', path, { type: 'KPP', documentId });
    expect((await exportData(staff.member)).files).toMatchObject([
      { dataUrl: `data:application/pdf;base64,${PDF_CONTENT.toString('base64')}` },
    ]);
  });

  it('omits the position of a member whose response the user recorded', async () => {
    const alarmId = await addAlarmAnsweredBy(staff.member.id);
    await server.database
      .update(responses)
      .set({ recordedBy: staff.commander.id })
      .where(eq(responses.alarmId, alarmId));
    expect((await exportData(staff.commander)).records.responses[0]).not.toHaveProperty('lat');
  });

  it("omits other members' records", async () => {
    await addMedicalCheck(staff.member.id, '2031-01-01');
    await addMedicalCheck(staff.commander.id, '2032-01-01');
    expect((await exportData(staff.commander)).records.medical_checks).toMatchObject([
      { validUntil: '2032-01-01' },
    ]);
  });

  it('omits secret columns', async () => {
    expect(Object.keys((await exportData(staff.member)).records.sessions[0])).not.toContain(
      'tokenHash',
    );
  });
});

describe('account deletion', () => {
  it('revokes the sessions of all devices', async () => {
    const otherDevice = { token: await createSession(server.database, staff.member.id) };
    await deleteAccount(staff.member);
    expect((await server.request(otherDevice, 'GET', '/me')).statusCode).toBe(401);
  });

  it('leaves the name, e-mail and note in no table', async () => {
    const marker = randomUUID();
    const user = await createUser(server.database, {
      displayName: marker,
      email: `${marker}@zastep.test`,
    });
    await server.request(null, 'POST', '/auth/request', { email: user.email });
    await server.request(user, 'PUT', `/brigades/${staff.brigade.id}/join-request`, {
      note: marker,
    });
    await deleteAccount(user);
    expect(await listTablesContaining(marker)).toEqual([]);
  });

  it("erases the commanders' warning that named the user as a dropped driver", async () => {
    const title = randomUUID();
    await notifyUsers(server.database, {
      userIds: [staff.commander.id],
      brigadeId: staff.brigade.id,
      kind: 'assignmentDropped',
      refId: await addAlarmAnsweredBy(staff.member.id),
      title: { pl: title, en: title },
    });
    await deleteAccount(staff.member);
    expect(await listTablesContaining(title)).not.toContain('notifications');
  });

  it('erases medical checks', async () => {
    await addMedicalCheck(staff.member.id);
    await deleteAccount(staff.member);
    expect(
      await server.database.$count(medicalChecks, eq(medicalChecks.userId, staff.member.id)),
    ).toBe(0);
  });

  it('keeps past responses, without the name or a position', async () => {
    const alarmId = await addAlarmAnsweredBy(staff.member.id);
    await deleteAccount(staff.member);
    const history = await server.database
      .select({ choice: responses.choice, lat: responses.lat, name: users.displayName })
      .from(responses)
      .innerJoin(users, eq(users.id, responses.userId))
      .where(eq(responses.alarmId, alarmId));
    expect(history).toEqual([{ choice: '5', lat: null, name: DELETED_USER_NAME }]);
  });

  it('frees the e-mail address for a new account', async () => {
    await deleteAccount(staff.member);
    expect((await findOrCreateUser(server.database, staff.member.email!)).id).not.toBe(
      staff.member.id,
    );
  });

  it('is refused to the last admin of a crew', async () => {
    expect((await deleteAccount(staff.admin)).json().code).toBe('LAST_ADMIN');
  });

  it("is allowed to an admin who is the brigade's only member", async () => {
    const brigade = await createBrigade(server.database);
    const admin = await createMember(server.database, brigade.id, { roles: ['member', 'admin'] });
    expect((await deleteAccount(admin)).statusCode).toBe(204);
  });
});
