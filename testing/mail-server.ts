import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { CodeInbox } from './code-inbox';
import { freePort } from './server-process';

/** What a handler of `smtp-server` passes on to refuse with this reply. */
export const smtpReply = (responseCode: number, message: string) =>
  Object.assign(new Error(message), { responseCode });

/** A real SMTP server on loopback that keeps what it is sent. */
export class MailServer {
  readonly codes = new CodeInbox();
  readonly messages: { to: string[]; raw: string }[] = [];
  /** Runs before a message is taken. Waiting makes the server slow, and throwing refuses it. */
  beforeTaking: () => unknown = () => undefined;
  private smtp!: SMTPServer;

  private constructor(readonly port: number) {}

  static async start(options?: SMTPServerOptions) {
    const server = new MailServer(await freePort());
    await server.listen(options);
    return server;
  }

  /** The settings that make a Foyer server send its mail here. */
  get settings() {
    return { SMTP_URL: `smtp://127.0.0.1:${this.port}`, MAIL_FROM: 'Foyer <foyer@example.com>' };
  }

  /** Also brings it back after `stop`. */
  async listen(options: SMTPServerOptions = {}) {
    this.smtp = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onData: (stream, { envelope }, done) => {
        const to = envelope.rcptTo.map(({ address }) => address);
        text(stream)
          .then((raw) => this.take(to, raw))
          .then(() => done(), done);
      },
      ...options,
    });
    // A client that is killed resets its connection.
    this.smtp.on('error', () => undefined);
    await once(this.smtp.listen(this.port, '127.0.0.1'), 'listening');
  }

  stop() {
    return new Promise<void>((resolve) => this.smtp.close(resolve));
  }

  private async take(to: string[], raw: string) {
    await this.beforeTaking();
    this.messages.push({ to, raw });
    const unwrapped = raw.replaceAll('=\r\n', '');
    this.codes.read(`Sign-in code for ${to[0]}: ${/^Subject: (\d{6})/m.exec(raw)?.[1]}`);
    this.codes.read(`Sign-in link for ${to[0]}: ${/^http\S+#\S+/m.exec(unwrapped)?.[0]}`);
  }
}
