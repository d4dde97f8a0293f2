import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createBrigade,
  createMember,
  createStaffedBrigade,
  createUser,
} from '../../../dev/server/factories.ts';
import { useTestServer } from '../support/test-server.ts';

type Staff = Awaited<ReturnType<typeof createStaffedBrigade>>;
type User = { token: string };

const server = useTestServer();
let staff: Staff;
let applicant: User;

beforeEach(async () => {
  staff = await createStaffedBrigade(server.database);
  applicant = await createUser(server.database, { displayName: 'Ola Kruk', language: 'en' });
});

const getOwnRequestPath = (brigadeId = staff.brigade.id) => `/brigades/${brigadeId}/join-request`;
const submitRequest = (brigadeId?: string, note = 'Mam kurs podstawowy') =>
  server.request(applicant, 'PUT', getOwnRequestPath(brigadeId), { note });
const getJson = async (user: User, path: string) =>
  (await server.request(user, 'GET', path)).json();
const listMemberships = async () => (await getJson(applicant, '/me')).memberships;
const listRequests = async ({ admin, brigade } = staff) =>
  (await getJson(admin, `/brigades/${brigade.id}/join-requests`)).items;
const listNotifications = async (user: User) => (await getJson(user, '/notifications')).items;

async function createPendingRequest(target = staff): Promise<string> {
  await submitRequest(target.brigade.id);
  return (await listRequests(target))[0].membershipId;
}

function decideRequest(
  decision: 'approve' | 'decline',
  membershipId: string,
  { admin, brigade } = staff,
) {
  return server.request(
    admin,
    'POST',
    `/brigades/${brigade.id}/join-requests/${membershipId}/${decision}`,
  );
}

function createBrigades(count: number) {
  return Promise.all(Array.from({ length: count }, () => createStaffedBrigade(server.database)));
}

describe('join request', () => {
  it('creates a pending membership', async () => {
    await submitRequest();
    expect(await listMemberships()).toMatchObject([{ status: 'pending' }]);
  });

  it('reaches the admin with the note', async () => {
    await submitRequest();
    expect(await listRequests()).toMatchObject([
      { displayName: 'Ola Kruk', note: 'Mam kurs podstawowy' },
    ]);
  });

  it('notifies the admins', async () => {
    await submitRequest();
    expect(await listNotifications(staff.admin)).toMatchObject([
      { kind: 'joinRequested', title: 'Ola Kruk prosi o dołączenie' },
    ]);
  });

  it('does not notify a commander', async () => {
    await submitRequest();
    expect(await listNotifications(staff.commander)).toEqual([]);
  });

  it('notifies once when it is repeated in parallel', async () => {
    await Promise.all([submitRequest(), submitRequest(), submitRequest()]);
    expect(await listNotifications(staff.admin)).toHaveLength(1);
  });

  it('reports that the brigade has no admin, and grants no role', async () => {
    const brigade = await createBrigade(server.database);
    expect((await submitRequest(brigade.id)).json()).toMatchObject({
      hasAdmin: false,
      request: { status: 'pending' },
    });
  });

  it('requires a display name', async () => {
    applicant = await createUser(server.database, { displayName: '' });
    expect((await submitRequest()).json().code).toBe('DISPLAY_NAME_REQUIRED');
  });

  it('does not demote an active member', async () => {
    applicant = staff.admin;
    expect((await submitRequest()).json().code).toBe('ALREADY_MEMBER');
  });

  it('answers 404 for an unknown brigade', async () => {
    expect((await submitRequest(randomUUID())).statusCode).toBe(404);
  });

  it('is refused while five others are pending', async () => {
    for (let index = 0; index < 5; index++)
      await submitRequest((await createBrigade(server.database)).id);
    expect((await submitRequest()).json().code).toBe('JOIN_REQUEST_LIMIT');
  });

  it('can be withdrawn', async () => {
    await submitRequest();
    await server.request(applicant, 'DELETE', getOwnRequestPath());
    expect(await listRequests()).toEqual([]);
  });

  it('cannot be withdrawn to bypass the last-admin rule', async () => {
    const response = await server.request(staff.admin, 'DELETE', getOwnRequestPath());
    expect(response.json().code).toBe('ALREADY_MEMBER');
  });

  it('can be sent again after a decline', async () => {
    await decideRequest('decline', await createPendingRequest());
    expect((await submitRequest()).json().request.status).toBe('pending');
  });
});

describe('decision', () => {
  it('activates an approved membership with the member role', async () => {
    await decideRequest('approve', await createPendingRequest());
    expect(await listMemberships()).toMatchObject([
      { status: 'active', roles: ['member'], joinedAt: expect.any(String) },
    ]);
  });

  it.each([
    ['approve', 'Your request was approved'],
    ['decline', 'Your request was declined'],
  ] as const)('notifies the applicant in their language on %s', async (decision, title) => {
    await decideRequest(decision, await createPendingRequest());
    expect(await listNotifications(applicant)).toMatchObject([{ title }]);
  });

  it('accepts one of two parallel decisions', async () => {
    const membershipId = await createPendingRequest();
    const responses = await Promise.all([
      decideRequest('approve', membershipId),
      decideRequest('decline', membershipId),
    ]);
    expect(responses.map((response) => response.statusCode).sort()).toEqual([204, 409]);
  });

  it('does not approve a withdrawn request', async () => {
    const membershipId = await createPendingRequest();
    await server.request(applicant, 'DELETE', getOwnRequestPath());
    expect((await decideRequest('approve', membershipId)).json().code).toBe('REQUEST_NOT_PENDING');
  });

  it("does not find another brigade's request", async () => {
    const other = await createBrigade(server.database);
    const { membershipId } = await createMember(server.database, other.id, { status: 'pending' });
    expect((await decideRequest('approve', membershipId)).statusCode).toBe(404);
  });
});

describe('limit of three active memberships', () => {
  it('holds under five parallel approvals', async () => {
    const targets = await createBrigades(5);
    const membershipIds = await Promise.all(targets.map((target) => createPendingRequest(target)));
    const responses = await Promise.all(
      targets.map((target, index) => decideRequest('approve', membershipIds[index]!, target)),
    );
    expect(responses.map((response) => response.statusCode).sort()).toEqual([
      204, 204, 204, 409, 409,
    ]);
  });

  it('refuses a request for a fourth', async () => {
    for (const target of await createBrigades(3)) {
      await decideRequest('approve', await createPendingRequest(target), target);
    }
    expect((await submitRequest()).json().code).toBe('MEMBERSHIP_LIMIT');
  });
});
