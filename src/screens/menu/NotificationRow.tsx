import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faClipboardList } from '@fortawesome/free-solid-svg-icons/faClipboardList';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faFlagCheckered } from '@fortawesome/free-solid-svg-icons/faFlagCheckered';
import { faNotesMedical } from '@fortawesome/free-solid-svg-icons/faNotesMedical';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { faUserCheck } from '@fortawesome/free-solid-svg-icons/faUserCheck';
import { faUserMinus } from '@fortawesome/free-solid-svg-icons/faUserMinus';
import { faUserPlus } from '@fortawesome/free-solid-svg-icons/faUserPlus';
import { faUserXmark } from '@fortawesome/free-solid-svg-icons/faUserXmark';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Icon, type IconDefinition, Row } from '@/components/ui';
import { createStyles, radii, useTheme, type Tone } from '@/constants/theme';
import { useBrigadeRoles } from '@/hooks/useActiveMembership';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useMarkNotificationRead } from '@/hooks/useNotifications';
import type { ApiSchema } from '@/models/api';
import { openNotificationSubject } from '@/navigation/openNotificationSubject';
import { useAppNavigation } from '@/navigation/types';

type Notification = ApiSchema<'Notification'>;

const APPEARANCES: Record<Notification['kind'], { icon: IconDefinition; tone: Tone }> = {
  alarm: { icon: faBell, tone: 'danger' },
  alarmClosed: { icon: faFlagCheckered, tone: 'neutral' },
  assignmentDropped: { icon: faTriangleExclamation, tone: 'warning' },
  joinRequested: { icon: faUserPlus, tone: 'accent' },
  joinApproved: { icon: faUserCheck, tone: 'success' },
  joinDeclined: { icon: faUserXmark, tone: 'neutral' },
  membershipRemoved: { icon: faUserMinus, tone: 'neutral' },
  expiryReminder: { icon: faNotesMedical, tone: 'warning' },
  boardItem: { icon: faClipboardList, tone: 'accent' },
  boardReminder: { icon: faClock, tone: 'warning' },
};

export function NotificationRow({ notification }: { notification: Notification }) {
  const { id, kind, title, read, brigadeId } = notification;
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const navigation = useAppNavigation();
  const { isMember } = useBrigadeRoles(brigadeId);
  const markRead = useMarkNotificationRead();
  const { text, background } = useTheme().tones[APPEARANCES[kind].tone];
  const subtitle = `${formatDateTime(notification.createdAt)} · ${notification.brigadeName}`;

  function openNotification() {
    if (!read) markRead.mutate(id);
    // A former member may no longer read the subject, only the brigade's public card.
    if (isMember || kind === 'joinDeclined') openNotificationSubject(notification);
    else navigation.navigate('BrigadeCard', { brigadeId });
  }

  return (
    <Row
      title={title}
      label={[!read && t('menu.notifications.unread'), title, subtitle].filter(Boolean).join(', ')}
      leading={
        <View style={[styles.iconCircle, { backgroundColor: background }]}>
          <Icon icon={APPEARANCES[kind].icon} tint={text} />
        </View>
      }
      trailing={!read && <View style={styles.unreadDot} />}
      chevron={false}
      onPress={openNotification}
    >
      <AppText variant="caption" color="textSecondary">
        {subtitle}
      </AppText>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  iconCircle: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  unreadDot: { width: 10, height: 10, borderRadius: radii.full, backgroundColor: colors.accent },
}));
