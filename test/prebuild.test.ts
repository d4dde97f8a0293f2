import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const PREBUILD_TIMEOUT_MS = 240_000;
const CRITICAL_ALERTS_KEY = 'com.apple.developer.usernotifications.critical-alerts';

const directories: string[] = [];

/** Generates the native projects in a temporary copy and returns a reader of their files. */
function runPrebuild(platform: 'all' | 'ios', variables: Record<string, string>) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'zastep-prebuild-'));
  directories.push(directory);
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    fs.cpSync(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), { recursive: true });
  }
  const modulesDirectory = path.join(PROJECT_DIRECTORY, 'node_modules');
  fs.symlinkSync(modulesDirectory, path.join(directory, 'node_modules'), 'junction');

  const cliPath = path.join(modulesDirectory, 'expo/bin/cli');
  execFileSync(process.execPath, [cliPath, 'prebuild', '--no-install', '--platform', platform], {
    cwd: directory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...variables },
    stdio: 'pipe',
  });
  return (filePath: string) => fs.readFileSync(path.join(directory, filePath), 'utf8');
}

let readOutput: ReturnType<typeof runPrebuild>;

beforeAll(() => {
  readOutput = runPrebuild('all', {
    IOS_CRITICAL_ALERTS: 'true',
    EXPO_PUBLIC_API_URL: 'https://zastep.example.org',
    ANDROID_MAPS_API_KEY: 'maps-key',
  });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => directories.forEach((directory) => fs.rmSync(directory, { recursive: true })));

describe('iOS', () => {
  const ENTITLEMENTS_PATH = 'ios/Zastep/Zastep.entitlements';
  const readInfoPlist = () => readOutput('ios/Zastep/Info.plist');

  test.each([
    'aps-environment',
    'com.apple.developer.usernotifications.time-sensitive',
    CRITICAL_ALERTS_KEY,
  ])('has the entitlement %s', (key) => {
    expect(readOutput(ENTITLEMENTS_PATH)).toContain(key);
  });

  test(
    'omits the critical-alerts entitlement unless the build asks for it',
    () => {
      const readDefaultOutput = runPrebuild('ios', { IOS_CRITICAL_ALERTS: '' });
      expect(readDefaultOutput(ENTITLEMENTS_PATH)).not.toContain(CRITICAL_ALERTS_KEY);
    },
    PREBUILD_TIMEOUT_MS,
  );

  test('bundles the siren', () => {
    expect(readOutput('ios/Zastep.xcodeproj/project.pbxproj')).toContain('siren.wav in Resources');
  });

  test("claims the server's links", () => {
    expect(readOutput(ENTITLEMENTS_PATH)).toContain('applinks:zastep.example.org');
  });

  test('compiles the release bundle with a source map, as the size check assumes', () => {
    expect(readOutput('ios/Zastep.xcodeproj/project.pbxproj')).toContain('SOURCEMAP_FILE = ');
  });

  test('may receive location updates in the background', () => {
    expect(readInfoPlist()).toMatch(/UIBackgroundModes<\/key>\s*<array>[^]*?<string>location</);
  });

  test.each([
    ['en', 'only while you respond to an alarm'],
    ['pl', 'gdy jedziesz na alarm'],
  ])('explains the use of location in %s', (language, text) => {
    expect(readOutput(`ios/Zastep/Supporting/${language}.lproj/InfoPlist.strings`)).toContain(text);
  });

  test('does not ask for the microphone', () => {
    expect(readInfoPlist()).not.toContain('NSMicrophoneUsageDescription');
  });
});

describe('Android', () => {
  const readManifest = () => readOutput('android/app/src/main/AndroidManifest.xml');

  test.each([
    'ACCESS_NOTIFICATION_POLICY',
    'POST_NOTIFICATIONS',
    'ACCESS_FINE_LOCATION',
    'FOREGROUND_SERVICE_LOCATION',
  ])('requests %s', (permission) => {
    expect(readManifest()).toContain(`"android.permission.${permission}"/>`);
  });

  test('does not request location access outside the foreground service', () => {
    expect(readManifest()).not.toContain('ACCESS_BACKGROUND_LOCATION');
  });

  test('removes the microphone permission that libraries add', () => {
    expect(readManifest()).toContain('"android.permission.RECORD_AUDIO" tools:node="remove"');
  });

  test('bundles the siren', () => {
    expect(readOutput('android/app/src/main/res/raw/siren.wav')).toMatch(/^RIFF/);
  });

  test("claims the server's share links", () => {
    expect(readManifest()).toMatch(
      /android:autoVerify="true"[^]*?android:host="zastep.example.org" android:pathPrefix="\/app\/brigades\/"/,
    );
  });

  test('carries the Maps key', () => {
    expect(readManifest()).toContain('android:value="maps-key"');
  });
});

test('the siren is shorter than the 30 s that iOS allows', () => {
  const siren = fs.readFileSync(path.join(PROJECT_DIRECTORY, 'assets/sounds/siren.wav'));
  const bytesPerSecond = siren.readUInt32LE(28);

  expect(siren.length / bytesPerSecond).toBeLessThan(30);
});
