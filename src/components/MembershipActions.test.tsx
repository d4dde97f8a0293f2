import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Role } from '@/services/membershipService';

import { BRIGADE_ID, createMe, createMembership } from '../../test/accountFixtures';
import { failWith, type FakeRoutes } from '../../test/fakeApi';
import { pressButton } from '../../test/interactions';
import { renderScreen } from '../../test/renderScreen';
import { MembershipActions } from './MembershipActions';

const OTHER_MEMBERSHIP_ID = 'membership-2';
const MEMBER_PATH = `/brigades/${BRIGADE_ID}/members/${OTHER_MEMBERSHIP_ID}`;

function renderActions(
  ownRoles: Role[],
  routes: FakeRoutes = {},
  membershipId = OTHER_MEMBERSHIP_ID,
) {
  const member = { membershipId, displayName: 'Ola Kruk', roles: ['member' as const] };
  return renderScreen(() => <MembershipActions member={member} />, {
    me: createMe(ownRoles),
    isGated: true,
    routes,
  });
}

test("offers a commander nothing on another member's page", async () => {
  await renderActions(['member', 'commander']);
  expect([...screen.queryAllByRole('button'), ...screen.queryAllByRole('switch')]).toEqual([]);
});

test('adds a granted role to the existing ones', async () => {
  const { api } = await renderActions(['member', 'admin'], { [`PUT ${MEMBER_PATH}/roles`]: null });
  await fireEvent.press(screen.getByRole('switch', { name: 'Commander' }));
  await waitFor(() =>
    expect(api.getRequests(`PUT ${MEMBER_PATH}/roles`)).toMatchObject([
      { body: { roles: ['member', 'commander'] } },
    ]),
  );
});

test('goes back after a confirmed removal', async () => {
  const { getCurrentRoute } = await renderActions(['member', 'admin'], {
    [`DELETE ${MEMBER_PATH}`]: null,
  });
  await pressButton('Remove from the crew');
  await pressButton('Remove');
  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Previous'));
});

test('removes nobody when the confirmation is cancelled', async () => {
  const { api } = await renderActions(['member', 'admin']);
  await pressButton('Remove from the crew');
  await pressButton('Cancel');
  await waitFor(() => expect(screen.queryByText('Remove from the crew?')).toBeNull());
  expect(api.getRequests(`DELETE ${MEMBER_PATH}`)).toEqual([]);
});

test('tells the last admin to name a successor', async () => {
  const routes = { [`POST /brigades/${BRIGADE_ID}/leave`]: failWith(409, 'LAST_ADMIN') };
  await renderActions(['member', 'admin'], routes, createMembership().id);
  await pressButton('Leave the brigade');
  await pressButton('Leave');
  expect(await screen.findByText(/Give that role to another member first/)).toBeOnTheScreen();
});
