import { once } from 'node:events';
import { connect } from 'node:net';
import { json, text } from 'node:stream/consumers';
import { request as createRequest } from 'node:http';
import { describe, expect, it } from 'vitest';
import { createUser } from '../../../dev/server/factories.ts';
import { rateLimitCounters } from '../../src/modules/auth/tables.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer(() => ({ environment: { TRUST_PROXY: '127.0.0.1' } }));

function createErrorBody(code: string) {
  return { code, message: expect.any(String) };
}

describe('an error that the framework raises has only a code and a message', () => {
  const jsonPost = { method: 'POST', headers: { 'content-type': 'application/json' } };

  it.each([
    ['a malformed URL', '/media/%zz', {}, 400, 'INVALID_REQUEST'],
    ['a long parameter', `/media/${'x'.repeat(200)}`, {}, 414, 'INVALID_REQUEST'],
    ['a long header', '/config', { headers: { long: 'x'.repeat(20_000) } }, 431, 'INVALID_REQUEST'],
    ['an unknown route', '/unknown', { method: 'DELETE' }, 404, 'NOT_FOUND'],
    ['malformed JSON', '/auth/request', { ...jsonPost, body: '{' }, 400, 'INVALID_REQUEST'],
    [
      'another media type',
      '/auth/request',
      { method: 'POST', body: new FormData() },
      415,
      'UNSUPPORTED_MEDIA_TYPE',
    ],
  ])('for %s', async (_description, path, options, status, code) => {
    const response = await fetch(server.url + path, options);
    expect([response.status, await response.json()]).toEqual([status, createErrorBody(code)]);
  });

  it('for a request that is not HTTP', async () => {
    const { hostname, port } = new URL(server.url);
    const response = await text(connect(Number(port), hostname).end('ALARM\r\n\r\n'));
    expect(JSON.parse(response.split('\r\n\r\n')[1])).toEqual(createErrorBody('INVALID_REQUEST'));
  });

  it('for an oversized body, before the body is sent', async () => {
    const headers = { ...jsonPost.headers, 'content-length': 65_537 };
    const request = createRequest(`${server.url}/auth/request`, { ...jsonPost, headers });
    request.flushHeaders();
    const [response] = await once(request, 'response');
    expect(await json(response)).toEqual(createErrorBody('PAYLOAD_TOO_LARGE'));
    request.destroy();
  });
});

describe('rate limits', () => {
  const requestCode = (email: string, address: string) =>
    server.request(null, 'POST', '/auth/request', { email }, { 'x-forwarded-for': address });

  async function exhaustSignInLimit(address: string) {
    await requestCode(`first-${crypto.randomUUID()}@zastep.test`, address);
    await server.database.update(rateLimitCounters).set({ requestCount: 1200 });
  }

  it('let 100 users behind one address sign in at once', async () => {
    const emails = Array.from({ length: 100 }, (_, index) => `user-${index}@zastep.test`);
    const statusCodes = await Promise.all(
      emails.map(async (email) => {
        await requestCode(email, '192.0.2.1');
        const body = server.mailer.findLastCode(email);
        const headers = { 'x-forwarded-for': '192.0.2.1' };
        return (await server.request(null, 'POST', '/auth/verify', body, headers)).statusCode;
      }),
    );
    expect(new Set(statusCodes)).toEqual(new Set([200]));
  });

  it('tell clients behind the trusted proxy apart', async () => {
    await exhaustSignInLimit('192.0.2.2');
    expect((await requestCode('anna@zastep.test', '192.0.2.2')).statusCode).toBe(429);
    expect((await requestCode('anna@zastep.test', '192.0.2.3')).statusCode).toBe(204);
  });

  it('count an IPv6 /64 as one address', async () => {
    await exhaustSignInLimit('2001:db8::1');
    expect((await requestCode('jan@zastep.test', '2001:db8::2')).statusCode).toBe(429);
  });

  it("do not count one user's requests against another at the same address", async () => {
    const [user, neighbor] = [await createUser(server.database), await createUser(server.database)];
    const sendTestPush = (caller: typeof user) =>
      server.request(caller, 'POST', '/devices/test-push');
    for (let count = 0; count < 10; count++) await sendTestPush(user);

    expect((await sendTestPush(user)).json()).toEqual(createErrorBody('RATE_LIMITED'));
    expect((await sendTestPush(neighbor)).statusCode).not.toBe(429);
  });

  it('cover a private route that declares none', async () => {
    const response = await server.request(await createUser(server.database), 'GET', '/me');
    expect(response.headers['x-ratelimit-limit']).toBe('1200');
  });
});
