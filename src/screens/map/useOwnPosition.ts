import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { Coordinates } from '@/models/geo';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';

export type LocateStatus = 'idle' | 'locating' | 'denied' | 'unavailable';

/** The position stays in this hook's state: it is drawn and measured from, and never sent. */
export function useOwnPosition() {
  const { location } = useDeviceServices();
  const [position, setPosition] = useState<Coordinates | null>(null);
  const [status, setStatus] = useState<LocateStatus>('idle');
  const isWatching = useIsFocused() && position !== null;

  useEffect(
    () => (isWatching ? location.watchPosition(setPosition) : undefined),
    [isWatching, location],
  );

  /** Resolves to null when `status` explains why there is no position. */
  async function locate(): Promise<Coordinates | null> {
    if (position) return position;
    setStatus('locating');
    try {
      if ((await location.requestPermission()) !== 'granted') {
        setStatus('denied');
        return null;
      }
      const currentPosition = await location.getCurrentPosition();
      setPosition(currentPosition);
      setStatus('idle');
      return currentPosition;
    } catch {
      setStatus('unavailable');
      return null;
    }
  }

  return { position, status, locate, dismissStatus: () => setStatus('idle') };
}
