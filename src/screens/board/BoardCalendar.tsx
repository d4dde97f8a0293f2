import { faCalendarDay } from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import { faCalendarPlus } from '@fortawesome/free-solid-svg-icons/faCalendarPlus';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText, Button, QueryView, Row, RowGroup, useRefreshControl } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useMonthItems } from '@/hooks/useBoard';
import { useDateFormat } from '@/hooks/useDateFormat';
import type { ApiSchema } from '@/models/api';
import { getMonthOfDay } from '@/models/calendarMonth';
import { toIsoDate } from '@/models/dates';
import { useAppNavigation } from '@/navigation/types';

import { MonthGrid } from './MonthGrid';

const ENTRY_ICONS = { eventAt: faCalendarDay, deadline: faClock };

/** An item appears twice when it has both an event and a deadline. */
function listEntries(items: ApiSchema<'BoardItem'>[], month: string) {
  return items
    .flatMap((item) =>
      (['eventAt', 'deadline'] as const).flatMap((kind) => {
        const time = item[kind];
        return time ? [{ item, kind, time, day: toIsoDate(time) }] : [];
      }),
    )
    .filter((entry) => getMonthOfDay(entry.day) === month)
    .sort((left, right) => left.time.localeCompare(right.time));
}

export function BoardCalendar() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatPattern } = useDateFormat();
  const [today] = useState(() => toIsoDate(Date.now()));
  const [month, setMonth] = useState(getMonthOfDay(today));
  const [selectedDay, setSelectedDay] = useState<string | null>(null);
  const query = useMonthItems(month);
  const refreshControl = useRefreshControl(query.refetch);
  const entries = listEntries(query.data ?? [], month);
  const visibleEntries = entries.filter((entry) => !selectedDay || entry.day === selectedDay);
  const emptyText = (
    <AppText color="textSecondary" align="center">
      {t(selectedDay ? 'board.calendar.emptyDay' : 'board.calendar.emptyMonth')}
    </AppText>
  );

  return (
    <ScrollView
      refreshControl={refreshControl}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      <MonthGrid
        month={month}
        today={today}
        markedDays={entries.map((entry) => entry.day)}
        selectedDay={selectedDay}
        onSelectDay={(day) => setSelectedDay(day === selectedDay ? null : day)}
        onChangeMonth={(nextMonth) => {
          setMonth(nextMonth);
          setSelectedDay(null);
        }}
      />
      <Button
        variant="tonal"
        icon={faCalendarPlus}
        label={t('board.feed.title')}
        onPress={() => navigation.navigate('CalendarFeed')}
      />
      <QueryView query={query} isEmpty={() => visibleEntries.length === 0} empty={emptyText}>
        {() => (
          <RowGroup>
            {visibleEntries.map(({ item, kind, time }) => (
              <Row
                key={`${item.id}-${kind}`}
                icon={ENTRY_ICONS[kind]}
                title={item.title}
                subtitle={t(`board.calendar.${kind}`, {
                  time: formatPattern(time, 'EEE, d MMM, HH:mm'),
                })}
                onPress={() => navigation.navigate('BoardItem', { itemId: item.id })}
              />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingBottom: spacing.page },
});
