import { faFilter } from '@fortawesome/free-solid-svg-icons/faFilter';
import { faFire } from '@fortawesome/free-solid-svg-icons/faFire';
import { FlashList } from '@shopify/flash-list';
import { useQueryClient } from '@tanstack/react-query';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Divider,
  EmptyState,
  ListFooter,
  QueryView,
  useRefreshControl,
} from '@/components/ui';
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

export function IncidentList({ filter, Table }: IncidentListProps) {
  const { t } = useTranslation();
  const { formatMonth } = useDateFormat();
  const queryClient = useQueryClient();
  const query = useIncidents(filter);
  const refreshControl = useRefreshControl(() =>
    queryClient.invalidateQueries({ queryKey: incidentKeys.all }),
  );
  const isFiltered = Object.values(filter).some(Boolean);
  const emptyKey = isFiltered ? 'incidents.noMatches' : 'incidents.empty';
  const header = isFiltered ? null : <YearSummaryCard />;

  return (
    <QueryView query={query}>
      {(incidents) =>
        Table && incidents.length > 0 ? (
          <Table query={query} header={header} />
        ) : (
          <FlashList
            data={incidents}
            keyExtractor={(incident) => incident.id}
            renderItem={({ item, index }) => {
              const month = formatMonth(item.createdAt);
              const previousItem = incidents[index - 1];
              return (
                <>
                  {(!previousItem || formatMonth(previousItem.createdAt) !== month) && (
                    <AppText
                      variant="meta"
                      weight="semibold"
                      color="textSecondary"
                      role="heading"
                      style={styles.month}
                    >
                      {month}
                    </AppText>
                  )}
                  <IncidentRow incident={item} />
                  <Divider />
                </>
              );
            }}
            style={styles.list}
            contentContainerStyle={styles.content}
            maintainVisibleContentPosition={{ disabled: true }}
            showsVerticalScrollIndicator={false}
            refreshControl={refreshControl}
            onEndReached={() => void query.fetchNextPage({ cancelRefetch: false })}
            ListHeaderComponent={incidents.length > 0 ? header : null}
            ListEmptyComponent={
              <EmptyState
                icon={isFiltered ? faFilter : faFire}
                title={t(`${emptyKey}.title`)}
                message={t(`${emptyKey}.message`)}
              />
            }
            ListFooterComponent={<ListFooter query={query} />}
          />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  // The highlight of a selected row extends into the page's padding.
  list: { marginHorizontal: -spacing.page },
  content: { flexGrow: 1, paddingHorizontal: spacing.page },
  month: { paddingTop: spacing.lg, paddingBottom: spacing.xxs },
});
