import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Executor } from '../../database/client.ts';
import { getDataVersion, setDataVersion } from '../geodata/data-versions.ts';

const getParentDirectory = (dataDirectory: string) => path.join(dataDirectory, 'routing');

export function getGraphDirectory(dataDirectory: string, version: string) {
  return path.join(getParentDirectory(dataDirectory), version);
}

/**
 * Makes the graph in `builtDirectory` the current one when the transaction commits. The graph
 * that it replaces stays on disk until the next import, because instances are still reading it.
 */
export async function installGraph(
  transaction: Executor,
  dataDirectory: string,
  builtDirectory: string,
) {
  const parentDirectory = getParentDirectory(dataDirectory);
  await mkdir(parentDirectory, { recursive: true });
  const currentVersion = await getDataVersion(transaction, 'routingGraph');
  for (const version of await readdir(parentDirectory)) {
    if (version === currentVersion) continue;
    await rm(getGraphDirectory(dataDirectory, version), { recursive: true });
  }
  const version = randomUUID();
  await rename(builtDirectory, getGraphDirectory(dataDirectory, version));
  await setDataVersion(transaction, 'routingGraph', version);
}
