import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

export interface RelayNotification {
  notif_id: string;
  tokens: string[];
  platform: number;
  data: Record<string, unknown>;
}

/** Answers like gorush in its synchronous mode, on a free loopback port. */
export class FakeRelay {
  url = '';
  mode: 'ok' | 'error' | 'hang' = 'ok';
  readonly errorsByToken = new Map<string, string>();
  readonly requests: { url?: string; headers: IncomingHttpHeaders }[] = [];
  /** Every notification that arrived, whatever the answer. */
  readonly received: RelayNotification[] = [];
  /** Notifications whose request is still open in `hang` mode. */
  hangingCount = 0;
  onNotification?: (notification: RelayNotification) => void;

  private readonly server = createServer(async (request, response) => {
    const { notifications } = (await json(request)) as { notifications: RelayNotification[] };
    this.requests.push({ url: request.url, headers: request.headers });
    this.received.push(...notifications);
    for (const notification of notifications) this.onNotification?.(notification);
    if (this.mode === 'hang') {
      this.hangingCount += notifications.length;
      return response.on('close', () => (this.hangingCount -= notifications.length));
    }
    if (this.mode === 'error') return response.writeHead(500).end();
    const logs = notifications.flatMap(({ notif_id, tokens }) => {
      const error = this.errorsByToken.get(tokens[0]!);
      return error ? [{ notif_id, type: 'failed-push', token: '**********', error }] : [];
    });
    response.end(JSON.stringify({ success: 'ok', counts: notifications.length, logs }));
  });

  async start() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    return this;
  }

  listReceived(token: string) {
    return this.received.filter((notification) => notification.tokens.includes(token));
  }

  dropConnections() {
    this.server.closeAllConnections();
  }

  stop() {
    this.server.close();
    this.dropConnections();
  }
}
