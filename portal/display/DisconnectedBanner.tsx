import { useTranslation } from 'react-i18next';

import { useDateFormat } from '@/hooks/useDateFormat';

import styles from './display.module.css';

export function DisconnectedBanner({ since }: { since: number }) {
  const { t } = useTranslation();
  const time = useDateFormat().formatPattern(since, 'd MMM, HH:mm');

  return (
    <div role="alert" className={styles.disconnected}>
      <strong>{t('portal.display.disconnected', { time })}</strong>
      {t('portal.display.disconnectedHint')}
    </div>
  );
}
