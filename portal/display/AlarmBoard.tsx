import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { useTheme } from '@/constants/theme';
import {
  describeCrewCount,
  READINESS_TONES,
  useReadinessTitle,
} from '@/screens/alarm/live/readiness';

import { AlarmBanner } from './AlarmBanner';
import styles from './AlarmBoard.module.css';
import { ApproachMap } from './ApproachMap';
import { ResponderList } from './ResponderList';
import type { DisplayAlarm } from './useDisplayFeed';

const ROTATION_INTERVAL_MS = 12_000;

interface AlarmBoardProps {
  alarms: DisplayAlarm[];
  now: number;
  isLive: boolean;
}

/** Without a live connection the figures may be out of date, so the line is never green then. */
function ReadinessLine({ alarm, isLive }: { alarm: DisplayAlarm; isLive: boolean }) {
  const { t } = useTranslation();
  const getTitle = useReadinessTitle();
  const { readiness } = alarm.summary;
  const { status } = readiness;
  const { text, background } = useTheme().tones[isLive ? READINESS_TONES[status] : 'neutral'];

  return (
    <p role="status" className={styles.readiness} style={{ color: text, background }}>
      <strong>{getTitle(readiness)}</strong>
      <strong>{describeCrewCount(readiness, t)}</strong>
    </p>
  );
}

/** Shows the alarms in turn, starting with the newest. */
export function AlarmBoard({ alarms, now, isLive }: AlarmBoardProps) {
  const { t } = useTranslation();
  const [startTime] = useState(now);
  const index = Math.floor(Math.max(0, now - startTime) / ROTATION_INTERVAL_MS) % alarms.length;
  const alarm = alarms[index];
  if (!alarm) return null;

  const total = alarms.length;
  const indexText = total > 1 ? t('portal.display.alarmIndex', { index: index + 1, total }) : '';
  return (
    <>
      <AlarmBanner alarm={alarm} now={now} indexText={indexText} />
      <div className={styles.body}>
        <ErrorBoundary fallback={null}>
          <ApproachMap key={alarm.id} alarm={alarm} />
        </ErrorBoundary>
        <ResponderList alarm={alarm} />
      </div>
      <ReadinessLine alarm={alarm} isLive={isLive} />
    </>
  );
}
