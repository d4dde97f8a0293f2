import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { ColorName } from '@/constants/theme';
import { useDateFormat } from '@/hooks/useDateFormat';
import type { AlarmResponse } from '@/models/alarm';

import type { RosterEntry } from './rosterEntry';

interface MemberStatus {
  /** The large figure at the end of the row. */
  headline?: string;
  /** The small line under it. */
  detail?: string;
  /** A line under the name, for whatever limits trust in the figure. */
  note?: { text: string; color: ColorName };
}

type ResponseStatus = Pick<
  AlarmResponse,
  'choice' | 'etaMin' | 'etaSource' | 'isOverdue' | 'isPositionStale'
> &
  Partial<Pick<AlarmResponse, 'recordedBy'>>;

function getResponseNote(response: ResponseStatus, t: TFunction): MemberStatus['note'] {
  if (response.isOverdue) return { text: t('alarm.status.overdue'), color: 'warning' };
  if (response.isPositionStale) return { text: t('alarm.status.stale'), color: 'warning' };
  if (response.recordedBy) return { text: t('alarm.status.recorded'), color: 'textSecondary' };
  return undefined;
}

export function describeResponse(
  entry: Pick<RosterEntry, 'isActive' | 'isClosest'>,
  response: ResponseStatus,
  t: TFunction,
): MemberStatus {
  const { choice, etaMin, etaSource } = response;
  const choiceText = t(`alarm.choice.${choice}`);
  const note = getResponseNote(response, t);
  if (!entry.isActive || choice === 'no')
    return { detail: choiceText, note: response.recordedBy ? note : undefined };

  const closestText = entry.isClosest ? t('alarm.status.closest') : undefined;
  if (etaSource === 'station') return { headline: t('alarm.status.atStation'), detail: choiceText };
  if (etaSource !== 'road') {
    return { headline: choiceText, detail: closestText ?? t('alarm.status.declared'), note };
  }
  const shortChoice = choice === 'later' ? choiceText.toLowerCase() : `≤${choice}`;
  return {
    headline: `${etaMin} ${t('alarm.minuteUnit')}`,
    detail: `${closestText ?? t('alarm.status.onTheWay')} · ${shortChoice}`,
    note,
  };
}

/** The readiness card does not count such a member, although the row shows the role. */
function holdsRoleWithoutQualification({ isActive, isDriver, isCommander, member }: RosterEntry) {
  if (!isActive) return false;
  return (isDriver && !member.isQualifiedDriver) || (isCommander && !member.isQualifiedCommander);
}

export function useMemberStatus(entry: RosterEntry): MemberStatus {
  const { t } = useTranslation();
  const { formatPattern } = useDateFormat();
  const { delivery, unavailableUntil } = entry.member;

  if (entry.response) {
    const status = describeResponse(entry, entry.response, t);
    if (!holdsRoleWithoutQualification(entry)) return status;
    const text = [t('alarm.live.notQualified'), status.note?.text].filter(Boolean).join(' · ');
    return { ...status, note: { text, color: 'warning' } };
  }
  if (delivery === null) return {};
  if (delivery === 'unavailable' && unavailableUntil) {
    const time = formatPattern(unavailableUntil, 'd MMM, HH:mm');
    return { note: { text: t('alarm.availability.until', { time }), color: 'textSecondary' } };
  }
  const isUnreachable = delivery === 'failed' || delivery === 'noDevice';
  return {
    note: {
      text: t(`alarm.delivery.${delivery}`),
      color: isUnreachable ? 'danger' : 'textSecondary',
    },
  };
}
