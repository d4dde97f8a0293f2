import type { Mailer, MailMessage } from '../../server/src/modules/auth/mailer.ts';

export class FakeMailer implements Mailer {
  readonly messages: MailMessage[] = [];

  async send(message: MailMessage) {
    this.messages.push(message);
  }

  /** Returns the newest code sent to `email`, or to anyone. */
  findLastCode(email?: string) {
    const message = this.messages.findLast(({ to }) => !email || to === email);
    const code = message?.text.match(/\d{6}/)?.[0];
    return message && code ? { email: message.to, code } : undefined;
  }
}
