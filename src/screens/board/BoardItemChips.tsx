import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useNow } from '@/hooks/useNow';
import type { ApiSchema } from '@/models/api';
import { toIsoDate } from '@/models/dates';

const REFRESH_INTERVAL_MS = 60_000;

export function BoardItemChips({ item }: { item: ApiSchema<'BoardItem'> }) {
  const { t } = useTranslation();
  const { formatShortDate, formatTime } = useDateFormat();
  const now = useNow(REFRESH_INTERVAL_MS);
  if (!item.deadline) return null;

  const isOpen = Date.parse(item.deadline) > now;
  const isDueToday = toIsoDate(item.deadline) === toIsoDate(now);
  const openLabel = isDueToday
    ? t('board.dueToday', { time: formatTime(item.deadline) })
    : t('board.dueOn', { date: formatShortDate(item.deadline) });
  const deadlineLabel = isOpen ? openLabel : t('board.deadlinePassed');

  return (
    <View style={styles.chips}>
      {item.mandatory && (
        <Chip icon={faCircleExclamation} tone="danger" label={t('board.mandatory')} />
      )}
      <Chip icon={faClock} tone={isOpen ? 'warning' : 'neutral'} label={deadlineLabel} />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: spacing.xs },
});
