import { faChartColumn } from '@fortawesome/free-solid-svg-icons/faChartColumn';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BackHeader,
  Card,
  EmptyState,
  QueryView,
  Screen,
  Section,
  SegmentedControl,
} from '@/components/ui';
import { useStatistics } from '@/hooks/useIncidents';
import { toWarsawDate } from '@/models/dates';
import { getLastTwelveMonths, getYearPeriod } from '@/models/incidents';

import { ClassTotals } from './ClassTotals';
import { HourlyChart } from './HourlyChart';
import { MemberTurnout } from './MemberTurnout';
import { MonthlyChart } from './MonthlyChart';
import { StatisticsSummary } from './StatisticsSummary';

const MONTHLY_CHART_HEIGHT = 160;
const RECENT_PERIOD = 'recent';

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
            <StatisticsSummary statistics={statistics} />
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
