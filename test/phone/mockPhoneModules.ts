// The native modules behind the phone services. Import this file before any of the app.
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-maps', () => {
  const { View } = require('react-native');
  return { __esModule: true, default: jest.fn(), Marker: View, Polyline: View, UrlTile: View };
});
jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  lockAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(),
  setItemAsync: async () => undefined,
  deleteItemAsync: async () => undefined,
}));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: async () => ({ remove: jest.fn() }),
  hasStartedLocationUpdatesAsync: async () => true,
  startLocationUpdatesAsync: jest.fn().mockResolvedValue(undefined),
  stopLocationUpdatesAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  DEFAULT_ACTION_IDENTIFIER: 'default',
  addPushTokenListener: () => ({ remove: jest.fn() }),
  addNotificationReceivedListener: () => ({ remove: jest.fn() }),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: async () => ({
    granted: true,
    ios: { allowsSound: true, allowsDisplayOnLockScreen: true },
  }),
  getDevicePushTokenAsync: async () => ({ data: 'native-token' }),
  getPresentedNotificationsAsync: async () => [],
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  registerTaskAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(async (_id, channel) => channel),
  setNotificationCategoryAsync: jest.fn(),
}));

// Hermes lacks these, or implements them only in part.
for (const name of [
  'DateTimeFormat',
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
]) {
  Reflect.deleteProperty(Intl, name);
}
for (const name of ['toReversed', 'toSorted', 'toSpliced', 'with']) {
  Reflect.deleteProperty(Array.prototype, name);
}
