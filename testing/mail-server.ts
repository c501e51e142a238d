import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { CodeInbox } from './code-inbox';
import { freePort } from './server-process';

/** A real SMTP server on loopback that keeps what it is sent. */
export class MailServer {
  readonly codes = new CodeInbox();
  readonly messages: { to: string[]; raw: string }[] = [];
  private smtp!: SMTPServer;

  private constructor(readonly port: number) {}

  static async start() {
    const server = new MailServer(await freePort());
    await server.listen();
    return server;
  }

  /** The settings that make a Foyer server send its mail here. */
  get settings() {
    return { SMTP_URL: `smtp://127.0.0.1:${this.port}`, MAIL_FROM: 'Foyer <foyer@example.com>' };
  }

  /** Also brings it back after `stop`. */
  async listen() {
    this.smtp = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 1,
      onData: (stream, session, done) =>
        void text(stream).then((raw) => {
          const to = session.envelope.rcptTo.map(({ address }) => address);
          this.messages.push({ to, raw });
          this.codes.read(`Sign-in code for ${to[0]}: ${/^Subject: (\d{6})/m.exec(raw)?.[1]}`);
          done();
        }),
    });
    // A client that is killed resets its connection.
    this.smtp.on('error', () => undefined);
    await once(this.smtp.listen(this.port, '127.0.0.1'), 'listening');
  }

  stop() {
    return new Promise<void>((resolve) => this.smtp.close(resolve));
  }
}
