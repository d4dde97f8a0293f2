import { act, waitFor } from '@testing-library/react-native';

import type { AlarmDetail } from '@/models/alarm';
import type { ServerMessage } from '@/services/alarmSocket';

/** Replaces the platform's WebSocket; the test plays the server. */
export class FakeWebSocket extends EventTarget {
  static instances: FakeWebSocket[] = [];

  readyState = 0;
  readonly sentMessages: { type: string }[] = [];

  constructor(readonly url: string) {
    super();
    FakeWebSocket.instances.push(this);
  }

  send(data: string) {
    this.sentMessages.push(JSON.parse(data));
  }

  close() {
    this.readyState = 3;
  }

  accept() {
    this.readyState = 1;
    this.dispatchEvent(new Event('open'));
  }

  receive(message: object) {
    this.dispatchEvent(Object.assign(new Event('message'), { data: JSON.stringify(message) }));
  }

  closeFromServer(code: number) {
    this.close();
    this.dispatchEvent(Object.assign(new Event('close'), { code }));
  }
}

export function installFakeSocket(): void {
  FakeWebSocket.instances = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
}

/** Accepts the app's connection with `alarms` active, and returns the server's side of it. */
export async function acceptSocket(alarms: AlarmDetail[]) {
  await waitFor(() => expect(FakeWebSocket.instances).not.toHaveLength(0));
  const socket = FakeWebSocket.instances.at(-1)!;
  const sendEvent = (message: ServerMessage) =>
    act(async () => {
      socket.receive(message);
      // TanStack Query notifies components from a timer.
      await new Promise((resolve) => setTimeout(resolve));
    });

  socket.accept();
  await sendEvent({ type: 'ready', alarms });
  return { socket, sendEvent };
}
