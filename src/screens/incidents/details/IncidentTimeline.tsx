import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, Section } from '@/components/ui';
import { createStyles, radii, spacing } from '@/constants/theme';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useIsStackedLayout } from '@/hooks/useIsStackedLayout';
import type { ApiSchema } from '@/models/api';
import { toIsoDate } from '@/models/dates';

const DOT_SIZE = 10;

export function IncidentTimeline({ incident }: { incident: ApiSchema<'Incident'> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime, formatShortDate } = useDateFormat();
  const isStacked = useIsStackedLayout();
  const { timeline, createdAt } = incident;

  return (
    <Section title={t('incidents.timeline.title')}>
      <View role="list">
        {timeline.map(({ kind, time, personName }, index) => {
          const otherDay = toIsoDate(time) !== toIsoDate(createdAt) && formatShortDate(time);
          const details = [otherDay, personName].filter(Boolean).join(' · ');
          const timeText = (
            <AppText variant="label" tabular style={styles.time}>
              {formatTime(time)}
            </AppText>
          );
          return (
            <View key={index} role="listitem" style={styles.entry}>
              {!isStacked && timeText}
              <View style={styles.track}>
                <View style={styles.dot} />
                {index < timeline.length - 1 && <View style={styles.line} />}
              </View>
              <View style={styles.text}>
                {isStacked && timeText}
                <AppText>{t(`incidents.timeline.${kind}`)}</AppText>
                {details ? (
                  <AppText variant="meta" color="textSecondary">
                    {details}
                  </AppText>
                ) : null}
              </View>
            </View>
          );
        })}
      </View>
    </Section>
  );
}

const useStyles = createStyles(({ colors }) => ({
  entry: { flexDirection: 'row', gap: spacing.md },
  time: { minWidth: 50 },
  track: { alignItems: 'center', paddingTop: 6, gap: 6 },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  line: { flex: 1, width: 2, backgroundColor: colors.divider },
  text: { flex: 1, paddingBottom: spacing.md },
}));
