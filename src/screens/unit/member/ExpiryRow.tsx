import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, Row } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { Qualification } from '@/services/crewService';

type Expiry = Pick<Qualification, 'status' | 'remainingDays'>;

interface ExpiryRowProps {
  title: string;
  subtitle: string;
  /** Omitted for a record whose expiry no longer matters. */
  expiry?: Expiry;
  onPress?: () => void;
}

/** Adds an amber chip to a record that expires soon, and a red one to an expired record. */
export function ExpiryRow({ title, subtitle, expiry, onPress }: ExpiryRowProps) {
  const { t } = useTranslation();

  const getWarning = ({ status, remainingDays: count }: Expiry) => {
    if (status === 'valid') return undefined;
    if (status === 'expired') return { tone: 'danger', label: t('unit.expiry.expired') } as const;
    const label = count ? t('unit.expiry.remainingDays', { count }) : t('unit.expiry.lastDay');
    return { tone: 'warning', label } as const;
  };
  const warning = expiry && getWarning(expiry);

  return (
    <Row
      title={title}
      subtitle={subtitle}
      label={warning && `${title}, ${subtitle}, ${warning.label}`}
      chevron={false}
      onPress={onPress}
    >
      {warning && (
        <View style={styles.warning}>
          <Chip size="small" {...warning} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ warning: { alignItems: 'flex-start', marginTop: spacing.xs } });
