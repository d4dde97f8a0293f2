import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, IconButton } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { useDateFormat } from '@/hooks/useDateFormat';
import { getMonthOfDay, listMonthWeeks, shiftMonth } from '@/models/calendarMonth';

import { DayCell } from './DayCell';

/** The Polish abbreviations in date-fns, such as "pią" and "nie", are not the customary ones. */
const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;

interface MonthGridProps {
  month: string;
  today: string;
  markedDays: string[];
  selectedDay: string | null;
  onSelectDay(day: string): void;
  onChangeMonth(month: string): void;
}

export function MonthGrid(props: MonthGridProps) {
  const { month, today, markedDays, selectedDay, onSelectDay, onChangeMonth } = props;
  const { t } = useTranslation();
  const { formatMonth } = useDateFormat();
  const weeks = listMonthWeeks(month);
  // On a narrow screen the grid extends into the page padding, to keep its days easy to tap.
  const availableWidth = useWindowDimensions().width - 2 * spacing.xs;
  const minWidth = Math.min(availableWidth, WEEKDAYS.length * sizes.touchTarget);

  return (
    <View style={[styles.grid, { minWidth }]}>
      <View style={styles.row}>
        <IconButton
          icon={faChevronLeft}
          label={t('board.calendar.previousMonth')}
          onPress={() => onChangeMonth(shiftMonth(month, -1))}
        />
        <AppText variant="rowTitle" role="heading" align="center" style={styles.cell}>
          {formatMonth(`${month}-01`)}
        </AppText>
        <IconButton
          icon={faChevronRight}
          label={t('board.calendar.nextMonth')}
          onPress={() => onChangeMonth(shiftMonth(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {WEEKDAYS.map((weekday) => (
          <AppText
            key={weekday}
            maxFontSizeMultiplier={1.5}
            variant="caption"
            color="textSecondary"
            align="center"
            style={styles.cell}
          >
            {t(`board.calendar.weekdays.${weekday}`)}
          </AppText>
        ))}
      </View>
      {weeks.map((days) => (
        <View key={days[0]} style={styles.row}>
          {days.map((day) => (
            <View key={day} style={styles.cell}>
              {getMonthOfDay(day) === month && (
                <DayCell
                  day={day}
                  isToday={day === today}
                  isSelected={day === selectedDay}
                  entryCount={markedDays.filter((markedDay) => markedDay === day).length}
                  onPress={() => onSelectDay(day)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { width: '100%', alignSelf: 'center' },
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
});
