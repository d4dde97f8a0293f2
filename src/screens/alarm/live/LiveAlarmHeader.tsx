import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faEllipsisVertical } from '@fortawesome/free-solid-svg-icons/faEllipsisVertical';
import { faFlagCheckered } from '@fortawesome/free-solid-svg-icons/faFlagCheckered';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useTranslation } from 'react-i18next';

import { confirmAction, IconButton, showActionMenu, BackHeader } from '@/components/ui';
import { useCloseAlarm, useResendAlarmPush } from '@/hooks/alarms/useAlarmMutations';
import { useBrigadeRoles } from '@/hooks/useActiveMembership';
import { useNow } from '@/hooks/useNow';
import { formatElapsedTime, type Alarm } from '@/models/alarm';
import { useAppNavigation } from '@/navigation/types';

function CommandMenuButton({ alarm }: { alarm: Alarm }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const resendPush = useResendAlarmPush(alarm.id);
  const closeAlarm = useCloseAlarm(alarm.id);

  async function confirmClose() {
    const isConfirmed = await confirmAction({
      title: t('alarm.live.closeTitle'),
      message: t('alarm.live.closeMessage'),
      confirmLabel: t('alarm.live.close'),
      destructive: true,
    });
    if (isConfirmed) closeAlarm.mutate();
  }

  const showMenu = () =>
    showActionMenu({
      title: alarm.type,
      actions: [
        {
          label: t('alarm.live.resend'),
          subtitle: t('alarm.live.resendHint'),
          icon: faBell,
          onPress: () => resendPush.mutate(),
        },
        {
          label: t('alarm.form.editTitle'),
          icon: faPen,
          onPress: () =>
            navigation.navigate('NewAlarm', { brigadeId: alarm.brigadeId, alarmId: alarm.id }),
        },
        {
          label: t('alarm.live.close'),
          icon: faFlagCheckered,
          destructive: true,
          onPress: confirmClose,
        },
      ],
    });

  return <IconButton icon={faEllipsisVertical} label={t('ui.more')} onPress={showMenu} />;
}

function ActiveAlarmHeader({ alarm }: { alarm: Alarm }) {
  const { t } = useTranslation();
  const { isCommander } = useBrigadeRoles(alarm.brigadeId);
  const elapsedTime = formatElapsedTime(useNow(1000) - Date.parse(alarm.createdAt));
  return (
    <BackHeader
      title={`${t('alarm.title')} · ${elapsedTime}`}
      actions={isCommander && <CommandMenuButton alarm={alarm} />}
    />
  );
}

export function LiveAlarmHeader({ alarm }: { alarm?: Alarm }) {
  const { t } = useTranslation();
  if (alarm?.status === 'active') return <ActiveAlarmHeader alarm={alarm} />;
  return <BackHeader title={t('alarm.title')} />;
}
