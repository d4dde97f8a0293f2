import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { type DevSettings, PROJECT_DIRECTORY } from './settings.ts';

const { resolve: resolveModule } = createRequire(import.meta.url);

/** Rebuilds the portal on each change. The dev server serves it as the production server does. */
export function startPortalBuild(settings: DevSettings) {
  const vitePath = path.join(path.dirname(resolveModule('vite/package.json')), 'bin/vite.js');
  const buildArguments = ['build', 'portal', '--watch', '--mode=development', '--logLevel=error'];
  const outputArguments = [`--outDir=${settings.portalDirectory}`, '--emptyOutDir', '--sourcemap'];
  return spawn(process.execPath, [vitePath, ...buildArguments, ...outputArguments], {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}
