import type { MemberDetails, Qualification } from '@/services/crewService';

export const MEMBERSHIP_ID = 'membership-2';

export function createMemberDetails(overrides: Partial<MemberDetails> = {}): MemberDetails {
  return {
    membershipId: MEMBERSHIP_ID,
    userId: 'user-2',
    displayName: 'Łukasz Bąk',
    avatarUrl: null,
    roles: ['member'],
    joinedAt: '2024-01-01T00:00:00.000Z',
    unavailableUntil: null,
    marks: [],
    unassignedMarks: [],
    isQualifiedDriver: false,
    canCommand: false,
    qualificationStatus: 'valid',
    medicalStatus: 'valid',
    ringStatus: 'ok',
    qualifications: [],
    medicalChecks: [],
    ...overrides,
  };
}

export function createQualification(overrides: Partial<Qualification> = {}): Qualification {
  return {
    id: 'qualification-1',
    type: 'first aid',
    name: { pl: 'KPP', en: 'First aid' },
    validUntil: null,
    status: 'valid',
    remainingDays: null,
    document: null,
    ...overrides,
  };
}
