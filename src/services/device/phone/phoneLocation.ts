import { openSettings } from 'expo-linking';
import * as Location from 'expo-location';

import { toDevicePosition, type LocationService } from '../location';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

let hasRequestedPermission = false;

export const phoneLocation: LocationService = {
  async getPermission() {
    const { status, canAskAgain } = await Location.getForegroundPermissionsAsync();
    // Android reports an expired "Only this time" as denied, so each launch may ask once.
    const canPrompt = status === 'denied' && canAskAgain && !hasRequestedPermission;
    return canPrompt ? 'undetermined' : status;
  },

  async requestPermission() {
    hasRequestedPermission = true;
    return (await Location.requestForegroundPermissionsAsync()).status;
  },

  async getCurrentPosition() {
    const position = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
    return toDevicePosition(position);
  },

  watchPosition(listener, onError) {
    const subscription = Location.watchPositionAsync(
      WATCH_OPTIONS,
      (position) => listener(toDevicePosition(position)),
      onError,
    ).catch(() => onError?.());
    return () => void subscription.then((watcher) => watcher?.remove());
  },

  openSettings,
};
