import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { useTestServer } from '../support/test-server.ts';

const PAGE = '<!doctype html><title>Zastęp</title>';
const SCRIPT_PATH = '/assets/index-B1x9.js';

const parentDirectory = await mkdtemp(path.join(tmpdir(), 'zastep-portal-'));
const directory = path.join(parentDirectory, 'dist');
const server = useTestServer(() => ({ environment: { PORTAL_DIRECTORY: directory } }));

function getFile(url: string, headers = {}) {
  return server.request(null, 'GET', url, undefined, headers);
}

beforeEach(async () => {
  await mkdir(path.join(directory, 'assets'), { recursive: true });
  await writeFile(path.join(directory, 'index.html'), PAGE);
  await writeFile(path.join(directory, SCRIPT_PATH), 'run()');
  await writeFile(path.join(directory, `${SCRIPT_PATH}.br`), brotliCompressSync('run()'));
});
afterAll(() => rm(parentDirectory, { recursive: true }));

it.each(['/', '/app', '/app/unit/crew?x=1'])('serves the page at %s', async (url) => {
  const response = await getFile(url);
  expect(response.body).toBe(PAGE);
  expect(response.headers['cache-control']).toBe('no-cache');
});

it('allows only scripts of its own origin', async () => {
  const policy = (await getFile('/')).headers['content-security-policy'];
  expect(policy).toContain("default-src 'none';script-src 'self';");
  expect(policy).not.toContain('unsafe');
});

it('lets the sign-in pop-up keep its opener', async () => {
  const { headers } = await getFile('/app/auth-callback');
  expect(headers['cross-origin-opener-policy']).toBeUndefined();
});

it('serves an asset precompressed and immutable', async () => {
  const { headers } = await getFile(SCRIPT_PATH, { 'accept-encoding': 'gzip, br' });
  expect(headers).toMatchObject({
    'content-encoding': 'br',
    'cache-control': 'public, max-age=31536000, immutable',
    vary: expect.stringMatching(/accept-encoding/i),
  });
});

it.each(['/assets/missing.js', '/assets/..%2Findex.html', '/unknown'])(
  'answers 404 for %s',
  async (url) => {
    expect((await getFile(url)).statusCode).toBe(404);
  },
);

it('answers 503 without a build', async () => {
  await rm(directory, { recursive: true });
  expect((await getFile('/')).statusCode).toBe(503);
});
