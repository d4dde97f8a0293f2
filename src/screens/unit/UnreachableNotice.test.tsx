import { screen } from '@testing-library/react-native';

import { AppText } from '@/components/ui';

import { renderUnitScreen } from '../../../test/unitFixtures';
import { UnreachableNotice } from './UnreachableNotice';

async function renderNotice(role: 'member' | 'commander', count: number) {
  const TestScreen = () => (
    <>
      <AppText>Unit</AppText>
      <UnreachableNotice count={count} />
    </>
  );
  await renderUnitScreen(TestScreen, role, {});
  await screen.findByText('Unit');
}

test('tells a commander how many phones will not ring', async () => {
  await renderNotice('commander', 3);
  expect(screen.getByText('3 members’ phones will not ring')).toBeOnTheScreen();
});

test('is absent when every phone rings', async () => {
  await renderNotice('commander', 0);
  expect(screen.queryByText(/will not ring/)).toBeNull();
});

test('is absent for a member', async () => {
  await renderNotice('member', 1);
  expect(screen.queryByText(/will not ring/)).toBeNull();
});
