import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IncidentClassTile } from '@/components/IncidentClassTile';
import { AppText, Icon, showActionMenu, Stack, Touchable } from '@/components/ui';
import { createStyles, MAX_FIXED_FONT_SCALE, sizes, spacing } from '@/constants/theme';
import { useActiveAlarms } from '@/hooks/alarms/useAlarm';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useMe } from '@/hooks/useMe';
import { findResponse, type AlarmDetail } from '@/models/alarm';
import { useAppNavigation } from '@/navigation/types';
import { findQueuedResponse, useResponseQueue } from '@/services/local/responseQueue';

import { ElapsedTime } from './ElapsedTime';

const TEXT_PROPS = {
  color: 'onFill',
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_FIXED_FONT_SCALE,
} as const;

/** Sits above the tab bar and leads to the active alarms from every tab. */
export function ActiveAlarmBar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useDateFormat();
  const navigation = useAppNavigation();
  const userId = useMe().data?.id;
  const queue = useResponseQueue();
  const alarms = useActiveAlarms().data ?? [];
  const shownAlarm = alarms.find(({ isTest }) => !isTest) ?? alarms[0];
  if (!shownAlarm) return null;

  const getTitle = ({ isTest, type }: AlarmDetail) =>
    isTest ? `${t('alarm.test')}: ${type}` : type;

  function getOwnStatus(alarm: AlarmDetail) {
    const queuedChoice = findQueuedResponse(alarm.id, queue)?.choice;
    if (queuedChoice) return t('alarm.bar.pending', { choice: t(`alarm.choice.${queuedChoice}`) });
    const storedChoice = findResponse(alarm, userId)?.choice;
    return storedChoice ? t(`alarm.choice.${storedChoice}`) : t('alarm.bar.unanswered');
  }

  function openAlarm(alarm: AlarmDetail) {
    const hasResponded = findQueuedResponse(alarm.id, queue) ?? findResponse(alarm, userId);
    navigation.navigate(hasResponded ? 'LiveAlarm' : 'Alarm', { alarmId: alarm.id });
  }

  const hasSeveral = alarms.length > 1;
  const title = hasSeveral
    ? t('alarm.bar.several', { count: alarms.length })
    : getTitle(shownAlarm);
  const subtitle = hasSeveral
    ? alarms.map(({ type }) => type).join(' · ')
    : `${getOwnStatus(shownAlarm)} · ${shownAlarm.address || shownAlarm.brigade.name}`;

  const showAlarmMenu = () =>
    showActionMenu({
      title,
      actions: alarms.map((alarm) => ({
        label: getTitle(alarm),
        leading: <IncidentClassTile incidentClass={alarm.incidentClass} size={40} />,
        subtitle: [
          alarm.address || t('alarm.noAddress'),
          `${formatTime(alarm.createdAt)} · ${alarm.brigade.name}`,
          getOwnStatus(alarm),
        ].join('\n'),
        onPress: () => openAlarm(alarm),
      })),
    });

  return (
    <View style={[styles.bar, shownAlarm.isTest && styles.test]}>
      <Touchable
        label={`${t('alarm.bar.label', { title })}, ${subtitle}`}
        onPress={hasSeveral ? showAlarmMenu : () => openAlarm(shownAlarm)}
        style={styles.button}
      >
        <Icon icon={faBell} color="onFill" size={20} />
        <Stack gap="none" fill>
          <AppText variant="meta" weight="bold" {...TEXT_PROPS}>
            {title}
          </AppText>
          <AppText variant="caption" {...TEXT_PROPS}>
            {subtitle}
          </AppText>
        </Stack>
        <AppText variant="meta" weight="semibold" tabular {...TEXT_PROPS}>
          <ElapsedTime since={shownAlarm.createdAt} />
        </AppText>
        <Icon icon={faChevronRight} color="onFill" size={14} />
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { backgroundColor: colors.alarm },
  test: { backgroundColor: colors.testAlarm },
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.xs,
  },
}));
