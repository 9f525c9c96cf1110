import { createTransport } from 'nodemailer';
import SMTPTransport from 'nodemailer/lib/smtp-transport';
import { requireVariable } from '../environment';
import type { Mailer } from './mailer';
import { renderSignInEmail } from './signInEmail';

interface SmtpSettings {
  /** A nodemailer connection URL: `smtps://user:password@host:465`. */
  url: string;
  sender: string;
  /** Applies separately to the connection, the greeting and each response. */
  timeoutMs: number;
}

export function readSmtpSettings(): SmtpSettings {
  return {
    url: requireVariable('SMTP_URL'),
    sender: requireVariable('MAIL_FROM'),
    timeoutMs: 10_000,
  };
}

export function createSmtpMailer({ url, sender, timeoutMs }: SmtpSettings): Mailer {
  // Given `url` directly, `createTransport` ignores every other option.
  const transporter = createTransport(
    new SMTPTransport({
      url,
      connectionTimeout: timeoutMs,
      greetingTimeout: timeoutMs,
      socketTimeout: timeoutMs,
    }),
  );
  return {
    async sendSignInCode(email, code): Promise<void> {
      await transporter.sendMail({ from: sender, to: email, ...renderSignInEmail(code) });
    },
  };
}
