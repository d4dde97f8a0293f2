import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { Coordinates } from '@/models/geo';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';

export type LocationProblem = 'denied' | 'unavailable';

/** The position stays in this hook's state: it is drawn and measured from, and never sent. */
export function useOwnPosition() {
  const { location } = useDeviceServices();
  const [position, setPosition] = useState<Coordinates | null>(null);
  const [problem, setProblem] = useState<LocationProblem | null>(null);
  const [isLocating, setIsLocating] = useState(false);
  const hasPosition = position !== null;

  useFocusEffect(
    useCallback(
      () => (hasPosition ? location.watchPosition(setPosition) : undefined),
      [hasPosition, location],
    ),
  );

  /** Resolves to null when `problem` explains why there is no position. */
  async function locate(): Promise<Coordinates | null> {
    if (position) return position;
    setProblem(null);
    setIsLocating(true);
    try {
      if ((await location.requestPermission()) !== 'granted') {
        setProblem('denied');
        return null;
      }
      const currentPosition = await location.getCurrentPosition();
      setPosition(currentPosition);
      return currentPosition;
    } catch {
      setProblem('unavailable');
      return null;
    } finally {
      setIsLocating(false);
    }
  }

  return { position, problem, isLocating, locate, dismissProblem: () => setProblem(null) };
}
