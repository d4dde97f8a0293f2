import type { TFunction } from 'i18next';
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

/** A missing driver or commander would also fill one of the missing seats. */
export function describeMissingCrew(
  readiness: Pick<Readiness, 'missingCrewCount' | 'hasDriver' | 'hasCommander'>,
  t: TFunction,
): string {
  const { missingCrewCount, hasDriver, hasCommander } = readiness;
  const roleTexts = [
    !hasDriver && t('alarm.readiness.missingDriver'),
    !hasCommander && t('alarm.readiness.missingCommander'),
  ].filter(Boolean);
  const roles = roleTexts.join(t('alarm.readiness.roleSeparator'));
  const crew = t('alarm.readiness.missingCrew', { count: missingCrewCount });
  if (roleTexts.length === 0) return crew;
  if (missingCrewCount <= roleTexts.length) return roles;
  return t('alarm.readiness.missingCrewAndRoles', { crew, roles });
}

export function describeCrewCount({ crewCount, minimumCrewCount }: Readiness, t: TFunction) {
  return crewCount > minimumCrewCount
    ? t('alarm.readiness.largeCrew', { crewCount })
    : t('alarm.readiness.crew', { crewCount, minimumCrewCount });
}

export function useReadinessTitle() {
  const { t } = useTranslation();
  return (readiness: Readiness) =>
    readiness.status === 'incomplete'
      ? t('alarm.readiness.incomplete', { missing: describeMissingCrew(readiness, t) })
      : t(`alarm.readiness.${readiness.status}`, { minutes: readiness.etaMin });
}
