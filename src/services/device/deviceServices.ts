import type { ComponentType } from 'react';

import type { BackgroundLocationService } from './backgroundLocation';
import type { DateTimeInputProps } from './dateTimeInput';
import type { FileService } from './files';
import type { HapticsService } from './haptics';
import type { LinkService } from './links';
import type { LocationService } from './location';
import type { MapViewProps } from './mapView';
import type { PagerProps } from './pager';
import type { PushService } from './push';
import type { ScreenService } from './screen';
import type { SecureStorage } from './secureStorage';
import type { SpeechService } from './speech';
import type { TileStore } from './tileStore';

/** Everything that differs between a phone and a browser. The entry point supplies it. */
export interface DeviceServices {
  appVersion: string;
  /** Null where the position is never shared, as in the portal. */
  backgroundLocation: BackgroundLocationService | null;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  files: FileService;
  haptics: HapticsService;
  links: LinkService;
  location: LocationService;
  MapView: ComponentType<MapViewProps>;
  Pager: ComponentType<PagerProps>;
  /** Null where no push can arrive, as in the portal. */
  push: PushService | null;
  screen: ScreenService;
  secureStorage: SecureStorage;
  speech: SpeechService;
  tileStore: TileStore;
}
