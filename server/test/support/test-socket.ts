import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';
import WebSocket from 'ws';
import type { ServerMessage } from '../../src/modules/realtime/schemas.ts';
import type { DisplayMessage } from '../../src/modules/station-display/schemas.ts';

export const WAIT_OPTIONS = { timeout: 20_000, interval: 10 };

/** A client that records what it receives. It is closed when the test finishes. */
export class TestSocket<Message extends { type: string } = ServerMessage> {
  readonly messages: Message[] = [];
  readonly closeCode: Promise<number>;

  private constructor(readonly socket: WebSocket) {
    socket.on('message', (data) => this.messages.push(JSON.parse(String(data))));
    this.closeCode = new Promise((resolve) => socket.on('close', resolve));
    onTestFinished(() => socket.terminate());
  }

  static async open(serverUrl: string, alarmId?: string) {
    const url = `${serverUrl}/ws${alarmId ? `?alarm=${alarmId}` : ''}`;
    const client = new TestSocket(new WebSocket(url));
    await once(client.socket, 'open');
    return client;
  }

  static async connect(serverUrl: string, user: { token: string }, alarmId?: string) {
    const client = await TestSocket.open(serverUrl, alarmId);
    client.send({ type: 'auth', token: user.token });
    await client.waitForMessage('ready');
    return client;
  }

  static async openDisplay(serverUrl: string, key: string) {
    const client = new TestSocket<DisplayMessage>(new WebSocket(`${serverUrl}/ws/display`));
    await once(client.socket, 'open');
    client.send({ type: 'auth', token: key });
    return client;
  }

  send(message: object) {
    this.socket.send(JSON.stringify(message));
  }

  listMessages<Type extends Message['type']>(type: Type) {
    return this.messages.filter(
      (message): message is Message & { type: Type } => message.type === type,
    );
  }

  waitForMessage<Type extends Message['type']>(
    type: Type,
    isExpected: (message: Message & { type: Type }) => boolean = () => true,
  ) {
    return vi.waitUntil(() => this.listMessages(type).find(isExpected), WAIT_OPTIONS);
  }

  /** Resolves when everything that the server has sent so far has arrived. */
  async flush() {
    const pongCount = this.listMessages('pong').length;
    this.send({ type: 'ping' });
    await vi.waitUntil(() => this.listMessages('pong').length > pongCount, WAIT_OPTIONS);
  }
}
