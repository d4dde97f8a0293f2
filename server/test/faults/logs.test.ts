import { sql } from 'drizzle-orm';
import { expect, it, vi } from 'vitest';
import { createLogger } from '../../src/lib/logger.ts';
import { generateToken } from '../../src/lib/tokens.ts';
import { createDispatchFixture } from '../alarms/dispatch-fixture.ts';
import { useTestServer } from '../support/test-server.ts';
import { TestSocket } from '../support/test-socket.ts';

const EMAIL = 'anna.wojcik@zastep.test';
const INCIDENT = { type: 'Pożar', address: 'Tajna 7', lat: 51.128792, lng: 18.918929 };
const POSITION = { lat: 51.133464, lng: 18.921707 };
const POINT = `${POSITION.lat},${POSITION.lng}`;
const TILE = '15/18106/10950';

const logLines: string[] = [];
const server = useTestServer(() => ({
  environment: { LOG_LEVEL: 'debug' },
  dependencies: {
    logDestination: { write: (line: string) => logLines.push(line) },
    orthophotoSource: { fetchTile: () => Promise.reject(new Error('The service is down.')) },
  },
}));

/** PostgreSQL quotes a refused row, and Drizzle the query's parameters. */
async function refuseWrites(tableName: string) {
  await server.database.execute(sql.raw(`alter table ${tableName} add check (false) not valid`));
}

async function signInWithFailures() {
  const requestCode = () => server.request(null, 'POST', '/auth/request', { email: EMAIL });
  const verifyCode = (code: string) =>
    server.request(null, 'POST', '/auth/verify', { email: EMAIL, code });
  vi.spyOn(server.mailer, 'send').mockRejectedValueOnce(new Error(`550 <${EMAIL}> is unknown`));
  await requestCode();
  await requestCode();
  const { code } = server.mailer.findLastCode(EMAIL)!;
  await verifyCode(`${code}0`);
  const { token } = (await verifyCode(code)).json();
  await refuseWrites('sign_in_codes');
  await requestCode();
  await verifyCode(code);
  return { code, token };
}

async function browseMapWithFailures(user: { token: string }) {
  for (const url of [
    `/search?q=${POINT}`,
    `/brigades?bbox=${POINT},${POINT}`,
    `/route?from=${POINT}&to=${POINT}`,
    `/tiles/orthophoto/${TILE}`,
    `/tiles/unknown/${TILE}`,
    `/unknown/${POINT}?token=${user.token}`,
    `/media/%zz${POINT}`,
    `/media/${user.token.repeat(3)}`,
  ]) {
    await server.request(user, 'GET', url);
  }
}

async function runAlarmWithFailures() {
  const unit = await createDispatchFixture(server);
  const { member, commander } = unit;
  const brigadeUrl = `/brigades/${unit.brigade.id}`;
  const feedUrl = (await server.request(member, 'PUT', `${brigadeUrl}/calendar-feed`)).json().url;
  await server.request(null, 'GET', new URL(feedUrl).pathname);
  const keyResponse = await server.request(commander, 'POST', `${brigadeUrl}/intake-keys`, {
    name: 'Terminal',
  });
  const { key } = keyResponse.json();

  vi.spyOn(server.pushGateway, 'send').mockRejectedValueOnce(new Error('The relay is down.'));
  const alarm = await unit.startAlarm(INCIDENT);
  const client = await TestSocket.connect(server.url, member, alarm.id);
  await alarm.respond(member, '5');
  await alarm.sendPosition(member, POSITION);

  for (const tableName of ['responses', 'alarms', 'devices']) await refuseWrites(tableName);
  await alarm.sendPosition(member, POSITION);
  await unit.postAlarm(INCIDENT);
  await server.request({ token: key }, 'POST', '/intake/alarms', INCIDENT);
  await server.request(member, 'PUT', '/devices', {
    token: unit.memberDeviceToken,
    platform: 'ios',
  });
  client.send({ type: 'position', ...POSITION });
  await client.closeCode;
  return [member.token, commander.token, unit.memberDeviceToken, key, feedUrl.split('/').at(-2)];
}

it('failing requests leave no token, code, address or coordinate in the log', async () => {
  const { code, token } = await signInWithFailures();
  await browseMapWithFailures({ token });
  const tokens = await runAlarmWithFailures();

  // The omitted fields are numbers that can equal a code or a coordinate by chance.
  const omittedFields = { time: undefined, pid: undefined, responseTime: undefined };
  const log = JSON.stringify(logLines.map((line) => ({ ...JSON.parse(line), ...omittedFields })));
  for (const message of ['sign-in code failed', 'Request failed', 'socket message failed']) {
    expect(log).toContain(message);
  }
  for (const secret of [token, ...tokens, code, EMAIL, INCIDENT.address, TILE]) {
    expect(log).not.toContain(secret);
  }
  expect(log).not.toMatch(/(51|18)\.\d{3}/);
});

it.each([
  ['query parameters', 'Failed query: select $1\nparams: Tajna 7', 'Failed query: select $1'],
  ['a path', 'Already sent in "/search?q=Tajna" (GET)', 'Already sent in [path] (GET)'],
  ['a token', `Unknown token ${generateToken()}`, 'Unknown token [token]'],
  ['a coordinate', 'No road near 51.128792.', 'No road near [number].'],
  ['nothing of an IP address', 'Listening at 192.168.100.200', 'Listening at 192.168.100.200'],
])("a library's own message loses %s", (_description, message, expectedMessage) => {
  const write = vi.fn();
  createLogger('info', { write }).error(new Error(message));
  expect(JSON.parse(write.mock.lastCall![0]).msg).toBe(expectedMessage);
});
