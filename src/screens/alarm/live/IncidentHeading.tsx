import { faFlask } from '@fortawesome/free-solid-svg-icons/faFlask';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IncidentClassTile } from '@/components/IncidentClassTile';
import { AppText, Chip, Stack } from '@/components/ui';
import { MAX_FIXED_FONT_SCALE, MAX_FONT_SCALES, spacing } from '@/constants/theme';
import { useAlarmHydrants } from '@/hooks/alarms/useAlarm';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useFormatDistance } from '@/hooks/useFormatDistance';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Alarm } from '@/models/alarm';

export function IncidentHeading({ alarm }: { alarm: Alarm }) {
  const { t } = useTranslation();
  const { formatTime, formatDateTime } = useDateFormat();
  const formatDistance = useFormatDistance();
  const isLargeText = useIsLargeText();
  const nearestWater = useAlarmHydrants(alarm).data?.[0];
  const isActive = alarm.status === 'active';
  const facts = [
    isActive ? formatTime(alarm.createdAt) : formatDateTime(alarm.createdAt),
    alarm.brigade.name,
  ];
  if (isActive && nearestWater && !alarm.isApproximate) {
    facts.push(
      t('alarm.hydrants.nearest', { distance: formatDistance(nearestWater.distanceMeters) }),
    );
  }

  return (
    <Stack direction="row" style={styles.heading}>
      {!isLargeText && <IncidentClassTile incidentClass={alarm.incidentClass} size={56} />}
      <Stack gap="none" align="flex-start" fill>
        {alarm.isTest && <Chip label={t('alarm.test')} icon={faFlask} tone="accent" size="small" />}
        <AppText
          variant="rowTitle"
          weight="bold"
          role="heading"
          aria-level={2}
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        >
          {alarm.type}
        </AppText>
        <AppText variant="meta" maxFontSizeMultiplier={MAX_FONT_SCALES.section}>
          {alarm.address || t('alarm.noAddress')}
        </AppText>
        <AppText
          variant="caption"
          maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
          color="textSecondary"
        >
          {facts.join(' · ')}
        </AppText>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.page, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
