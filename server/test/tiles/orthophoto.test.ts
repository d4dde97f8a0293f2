import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import sharp from 'sharp';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { createHttpOrthophotoSource } from '../../src/modules/tiles/orthophoto/orthophoto-source.ts';
import { useTestServer } from '../support/test-server.ts';
import { isTransparent } from './tile-images.ts';

type Responder = (response: ServerResponse) => unknown;

const JPEG = await sharp({ create: { width: 256, height: 256, channels: 3, background: 'green' } })
  .jpeg()
  .toBuffer();
const sendImage: Responder = (response) => response.end(JPEG);
const sendServerError: Responder = (response) => response.writeHead(500).end('Internal error');

let respond = sendImage;
let upstreamUrls: (string | undefined)[] = [];
let column = 18_000;

const upstream = createServer((request, response) => {
  upstreamUrls.push(request.url);
  respond(response);
});
const server = useTestServer(async () => {
  await once(upstream.listen(0, '127.0.0.1'), 'listening');
  const { port } = upstream.address() as AddressInfo;
  const urlTemplate = `http://127.0.0.1:${port}/wmts?zoom={z}&row={y}&column={x}`;
  return { dependencies: { orthophotoSource: createHttpOrthophotoSource(urlTemplate, 1000) } };
});
afterAll(() => upstream.close().closeAllConnections());

const requestTile = () => server.request(null, 'GET', `/tiles/orthophoto/15/${column}/10900`);
const getStatus = async () =>
  (await server.request(null, 'GET', '/tiles/orthophoto/status')).json();

async function startOutage() {
  respond = sendServerError;
  await requestTile();
  await requestTile();
}

/** Each test starts with an available service and with a tile that is not cached. */
beforeEach(async () => {
  respond = sendImage;
  column += 1;
  // The clock is reset after each test, so only a growing offset passes the last retry time.
  server.clock.advanceMinutes(column);
  await requestTile();
  column += 1;
  upstreamUrls = [];
});

test("a tile is the service's image", async () => {
  const response = await requestTile();

  expect(upstreamUrls).toEqual([`/wmts?zoom=15&row=10900&column=${column}`]);
  expect(response.headers['content-type']).toBe('image/jpeg');
  expect(response.rawPayload).toEqual(JPEG);
});

test('concurrent and repeated requests reach the service once', async () => {
  await Promise.all([requestTile(), requestTile()]);
  await requestTile();

  expect(upstreamUrls).toHaveLength(1);
});

test('a tile outside Poland is transparent and does not reach the service', async () => {
  const response = await server.request(null, 'GET', '/tiles/orthophoto/15/100/100');

  expect(await isTransparent(response.rawPayload)).toBe(true);
  expect(upstreamUrls).toEqual([]);
});

test('a tile that the service lacks is transparent', async () => {
  respond = (response) => response.writeHead(404).end();

  expect(await isTransparent((await requestTile()).rawPayload)).toBe(true);
});

test('an intermittent failure is retried', async () => {
  respond = (response) => (upstreamUrls.length === 1 ? sendServerError : sendImage)(response);

  expect((await requestTile()).rawPayload).toEqual(JPEG);
});

test.each<[string, Responder]>([
  ['status 500', sendServerError],
  [
    'an error page with status 200',
    (response) => response.setHeader('content-type', 'image/jpeg').end('<html>'),
  ],
  ['a truncated image', (response) => response.end(JPEG.subarray(0, 400))],
  ['a timeout', () => undefined],
])('%s gives an empty failure that is not cached', async (_description, responder) => {
  respond = responder;
  const failedResponse = await requestTile();
  respond = sendImage;

  const response = await requestTile();

  expect(failedResponse).toMatchObject({
    statusCode: 502,
    body: '',
    headers: { 'cache-control': 'no-store' },
  });
  expect(response.rawPayload).toEqual(JPEG);
});

test('the status reports an outage', async () => {
  await startOutage();

  expect(await getStatus()).toEqual({ isAvailable: false });
});

test('the health check reports an outage', async () => {
  await startOutage();

  expect((await server.request(null, 'GET', '/health')).json().degraded).toContain('orthophoto');
});

test('during an outage tiles fail without reaching the service', async () => {
  await startOutage();
  upstreamUrls = [];

  expect((await requestTile()).statusCode).toBe(502);
  expect(upstreamUrls).toEqual([]);
});

test('the status recovers without any tile request', async () => {
  await startOutage();

  respond = sendImage;
  server.clock.advanceMinutes(1);

  await vi.waitFor(async () => expect(await getStatus()).toEqual({ isAvailable: true }), 10_000);
});
