import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { createStaffedBrigade } from '../../../dev/server/factories.ts';
import { alarms } from '../../src/modules/alarms/tables.ts';
import { notifications } from '../../src/modules/notifications/tables.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
let staff: Awaited<ReturnType<typeof createStaffedBrigade>>;

beforeEach(async () => {
  staff = await createStaffedBrigade(server.database);
});

async function addNotification(values: Partial<typeof notifications.$inferInsert> = {}) {
  const [notification] = await server.database
    .insert(notifications)
    .values({
      userId: staff.member.id,
      brigadeId: staff.brigade.id,
      kind: 'boardItem',
      title: 'Zebranie',
      refId: randomUUID(),
      ...values,
    })
    .returning();
  return notification!;
}

const getPage = async (query = '') =>
  (await server.request(staff.member, 'GET', `/notifications${query}`)).json();
const getUnreadCount = async (user = staff.member) =>
  (await server.request(user, 'GET', '/notifications/unread-count')).json().unreadCount;

it('lists the newest notification first, with its brigade', async () => {
  await addNotification({ title: 'Older', createdAt: new Date('2026-01-01') });
  await addNotification({ title: 'Newer', createdAt: new Date('2026-02-01') });
  expect((await getPage()).items).toMatchObject([
    { title: 'Newer', brigadeName: 'OSP Testowo' },
    { title: 'Older' },
  ]);
});

it("omits other users' notifications", async () => {
  await addNotification({ userId: staff.admin.id });
  expect((await getPage()).items).toEqual([]);
});

it('pages through notifications of one instant without a gap or a repeat', async () => {
  const createdAt = new Date();
  const stored = await Promise.all([1, 2, 3, 4].map(() => addNotification({ createdAt })));
  const firstPage = await getPage('?limit=2');
  const secondPage = await getPage(`?limit=2&cursor=${firstPage.nextCursor}`);
  const listedIds = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
  expect(listedIds.sort()).toEqual(stored.map(({ id }) => id).sort());
  expect(secondPage.nextCursor).toBeNull();
});

it.each([
  ['active', true],
  ['closed', false],
] as const)('reports isAlarmActive for an alarm that is %s', async (status, isAlarmActive) => {
  const [alarm] = await server.database
    .insert(alarms)
    .values({
      brigadeId: staff.brigade.id,
      createdBy: staff.commander.id,
      type: 'Pożar traw',
      incidentClass: 'P',
      address: 'Polna 1',
      status,
    })
    .returning();
  await addNotification({ kind: 'alarm', refId: alarm!.id });
  expect((await getPage()).items).toMatchObject([{ isAlarmActive }]);
});

it('lowers the unread count when one notification is read', async () => {
  const [{ id }] = await Promise.all([addNotification(), addNotification()]);
  await server.request(staff.member, 'POST', `/notifications/${id}/read`);
  expect(await getUnreadCount()).toBe(1);
});

it("refuses to mark another user's notification", async () => {
  const { id } = await addNotification();
  expect((await server.request(staff.admin, 'POST', `/notifications/${id}/read`)).statusCode).toBe(
    404,
  );
});

it("marks all of the caller's notifications, and no others", async () => {
  await Promise.all([
    addNotification(),
    addNotification(),
    addNotification({ userId: staff.admin.id }),
  ]);
  await server.request(staff.member, 'POST', '/notifications/read-all');
  expect([await getUnreadCount(), await getUnreadCount(staff.admin)]).toEqual([0, 1]);
});
