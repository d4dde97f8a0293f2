import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui';
import { useDateFormat } from '@/hooks/useDateFormat';

import { AvailableCrew } from './AvailableCrew';
import styles from './IdleBoard.module.css';
import type { DisplayOverview } from './useDisplayFeed';

interface IdleBoardProps {
  overview: DisplayOverview;
  now: number;
  isLive: boolean;
}

function UpcomingEvents({ events }: Pick<DisplayOverview, 'events'>) {
  const { t } = useTranslation();
  const { formatPattern } = useDateFormat();

  return (
    <section className={styles.events}>
      <h2>{t('portal.display.events')}</h2>
      {events.length === 0 && <p className={styles.muted}>{t('portal.display.noEvents')}</p>}
      {events.map(({ id, title, eventAt }) => (
        <p key={id} className={styles.event}>
          <time>{eventAt && formatPattern(eventAt, 'EEEE, d MMM, HH:mm')}</time>
          <strong>{title}</strong>
        </p>
      ))}
    </section>
  );
}

export function IdleBoard({ overview, now, isLive }: IdleBoardProps) {
  const { t } = useTranslation();
  const { formatTime, formatPattern } = useDateFormat();

  return (
    <div className={styles.board}>
      <div className={styles.column}>
        <h1>{overview.brigadeName}</h1>
        <time className={styles.clock}>{formatTime(now)}</time>
        <p className={styles.date}>{formatPattern(now, 'EEEE, d MMMM')}</p>
        <UpcomingEvents events={overview.events} />
      </div>
      <div className={styles.column}>
        {isLive && (
          <div role="status" className={styles.noAlarm}>
            <Icon icon={faCircleCheck} size={22} color="success" />
            {t('portal.display.noAlarm')}
          </div>
        )}
        <AvailableCrew overview={overview} />
      </div>
    </div>
  );
}
