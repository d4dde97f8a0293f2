import { RoutingError, type RoutingErrorCode } from './errors.ts';
import { RoutingEngine } from './routing-engine.ts';
import type { RouteRequest } from './valhalla-query.ts';

export interface RoutingResults {
  getRouteJson: string;
  getDurationSeconds: number;
}

export interface RoutingCall {
  id: number;
  method: keyof RoutingResults;
  request: RouteRequest;
}

export interface RoutingReply {
  id: number;
  result?: RoutingResults[keyof RoutingResults];
  errorCode?: RoutingErrorCode;
  /** Set for an unexpected error. */
  errorMessage?: string;
}

const engine = new RoutingEngine(process.argv[2] ?? '');

async function answerCall({ id, method, request }: RoutingCall): Promise<RoutingReply> {
  try {
    return { id, result: await engine[method](request) };
  } catch (error) {
    if (error instanceof RoutingError) return { id, errorCode: error.code };
    return { id, errorMessage: String(error) };
  }
}

process.on('message', async (call: RoutingCall) => process.send?.(await answerCall(call)));
process.on('disconnect', () => process.exit());
// A terminal or a service manager signals the whole group, and the server drains its requests first.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
