import { TextInput } from 'react-native';

import type { DateTimeInputProps } from '@/services/device/dateTimeInput';
import type { DeviceServices } from '@/services/device/deviceServices';
import type { DevicePosition } from '@/services/device/location';
import type { SecureStorage } from '@/services/device/secureStorage';

import { createFakeTileStore, FakeMapView } from './fakeMap';

export const FAKE_POSITION: DevicePosition = {
  lat: 51.12,
  lng: 18.91,
  accuracyMeters: 5,
  headingDegrees: null,
  speedMetersPerSecond: null,
  timestamp: 0,
};

/** Tests type an ISO timestamp into it. */
function FakeDateTimeInput({ label, value, onChange }: DateTimeInputProps) {
  return (
    <TextInput
      aria-label={label}
      value={value?.toISOString()}
      onChangeText={(text) => onChange(new Date(text))}
    />
  );
}

function createFakeSecureStorage(): SecureStorage {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

/** Every method is a Jest mock function with the result of a phone that grants everything. */
export function createFakeDeviceServices(): DeviceServices {
  return {
    appVersion: '1.0.0 (1)',
    backgroundLocation: {
      start: jest.fn().mockResolvedValue(undefined),
      stop: jest.fn().mockResolvedValue(undefined),
    },
    DateTimeInput: FakeDateTimeInput,
    files: {
      pickImage: jest.fn().mockResolvedValue(null),
      pickDocument: jest.fn().mockResolvedValue(null),
      shareDownload: jest.fn().mockResolvedValue(undefined),
    },
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn(), playWarning: jest.fn() },
    links: {
      shareLink: jest.fn().mockResolvedValue('shared'),
      getAuthRedirectUrl: () => 'zastep://auth-callback',
      openAuthSession: jest.fn().mockResolvedValue(null),
    },
    location: {
      getPermission: jest.fn().mockResolvedValue('granted'),
      requestPermission: jest.fn().mockResolvedValue('granted'),
      getCurrentPosition: jest.fn().mockResolvedValue(FAKE_POSITION),
      watchPosition: jest.fn(() => jest.fn()),
      openSettings: jest.fn().mockResolvedValue(undefined),
    },
    MapView: FakeMapView,
    Pager: ({ pages }) => pages,
    push: {
      configure: jest.fn().mockResolvedValue(undefined),
      checkAlerts: jest
        .fn()
        .mockResolvedValue([{ requirement: 'notifications', state: 'granted' }]),
      requestPermission: jest.fn().mockResolvedValue(undefined),
      openSettings: jest.fn().mockResolvedValue(undefined),
      getToken: jest.fn().mockResolvedValue({ token: 'push-token', platform: 'ios' }),
      onTokenChange: jest.fn(() => jest.fn()),
      onReceive: jest.fn(() => jest.fn()),
      onInteraction: jest.fn(() => jest.fn()),
      dismissAlarm: jest.fn().mockResolvedValue(undefined),
    },
    screen: {
      keepAwake: jest.fn(() => jest.fn()),
      lockPortrait: jest.fn(),
      allowRotation: jest.fn(() => jest.fn()),
    },
    secureStorage: createFakeSecureStorage(),
    speech: { hasVoice: jest.fn().mockResolvedValue(true), speak: jest.fn(), stop: jest.fn() },
    tileStore: createFakeTileStore(),
  };
}
