/** Exports the phone app for both platforms, and checks each bundle's modules and size. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 5_500_000;
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|portal|test|e2e)\//;

/** A source map moves the debug tables out of the bytecode, and release builds write one too. */
function exportBundles(outputDirectory: string) {
  const platformArguments = PLATFORMS.map((platform) => `--platform=${platform}`);
  execFileSync(
    'npx',
    ['expo', 'export', ...platformArguments, '--source-maps', `--output-dir=${outputDirectory}`],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: {
        EXPO_PUBLIC_API_URL: 'https://zastep.invalid',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...process.env,
      },
    },
  );
}

function checkBundle(outputDirectory: string, platform: string) {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!fileName) throw new Error(`The ${platform} export has no Hermes bundle.`);
  const bundlePath = path.join(directory, fileName);

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  if (!sources.some((source) => /^\/?src\/App\.tsx$/.test(source))) {
    throw new Error(`The ${platform} source map has no paths relative to the project.`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}.`);
  }

  const byteCount = statSync(bundlePath).size;
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB, ${sources.length} modules`);
  if (byteCount > MAX_BUNDLE_BYTES) {
    throw new Error(`The ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes.`);
  }
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'zastep-export-'));
try {
  exportBundles(outputDirectory);
  for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
