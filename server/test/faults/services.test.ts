import { once } from 'node:events';
import { createServer } from 'node:http';
import { SMTPServer } from 'smtp-server';
import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from 'vitest';
import { systemClock } from '../../src/lib/time.ts';
import { createSmtpMailer } from '../../src/modules/auth/mailer.ts';
import { createGorushGateway } from '../../src/modules/push/gorush-gateway.ts';
import { createHttpOrthophotoSource } from '../../src/modules/tiles/orthophoto/orthophoto-source.ts';
import { createAlarmClient, createDispatchFixture } from '../alarms/dispatch-fixture.ts';
import { FakeRelay } from '../support/fake-relay.ts';
import { TcpProxy } from '../support/tcp-proxy.ts';
import { TEST_ENVIRONMENT } from '../support/test-environment.ts';
import { useTestServer } from '../support/test-server.ts';
import { TestSocket, WAIT_OPTIONS } from '../support/test-socket.ts';
import {
  expectAlarmsToWork,
  listDegraded,
  waitUntilDegraded,
  waitUntilHealthy,
} from './fault-fixture.ts';

const environment = { LOG_LEVEL: 'silent' };

describe('the push relay', () => {
  const relay = new FakeRelay();
  const server = useTestServer(async () => {
    const config = { PUSH_RELAY_URL: (await relay.start()).url, PUSH_IOS_BUNDLE_ID: 'test' };
    return { environment, dependencies: { pushGateway: createGorushGateway(config, systemClock) } };
  });
  afterAll(() => relay.stop());

  it.each(['error', 'hang'] as const)('in mode %s delays only the pushes', async (mode) => {
    const unit = await createDispatchFixture(server);
    const client = await TestSocket.connect(server.url, unit.member);
    relay.mode = mode;

    const alarm = createAlarmClient(server, unit.commander, (await unit.postAlarm()).json().id);
    await client.waitForMessage('alarm.created');
    await alarm.respond(unit.member, '5');
    await waitUntilDegraded(server, 'push');
    relay.mode = 'ok';

    await vi.waitUntil(
      async () => (await alarm.getDelivery(unit.secondMember)) === 'sent',
      WAIT_OPTIONS,
    );
    await waitUntilHealthy(server, 'push');
    expect(await alarm.getResponse(unit.member)).toMatchObject({ choice: '5' });
  });
});

describe('the mail server', () => {
  let isRefusing = false;
  let proxy: TcpProxy;
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onMailFrom: (_address, _session, callback) =>
      callback(isRefusing ? Object.assign(new Error('Failure'), { responseCode: 500 }) : undefined),
    onData: (stream, _session, callback) => stream.resume().on('end', callback),
  });
  const server = useTestServer(async () => {
    const listener = smtpServer.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    proxy = await new TcpProxy(new URL(`smtp://127.0.0.1:${listener.address().port}`)).start();
    const mailer = createSmtpMailer({ ...TEST_ENVIRONMENT, SMTP_URL: proxy.url }, 3000);
    return { environment, dependencies: { mailer } };
  });
  const requestCode = (email: string) => server.request(null, 'POST', '/auth/request', { email });

  // The proxy resets connections, which smtp-server reports as an event.
  beforeAll(() => void smtpServer.on('error', () => undefined));
  afterEach(() => {
    isRefusing = false;
    proxy.restore();
  });
  afterAll(() => {
    proxy.stop();
    smtpServer.close();
  });

  it.each([
    ['answers 500', () => (isRefusing = true)],
    ['hangs', () => (proxy.mode = 'hang')],
  ])('stops only new sign-ins while it %s', async (_description, startFault) => {
    startFault();
    const pendingResponse = requestCode('anna@zastep.test');

    await expectAlarmsToWork(server);

    expect((await pendingResponse).json().code).toBe('MAIL_UNAVAILABLE');
    expect(await listDegraded(server)).toContain('mail');
  });

  it('is healthy again after the next accepted mail', async () => {
    isRefusing = true;
    await requestCode('ewa@zastep.test');
    isRefusing = false;

    await requestCode('ewa@zastep.test');

    expect(await listDegraded(server)).not.toContain('mail');
  });

  it('does not use up the limit of an address with its failures', async () => {
    isRefusing = true;
    for (let count = 0; count < 5; count++) await requestCode('jan@zastep.test');
    isRefusing = false;

    expect((await requestCode('jan@zastep.test')).statusCode).toBe(204);
  });
});

describe.each([
  ['answers 500', (response) => response.writeHead(500).end()],
  ['hangs', () => undefined],
])('the orthophoto service', (description, respond) => {
  const upstream = createServer((_request, response) => respond(response));
  const server = useTestServer(async () => {
    await once(upstream.listen(0, '127.0.0.1'), 'listening');
    const urlTemplate = `http://127.0.0.1:${upstream.address().port}/{z}/{x}/{y}`;
    const orthophotoSource = createHttpOrthophotoSource(urlTemplate, 1000);
    return { environment, dependencies: { orthophotoSource } };
  });
  afterAll(() => upstream.close().closeAllConnections());

  it(`stops only its layer while it ${description}`, async () => {
    const pendingResponses = Array.from({ length: 8 }, (_, index) =>
      server.request(null, 'GET', `/tiles/orthophoto/15/${18_000 + index}/10900`),
    );

    await expectAlarmsToWork(server);

    for (const response of await Promise.all(pendingResponses))
      expect(response.statusCode).toBe(502);
    expect(await listDegraded(server)).toContain('orthophoto');
  });
});
