import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, it } from 'vitest';
import { createSmtpMailer } from '../../src/modules/auth/mailer.ts';
import { useTestServer } from '../support/test-server.ts';

const inbox = [];
const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, callback) =>
    callback(address.startsWith('refused') ? new Error('Mailbox unavailable') : undefined),
  async onData(stream, _session, callback) {
    inbox.push(await simpleParser(stream));
    callback();
  },
});

const server = useTestServer(async () => {
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const SMTP_URL = `smtp://127.0.0.1:${listener.address().port}`;
  return {
    environment: { LOG_LEVEL: 'silent' },
    dependencies: { mailer: createSmtpMailer({ SMTP_URL, MAIL_FROM: 'zastep@zastep.test' }) },
  };
});

afterAll(() => smtpServer.close());

it('delivers a working code over SMTP', async () => {
  const email = 'anna@zastep.test';
  await server.request(null, 'POST', '/auth/request', { email });
  const [code] = inbox.at(-1).text.match(/\d{6}/);
  const response = await server.request(null, 'POST', '/auth/verify', { email, code });
  expect(response.statusCode).toBe(200);
});

it('writes the message in the language of the app', async () => {
  const headers = { 'accept-language': 'en' };
  await server.request(null, 'POST', '/auth/request', { email: 'john@zastep.test' }, headers);
  expect(inbox.at(-1).subject).toContain('is your Zastęp sign-in code');
});

it('reports a message that the mail server refuses', async () => {
  const email = 'refused@zastep.test';
  const response = await server.request(null, 'POST', '/auth/request', { email });
  expect(response.json().code).toBe('MAIL_UNAVAILABLE');
});
