import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Icon, showActionMenu, Stack, Touchable } from '@/components/ui';
import { createStyles, MAX_FIXED_FONT_SCALE, incidentClassColors, sizes, spacing } from '@/constants/theme';
import { useActiveAlarms } from '@/hooks/alarms/useAlarm';
import { useMe } from '@/hooks/useMe';
import { findResponse, type AlarmDetail } from '@/models/alarm';
import { useAppNavigation } from '@/navigation/types';
import { findQueuedResponse, useResponseQueue } from '@/services/local/responseQueue';

import { ElapsedTime } from './ElapsedTime';

/** Sits above the tab bar and leads to the active alarms from every tab. */
export function ActiveAlarmBar() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const userId = useMe().data?.id;
  const queue = useResponseQueue();
  const alarms = useActiveAlarms().data ?? [];
  const shownAlarm = alarms.find(({ isTest }) => !isTest) ?? alarms[0];
  if (!shownAlarm) return null;

  const getChoice = (alarm: AlarmDetail) =>
    (findQueuedResponse(alarm.id, queue) ?? findResponse(alarm, userId))?.choice;
  const getTitle = ({ isTest, type }: AlarmDetail) =>
    isTest ? `${t('alarm.test')}: ${type}` : type;
  const openAlarm = (alarm: AlarmDetail) =>
    navigation.navigate(getChoice(alarm) ? 'LiveAlarm' : 'Alarm', { alarmId: alarm.id });

  const title =
    alarms.length > 1 ? t('alarm.bar.several', { count: alarms.length }) : getTitle(shownAlarm);
  const showAlarmMenu = () =>
    showActionMenu({
      title,
      actions: alarms.map((alarm) => ({
        label: getTitle(alarm),
        subtitle: [alarm.brigade.name, alarm.address].filter(Boolean).join(' · '),
        onPress: () => openAlarm(alarm),
      })),
    });

  const choice = getChoice(shownAlarm);
  const ownStatus = choice ? t(`alarm.choice.${choice}`) : t('alarm.own.respond');
  const subtitle =
    alarms.length > 1
      ? alarms.map(({ type }) => type).join(' · ')
      : `${ownStatus} · ${shownAlarm.address || shownAlarm.brigade.name}`;

  return (
    <View style={[styles.bar, shownAlarm.isTest && styles.test]}>
      <Touchable
        label={t('alarm.bar.label', { title })}
        onPress={alarms.length > 1 ? showAlarmMenu : () => openAlarm(shownAlarm)}
        style={styles.button}
      >
        <Icon icon={faBell} color="onFill" size={20} />
        <Stack gap="none" fill>
          <AppText variant="meta" weight="bold" color="onFill" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE} numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="caption" color="onFill" maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE} numberOfLines={1}>
            {subtitle}
          </AppText>
        </Stack>
        <AppText
          variant="meta"
          weight="semibold"
          color="onFill"
          tabular
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        >
          <ElapsedTime since={shownAlarm.createdAt} />
        </AppText>
        <Icon icon={faChevronRight} color="onFill" size={14} />
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { backgroundColor: colors.alarm },
  test: { backgroundColor: incidentClassColors.PZR.background },
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.xs,
  },
}));
