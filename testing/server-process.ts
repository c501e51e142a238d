import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { CodeInbox } from './code-inbox';

export const CLI_PATH = fileURLToPath(new URL('../dist/server/cli.js', import.meta.url));

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await new Promise((resolve) => probe.close(resolve));
  return port;
}

export const scratchFolder = () => mkdtempSync(join(tmpdir(), 'foyer-'));

/** The built server as its own process, on a free loopback port and a scratch data folder. */
export class ServerProcess {
  readonly url: string;
  readonly codes = new CodeInbox();
  /** Every line that the server has printed. */
  readonly output: string[] = [];
  child!: ChildProcess;

  private constructor(
    readonly port: number,
    readonly dataDir: string,
    private readonly settings: Record<string, string>,
    private readonly script: string,
  ) {
    this.url = `http://127.0.0.1:${port}`;
  }

  static async start(settings: Record<string, string> = {}, script = CLI_PATH) {
    const port = Number(settings.PORT ?? (await freePort()));
    const server = new ServerProcess(port, settings.DATA_DIR ?? scratchFolder(), settings, script);
    await server.launch();
    return server;
  }

  /** Starts the process, or starts it again on the same port and data. */
  async launch() {
    const env = {
      PATH: process.env.PATH,
      PORT: String(this.port),
      DATA_DIR: this.dataDir,
      ...this.settings,
    };
    const child = (this.child = spawn(process.execPath, [this.script], { env, cwd: tmpdir() }));
    await new Promise<void>((resolve, reject) => {
      for (const input of [child.stdout, child.stderr]) {
        createInterface({ input }).on('line', (line) => {
          this.output.push(line);
          this.codes.read(line);
          if (line.includes('is running at')) resolve();
        });
      }
      child.once('close', () => reject(new Error(this.output.slice(-20).join('\n'))));
    });
  }

  /** Ends the process and keeps its data. Returns its exit code. */
  async kill(signal: NodeJS.Signals = 'SIGKILL') {
    if (this.child.exitCode === null && this.child.signalCode === null) {
      this.child.kill(signal);
      await once(this.child, 'exit');
    }
    return this.child.exitCode;
  }

  async stop() {
    await this.kill('SIGTERM');
    rmSync(this.dataDir, { recursive: true, force: true });
  }
}
