import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, Icon, Row } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { Qualification } from '@/services/crewService';

type Expiry = Pick<Qualification, 'status' | 'remainingDays'>;

const STATUS_ICONS = {
  valid: { icon: faCircleCheck, color: 'success' },
  expiring: { icon: faClock, color: 'warning' },
  expired: { icon: faCircleXmark, color: 'danger' },
  replaced: { icon: faClockRotateLeft, color: 'textSecondary' },
} as const;

interface ExpiryRowProps {
  title: string;
  subtitle: string;
  /** Omitted for a record that a later one replaces. */
  expiry?: Expiry;
  chevron?: boolean;
  selected?: boolean;
  onPress?: () => void;
}

export function getExpiryWarning({ status, remainingDays: count }: Expiry, t: TFunction) {
  if (status === 'valid') return undefined;
  if (status === 'expired') return { tone: 'danger', label: t('unit.expiry.expired') } as const;
  const label = count ? t('unit.expiry.remainingDays', { count }) : t('unit.expiry.lastDay');
  return { tone: 'warning', label } as const;
}

/** Adds an amber chip to a record that expires soon, and a red one to an expired record. */
export function ExpiryRow({ title, subtitle, expiry, ...rowProps }: ExpiryRowProps) {
  const { t } = useTranslation();
  const warning = expiry && getExpiryWarning(expiry, t);

  return (
    <Row
      title={title}
      subtitle={subtitle}
      label={warning && `${title}, ${subtitle}, ${warning.label}`}
      leading={<Icon size={20} {...STATUS_ICONS[expiry?.status ?? 'replaced']} />}
      {...rowProps}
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
