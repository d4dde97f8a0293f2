import { faChartColumn } from '@fortawesome/free-solid-svg-icons/faChartColumn';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  EmptyState,
  QueryView,
  Screen,
  Section,
  SegmentedControl,
  BackHeader,
  SummaryStrip,
} from '@/components/ui';
import { useStatistics } from '@/hooks/useIncidents';
import { toWarsawDate } from '@/models/dates';
import { getLastTwelveMonths, getYearPeriod } from '@/models/incidents';

import { ClassTotals } from './ClassTotals';
import { HourlyChart } from './HourlyChart';
import { MemberTurnout } from './MemberTurnout';
import { MonthlyChart } from './MonthlyChart';

const MONTHLY_CHART_HEIGHT = 160;
const RECENT_PERIOD = 'recent';

function formatMinutesAndSeconds(seconds: number | null) {
  if (seconds === null) return '—';
  const wholeSeconds = Math.round(seconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

export function StatisticsScreen() {
  const { t } = useTranslation();
  const [now] = useState(Date.now);
  const [selection, setSelection] = useState(RECENT_PERIOD);
  const query = useStatistics(
    selection === RECENT_PERIOD ? getLastTwelveMonths(now) : getYearPeriod(Number(selection)),
  );
  const years = [0, 1, 2].map((age) => String(toWarsawDate(now).getFullYear() - age));
  const emptyState = (
    <EmptyState
      icon={faChartColumn}
      title={t('incidents.statistics.empty.title')}
      message={t('incidents.statistics.empty.message')}
    />
  );

  return (
    <Screen
      header={<BackHeader title={t('incidents.statistics.title')} />}
      onRefresh={query.refetch}
    >
      <SegmentedControl
        label={t('incidents.period.label')}
        options={[
          { value: RECENT_PERIOD, label: t('incidents.statistics.twelveMonths') },
          ...years.map((year) => ({ value: year, label: year })),
        ]}
        value={selection}
        onChange={setSelection}
      />
      <QueryView query={query} isEmpty={({ incidentCount }) => !incidentCount} empty={emptyState}>
        {(statistics) => (
          <>
            <SummaryStrip
              items={[
                {
                  value: String(statistics.incidentCount),
                  label: t('incidents.statistics.incidents', { count: statistics.incidentCount }),
                },
                {
                  value: formatMinutesAndSeconds(statistics.medianDepartureSeconds),
                  label: t('incidents.statistics.medianDeparture'),
                },
              ]}
            />
            <Section title={t('incidents.statistics.byMonth')}>
              <Card>
                <MonthlyChart
                  months={statistics.months}
                  height={MONTHLY_CHART_HEIGHT}
                  showsTotals
                />
                <ClassTotals months={statistics.months} />
              </Card>
            </Section>
            <Section title={t('incidents.statistics.byHour')}>
              <Card>
                <HourlyChart hourlyCounts={statistics.hourlyCounts} />
              </Card>
            </Section>
            <Section title={t('incidents.statistics.turnout')}>
              <MemberTurnout statistics={statistics} />
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
