import type { PushData, PushText, ResponseChoice } from '@/models/alarm';

import type { PermissionState } from './location';

export type AlertRequirement = 'notifications' | 'sound' | 'lockScreen' | 'doNotDisturb';

/** `unavailable` means that this build of the app cannot request it. */
export type AlertRequirementState = PermissionState | 'unavailable';

export interface AlertCheckResult {
  requirement: AlertRequirement;
  state: AlertRequirementState;
}

export interface PushToken {
  token: string;
  platform: 'ios' | 'android';
}

export interface PushInteraction {
  data: PushData;
  text?: PushText;
  /** The button that was pressed; absent for a tap on the notification itself. */
  choice?: ResponseChoice;
  /** True for a button that acts without bringing the app to the front. */
  leavesAppClosed?: boolean;
}

/** Each `on…` method returns the function that removes the listener. */
export interface PushService {
  /** Creates the channels and buttons, labelled in the current language. */
  configure(): Promise<void>;
  checkAlerts(): Promise<AlertCheckResult[]>;
  requestPermission(): Promise<void>;
  openSettings(requirement: AlertRequirement): Promise<void>;
  /** Present where the system may delay pushes to save battery. */
  openBatterySettings?(): Promise<void>;
  getToken(): Promise<PushToken>;
  onTokenChange(listener: (token: PushToken) => void): () => void;
  /** Pushes that arrive while the app is open. */
  onReceive(listener: (data: PushData) => void): () => void;
  /** Also reports the interaction that launched the app. */
  onInteraction(listener: (interaction: PushInteraction) => void): () => void;
  /** Removes the alarm's notification, which also ends its sound on Android. */
  dismissAlarm(alarmId: string): Promise<void>;
}
