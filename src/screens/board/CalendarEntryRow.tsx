import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Row } from '@/components/ui';
import { radii, sizes, spacing, useTheme } from '@/constants/theme';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useAppNavigation } from '@/navigation/types';

import type { CalendarEntry } from './calendarEntries';

export function CalendarEntryRow({ entry: { item, kind, time } }: { entry: CalendarEntry }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatPattern, formatTime } = useDateFormat();
  const isEvent = kind === 'eventAt';
  const { text, background } = useTheme().tones[isEvent ? 'accent' : 'warning'];
  const subtitle = isEvent
    ? formatTime(time)
    : t('board.calendar.deadlineAt', { time: formatTime(time) });

  return (
    <Row
      title={item.title}
      subtitle={subtitle}
      label={`${item.title}, ${formatPattern(time, 'EEEE, d MMMM')}, ${subtitle}`}
      leading={
        <View style={[styles.dateTile, { backgroundColor: background }]}>
          <AppText variant="rowTitle" weight="bold" tint={text} allowFontScaling={false}>
            {formatPattern(time, 'd')}
          </AppText>
          <AppText variant="caption" tint={text} allowFontScaling={false}>
            {formatPattern(time, 'MMM')}
          </AppText>
        </View>
      }
      onPress={() => navigation.navigate('BoardItem', { itemId: item.id })}
    />
  );
}

const styles = StyleSheet.create({
  dateTile: {
    width: sizes.touchTarget,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
  },
});
