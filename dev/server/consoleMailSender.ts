import type { MailSender } from '@cycling/server/mail/mailSender';

interface ConsoleMailSender extends MailSender {
  getLatestCode(email: string): string | undefined;
}

/** Passes each sign-in code to `printLine` instead of sending it. */
export function createConsoleMailSender(printLine?: (line: string) => void): ConsoleMailSender {
  const codesByEmail = new Map<string, string | undefined>();
  return {
    getLatestCode: (email) => codesByEmail.get(email),
    async sendMail({ to, text }) {
      const code = /\b\d{6}\b/.exec(text)?.[0];
      codesByEmail.set(to, code);
      printLine?.(`Sign-in code for ${to}: ${code}`);
    },
  };
}
