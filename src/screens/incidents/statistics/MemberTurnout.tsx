import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptySection } from '@/components/EmptySection';
import { PersonRow } from '@/components/PersonRow';
import { AppText, ProgressBar, RowGroup } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import type { ApiSchema } from '@/models/api';

export function MemberTurnout({ statistics }: { statistics: ApiSchema<'Statistics'> }) {
  const { t } = useTranslation();
  const language = useLanguage();
  if (statistics.tripCount === 0) {
    return <EmptySection message={t('incidents.statistics.noCrews')} />;
  }

  return (
    <RowGroup variant="plain" footer={t('incidents.statistics.turnoutHint')}>
      {statistics.members.map((member) => (
        <PersonRow
          key={member.id}
          person={member}
          subtitle={t('incidents.statistics.memberTotals', {
            count: member.tripCount,
            hours: member.hours.toLocaleString(language, { maximumFractionDigits: 1 }),
          })}
          trailing={
            <AppText variant="label" tabular align="right" style={styles.percent}>
              {member.turnoutPercent}%
            </AppText>
          }
        >
          <View style={styles.bar}>
            <ProgressBar value={member.turnoutPercent / 100} label={member.displayName} />
          </View>
        </PersonRow>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: spacing.xs },
  percent: { minWidth: 48 },
});
