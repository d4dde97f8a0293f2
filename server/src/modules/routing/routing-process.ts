import type { ChildProcess } from 'node:child_process';
import { forkModule } from '../../lib/fork-module.ts';
import { RoutingError } from './errors.ts';
import type { RoutingCall, RoutingReply, RoutingResults } from './messages.ts';
import type { RouteRequest } from './valhalla-query.ts';

const CALL_TIMEOUT_MS = 30_000;
/** Each thread keeps a tile cache of its own. */
const THREAD_COUNT = 2;

function forkRoutingProcess(graphDirectory: string) {
  return forkModule(new URL('routing-process-entry', import.meta.url), [graphDirectory], {
    // JSON, the default, would escape and parse a route's text once more.
    serialization: 'advanced',
    env: { ...process.env, UV_THREADPOOL_SIZE: String(THREAD_COUNT) },
  });
}

/**
 * Valhalla works on libuv's thread pool. In a process of its own it does not wait there behind
 * image and file work, and a crash of the native code does not end the server.
 */
export class RoutingProcess {
  isRunning = true;
  private readonly child: ChildProcess;
  private readonly pendingCalls = new Map<number, (reply: RoutingReply) => void>();
  private lastCallId = 0;
  private isDraining = false;

  constructor(readonly graphDirectory: string) {
    this.child = forkRoutingProcess(graphDirectory);
    this.child.on('message', (reply: RoutingReply) => this.pendingCalls.get(reply.id)?.(reply));
    this.child.on('error', () => this.stop());
    this.child.on('exit', () => this.stop());
  }

  async call<Method extends keyof RoutingResults>(method: Method, request: RouteRequest) {
    const call: RoutingCall = { id: ++this.lastCallId, method, request };
    const timeout = setTimeout(() => this.stop(), CALL_TIMEOUT_MS);
    const reply = await new Promise<RoutingReply>((resolve) => {
      this.pendingCalls.set(call.id, resolve);
      this.child.send(call);
    });
    clearTimeout(timeout);
    this.pendingCalls.delete(call.id);
    if (this.isDraining) this.stopWhenIdle();

    if (reply.errorCode) throw new RoutingError(reply.errorCode);
    if (reply.errorMessage) throw new Error(`Routing failed: ${reply.errorMessage}`);
    return reply.result as RoutingResults[Method];
  }

  stopWhenIdle() {
    this.isDraining = true;
    if (this.pendingCalls.size === 0) this.stop();
  }

  stop() {
    this.isRunning = false;
    this.child.kill('SIGKILL');
    for (const [id, resolve] of this.pendingCalls) {
      resolve({ id, errorCode: 'ROUTING_UNAVAILABLE' });
    }
  }
}
