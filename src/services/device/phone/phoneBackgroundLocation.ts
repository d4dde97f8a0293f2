import * as Location from 'expo-location';

import { incidentClassColors } from '@/constants/theme';
import { i18n } from '@/locales/i18n';
import { POSITION_INTERVAL_MS } from '@/services/positionReporter';

import type { BackgroundLocationService } from '../backgroundLocation';

export const LOCATION_TASK_NAME = 'zastep-location-sharing';

export const phoneBackgroundLocation: BackgroundLocationService = {
  start: () =>
    Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
      accuracy: Location.Accuracy.High,
      timeInterval: POSITION_INTERVAL_MS,
      // Fixes must continue while the member stands still: each one checks the sharing limits.
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      activityType: Location.ActivityType.AutomotiveNavigation,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: i18n.t('alarm.sharing.serviceTitle'),
        notificationBody: i18n.t('alarm.sharing.serviceBody'),
        notificationColor: incidentClassColors.P.background,
      },
    }),

  async stop() {
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
    }
  },
};
