import { faFilter } from '@fortawesome/free-solid-svg-icons/faFilter';
import { faFire } from '@fortawesome/free-solid-svg-icons/faFire';
import { useQueryClient } from '@tanstack/react-query';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PagedList } from '@/components/PagedList';
import { AppText, Divider, EmptyState, QueryView, useRefreshControl } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useDateFormat } from '@/hooks/useDateFormat';
import { incidentKeys, useIncidents } from '@/hooks/useIncidents';
import type { IncidentFilter } from '@/models/incidents';

import { IncidentRow } from './IncidentRow';
import { YearSummaryCard } from './YearSummaryCard';

export interface IncidentListProps {
  filter: IncidentFilter;
  /** Draws the loaded incidents in place of the rows. */
  Table?: ComponentType<IncidentTableProps>;
}

export interface IncidentTableProps {
  query: ReturnType<typeof useIncidents>;
  header: ReactNode;
}

/** Renders only above the first incident of a month. */
function MonthHeading({ time, previousTime }: { time: string; previousTime?: string }) {
  const { formatMonth } = useDateFormat();
  const month = formatMonth(time);
  if (previousTime && formatMonth(previousTime) === month) return null;

  return (
    <AppText
      variant="meta"
      weight="semibold"
      color="textSecondary"
      role="heading"
      style={styles.month}
    >
      {month}
    </AppText>
  );
}

export function IncidentList({ filter, Table }: IncidentListProps) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const query = useIncidents(filter);
  const isFiltered = Object.values(filter).some(Boolean);
  const emptyKey = isFiltered ? 'incidents.noMatches' : 'incidents.empty';
  const header = isFiltered ? null : <YearSummaryCard />;
  const emptyState = (
    <EmptyState
      icon={isFiltered ? faFilter : faFire}
      title={t(`${emptyKey}.title`)}
      message={t(`${emptyKey}.message`)}
    />
  );
  const refreshControl = useRefreshControl(() =>
    queryClient.invalidateQueries({ queryKey: incidentKeys.all }),
  );

  return (
    <QueryView query={query}>
      {(incidents) =>
        Table && incidents.length > 0 ? (
          <Table query={query} header={header} />
        ) : (
          <PagedList
            query={query}
            refreshControl={refreshControl}
            renderItem={({ item, index }) => (
              <>
                <MonthHeading
                  time={item.createdAt}
                  previousTime={incidents[index - 1]?.createdAt}
                />
                <IncidentRow incident={item} />
                <Divider />
              </>
            )}
            ListHeaderComponent={incidents.length > 0 ? header : null}
            ListEmptyComponent={emptyState}
          />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({ month: { paddingTop: spacing.lg, paddingBottom: spacing.xxs } });
