import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { type Importer, runImport } from '../../src/modules/imports/run-import.ts';
import { createTestStorage } from '../support/test-storage.ts';

const fileServer = createServer((request, response) => {
  if (request.url === '/stations.csv') return response.end('name;lat;lng');
  if (request.url !== '/interrupted.csv') return response.writeHead(404).end();
  response.writeHead(200, { 'content-length': 1000 }).write('name', () => response.destroy());
});
const importNothing: Importer = async () => undefined;
let storage: Awaited<ReturnType<typeof createTestStorage>>;

function importUrl(name: string, importer = importNothing) {
  const { port } = fileServer.address() as AddressInfo;
  return runImport(importer, `http://127.0.0.1:${port}/${name}`, storage.config);
}

beforeAll(async () => {
  storage = await createTestStorage();
  await once(fileServer.listen(0, '127.0.0.1'), 'listening');
});

afterAll(async () => {
  fileServer.close();
  await storage.remove();
});

it('downloads a URL under its file name', async () => {
  let download = {};
  await importUrl('stations.csv', async ({ filePath }) => {
    download = { filePath, content: await readFile(filePath, 'utf8') };
  });
  expect(download).toEqual({
    filePath: expect.stringMatching(/stations\.csv$/),
    content: 'name;lat;lng',
  });
});

it('removes the download afterwards', async () => {
  const filePaths: string[] = [];
  await importUrl('stations.csv', async ({ filePath }) => void filePaths.push(filePath));
  expect(filePaths.map(existsSync)).toEqual([false]);
});

it('reports the status of a refused download', async () => {
  await expect(importUrl('absent.csv')).rejects.toThrow('HTTP status 404');
});

it('refuses an interrupted download', async () => {
  await expect(importUrl('interrupted.csv')).rejects.toThrow('The download of');
});

it('refuses a path that is not a file', async () => {
  await expect(runImport(importNothing, 'absent.csv', storage.config)).rejects.toThrow(
    'not a file',
  );
});

it('refuses to start while another import runs', async () => {
  const startSecondImport = async () => void (await importUrl('stations.csv'));
  await expect(importUrl('stations.csv', startSecondImport)).rejects.toThrow('Another import');
});
