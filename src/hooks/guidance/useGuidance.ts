import { useEffect, useEffectEvent, useState } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import type { Alarm } from '@/models/alarm';

import { useGuidanceRoute } from './useGuidanceRoute';
import { useRouteProgress } from './useRouteProgress';
import type { useVehiclePosition } from './useVehiclePosition';

const REROUTE_RETRY_INTERVAL_MS = 5000;

export type Guidance = ReturnType<typeof useGuidance>;

/** The state of one drive to an alarm: an overview first, then guidance with rerouting. */
export function useGuidance(alarm: Alarm, vehicle: ReturnType<typeof useVehiclePosition>) {
  const { position } = vehicle;
  const isOnline = useIsOnline();
  const [isStarted, setIsStarted] = useState(false);
  const routing = useGuidanceRoute(alarm);
  const activeRoute = isStarted ? routing.route : undefined;
  const progress = useRouteProgress(activeRoute, position);

  const destinationKey = JSON.stringify([alarm.address, alarm.lat, alarm.lng]);
  const [acknowledgedKey, setAcknowledgedKey] = useState(destinationKey);
  const [initialKey] = useState(destinationKey);

  const shouldReroute = progress.status === 'offRoute' && routing.canSendPosition && isOnline;
  const reroute = useEffectEvent(() => position && routing.requestFromPosition(position));
  useEffect(() => {
    if (!shouldReroute) return;
    reroute();
    const timer = setInterval(() => reroute(), REROUTE_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [shouldReroute]);

  return {
    ...vehicle,
    alarm,
    routing,
    /** The route that is being driven; undefined in the overview. */
    activeRoute,
    progress,
    isRerouting: shouldReroute,
    isStarted,
    hasDestinationChanged: destinationKey !== initialKey,
    isDestinationAcknowledged: destinationKey === acknowledgedKey,
    acknowledgeDestination: () => setAcknowledgedKey(destinationKey),
    start: () => setIsStarted(true),
  };
}
