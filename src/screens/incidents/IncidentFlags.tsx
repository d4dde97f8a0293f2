import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faFlask } from '@fortawesome/free-solid-svg-icons/faFlask';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { ApiSchema } from '@/models/api';

type Incident = ApiSchema<'IncidentSummary'>;

const FLAG_APPEARANCE = {
  active: { icon: faBell, tone: 'danger' },
  test: { icon: faFlask, tone: 'accent' },
  reportMissing: { icon: faPen, tone: 'warning' },
} as const;

export function listIncidentFlags(incident: Incident) {
  const flags: (keyof typeof FLAG_APPEARANCE)[] = [];
  if (incident.status === 'active') flags.push('active');
  if (incident.isTest) flags.push('test');
  if (incident.isReportMissing) flags.push('reportMissing');
  return flags;
}

export function IncidentFlags({ incident }: { incident: Incident }) {
  const { t } = useTranslation();
  const flags = listIncidentFlags(incident);
  if (flags.length === 0) return null;

  return (
    <View style={styles.flags}>
      {flags.map((flag) => (
        <Chip key={flag} size="small" label={t(`incidents.${flag}`)} {...FLAG_APPEARANCE[flag]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  flags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
