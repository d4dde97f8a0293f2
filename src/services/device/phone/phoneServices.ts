import { getBuildNumber, getVersion } from 'react-native-device-info';

import type { DeviceServices } from '../deviceServices';
import { PhoneMapView } from './map/PhoneMapView';
import { phoneTileStore } from './map/phoneTileStore';
import { phoneBackgroundLocation } from './phoneBackgroundLocation';
import { PhoneDateTimeInput } from './PhoneDateTimeInput';
import { phoneFiles } from './phoneFiles';
import { phoneHaptics } from './phoneHaptics';
import { phoneLinks } from './phoneLinks';
import { phoneLocation } from './phoneLocation';
import { PhonePager } from './PhonePager';
import { phonePush } from './phonePush';
import { phoneScreen } from './phoneScreen';
import { phoneSecureStorage } from './phoneSecureStorage';
import { phoneSpeech } from './phoneSpeech';

export const phoneServices: DeviceServices = {
  appVersion: `${getVersion()} (${getBuildNumber()})`,
  backgroundLocation: phoneBackgroundLocation,
  DateTimeInput: PhoneDateTimeInput,
  files: phoneFiles,
  haptics: phoneHaptics,
  links: phoneLinks,
  location: phoneLocation,
  MapView: PhoneMapView,
  Pager: PhonePager,
  push: phonePush,
  screen: phoneScreen,
  secureStorage: phoneSecureStorage,
  speech: phoneSpeech,
  tileStore: phoneTileStore,
};
