import { useTranslation } from 'react-i18next';

import { useTheme } from '@/constants/theme';
import { useDateFormat } from '@/hooks/useDateFormat';
import { formatElapsedTime } from '@/models/alarm';

import styles from './AlarmBoard.module.css';
import type { DisplayAlarm } from './useDisplayFeed';

/** Longer texts are set smaller, on up to two lines. */
const MAX_LARGE_TYPE_LENGTH = 28;
const MAX_LARGE_ADDRESS_LENGTH = 38;

interface AlarmBannerProps {
  alarm: DisplayAlarm;
  now: number;
  indexText: string;
}

export function AlarmBanner({ alarm, now, indexText }: AlarmBannerProps) {
  const { t } = useTranslation();
  const { formatTime } = useDateFormat();
  const { type, address, incidentClass, isTest, createdAt } = alarm;
  const { colors } = useTheme();
  const background = isTest ? colors.testAlarm : colors.alarm;
  const captions = [isTest && t('alarm.test'), t(`ui.incidentClass.${incidentClass}`), indexText];

  return (
    <header role="alert" className={styles.banner} style={{ background, color: colors.onFill }}>
      <div className={styles.headline}>
        <p className={styles.caption}>{captions.filter(Boolean).join(' · ')}</p>
        <h1 data-long={type.length > MAX_LARGE_TYPE_LENGTH}>{type}</h1>
        <p className={styles.address} data-long={address.length > MAX_LARGE_ADDRESS_LENGTH}>
          {address || t('alarm.noAddress')}
        </p>
      </div>
      <p role="timer" className={styles.timer}>
        <strong>{formatElapsedTime(now - Date.parse(createdAt))}</strong>
        {t('portal.display.raisedAt', { time: formatTime(createdAt) })}
      </p>
    </header>
  );
}
