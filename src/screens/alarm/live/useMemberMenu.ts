import { faReply } from '@fortawesome/free-solid-svg-icons/faReply';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { faTruck } from '@fortawesome/free-solid-svg-icons/faTruck';
import { useTranslation } from 'react-i18next';

import { showActionMenu, type MenuAction } from '@/components/ui';
import { useAssignRoles, useRespondForMember } from '@/hooks/alarms/useAlarmMutations';
import { RESPONSE_CHOICES } from '@/models/alarm';

import type { RosterEntry } from './rosterEntry';

/** Returns the function that opens a commander's actions for one member. */
export function useMemberMenu(alarmId: string, entry: RosterEntry): () => void {
  const { t } = useTranslation();
  const assignRoles = useAssignRoles(alarmId);
  const respondForMember = useRespondForMember(alarmId);
  const { userId, displayName, isQualifiedDriver, isQualifiedCommander } = entry.member;

  const showChoices = () =>
    showActionMenu({
      title: t('alarm.live.respondFor', { name: displayName }),
      actions: RESPONSE_CHOICES.map((choice) => ({
        label: t(`alarm.choice.${choice}`),
        checked: entry.response?.choice === choice,
        onPress: () => respondForMember.mutate({ userId, choice }),
      })),
    });

  const createRoleAction = (
    role: 'driver' | 'commander',
    isHeld: boolean,
    isQualified: boolean,
  ): MenuAction => ({
    label: t(`alarm.live.${isHeld ? 'unassign' : 'assign'}.${role}`),
    subtitle: isHeld || isQualified ? undefined : t('alarm.live.notQualified'),
    icon: role === 'driver' ? faTruck : faStar,
    onPress: () => assignRoles.mutate({ [`${role}Id`]: isHeld ? null : userId }),
  });

  if (!entry.response || entry.response.choice === 'no') return showChoices;
  return () =>
    showActionMenu({
      title: displayName,
      actions: [
        createRoleAction('driver', entry.isDriver, isQualifiedDriver),
        createRoleAction('commander', entry.isCommander, isQualifiedCommander),
        { label: t('alarm.live.changeResponse'), icon: faReply, onPress: showChoices },
      ],
    });
}
