import { useIsRestoring } from '@tanstack/react-query';
import { use, useState } from 'react';

import { useHomeStation } from '@/hooks/useHomeStation';
import { useMe } from '@/hooks/useMe';
import { POLAND_TARGET, type MapTarget } from '@/models/mapCamera';

import { InitialMapPositionContext } from './InitialMapPositionContext';
import { STATION_ZOOM } from './mapLayout';

/** The home area. It is fixed once the account is known, so a new favourite does not move the map. */
export function useOpeningTarget(): MapTarget {
  const initialPosition = use(InitialMapPositionContext);
  const center = useHomeStation() ?? initialPosition;
  const target = center ? { lat: center.lat, lng: center.lng, zoom: STATION_ZOOM } : POLAND_TARGET;

  const isRestoring = useIsRestoring();
  const { isLoading } = useMe();
  const [fixedTarget, setFixedTarget] = useState<MapTarget>();
  if (!fixedTarget && !isRestoring && !isLoading) setFixedTarget(target);
  return fixedTarget ?? target;
}
