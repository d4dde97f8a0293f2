import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui';
import { useDateFormat } from '@/hooks/useDateFormat';
import type { ApiSchema } from '@/models/api';
import { getExpiryWarning } from '@/screens/unit/member/ExpiryRow';

import styles from './ExpiryCell.module.css';

export function ExpiryCell({ expiry }: { expiry: ApiSchema<'Expiry'> | null }) {
  const { t } = useTranslation();
  const { formatPattern } = useDateFormat();

  if (!expiry) {
    return (
      <span role="img" aria-label={t('portal.crew.none')} className={styles.none}>
        –
      </span>
    );
  }
  if (!expiry.validUntil) {
    const label = t('portal.crew.noExpiry');
    return (
      <span role="img" aria-label={label} title={label} className={styles.cell}>
        <Icon icon={faCheck} size={14} color="success" />
      </span>
    );
  }

  const warning = getExpiryWarning(expiry, t);
  return (
    <span className={styles.cell} data-tone={warning?.tone}>
      {formatPattern(expiry.validUntil, t('portal.crew.datePattern'))}
      {warning && <small>{warning.label}</small>}
    </span>
  );
}
