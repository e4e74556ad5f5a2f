import { createTransport } from 'nodemailer';
import type { MailSender } from './mailSender';

/** Nodemailer's defaults run to minutes, and the sign-in request waits for the result. */
const SMTP_TIMEOUT_MS = 10_000;

export function createSmtpMailSender(smtpUrl: string, from: string): MailSender {
  const url = new URL(smtpUrl);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(option)) url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  const transport = createTransport(url.href);
  return {
    async sendMail({ to, subject, text }) {
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
