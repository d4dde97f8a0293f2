import { mkdir, mkdtemp, readdir, rm, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { pruneTileDirectory } from '../../src/modules/tiles/prune-tiles.ts';
import { TileCache } from '../../src/modules/tiles/tile-cache.ts';

const TILE_BYTES = 4096;
let directory: string;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'zastep-tiles-'));
});
afterEach(() => rm(directory, { recursive: true }));

async function writeTilesInOrder(tilePaths: string[]) {
  for (const [index, tilePath] of tilePaths.entries()) {
    const filePath = path.join(directory, tilePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, Buffer.alloc(TILE_BYTES));
    await utimes(filePath, index, index);
  }
}

async function listTilePaths() {
  return (await readdir(directory, { recursive: true })).filter((name) => name.endsWith('.png'));
}

test('the cache stays within its size cap', async () => {
  const cache = new TileCache({
    directory,
    maxDiskBytes: 20 * TILE_BYTES,
    onError: expect.unreachable,
  });

  for (let y = 0; y < 50; y++) {
    await cache.set(`v1/labels/15/0/${y}`, Buffer.alloc(TILE_BYTES));
    await cache.waitForPruning();
  }

  expect((await listTilePaths()).length).toBeLessThanOrEqual(20);
});

test('pruning removes the oldest tile first', async () => {
  await writeTilesInOrder(['v1/labels/15/0/1.png', 'v1/labels/15/0/0.png']);

  await pruneTileDirectory(directory, TILE_BYTES);

  expect(await listTilePaths()).toEqual(['v1/labels/15/0/0.png']);
});

test('pruning keeps a pre-rendered tile longer than a newer one', async () => {
  await writeTilesInOrder(['v1/labels/6/0/0.png', 'v1/labels/15/0/0.png']);

  await pruneTileDirectory(directory, TILE_BYTES);

  expect(await listTilePaths()).toEqual(['v1/labels/6/0/0.png']);
});

test('pruning removes the directory of an emptied version', async () => {
  await writeTilesInOrder(['v1/labels/6/0/0.png', 'v2/labels/15/0/0.png']);

  await pruneTileDirectory(directory, TILE_BYTES);

  expect(await readdir(directory)).toEqual(['v2']);
});
