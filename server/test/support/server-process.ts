import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { TEST_ENVIRONMENT } from './test-environment.ts';

const ENTRY_ARGUMENTS = {
  source: ['--import', 'tsx', 'src/main.ts'],
  build: ['dist/main.js'],
};

/** Starts the production entry point as a process of its own, on a free loopback port. */
export async function startServerProcess(
  entry: keyof typeof ENTRY_ARGUMENTS,
  environment: Record<string, string>,
) {
  const child = spawn(process.execPath, ENTRY_ARGUMENTS[entry], {
    cwd: fileURLToPath(new URL('../..', import.meta.url)),
    env: { ...process.env, ...TEST_ENVIRONMENT, LOG_LEVEL: 'info', ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const logLines: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      logLines.push(line);
      const match = line.match(/Server listening at (http:[^"]+)/);
      if (match) resolve(match[1]);
    });
    exited.then(() => reject(new Error(`The server exited: ${logLines.join('\n')}`)));
  });
  return {
    url,
    pid: child.pid!,
    logLines,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await exited;
      return exitCode;
    },
  };
}
