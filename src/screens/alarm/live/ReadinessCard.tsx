import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Stack } from '@/components/ui';
import { radii, spacing, useTheme } from '@/constants/theme';
import { useAlarmPart } from '@/hooks/alarms/useAlarm';
import { useIsSocketReady } from '@/services/alarmSocket';

import { describeCrewCount, READINESS_TONES, useReadinessTitle } from './readiness';

function Requirement({ label, isMet, color }: { label: string; isMet: boolean; color: string }) {
  return (
    <Stack direction="row" gap="xs">
      <Icon icon={isMet ? faCheck : faXmark} size={12} tint={color} />
      <AppText variant="meta" weight="semibold" tint={color}>
        {label}
      </AppText>
    </Stack>
  );
}

/** Without a live connection the figures may be out of date, so the card is never green then. */
export function ReadinessCard({ alarmId }: { alarmId: string }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const getTitle = useReadinessTitle();
  const isLive = useIsSocketReady();
  const readiness = useAlarmPart(alarmId, (alarm) => alarm.summary.readiness);
  if (!readiness) return null;

  const { text, background } = tones[isLive ? READINESS_TONES[readiness.status] : 'neutral'];
  const { missingCrewCount, hasDriver, hasCommander } = readiness;

  return (
    <View role="status" aria-live="polite" style={[styles.card, { backgroundColor: background }]}>
      <AppText variant="rowTitle" weight="bold" tint={text}>
        {getTitle(readiness)}
      </AppText>
      <View style={styles.requirements}>
        <Requirement
          label={describeCrewCount(readiness, t)}
          isMet={missingCrewCount === 0}
          color={text}
        />
        <Requirement label={t('alarm.role.driver')} isMet={hasDriver} color={text} />
        <Requirement label={t('alarm.role.commander')} isMet={hasCommander} color={text} />
      </View>
      {!isLive && (
        <AppText variant="meta" tint={text}>
          {t('alarm.readiness.notLive')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xxs,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
  requirements: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
});
