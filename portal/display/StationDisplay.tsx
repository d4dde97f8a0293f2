import { faLinkSlash } from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import { faTv } from '@fortawesome/free-solid-svg-icons/faTv';
import { useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui';
import { ThemeProvider } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';

import { useDocumentAppearance } from '../useDocumentAppearance';
import { AlarmBoard } from './AlarmBoard';
import { DisconnectedBanner } from './DisconnectedBanner';
import { IdleBoard } from './IdleBoard';
import { ScaledCanvas } from './ScaledCanvas';
import { useDisplayFeed } from './useDisplayFeed';

function subscribeToHash(listener: () => void) {
  addEventListener('hashchange', listener);
  return () => removeEventListener('hashchange', listener);
}

function DisplayContent({ linkKey }: { linkKey: string }) {
  const { t } = useTranslation();
  const { overview, alarms, clockOffsetMs, disconnectedAt, isRefused } = useDisplayFeed(linkKey);
  const now = useNow(1000) + clockOffsetMs;
  const isLive = disconnectedAt === null;
  useDocumentAppearance(`${t('portal.displayLinks.title')} · ${t('common.appName')}`);

  if (isRefused) {
    return (
      <EmptyState
        icon={faLinkSlash}
        tone="warning"
        title={t('portal.display.refusedTitle')}
        message={t('portal.display.refusedMessage')}
      />
    );
  }
  return (
    <>
      {!isLive && <DisconnectedBanner since={disconnectedAt} />}
      {!alarms && <EmptyState icon={faTv} title={t('portal.display.connecting')} />}
      {overview && alarms?.length === 0 && (
        <IdleBoard overview={overview} now={now} isLive={isLive} />
      )}
      {/* The key makes a new alarm interrupt the rotation. */}
      {alarms?.[0] && <AlarmBoard key={alarms[0].id} alarms={alarms} now={now} isLive={isLive} />}
    </>
  );
}

/** The page for the station's television. The URL's fragment is the key of its link. */
export function StationDisplay() {
  const { screen } = useDeviceServices();
  const linkKey = useSyncExternalStore(subscribeToHash, () => location.hash.slice(1));
  useEffect(() => screen.keepAwake(), [screen]);

  return (
    <ThemeProvider scheme="dark">
      <ScaledCanvas>
        <DisplayContent key={linkKey} linkKey={linkKey} />
      </ScaledCanvas>
    </ThemeProvider>
  );
}
