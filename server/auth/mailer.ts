import nodemailer from 'nodemailer';
import type { Logger } from 'pino';
import type { CodeReply } from '~/protocol/auth';
import { LIMITS, MINUTE, SECOND } from '~/protocol/limits';
import { refusal } from '~/server/core/refusal';
import type { Settings } from '~/server/settings';

// Nodemailer's own timeouts run to minutes, and someone is waiting at the sign-in form.
const MAIL_TIMEOUT_MS = 8 * SECOND;

export interface Mailer {
  delivery: CodeReply['delivery'];
  sendCode(email: string, code: string): Promise<void>;
  close(): void;
}

export function createMailer(
  settings: Settings,
  print: (line: string) => void,
  log: Logger,
): Mailer {
  if (!settings.SMTP_URL) {
    return {
      delivery: 'console',
      sendCode: async (email, code) => print(`Sign-in code for ${email}: ${code}`),
      close: () => undefined,
    };
  }
  const transport = nodemailer.createTransport({
    url: settings.SMTP_URL,
    // Mail servers refuse a connection for each of 1,000 guests who arrive together.
    pool: true,
    maxConnections: 10,
    maxRequeues: 1,
    connectionTimeout: MAIL_TIMEOUT_MS,
    greetingTimeout: MAIL_TIMEOUT_MS,
    socketTimeout: MAIL_TIMEOUT_MS,
    dnsTimeout: MAIL_TIMEOUT_MS,
  });
  return {
    delivery: 'email',
    async sendCode(email, code) {
      try {
        await transport.sendMail({
          from: settings.MAIL_FROM,
          to: { name: '', address: email },
          subject: `${code} is your Foyer sign-in code`,
          text:
            `Your code for ${settings.PUBLIC_URL} is ${code}.\n\n` +
            `It works once, for ${LIMITS.signInCodeLifetimeMs / MINUTE} minutes. If you did not ask for it, you can ignore this message.\n`,
        });
      } catch (error) {
        log.error({ reason: (error as Error).message }, 'A sign-in code could not be mailed');
        throw refusal('mail_unavailable', 'signIn.refusals.mailUnavailable');
      }
    },
    close: () => transport.close(),
  };
}
