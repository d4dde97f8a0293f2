import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { sendExpiryReminders, sendExpiryRemindersJob } from '../../src/modules/crew/reminders.ts';
import { notifications } from '../../src/modules/notifications/tables.ts';
import { useTestServer } from '../support/test-server.ts';
import { useCrewFixture } from './crew-fixture.ts';

const server = useTestServer();
const crew = useCrewFixture(server);

async function listTitles(user: { id: string } = crew.staff.member) {
  const rows = await server.database
    .select()
    .from(notifications)
    .where(eq(notifications.userId, user.id))
    .orderBy(notifications.createdAt);
  return rows.map((row) => row.title);
}

async function runRemindersOn(date: string) {
  server.clock.setTime(`${date}T08:00:00Z`);
  await sendExpiryReminders(server.app);
}

test('a reminder comes once at 60 days, at 30 days and after expiry', async () => {
  await crew.addMedicalCheck('2030-08-31');
  const expectedCounts = {
    '2030-07-01': 0,
    '2030-07-02': 1,
    '2030-07-31': 1,
    '2030-08-01': 2,
    '2030-08-31': 2,
    '2030-09-01': 3,
    '2030-09-02': 3,
  };
  for (const [date, expectedCount] of Object.entries(expectedCounts)) {
    await runRemindersOn(date);
    expect(await listTitles(), date).toHaveLength(expectedCount);
  }
});

test.each([
  ['member', ['KPP: ważność minęła 31.05.2030']],
  ['commander', ['Piotr Nowak – KPP: ważność minęła 31.05.2030']],
  ['secondMember', []],
] as const)('the job sends the %s the titles %j', async (role, expectedTitles) => {
  await crew.addQualification('KPP', '2030-05-31');
  await server.runJob(sendExpiryRemindersJob, {});
  expect(await listTitles(crew.staff[role])).toEqual(expectedTitles);
});

test('parallel runs send one reminder', async () => {
  await crew.addMedicalCheck('2030-06-20');
  await Promise.all([sendExpiryReminders(server.app), sendExpiryReminders(server.app)]);
  expect(await listTitles()).toHaveLength(1);
});

test('a changed date starts the reminders again', async () => {
  const { id } = await crew.addMedicalCheck('2030-06-20');
  await runRemindersOn('2030-06-01');
  await crew.send('PUT', `${crew.memberPath}/medical-checks/${id}`, {
    date: '2029-01-01',
    validUntil: '2031-06-20',
  });
  await runRemindersOn('2031-06-01');
  expect(await listTitles()).toHaveLength(2);
});

test('a check that a later one replaces causes no reminder', async () => {
  await crew.addMedicalCheck('2030-06-20');
  await crew.addMedicalCheck('2033-05-01', '2030-05-01');
  await runRemindersOn('2030-06-01');
  expect(await listTitles()).toEqual([]);
});

test('a record that expired long ago causes no reminder', async () => {
  await crew.addQualification('KPP', '2028-01-01');
  await runRemindersOn('2030-06-01');
  expect(await listTitles()).toEqual([]);
});

test('a former member causes no reminder', async () => {
  await crew.addMedicalCheck('2030-06-20');
  await server.request(crew.staff.member, 'POST', `${crew.brigadePath}/leave`);
  await runRemindersOn('2030-06-01');
  expect(await listTitles(crew.staff.commander)).toEqual([]);
});

test.each([
  ['loses the role', 'PUT', '/roles', { roles: ['member'] }],
  ['is removed', 'DELETE', '', undefined],
] as const)(
  "a commander who %s no longer reads the crew's reminders",
  async (_, method, suffix, body) => {
    const { brigade, commander, admin } = crew.staff;
    await crew.addMedicalCheck('2030-08-31');
    await runRemindersOn('2030-08-01');
    const path = `/brigades/${brigade.id}/members/${commander.membershipId}${suffix}`;
    await server.request(admin, method, path, body);
    expect((await listTitles(commander)).join()).not.toContain('Badania lekarskie');
  },
);
