import { PRESENTATIONS } from '../../server/src/modules/push/presentation.ts';
import type {
  PushGateway,
  PushPayload,
  SendOutcome,
} from '../../server/src/modules/push/push-gateway.ts';

export interface RecordedSend {
  id: number;
  userId: string;
  payload: PushPayload;
  sentAt: Date;
}

/** Records pushes. It reports tokens that start with `dead` or `failing` as such. */
export class FakePushGateway implements PushGateway {
  readonly registeredTokens = new Set<string>();
  readonly sends: RecordedSend[] = [];

  async register(token: string) {
    this.registeredTokens.add(token);
  }

  async send(userId: string, payload: PushPayload): Promise<SendOutcome> {
    if (payload.device.token.startsWith('dead')) return 'deadToken';
    if (payload.device.token.startsWith('failing')) return 'failed';
    this.record(userId, payload);
    return 'sent';
  }

  /** Records an earlier send again, so that the app that polls for pushes receives it. */
  replay({ userId, payload }: RecordedSend) {
    return this.record(userId, payload);
  }

  /** Returns the user's pushes as a phone would present them, oldest first. */
  listPushes(userId: string) {
    return this.sends.filter((send) => send.userId === userId).map(presentSend);
  }

  private record(userId: string, payload: PushPayload) {
    const send = { id: this.sends.length + 1, userId, payload, sentAt: new Date() };
    this.sends.push(send);
    return send;
  }
}

export function presentSend({ payload, ...send }: RecordedSend) {
  const { title, message, data, tag, device } = payload;
  return { ...send, title, message, data, tag, token: device.token, ...PRESENTATIONS[data.kind] };
}
