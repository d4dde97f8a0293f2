import type { ApiSchema } from '@/models/api';

export const USER_ID = 'user-1';
export const BRIGADE_ID = 'brigade-1';

type OwnMembership = ApiSchema<'OwnMembership'>;

export function createMembership(overrides: Partial<OwnMembership> = {}): OwnMembership {
  return {
    id: 'membership-1',
    status: 'active',
    roles: ['member'],
    joinedAt: '2024-01-01T00:00:00.000Z',
    unavailableUntil: null,
    brigade: { id: BRIGADE_ID, name: 'OSP Lipowo', lat: 51.1, lng: 18.9 },
    ...overrides,
  };
}

/** A user with one active membership that has `roles`. */
export function createMe(
  roles: OwnMembership['roles'] = ['member'],
  overrides: Partial<ApiSchema<'Me'>> = {},
): ApiSchema<'Me'> {
  return {
    id: USER_ID,
    email: 'jan@example.org',
    displayName: 'Jan Nowak',
    avatarUrl: null,
    language: 'en',
    memberships: [createMembership({ roles })],
    ...overrides,
  };
}
