import { faCalendarPlus } from '@fortawesome/free-solid-svg-icons/faCalendarPlus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EmptySection } from '@/components/EmptySection';
import { Button, QueryView, RowGroup, useRefreshControl } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useMonthItems } from '@/hooks/useBoard';
import { getMonthOfDay } from '@/models/calendarMonth';
import { toIsoDate } from '@/models/dates';
import { useAppNavigation } from '@/navigation/types';

import { listCalendarEntries } from './calendarEntries';
import { CalendarEntryRow } from './CalendarEntryRow';
import { MonthGrid } from './MonthGrid';

export function BoardCalendar() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [today] = useState(() => toIsoDate(Date.now()));
  const [month, setMonth] = useState(getMonthOfDay(today));
  const [selectedDay, setSelectedDay] = useState<string | null>(null);
  const query = useMonthItems(month);
  const refreshControl = useRefreshControl(query.refetch);
  const entries = listCalendarEntries(query.data ?? [], month);
  const visibleEntries = entries.filter((entry) => !selectedDay || entry.day === selectedDay);
  const emptyKey = selectedDay ? 'board.calendar.emptyDay' : 'board.calendar.emptyMonth';

  return (
    <View style={styles.container}>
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
        <QueryView
          query={query}
          isCompact
          isEmpty={() => visibleEntries.length === 0}
          empty={<EmptySection message={t(emptyKey)} />}
        >
          {() => (
            <RowGroup variant="plain">
              {visibleEntries.map((entry) => (
                <CalendarEntryRow key={`${entry.item.id}-${entry.kind}`} entry={entry} />
              ))}
            </RowGroup>
          )}
        </QueryView>
        <Button
          variant="tonal"
          icon={faCalendarPlus}
          label={t('board.feed.title')}
          onPress={() => navigation.navigate('CalendarFeed')}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  // Spans the page padding, so that the scroll view does not clip the grid on a narrow screen.
  container: { flex: 1, marginHorizontal: -spacing.page },
  content: { gap: spacing.md, paddingHorizontal: spacing.page, paddingBottom: spacing.page },
});
