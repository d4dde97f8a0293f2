import type { PushGateway } from '../../server/src/modules/push/push-gateway.ts';

export class FakePushGateway implements PushGateway {
  readonly sends: { userId: string; payload: object }[] = [];

  async send(userId: string, payload: object) {
    this.sends.push({ userId, payload });
  }
}
