import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { constants, getPriority, setPriority } from 'node:os';
import { forkModule } from '../../../lib/fork-module.ts';
import type { RenderedImages, RenderRequest, RenderResponse } from './messages.ts';

const RENDER_TIMEOUT_MS = 60_000;

/** libpq reads these variables, which keeps the password out of Mapnik's error messages. */
function getDatabaseEnvironment(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const variables = {
    PGHOST: url.searchParams.get('host') ?? decodeURIComponent(url.hostname).replace(/[[\]]/g, ''),
    PGPORT: url.port,
    PGAPPNAME: 'zastep-tiles',
    PGUSER: decodeURIComponent(url.username),
    PGPASSWORD: decodeURIComponent(url.password),
    PGDATABASE: decodeURIComponent(url.pathname.slice(1)),
    PGSSLMODE: url.searchParams.get('sslmode') ?? '',
    PGSSLROOTCERT: url.searchParams.get('sslrootcert') ?? '',
    PGOPTIONS: `-c jit=off -c max_parallel_workers_per_gather=0 -c statement_timeout=${RENDER_TIMEOUT_MS}`,
  };
  return Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
}

/**
 * Mapnik in a child process of low priority, so that rendering neither delays alarms nor takes the
 * server down with it. The process starts on first use, and again after it has exited.
 */
export class RenderProcess {
  private child?: ChildProcess;

  constructor(private readonly databaseUrl: string) {}

  get pid() {
    return this.child?.pid;
  }

  /** Only one render may be in progress. */
  async render(request: RenderRequest): Promise<RenderedImages> {
    const child = (this.child ??= this.startChild());
    const exitController = new AbortController();
    const abortOnExit = () => exitController.abort(new Error('The render process exited.'));
    const timer = setTimeout(() => child.kill('SIGKILL'), RENDER_TIMEOUT_MS);
    child.once('exit', abortOnExit);
    try {
      child.send(request);
      const messages = await once(child, 'message', { signal: exitController.signal });
      const response: RenderResponse = messages[0];
      if ('errorMessage' in response) throw new Error(response.errorMessage);
      return response.images;
    } finally {
      clearTimeout(timer);
      child.off('exit', abortOnExit);
    }
  }

  async stop() {
    const { child } = this;
    if (!child) return;
    child.kill('SIGKILL');
    await once(child, 'exit');
  }

  private startChild() {
    const child = forkModule(new URL('render-main', import.meta.url), [], {
      env: { ...process.env, ...getDatabaseEnvironment(this.databaseUrl) },
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    const discardChild = () => {
      child.kill('SIGKILL');
      if (this.child === child) this.child = undefined;
    };
    child.on('exit', discardChild).on('error', discardChild);
    // An import already runs at the lowest priority, and only root may raise that of its child.
    const niceValue = Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL);
    if (child.pid) setPriority(child.pid, niceValue);
    return child;
  }
}
