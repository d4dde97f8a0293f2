import { createContext, use, useMemo } from 'react';

import { useMe } from '@/hooks/useMe';
import type { ApiSchema } from '@/models/api';
import { useSettingsStore } from '@/services/local/settingsStore';

export type OwnMembership = ApiSchema<'OwnMembership'>;

/** Provided by `MembershipGate`, so a screen below it always has a membership. */
export const ActiveMembershipContext = createContext<{
  userId: string;
  membership: OwnMembership;
} | null>(null);

function getRoleFlags(membership: OwnMembership | undefined) {
  return {
    isMember: membership !== undefined,
    isCommander: membership?.roles.includes('commander') ?? false,
    isAdmin: membership?.roles.includes('admin') ?? false,
  };
}

export function useMembershipSelection() {
  const allMemberships = useMe().data?.memberships;
  const selectedBrigadeId = useSettingsStore((settings) => settings.selectedBrigadeId);
  const memberships = useMemo(
    () => allMemberships?.filter(({ status }) => status === 'active') ?? [],
    [allMemberships],
  );
  const selectedMembership =
    memberships.find(({ brigade }) => brigade.id === selectedBrigadeId) ?? memberships[0];
  return { memberships, selectedMembership };
}

export function useBrigadeRoles(brigadeId: string | undefined) {
  const { memberships } = useMembershipSelection();
  return getRoleFlags(memberships.find((membership) => membership.brigade.id === brigadeId));
}

export function useActiveMembership() {
  const context = use(ActiveMembershipContext);
  if (!context) throw new Error('useActiveMembership was called outside MembershipGate.');
  return {
    ...context,
    brigadeId: context.membership.brigade.id,
    ...getRoleFlags(context.membership),
  };
}
