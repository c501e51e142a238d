import { setMaxListeners } from 'node:events';
import nodemailer from 'nodemailer';
import type { Logger } from 'pino';
import { SECOND } from '~/protocol/limits';
import type { MailFault } from '~/protocol/mail';
import type { Settings } from '~/server/settings';
import { diagnose, type SmtpError } from './diagnosis';

/** Mail servers refuse a connection for each of 1,000 guests who arrive together. */
export const CONNECTIONS = 10;
/** Nodemailer's own runs to minutes, and someone may be waiting at the sign-in form. */
export const CONNECT_TIMEOUT_MS = 8 * SECOND;

export interface Message {
  subject: string;
  text: string;
}

export interface Smtp {
  /** Null once the mail server has taken it. */
  send(recipient: string, message: Message): Promise<MailFault | null>;
  close(): void;
}

export function openSmtp({ SMTP_URL, MAIL_FROM }: Settings, log: Logger): Smtp {
  const transport = nodemailer.createTransport({
    url: SMTP_URL,
    pool: true,
    maxConnections: CONNECTIONS,
    maxRequeues: 1,
    dnsTimeout: CONNECT_TIMEOUT_MS,
    connectionTimeout: CONNECT_TIMEOUT_MS,
    greetingTimeout: CONNECT_TIMEOUT_MS,
    // Giving up on a server that is merely slow would deliver the mail twice.
    socketTimeout: 30 * SECOND,
  });
  const closing = new AbortController();
  setMaxListeners(CONNECTIONS, closing.signal);
  return {
    async send(address, message) {
      const { signal } = closing;
      try {
        await transport.sendMail({
          ...message,
          from: MAIL_FROM,
          to: { name: '', address },
          signal,
        });
        return null;
      } catch (error) {
        const { fault, cause } = diagnose(error as SmtpError);
        // A refusal may quote the address or a link from the message.
        const reason = (error as Error).message.replace(/\S+[@#]\S+/g, '…');
        if (!signal.aborted) log.error({ reason }, `Mail was not sent. ${cause}`);
        return fault;
      }
    },
    close() {
      closing.abort();
      transport.close();
    },
  };
}
