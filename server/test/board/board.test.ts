import { addDays, addHours, subHours } from 'date-fns';
import { eq } from 'drizzle-orm';
import ICAL from 'ical.js';
import { beforeEach, describe, expect, it } from 'vitest';
import { createMember, createStaffedBrigade } from '../../../dev/server/factories.ts';
import { sendBoardReminderJob } from '../../src/modules/board/reminders.ts';
import { memberships } from '../../src/modules/memberships/tables.ts';
import { notifications } from '../../src/modules/notifications/tables.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
let crew: Awaited<ReturnType<typeof createStaffedBrigade>>;

beforeEach(async () => {
  crew = await createStaffedBrigade(server.database);
});

const callBrigadeApi = (user, method, path, body?) =>
  server.request(user, method, `/brigades/${crew.brigade.id}${path}`, body);
const postItem = (fields = {}) =>
  callBrigadeApi(crew.commander, 'POST', '/board-items', { title: 'Zebranie', ...fields });
const createItem = async (fields = {}) => (await postItem(fields)).json();
const createMandatoryItem = () =>
  createItem({ mandatory: true, deadline: addHours(server.clock.now(), 1) });
const editItem = (item, fields) =>
  callBrigadeApi(crew.commander, 'PUT', `/board-items/${item.id}`, { ...item, ...fields });
const answerItem = (user, item, answer = 'yes') =>
  callBrigadeApi(user, 'PUT', `/board-items/${item.id}/answer`, { answer });
const getItem = async (user, item) =>
  (await callBrigadeApi(user, 'GET', `/board-items/${item.id}`)).json();
const getTitles = async (path) =>
  (await callBrigadeApi(crew.member, 'GET', path)).json().items.map((item) => item.title);

async function listNotifiedUserIds(item, kind) {
  const rows = await server.database
    .select()
    .from(notifications)
    .where(eq(notifications.refId, item.id));
  return new Set(rows.filter((row) => row.kind === kind).map((row) => row.userId));
}

describe('items', () => {
  it('requires a deadline for a mandatory item', async () => {
    expect((await postItem({ mandatory: true })).json().message).toContain('deadline');
  });

  it('refuses a deadline in the past', async () => {
    const response = await postItem({ deadline: subHours(server.clock.now(), 1) });
    expect(response.json().code).toBe('DEADLINE_IN_PAST');
  });

  it('refuses an event in a mistyped year', async () => {
    expect((await postItem({ eventAt: '0026-05-01T10:00:00Z' })).statusCode).toBe(400);
  });

  it('allows a correction after the deadline', async () => {
    const item = await createMandatoryItem();
    server.clock.advanceMinutes(120);
    expect((await editItem(item, { title: 'Walne' })).json().title).toBe('Walne');
  });

  it('lists an open deadline above a newer item', async () => {
    await createMandatoryItem();
    await createItem({ title: 'Nowsze' });
    expect(await getTitles('/board-items')).toEqual(['Zebranie', 'Nowsze']);
  });

  it('continues on a second page', async () => {
    for (let index = 0; index < 21; index++) await createItem({ title: `Ogłoszenie ${index}` });
    const { nextOffset } = (await callBrigadeApi(crew.member, 'GET', '/board-items')).json();
    expect(await getTitles(`/board-items?offset=${nextOffset}`)).toEqual(['Ogłoszenie 0']);
  });

  it('deletes an item that has answers', async () => {
    const item = await createItem();
    await answerItem(crew.member, item);
    await callBrigadeApi(crew.commander, 'DELETE', `/board-items/${item.id}`);
    expect(await getTitles('/board-items')).toEqual([]);
  });

  it("does not find another brigade's item", async () => {
    const item = await createItem();
    crew = await createStaffedBrigade(server.database);
    expect((await answerItem(crew.member, item)).statusCode).toBe(404);
  });

  it('assigns an event to its month in Warsaw', async () => {
    await createItem({ eventAt: '2027-01-31T23:30:00Z' });
    expect(await getTitles('/calendar?month=2027-02')).toEqual(['Zebranie']);
  });
});

describe('answers', () => {
  it('counts the answers of each item separately', async () => {
    const item = await createItem();
    await answerItem(crew.admin, await createItem());
    await answerItem(crew.member, item);
    await answerItem(crew.secondMember, item, 'no');
    expect(await getItem(crew.admin, item)).toMatchObject({ answeredCount: 2, memberCount: 4 });
  });

  it('shows a commander who has not answered', async () => {
    const item = await createItem();
    await answerItem(crew.member, item);
    const { members } = await getItem(crew.commander, item);
    expect(members.filter((member) => !member.answer)).toHaveLength(3);
  });

  it('shows a member only those who answered', async () => {
    const item = await createItem();
    await answerItem(crew.admin, item);
    expect((await getItem(crew.member, item)).members).toMatchObject([{ userId: crew.admin.id }]);
  });

  it('saves a late answer and marks it', async () => {
    const item = await createMandatoryItem();
    server.clock.advanceMinutes(61);
    const response = await answerItem(crew.member, item, 'maybe');
    expect(response.json()).toMatchObject({ ownAnswer: 'maybe', isOwnAnswerLate: true });
  });
});

describe('notifications', () => {
  it('tells everyone but the author about a new item', async () => {
    expect(await listNotifiedUserIds(await createItem(), 'boardItem')).toEqual(
      new Set([crew.member.id, crew.secondMember.id, crew.admin.id]),
    );
  });

  it("deletes an item's notifications with it", async () => {
    const item = await createItem();
    await callBrigadeApi(crew.commander, 'DELETE', `/board-items/${item.id}`);
    expect(await listNotifiedUserIds(item, 'boardItem')).toEqual(new Set());
  });

  it('moves the reminder to a day before a changed deadline', async () => {
    const item = await createMandatoryItem();
    const deadline = addDays(server.clock.now(), 5);
    await editItem(item, { deadline });
    const { rows } = await server.database.$client.query(
      'select run_at from graphile_worker.jobs where key = $1',
      [`board-reminder:${item.id}`],
    );
    expect(rows).toEqual([{ run_at: subHours(deadline, 24) }]);
  });

  it('reminds only those who have not answered', async () => {
    const item = await createMandatoryItem();
    await answerItem(crew.member, item);
    await answerItem(crew.commander, item);
    await server.runJob(sendBoardReminderJob, { itemId: item.id });
    expect(await listNotifiedUserIds(item, 'boardReminder')).toEqual(
      new Set([crew.secondMember.id, crew.admin.id]),
    );
  });
});

describe('engagement', () => {
  async function getPercent(user) {
    const path = `/members/${user.membershipId}/engagement`;
    return (await callBrigadeApi(crew.admin, 'GET', path)).json().percent;
  }

  it('has no value before a deadline has passed', async () => {
    await answerItem(crew.member, await createMandatoryItem());
    expect(await getPercent(crew.member)).toBeNull();
  });

  it('ignores optional items', async () => {
    await createItem({ deadline: addHours(server.clock.now(), 1) });
    server.clock.advanceMinutes(61);
    expect(await getPercent(crew.member)).toBeNull();
  });

  it('does not count a late answer', async () => {
    const item = await createMandatoryItem();
    server.clock.advanceMinutes(61);
    await answerItem(crew.member, item);
    expect(await getPercent(crew.member)).toBe(0);
  });

  it('keeps the credit when an on-time answer changes after the deadline', async () => {
    const item = await createMandatoryItem();
    await answerItem(crew.member, item);
    server.clock.advanceMinutes(61);
    await answerItem(crew.member, item, 'no');
    expect(await getPercent(crew.member)).toBe(100);
  });

  it('ignores deadlines before joining', async () => {
    await createMandatoryItem();
    server.clock.advanceMinutes(61);
    const joinedAt = server.clock.now();
    const newMember = await createMember(server.database, crew.brigade.id, { joinedAt });
    expect(await getPercent(newMember)).toBeNull();
  });
});

describe('calendar feed', () => {
  const createFeedPath = async () =>
    new URL((await callBrigadeApi(crew.member, 'PUT', '/calendar-feed')).json().url).pathname;
  const getStatus = async (path) => (await server.request(null, 'GET', path)).statusCode;
  const updateMembership = (values) =>
    server.database
      .update(memberships)
      .set(values)
      .where(eq(memberships.id, crew.member.membershipId));

  async function readEvents() {
    const { body } = await server.request(null, 'GET', await createFeedPath());
    const calendar = new ICAL.Component(ICAL.parse(body));
    return calendar.getAllSubcomponents('vevent').map((component) => new ICAL.Event(component));
  }

  it('keeps local times on both sides of a clock change', async () => {
    server.clock.setTime('2026-10-01T12:00:00Z');
    await createItem({ eventAt: '2026-10-24T18:00:00+02:00' });
    await createItem({ eventAt: '2026-10-25T18:00:00+01:00' });
    const times = (await readEvents()).map((event) =>
      event.startDate.toJSDate().toLocaleTimeString('pl', { timeZone: 'Europe/Warsaw' }),
    );
    expect(times).toEqual(['18:00:00', '18:00:00']);
  });

  it('updates an edited event under the same id', async () => {
    const item = await createItem({ eventAt: server.clock.now() });
    const [original] = await readEvents();
    await editItem(item, { title: 'Walne' });
    const [edited] = await readEvents();
    expect([edited.uid, edited.sequence, edited.summary]).toEqual([original.uid, 1, 'Walne']);
  });

  it('keeps markup, formulas and line breaks as text', async () => {
    const text = '=1+1; <b>żółć</b>, \\n\nEND:VEVENT';
    await createItem({ title: text, body: text, eventAt: server.clock.now() });
    const events = await readEvents();
    expect(events.map((event) => [event.summary, event.description])).toEqual([[text, text]]);
  });

  it('refuses a wrong signature', async () => {
    const path = await createFeedPath();
    expect(await getStatus(path.replace(/[0-9a-f]{64}/, '0'.repeat(64)))).toBe(404);
  });

  it('stops after it is revoked', async () => {
    const path = await createFeedPath();
    await callBrigadeApi(crew.member, 'DELETE', '/calendar-feed');
    expect(await getStatus(path)).toBe(404);
  });

  it('stops when the membership ends', async () => {
    const path = await createFeedPath();
    await updateMembership({ status: 'left' });
    expect(await getStatus(path)).toBe(404);
  });

  it('is not shown as subscribed to a member who joins again', async () => {
    await callBrigadeApi(crew.member, 'PUT', '/calendar-feed');
    await callBrigadeApi(crew.member, 'POST', '/leave');
    await callBrigadeApi(crew.member, 'PUT', '/join-request', {});
    await callBrigadeApi(crew.admin, 'POST', `/join-requests/${crew.member.membershipId}/approve`);
    expect((await callBrigadeApi(crew.member, 'GET', '/calendar-feed')).json()).toEqual({
      url: null,
    });
  });

  it('stays invalid after the member joins again', async () => {
    const path = await createFeedPath();
    await updateMembership({ joinedAt: server.clock.now() });
    expect(await getStatus(path)).toBe(404);
  });
});
