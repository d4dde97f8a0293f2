import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Card, Icon, Stack } from '@/components/ui';
import { useMonthlyCounts } from '@/hooks/useIncidents';
import { getLastTwelveMonths, sumCounts } from '@/models/incidents';
import { useIsDetailRoute } from '@/navigation/detailRoute';
import { useAppNavigation } from '@/navigation/types';

import { MonthlyChart } from '../statistics/MonthlyChart';

const CHART_HEIGHT = 80;

/** Until the counts load, and if they fail, the card is a plain link to Statistics. */
export function YearSummaryCard() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isDetailRoute = useIsDetailRoute();
  const [period] = useState(() => getLastTwelveMonths(Date.now()));
  const { data: months } = useMonthlyCounts(period);
  const count = sumCounts(months?.flatMap(({ counts }) => Object.values(counts)) ?? []);
  const title = t('incidents.statistics.title');
  const countText = t('incidents.statistics.inTwelveMonths', { count });

  return (
    <Card
      label={months ? `${title}, ${count} ${countText}` : title}
      selected={isDetailRoute('Statistics')}
      onPress={() => navigation.navigate('Statistics')}
    >
      <Stack direction="row" align="center" gap="sm">
        {months && <AppText variant="title">{count}</AppText>}
        <AppText color={months ? 'textSecondary' : 'text'} style={styles.caption}>
          {months ? countText : title}
        </AppText>
        <Icon icon={faChevronRight} size={14} color="textSecondary" />
      </Stack>
      {months && count > 0 && <MonthlyChart months={months} height={CHART_HEIGHT} />}
    </Card>
  );
}

const styles = StyleSheet.create({ caption: { flex: 1 } });
