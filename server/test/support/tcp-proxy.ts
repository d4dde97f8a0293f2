import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

/** Stands between the server and a dependency, so that a test can break only its own link. */
export class TcpProxy {
  /** `targetUrl` with the proxy's address. */
  url = '';
  /** `refuse` closes each new connection. `hang` keeps connections open and discards their data. */
  mode: 'forward' | 'refuse' | 'hang' = 'forward';
  /** A connection is closed instead of forwarding a chunk that contains this text. */
  dropTrigger?: string;
  /** Connections that `dropTrigger` has closed since the last `restore`. */
  dropCount = 0;
  private readonly sockets = new Set<Socket>();
  private readonly silencedSockets = new WeakSet<Socket>();
  private readonly server = createServer({ noDelay: true }, (client) => this.accept(client));

  constructor(private readonly targetUrl: URL) {}

  async start() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    const url = new URL(this.targetUrl);
    url.host = `127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    this.url = url.href;
    return this;
  }

  dropConnections() {
    for (const socket of this.sockets) socket.destroy();
  }

  /** Discards the data of the open connections, as a firewall that lost their state does. */
  silenceConnections() {
    for (const socket of this.sockets) this.silencedSockets.add(socket);
  }

  restore() {
    if (this.mode === 'hang') this.dropConnections();
    this.mode = 'forward';
    this.dropTrigger = undefined;
    this.dropCount = 0;
  }

  stop() {
    this.server.close();
    this.dropConnections();
  }

  private accept(client: Socket) {
    if (this.mode === 'refuse') return client.destroy();
    const { hostname, port } = this.targetUrl;
    const upstream = connect({ host: hostname, port: Number(port), noDelay: true });
    this.forward(client, upstream);
    this.forward(upstream, client);
  }

  private forward(source: Socket, destination: Socket) {
    this.sockets.add(source);
    source.on('data', (chunk) => {
      if (this.dropTrigger && chunk.includes(this.dropTrigger)) {
        this.dropCount++;
        source.destroy();
      } else if (this.mode !== 'hang' && !this.silencedSockets.has(source)) {
        destination.write(chunk);
      }
    });
    source.on('error', () => source.destroy());
    source.on('close', () => {
      this.sockets.delete(source);
      destination.destroy();
    });
  }
}

export function startDatabaseProxy(databaseUrl: string) {
  const targetUrl = new URL(databaseUrl);
  targetUrl.port ||= '5432';
  return new TcpProxy(targetUrl).start();
}
