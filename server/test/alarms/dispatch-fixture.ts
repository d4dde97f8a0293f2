import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { createStaffedBrigade } from '../../../dev/server/factories.ts';
import type { Position } from '../../src/lib/schemas.ts';
import type { AlarmDetail } from '../../src/modules/alarms/schemas.ts';
import { responses } from '../../src/modules/alarms/tables.ts';
import type { brigades } from '../../src/modules/brigades/tables.ts';
import type { TestServer } from '../support/test-server.ts';

export interface TestUser {
  id: string;
  token: string;
}

export const FIRE = { type: 'Pożar budynku', address: 'Północna 14', lat: 52.01, lng: 19.01 };
export const STATION = { lat: 52, lng: 19 };
export const HOME = { lat: 52.02, lng: 19 };

export async function registerDevice(server: TestServer, user: TestUser, fields: object = {}) {
  const device = { token: randomUUID(), platform: 'android', ...fields };
  const response = await server.request(user, 'PUT', '/devices', device);
  expect(response.statusCode).toBe(204);
  return device.token;
}

/** The HTTP calls that concern one alarm. */
export function createAlarmClient(server: TestServer, commander: TestUser, id: string) {
  const url = `/alarms/${id}`;
  const getDetail = async () => (await server.request(commander, 'GET', url)).json<AlarmDetail>();
  return {
    id,
    url,
    getDetail,
    getResponse: async (user: TestUser) =>
      (await getDetail()).responses.find((response) => response.userId === user.id),
    getDelivery: async (user: TestUser) =>
      (await getDetail()).members.find((member) => member.userId === user.id)?.delivery,
    getStoredResponse: async (user: TestUser) => {
      const isUserRow = and(eq(responses.alarmId, id), eq(responses.userId, user.id));
      return (await server.database.select().from(responses).where(isUserRow))[0];
    },
    respond: (user: TestUser, choice: string, times: object = {}) =>
      server.request(user, 'PUT', `${url}/response`, { choice, ...times }),
    respondFor: (user: TestUser, choice: string) =>
      server.request(commander, 'PUT', `${url}/responses/${user.id}`, { choice }),
    sendPosition: (user: TestUser, position: Position) =>
      server.request(user, 'PUT', `${url}/position`, position),
    assign: (assignment: object) =>
      server.request(commander, 'PUT', `${url}/assignment`, assignment),
    edit: (changes: object) => server.request(commander, 'PATCH', url, changes),
    resend: () => server.request(commander, 'POST', `${url}/resend`),
    close: () => server.request(commander, 'POST', `${url}/close`),
  };
}

/** A new brigade at `STATION`, whose `member` and `secondMember` have a device each. */
export async function createDispatchFixture(
  server: TestServer,
  brigadeValues: Partial<typeof brigades.$inferInsert> = {},
) {
  const staff = await createStaffedBrigade(server.database, { ...STATION, ...brigadeValues });
  const { brigade, commander, admin } = staff;
  const postAlarm = (body: object = FIRE, headers = {}) =>
    server.request(commander, 'POST', `/brigades/${brigade.id}/alarms`, body, headers);
  return {
    ...staff,
    memberDeviceToken: await registerDevice(server, staff.member),
    secondDeviceToken: await registerDevice(server, staff.secondMember),
    postAlarm,
    /** Resolves when the alarm's pushes have been attempted. */
    async startAlarm(body: object = FIRE) {
      const response = await postAlarm(body);
      expect(response.statusCode).toBe(201);
      await server.waitForJobs();
      return createAlarmClient(server, commander, response.json().id);
    },
    async removeMember({ membershipId }: { membershipId: string }) {
      const url = `/brigades/${brigade.id}/members/${membershipId}`;
      expect((await server.request(admin, 'DELETE', url)).statusCode).toBe(204);
    },
  };
}

export type DispatchFixture = Awaited<ReturnType<typeof createDispatchFixture>>;
export type AlarmClient = ReturnType<typeof createAlarmClient>;

export async function listPushes(server: TestServer, user: TestUser, kind = 'alarm') {
  await server.waitForJobs();
  return server.pushGateway.listPushes(user.id).filter((push) => push.data.kind === kind);
}
