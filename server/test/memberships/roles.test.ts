import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createBrigade,
  createMember,
  createStaffedBrigade,
  createUser,
} from '../../../dev/server/factories.ts';
import { listActiveUserIds } from '../../src/modules/memberships/active-membership.ts';
import { grantAdmin, listRequestsWithoutAdmin } from '../../src/modules/memberships/grant-admin.ts';
import { useTestServer } from '../support/test-server.ts';

type Member = { token: string; membershipId: string };

const server = useTestServer();
let staff: Awaited<ReturnType<typeof createStaffedBrigade>>;

beforeEach(async () => {
  staff = await createStaffedBrigade(server.database);
});

const getMemberPath = (member: Member) =>
  `/brigades/${staff.brigade.id}/members/${member.membershipId}`;
const setRoles = (member: Member, roles: string[], admin: Member = staff.admin) =>
  server.request(admin, 'PUT', `${getMemberPath(member)}/roles`, { roles });
const removeMember = (member: Member, admin: Member = staff.admin) =>
  server.request(admin, 'DELETE', getMemberPath(member));
const leaveBrigade = (member: Member) =>
  server.request(member, 'POST', `/brigades/${staff.brigade.id}/leave`);
const listMemberships = async (user: { token: string }) =>
  (await server.request(user, 'GET', '/me')).json().memberships;
const listAdminIds = () => listActiveUserIds(server.database, staff.brigade.id, 'admin');

describe('roles', () => {
  it('always include member', async () => {
    await setRoles(staff.member, ['commander']);
    expect(await listMemberships(staff.member)).toMatchObject([{ roles: ['member', 'commander'] }]);
  });

  it('cannot be granted to an applicant', async () => {
    const applicant = await createMember(server.database, staff.brigade.id, { status: 'pending' });
    expect((await setRoles(applicant, ['admin'])).statusCode).toBe(404);
  });

  it('cannot be granted in another brigade', async () => {
    const other = await createStaffedBrigade(server.database);
    expect((await setRoles(other.member, ['admin'])).statusCode).toBe(404);
  });

  it('are not restored when a former member applies again', async () => {
    await leaveBrigade(staff.commander);
    await server.request(staff.commander, 'PUT', `/brigades/${staff.brigade.id}/join-request`, {});
    expect(await listMemberships(staff.commander)).toMatchObject([{ roles: ['member'] }]);
  });
});

describe('removal', () => {
  it('ends the membership', async () => {
    await removeMember(staff.member);
    expect(await listMemberships(staff.member)).toEqual([]);
  });

  it('notifies the removed member', async () => {
    await removeMember(staff.member);
    const response = await server.request(staff.member, 'GET', '/notifications');
    expect(response.json().items).toMatchObject([{ kind: 'membershipRemoved' }]);
  });
});

describe('the last admin', () => {
  it.each([
    ['leave', () => leaveBrigade(staff.admin)],
    ['remove themselves', () => removeMember(staff.admin)],
    ['give up the role', () => setRoles(staff.admin, ['commander'])],
  ])('cannot %s', async (_action, sendRequest) => {
    expect((await sendRequest()).json().code).toBe('LAST_ADMIN');
  });

  it('can leave after naming a successor', async () => {
    await setRoles(staff.member, ['admin']);
    await leaveBrigade(staff.admin);
    expect(await listAdminIds()).toEqual([staff.member.id]);
  });

  it('remains when two admins leave in parallel', async () => {
    await setRoles(staff.member, ['admin']);
    await Promise.all([leaveBrigade(staff.admin), leaveBrigade(staff.member)]);
    expect(await listAdminIds()).toHaveLength(1);
  });

  it('remains when two admins demote each other in parallel', async () => {
    await setRoles(staff.member, ['admin']);
    await Promise.all([
      setRoles(staff.member, [], staff.admin),
      setRoles(staff.admin, [], staff.member),
    ]);
    expect(await listAdminIds()).toHaveLength(1);
  });
});

describe('operator commands', () => {
  const runAdminCommand = (...commandArguments: string[]) =>
    promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', 'src/cli/admin.ts', ...commandArguments],
      {
        env: { ...process.env, DATABASE_URL: server.app.config.DATABASE_URL },
      },
    );

  it('list only the requests to brigades without an admin', async () => {
    const brigade = await createBrigade(server.database);
    await createMember(server.database, brigade.id, { status: 'pending' });
    await createMember(server.database, staff.brigade.id, { status: 'pending' });
    expect(await listRequestsWithoutAdmin(server.database)).toMatchObject([
      { brigadeId: brigade.id },
    ]);
  });

  it('grant every role from the command line', async () => {
    const user = await createUser(server.database);
    await runAdminCommand('grant', staff.brigade.id, user.email!.toUpperCase());
    expect(await listMemberships(user)).toMatchObject([
      { status: 'active', roles: ['member', 'commander', 'admin'] },
    ]);
  });

  it('keep the joining date of an active member', async () => {
    await grantAdmin(server.database, staff.brigade.id, staff.member.email!);
    expect(await listMemberships(staff.member)).toMatchObject([
      { joinedAt: '2020-01-01T12:00:00.000Z' },
    ]);
  });

  it('refuse an unknown brigade', async () => {
    await expect(grantAdmin(server.database, randomUUID(), 'a@zastep.test')).rejects.toThrow(
      'Brigade was not found.',
    );
  });
});
