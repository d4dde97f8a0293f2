import type { Role } from '../../server/src/modules/memberships/tables.ts';

interface TestLogin {
  label: string;
  email: string;
  displayName: string;
  /** Empty for a user without a brigade. */
  roles: Role[];
}

export const TEST_LOGINS: TestLogin[] = [
  { label: 'member', email: 'member@zastep.test', displayName: 'Piotr Nowak', roles: ['member'] },
  {
    label: 'commander',
    email: 'commander@zastep.test',
    displayName: 'Anna Wójcik',
    roles: ['member', 'commander'],
  },
  {
    label: 'admin',
    email: 'admin@zastep.test',
    displayName: 'Tomasz Mazur',
    roles: ['member', 'commander', 'admin'],
  },
  { label: 'newcomer', email: 'newcomer@zastep.test', displayName: 'Kamil Sikora', roles: [] },
];
