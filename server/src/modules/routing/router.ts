import { existsSync } from 'node:fs';
import fastifyPlugin from 'fastify-plugin';
import type { Executor } from '../../database/client.ts';
import { listenerReconnectedEvent } from '../../plugins/events.ts';
import { getDataVersion, mapDataImportedEvent } from '../geodata/data-versions.ts';
import { RoutingError } from './errors.ts';
import { getGraphDirectory } from './graph-directory.ts';
import { RoutingProcess } from './routing-process.ts';
import type { Route } from './schemas.ts';
import type { RouteRequest } from './valhalla-query.ts';

/** Routes on the graph of the latest import. Requests reject with a RoutingError. */
class Router {
  private routingProcess?: RoutingProcess;
  private isClosed = false;

  constructor(
    private readonly database: Executor,
    private readonly dataDirectory: string,
  ) {}

  async getRoute(request: RouteRequest): Promise<Route> {
    return JSON.parse(await this.getRouteJson(request));
  }

  /** Returns a serialised `Route`, which the handler sends without parsing and validating its points. */
  async getRouteJson(request: RouteRequest) {
    return (await this.requireProcess()).call('getRouteJson', request);
  }

  async getDurationSeconds(request: RouteRequest) {
    return (await this.requireProcess()).call('getDurationSeconds', request);
  }

  /** Starts a process on the current graph unless one runs. Returns undefined without a graph. */
  async loadGraph() {
    const version = await getDataVersion(this.database, 'routingGraph');
    const graphDirectory = version && getGraphDirectory(this.dataDirectory, version);
    if (this.isClosed || !graphDirectory || !existsSync(graphDirectory)) return undefined;
    if (!this.routingProcess?.isRunning || this.routingProcess.graphDirectory !== graphDirectory) {
      this.routingProcess?.stopWhenIdle();
      this.routingProcess = new RoutingProcess(graphDirectory);
    }
    return this.routingProcess;
  }

  close() {
    this.isClosed = true;
    this.routingProcess?.stop();
  }

  private async requireProcess() {
    const routingProcess = this.routingProcess?.isRunning
      ? this.routingProcess
      : await this.loadGraph();
    if (!routingProcess) throw new RoutingError('ROUTING_UNAVAILABLE');
    return routingProcess;
  }
}

declare module 'fastify' {
  interface FastifyInstance {
    router: Router;
  }
}

export const routerPlugin = fastifyPlugin(async (app) => {
  const router = new Router(app.database, app.config.DATA_DIRECTORY);
  app.decorate('router', router);
  app.healthChecks.set('routing', async () => Boolean(await router.loadGraph()));
  app.events.subscribe(mapDataImportedEvent, () => router.loadGraph());
  app.events.subscribe(listenerReconnectedEvent, () => router.loadGraph());
  app.addHook('onListen', async () => {
    await router.loadGraph();
  });
  app.addHook('onClose', async () => router.close());
});
