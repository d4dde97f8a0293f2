import { useEffect } from 'react';
import { create } from 'zustand';

import { useIsForeground } from '@/hooks/useIsForeground';
import { useLocationPermission } from '@/hooks/useLocationPermission';
import { useDeviceServices } from '@/services/device/DeviceServicesContext';
import {
  revokeExpiredSharing,
  useHasSharingGrant,
  useSharingStore,
} from '@/services/local/sharingStore';

/** True when the system refused to start updates, as it does while location services are off. */
const useHasStartFailed = create<boolean>(() => false);

/** Runs location updates exactly while a sharing grant exists. */
export function useLocationSharing(): void {
  const { backgroundLocation } = useDeviceServices();
  const { permission, requestPermission } = useLocationPermission();
  const isForeground = useIsForeground();
  const grants = useSharingStore((state) => state.grants);
  const hasGrant = backgroundLocation !== null && grants.length > 0;

  useEffect(() => {
    const timers = grants.map(({ expiresAt }) =>
      setTimeout(revokeExpiredSharing, expiresAt - Date.now()),
    );
    return () => timers.forEach(clearTimeout);
  }, [grants]);

  useEffect(() => {
    if (hasGrant && permission === 'undetermined') void requestPermission();
  }, [hasGrant, permission, requestPermission]);

  useEffect(() => {
    if (!hasGrant) {
      void backgroundLocation?.stop();
    } else if (permission === 'granted' && isForeground) {
      backgroundLocation.start().then(
        () => useHasStartFailed.setState(false),
        () => useHasStartFailed.setState(true),
      );
    }
  }, [backgroundLocation, hasGrant, permission, isForeground]);
}

/** `blocked` means that the user is responding but this phone cannot read its position. */
export function useSharingStatus(alarmId: string): 'on' | 'blocked' | 'off' {
  const { backgroundLocation } = useDeviceServices();
  const { permission } = useLocationPermission();
  const hasGrant = useHasSharingGrant(alarmId);
  const hasStartFailed = useHasStartFailed();

  if (!backgroundLocation || !hasGrant || !permission) return 'off';
  return permission === 'granted' && !hasStartFailed ? 'on' : 'blocked';
}
