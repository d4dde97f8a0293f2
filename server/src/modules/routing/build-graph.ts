import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { OperatorError } from '../../lib/errors.ts';
import type { Progress } from '../imports/progress.ts';
import { createValhallaConfig } from './valhalla-config.ts';

/** Parts of the log lines that start the long stages of the build, in order. */
const STAGE_MESSAGES = [
  'Parsing ways',
  'Parsing nodes',
  'Creating graph edges',
  'Building',
  'Enhancing',
  'Creating shortcuts',
  'Validating',
];
const REPORTED_LINE_COUNT = 10;

/** The package's documented `valhalla` command. */
function getValhallaCommandPath() {
  const entryPath = createRequire(import.meta.url).resolve('@valhallajs/valhallajs');
  return path.join(path.dirname(entryPath), 'bin', 'valhalla-cli.js');
}

export async function buildGraph(roadFilePath: string, graphDirectory: string, progress: Progress) {
  progress.startStage('Building indexes and the graph', STAGE_MESSAGES.length + 1);
  await mkdir(graphDirectory, { recursive: true });
  const configPath = `${graphDirectory}.json`;
  const config = { ...createValhallaConfig(graphDirectory), logging: { type: 'std_err' } };
  await writeFile(configPath, JSON.stringify(config));

  const child = spawn(
    process.execPath,
    [getValhallaCommandPath(), 'build_tiles', '--config', configPath, roadFilePath],
    { stdio: ['ignore', 'ignore', 'pipe'] },
  );
  const pendingStages = new Set(STAGE_MESSAGES);
  let lastLines: string[] = [];
  createInterface(child.stderr).on('line', (line) => {
    lastLines = [...lastLines, line].slice(-REPORTED_LINE_COUNT);
    const stage = STAGE_MESSAGES.find((message) => line.includes(message));
    if (stage && pendingStages.delete(stage)) progress.advance(1);
  });
  const [exitCode] = await once(child, 'close');
  if (exitCode !== 0) {
    throw new OperatorError(`The graph build failed:\n${lastLines.join('\n')}`);
  }
}
