import type { ComponentType } from 'react';

import type { DateTimeInputProps } from './dateTimeInput';
import type { FileService } from './files';
import type { HapticsService } from './haptics';
import type { LinkService } from './links';
import type { LocationService } from './location';
import type { MapViewProps } from './mapView';
import type { ScreenService } from './screen';
import type { SecureStorage } from './secureStorage';
import type { SpeechService } from './speech';
import type { TileStore } from './tileStore';

/** Everything that differs between a phone and a browser. The entry point supplies it. */
export interface DeviceServices {
  appVersion: string;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  files: FileService;
  haptics: HapticsService;
  links: LinkService;
  location: LocationService;
  MapView: ComponentType<MapViewProps>;
  screen: ScreenService;
  secureStorage: SecureStorage;
  speech: SpeechService;
  tileStore: TileStore;
}
