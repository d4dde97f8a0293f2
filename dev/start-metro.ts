import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { type DevSettings, PROJECT_DIRECTORY } from './settings.ts';

const { resolve: resolveModule } = createRequire(import.meta.url);

/** Serves the dev entries: one to a phone's development build, one to the browser preview. */
export function startMetro(settings: DevSettings) {
  const nodeArguments = ['--require', resolveModule('./node-20-polyfill.cjs')];
  const expoArguments = ['start', 'dev/app', '--dev-client', '--web', `--port=${settings.appPort}`];
  // Without --localhost, Metro listens on every interface.
  expoArguments.push(settings.isLanEnabled ? '--lan' : '--localhost');
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    BROWSER: 'none',
    ...(settings.isLanEnabled && {
      REACT_NATIVE_PACKAGER_HOSTNAME: new URL(settings.appUrl).hostname,
    }),
    EXPO_PUBLIC_API_URL: settings.serverUrl,
    ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: '1' }),
  };
  return spawn(
    process.execPath,
    [...nodeArguments, resolveModule('expo/bin/cli'), ...expoArguments],
    { cwd: PROJECT_DIRECTORY, env, stdio: 'inherit' },
  );
}
