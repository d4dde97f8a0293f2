import { fork, type ForkOptions } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';

/** `.ts` when the server runs from source, and `.js` when it runs from its build. */
const MODULE_EXTENSION = path.extname(import.meta.url);

/** Starts one of the server's modules as a child process. `moduleUrl` has no file extension. */
export function forkModule(moduleUrl: URL, args: string[], options: ForkOptions) {
  const isSource = MODULE_EXTENSION === '.ts';
  return fork(new URL(`${moduleUrl.href}${MODULE_EXTENSION}`), args, {
    execArgv: isSource ? ['--import', createRequire(import.meta.url).resolve('tsx')] : [],
    ...options,
  });
}
