import type { Language } from '../../lib/language.ts';
import type { MailMessage } from './mailer.ts';
import { CODE_LIFETIME_MINUTES } from './sign-in-codes.ts';

export function buildSignInMail(to: string, code: string, language: Language): MailMessage {
  const messages = {
    pl: {
      subject: `${code} to Twój kod logowania do aplikacji Zastęp`,
      text: `Twój kod logowania: ${code}\n\nJest ważny przez ${CODE_LIFETIME_MINUTES} minut. Nie podawaj go nikomu.\nJeśli to nie Ty się logujesz, zignoruj tę wiadomość.`,
    },
    en: {
      subject: `${code} is your Zastęp sign-in code`,
      text: `Your sign-in code: ${code}\n\nIt is valid for ${CODE_LIFETIME_MINUTES} minutes. Do not share it.\nIf you are not signing in, ignore this message.`,
    },
  };
  return { to, ...messages[language] };
}
