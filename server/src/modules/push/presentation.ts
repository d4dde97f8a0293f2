import type { PushData } from './schemas.ts';

export const SIREN_SOUND = 'siren.wav';

interface Presentation {
  isSiren: boolean;
  /** The Android channel. Its sound cannot be changed after creation, hence the version. */
  channelId: 'alarm-v1' | 'general';
  /** Selects the answer buttons. */
  categoryId?: 'alarm';
}

export const PRESENTATIONS: Record<PushData['kind'], Presentation> = {
  alarm: { isSiren: true, channelId: 'alarm-v1', categoryId: 'alarm' },
  alertTest: { isSiren: true, channelId: 'alarm-v1' },
  alarmClosed: { isSiren: false, channelId: 'general' },
  notification: { isSiren: false, channelId: 'general' },
};
