import { useTranslation } from 'react-i18next';

import type { CrewMember } from '@/services/crewService';

import { useUnavailabilityText } from './useUnavailabilityText';

/** The member's further roles and unavailability. Empty for an available member without one. */
export function useMemberSubtitle(member: CrewMember): string {
  const { t } = useTranslation();
  const roleNames = member.roles
    .filter((role) => role !== 'member')
    .map((role) => t(`auth.roles.${role}`));
  return [...roleNames, useUnavailabilityText(member)].filter(Boolean).join(' · ');
}
