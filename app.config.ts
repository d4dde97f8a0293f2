import type { ExpoConfig } from 'expo/config';
import { withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

import englishTexts from './assets/locales/en.json';
import packageJson from './package.json';

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'pl.zastep.app';
const ALARM_RED = '#D91A1A';
/** Apple grants this entitlement per developer account; a build without the grant fails to sign. */
const hasCriticalAlerts = process.env.IOS_CRITICAL_ALERTS === 'true';
const usageTexts = englishTexts.ios;
/** Not all of `/app/`: the portal's sign-in ends at `/app/auth-callback` and must stay in the browser. */
const SHARE_LINK_PATH = '/app/brigades/';

/** Both systems verify a link against the server, and only over HTTPS. */
function getLinkHost(apiUrl = ''): string | undefined {
  return apiUrl.startsWith('https://') ? new URL(apiUrl).hostname : undefined;
}

/** With a source map, Hermes leaves 1.2 MB of debug tables out of the bundle, as on Android. */
const withIosSourceMap: ConfigPlugin = (expoConfig) =>
  withXcodeProject(expoConfig, (mod) => {
    mod.modResults.addBuildProperty(
      'SOURCEMAP_FILE',
      '"$(PROJECT_DIR)/main.jsbundle.map"',
      'Release',
    );
    return mod;
  });

const linkHost = getLinkHost(process.env.EXPO_PUBLIC_API_URL);

const config: ExpoConfig = {
  name: 'Zastęp',
  slug: 'zastep',
  scheme: 'zastep',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: './assets/locales/en.json', pl: './assets/locales/pl.json' },
  extra: { hasCriticalAlerts },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    entitlements: {
      'com.apple.developer.usernotifications.time-sensitive': true,
      ...(hasCriticalAlerts && { 'com.apple.developer.usernotifications.critical-alerts': true }),
    },
  },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: ALARM_RED },
    allowBackup: false,
    permissions: ['ACCESS_NOTIFICATION_POLICY', 'POST_NOTIFICATIONS', 'VIBRATE'],
    blockedPermissions: ['android.permission.RECORD_AUDIO'],
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: { scheme: 'https', host: linkHost, pathPrefix: SHARE_LINK_PATH },
          },
        ]
      : undefined,
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#151718' },
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: ALARM_RED,
        sounds: ['./assets/sounds/siren.wav'],
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: usageTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission:
          usageTexts.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        isAndroidBackgroundLocationEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: usageTexts.NSCameraUsageDescription,
        photosPermission: usageTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'pl'] }],
    ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_MAPS_API_KEY }],
  ],
};

export default withIosSourceMap(config);
