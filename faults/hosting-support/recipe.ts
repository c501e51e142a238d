import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { MailServer } from '~/testing/mail-server';
import { publishEvent, signUp } from '~/testing/people';
import { freePort, scratchFolder, ServerProcess } from '~/testing/server-process';
import { until } from '~/testing/visitor';

export const TURN_SECRET = 'known-to-foyer-and-coturn-alone';

/** A file from docs/examples, with the values that its reader is told to replace. */
function example(name: string, values: Record<string, string>) {
  const text = readFileSync(new URL(`../../docs/examples/${name}`, import.meta.url), 'utf8');
  return Object.entries(values).reduce((filled, [from, to]) => {
    if (!filled.includes(from)) throw new Error(`${name} no longer holds ${from}`);
    return filled.replaceAll(from, to);
  }, text);
}

const accepts = (port: number) =>
  new Promise<boolean>((resolve) => {
    const socket = connect(port, '127.0.0.1', () => resolve(!!socket.end()));
    socket.on('error', () => resolve(false));
  });

/** The documented setup on loopback: Caddy and coturn in front of the server, with a mail server. */
export class Recipe {
  publicUrl!: string;
  turnPort!: number;
  turnUrl!: string;
  mail!: MailServer;
  server!: ServerProcess;

  private readonly folder = scratchFolder();
  private readonly stops: (() => Promise<unknown>)[] = [];

  constructor(private readonly coturnFlags: string[]) {}

  async start() {
    const httpsPort = await freePort();
    this.turnPort = await freePort();
    this.publicUrl = `https://localhost:${httpsPort}`;
    this.mail = await MailServer.start();
    this.stops.push(() => this.mail.stop());
    this.turnUrl = `turn:127.0.0.1:${this.turnPort}?transport=tcp`;
    this.server = await ServerProcess.start({
      ...this.mail.settings,
      PUBLIC_URL: this.publicUrl,
      TRUST_PROXY: '127.0.0.1',
      VOICE_PUBLIC_IP: '127.0.0.1',
      ICE_SERVERS: JSON.stringify([{ urls: this.turnUrl }]),
      TURN_SECRET,
    });
    this.stops.push(() => this.server.stop());
    await this.startCaddy(httpsPort);
    await this.startCoturn();
  }

  async publishEvent() {
    return publishEvent(await signUp({ url: this.server.url, codes: this.mail.codes }));
  }

  async stop() {
    for (const stop of this.stops.reverse()) await stop();
    rmSync(this.folder, { recursive: true, force: true });
  }

  private startCaddy(port: number) {
    // A certificate from Caddy's own CA, which is trusted nowhere, in place of a public one.
    const options = [
      'admin off',
      'local_certs',
      'skip_install_trust',
      'ocsp_stapling off',
      'auto_https disable_redirects',
      'default_bind 127.0.0.1',
    ];
    const site = example('Caddyfile', {
      '127.0.0.1:3000': `127.0.0.1:${this.server.port}`,
      'events.example.com': `localhost:${port}`,
    });
    const path = join(this.folder, 'Caddyfile');
    writeFileSync(path, `{\n${options.join('\n')}\n}\n${site}`);
    return this.run('caddy', ['run', '--config', path], port, 'certificate obtained');
  }

  private startCoturn() {
    const path = join(this.folder, 'turnserver.conf');
    const values = {
      '3478': String(this.turnPort),
      '203.0.113.10': '127.0.0.1',
      'CHANGE-ME': TURN_SECRET,
    };
    writeFileSync(path, example('turnserver.conf', values));
    const files = ['--db=turndb', '--pidfile=turnserver.pid', '--log-file=stdout'];
    const args = ['-c', path, '--allow-loopback-peers', ...files, ...this.coturnFlags];
    return this.run('turnserver', args, this.turnPort);
  }

  /** Resolves once the program listens on its port and has printed `ready`. */
  private async run(program: string, args: string[], port: number, ready = '') {
    const env = { PATH: process.env.PATH, HOME: this.folder };
    const child = spawn(program, args, { cwd: this.folder, env });
    await once(child, 'spawn').catch((cause) => {
      throw new Error(`This test needs ${program}: apt-get install caddy coturn`, { cause });
    });
    const closed = once(child, 'close');
    this.stops.push(() => (child.kill('SIGKILL'), closed));
    let output = '';
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', (text) => (output += text));
    await until(() => {
      if (child.exitCode !== null) throw new Error(`${program} stopped:\n${output}`);
      return output.includes(ready) && accepts(port);
    });
  }
}
