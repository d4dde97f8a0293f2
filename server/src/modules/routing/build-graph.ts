import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { OperatorError } from '../../lib/errors.ts';
import { createValhallaConfig } from './valhalla-config.ts';

const REPORTED_LINE_COUNT = 10;

/** The package's `valhalla` command can run the builder too, but does not pass signals on to it. */
async function getBuilderPath() {
  const entryPath = createRequire(import.meta.url).resolve('@valhallajs/valhallajs');
  const commandPath = path.join(path.dirname(entryPath), 'bin', 'valhalla-cli.js');
  const { stdout } = await promisify(execFile)(process.execPath, [commandPath, 'print_bin_path']);
  return path.join(stdout.trim(), 'valhalla_build_tiles');
}

/** Returns the graph's directory, which is inside `workDirectory`. */
export async function buildGraph(roadFilePath: string, workDirectory: string, signal: AbortSignal) {
  const graphDirectory = path.join(workDirectory, 'graph');
  await mkdir(graphDirectory, { recursive: true });
  const configPath = `${graphDirectory}.json`;
  const config = { ...createValhallaConfig(graphDirectory), logging: { type: 'std_err' } };
  await writeFile(configPath, JSON.stringify(config));

  const child = spawn(await getBuilderPath(), ['--config', configPath, roadFilePath], {
    stdio: ['ignore', 'ignore', 'pipe'],
    signal,
  });
  let lastLines: string[] = [];
  createInterface(child.stderr).on('line', (line) => {
    lastLines = [...lastLines, line].slice(-REPORTED_LINE_COUNT);
  });
  const [exitCode, exitSignal] = await once(child, 'close');
  if (exitCode !== 0) {
    const reason = exitSignal ?? `exit code ${exitCode}`;
    throw new OperatorError(`The graph build failed with ${reason}:\n${lastLines.join('\n')}`);
  }
  // On an empty graph, every position would be reported as outside the routing area.
  const filePaths = await readdir(graphDirectory, { recursive: true });
  if (!filePaths.some((filePath) => filePath.endsWith('.gph'))) {
    throw new OperatorError(`The graph build wrote no tiles:\n${lastLines.join('\n')}`);
  }
  return graphDirectory;
}
