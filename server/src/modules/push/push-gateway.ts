import type { PushData } from './schemas.ts';
import type { Device } from './tables.ts';

export interface PushContent {
  /** The phone replaces a displayed notification that has the same tag. */
  tag: string;
  title: string;
  message: string;
  data: PushData;
  /** The push is discarded if it has not reached the phone by then. */
  expiresAt: Date;
}

export interface PushPayload extends PushContent {
  device: Pick<Device, 'token' | 'platform' | 'allowsCriticalAlerts'>;
}

/** `sent` means that the platform accepted the push, not that the phone received it. */
export type SendOutcome = 'sent' | 'failed' | 'deadToken';

export interface PushGateway {
  register(token: string): Promise<void>;
  /** Sends to one of the user's devices. Rejects if the relay is unavailable. */
  send(userId: string, payload: PushPayload): Promise<SendOutcome>;
}
