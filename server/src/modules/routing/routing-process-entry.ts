// The entry point of the routing process. Its argument is the graph's directory.
import { RoutingError } from './errors.ts';
import type { RoutingCall, RoutingReply } from './messages.ts';
import { RoutingEngine } from './routing-engine.ts';

const engine = new RoutingEngine(process.argv[2] ?? '');

async function handleCall({ id, method, request }: RoutingCall): Promise<RoutingReply> {
  try {
    return { id, result: await engine[method](request) };
  } catch (error) {
    if (error instanceof RoutingError) return { id, errorCode: error.code };
    return { id, errorMessage: String(error) };
  }
}

process.on('message', async (call: RoutingCall) => process.send?.(await handleCall(call)));
process.on('disconnect', () => process.exit());
// A terminal or a service manager signals the whole group, and the server drains its requests first.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);
