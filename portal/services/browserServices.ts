import Constants from 'expo-constants';

import type { DeviceServices } from '@/services/device/deviceServices';

import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { browserFiles } from './browserFiles';
import { browserLinks } from './browserLinks';
import { browserLocation } from './browserLocation';
import { BrowserPager } from './BrowserPager';
import { browserScreen } from './browserScreen';
import { browserSecureStorage } from './browserSecureStorage';
import { browserSpeech } from './browserSpeech';
import { browserTileStore } from './map/browserTileStore';
import { LeafletMapView } from './map/LeafletMapView';

const doNothing = () => undefined;

export const browserServices: DeviceServices = {
  appVersion: Constants.expoConfig?.version ?? '',
  backgroundLocation: null,
  DateTimeInput: BrowserDateTimeInput,
  files: browserFiles,
  haptics: { playSelection: doNothing, playSuccess: doNothing, playWarning: doNothing },
  links: browserLinks,
  location: browserLocation,
  MapView: LeafletMapView,
  Pager: BrowserPager,
  push: null,
  screen: browserScreen,
  secureStorage: browserSecureStorage,
  speech: browserSpeech,
  tileStore: browserTileStore,
};
