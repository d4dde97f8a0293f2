import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createUser } from '../../../dev/server/factories.ts';
import { deleteExpiredSignInDataJob } from '../../src/modules/auth/cleanup.ts';
import { sessions, signInCodes } from '../../src/modules/auth/tables.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();
let email: string;

beforeEach(() => {
  email = `${randomUUID()}@zastep.test`;
});

const postRequest = (address = email) =>
  server.request(null, 'POST', '/auth/request', { email: address });
const verifyCode = (code: string, address = email) =>
  server.request(null, 'POST', '/auth/verify', { email: address, code });
const getWrongCode = (code: string) => (code === '000000' ? '000001' : '000000');

async function requestCode() {
  await postRequest();
  return server.mailer.findLastCode(email)!.code;
}

function sendWrongCodes(code: string, attemptCount: number) {
  return Promise.all(Array.from({ length: attemptCount }, () => verifyCode(getWrongCode(code))));
}

describe('sign-in code', () => {
  it('returns a token for the account of the address', async () => {
    const session = (await verifyCode(await requestCode())).json();
    expect((await server.request(session, 'GET', '/me')).json().email).toBe(email);
  });

  it('ignores letter case and spaces in the address', async () => {
    const response = await verifyCode(await requestCode(), ` ${email.toUpperCase()} `);
    expect(response.statusCode).toBe(200);
  });

  it('accepts a code typed in two groups', async () => {
    const code = await requestCode();
    expect((await verifyCode(`${code.slice(0, 3)} ${code.slice(3)}`)).statusCode).toBe(200);
  });

  it('is accepted once, also in parallel', async () => {
    const code = await requestCode();
    const responses = await Promise.all([verifyCode(code), verifyCode(code)]);
    expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 400]);
  });

  it('expires after 10 minutes', async () => {
    const code = await requestCode();
    server.clock.advanceMinutes(10);
    expect((await verifyCode(code)).json().code).toBe('INVALID_CODE');
  });

  it('is stored only as a hash', async () => {
    const code = await requestCode();
    const rows = await server.database.select().from(signInCodes);
    expect(rows.flatMap(Object.values)).not.toContain(code);
  });

  it('is deleted a day after it expires', async () => {
    await requestCode();
    server.clock.advanceMinutes(25 * 60);
    await server.runJob(deleteExpiredSignInDataJob, {});
    expect(await server.database.select().from(signInCodes)).toEqual([]);
  });
});

describe('lockout', () => {
  it('accepts the right code after four wrong ones', async () => {
    const code = await requestCode();
    await sendWrongCodes(code, 4);
    expect((await verifyCode(code)).statusCode).toBe(200);
  });

  it('refuses the right code after five wrong ones', async () => {
    const code = await requestCode();
    await sendWrongCodes(code, 5);
    expect((await verifyCode(code)).json().code).toBe('ADDRESS_LOCKED');
  });

  it('counts parallel attempts one by one', async () => {
    const responses = await sendWrongCodes(await requestCode(), 20);
    expect(responses.filter((response) => response.statusCode === 400)).toHaveLength(4);
  });

  it('keeps the count when a new code is requested', async () => {
    await sendWrongCodes(await requestCode(), 4);
    const [response] = await sendWrongCodes(await requestCode(), 1);
    expect(response.json().code).toBe('ADDRESS_LOCKED');
  });

  it('still holds after 14 minutes', async () => {
    await sendWrongCodes(await requestCode(), 5);
    server.clock.advanceMinutes(14);
    expect((await postRequest()).json().code).toBe('ADDRESS_LOCKED');
  });

  it('ends after 15 minutes', async () => {
    await sendWrongCodes(await requestCode(), 5);
    server.clock.advanceMinutes(15);
    expect((await verifyCode(await requestCode())).statusCode).toBe(200);
  });
});

describe('code request', () => {
  it('gets the same response with and without an account', async () => {
    const user = await createUser(server.database);
    const [known, unknown] = [await postRequest(user.email!), await postRequest()];
    expect([known.statusCode, known.body]).toEqual([unknown.statusCode, unknown.body]);
  });

  it('is limited to five per address', async () => {
    await Promise.all(Array.from({ length: 5 }, () => postRequest()));
    expect((await postRequest()).json().code).toBe('RATE_LIMITED');
  });
});

describe('session', () => {
  it('stores no token', async () => {
    const { token } = await createUser(server.database);
    expect(JSON.stringify(await server.database.select().from(sessions))).not.toContain(token);
  });

  it('ends with sign-out', async () => {
    const user = await createUser(server.database);
    await server.request(user, 'POST', '/auth/sign-out');
    expect((await server.request(user, 'GET', '/me')).statusCode).toBe(401);
  });
});
