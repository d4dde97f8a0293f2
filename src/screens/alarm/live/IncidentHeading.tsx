import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IncidentClassTile } from '@/components/IncidentClassTile';
import { AppText, Stack } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useAlarmHydrants } from '@/hooks/alarms/useAlarm';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useFormatDistance } from '@/hooks/useFormatDistance';
import type { Alarm } from '@/models/alarm';

export function IncidentHeading({ alarm }: { alarm: Alarm }) {
  const { t } = useTranslation();
  const { formatTime } = useDateFormat();
  const formatDistance = useFormatDistance();
  const nearestWater = useAlarmHydrants(alarm).data?.[0];
  const facts = [formatTime(alarm.createdAt), alarm.brigade.name];
  if (nearestWater && !alarm.isApproximate) {
    facts.push(
      t('alarm.hydrants.nearest', { distance: formatDistance(nearestWater.distanceMeters) }),
    );
  }

  return (
    <Stack direction="row" style={styles.heading}>
      <IncidentClassTile incidentClass={alarm.incidentClass} size={56} />
      <Stack gap="none" fill>
        <AppText variant="rowTitle" weight="bold" role="heading" aria-level={2}>
          {alarm.type}
        </AppText>
        <AppText variant="meta">{alarm.address || t('alarm.noAddress')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {facts.join(' · ')}
        </AppText>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.page, paddingBottom: spacing.md },
});
