import { useTranslation } from 'react-i18next';

import { useDateFormat } from '@/hooks/useDateFormat';
import type { CrewMember } from '@/services/crewService';

/** Null while the member is available. */
export function useUnavailabilityText({ unavailableUntil }: CrewMember): string | null {
  const { t } = useTranslation();
  const { formatPattern } = useDateFormat();
  if (!unavailableUntil) return null;
  return t('unit.crew.unavailableUntil', { time: formatPattern(unavailableUntil, 'd MMM, HH:mm') });
}
