import { useTranslation } from 'react-i18next';

import type { Tone } from '@/constants/theme';
import type { ApiSchema } from '@/models/api';

type Readiness = ApiSchema<'CrewReadiness'>;

export const READINESS_TONES: Record<Readiness['status'], Tone> = {
  ready: 'success',
  expected: 'success',
  unconfirmed: 'warning',
  incomplete: 'warning',
};

export function useReadinessTitle() {
  const { t } = useTranslation();
  return ({ status, etaMin, missingCrewCount, hasDriver, hasCommander }: Readiness) => {
    if (status !== 'incomplete') return t(`alarm.readiness.${status}`, { minutes: etaMin });
    const missingParts = [
      missingCrewCount > 0 && t('alarm.readiness.missingCrew', { count: missingCrewCount }),
      !hasDriver && t('alarm.readiness.missingDriver'),
      !hasCommander && t('alarm.readiness.missingCommander'),
    ];
    return t('alarm.readiness.incomplete', { missing: missingParts.filter(Boolean).join(', ') });
  };
}
