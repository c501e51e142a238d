import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { ROOT } from '~/scripts/steps.js';
import { VERSION } from '~/server/version';
import { publishEvent, signUp } from '~/testing/people';
import { scratchFolder, ServerProcess } from '~/testing/server-process';
import { expect, test } from './fixtures';

// As from a user's shell, with nothing that `npm run` passes down.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^npm_(command|config_(local_)?prefix|package|lifecycle)/.test(name),
  ),
);
const run = (command: string, args: string[], cwd: string) =>
  execFileSync(command, args, { cwd, env, encoding: 'utf8', stdio: 'pipe' }).trim();

const SOURCES = {
  'a packed file': (folder: string) =>
    join(folder, run('npm', ['pack', '--silent', `--pack-destination=${folder}`], ROOT)),
  'a git URL': () => `git+${pathToFileURL(ROOT).href}`,
};

for (const [name, source] of Object.entries(SOURCES)) {
  test(`installed from ${name}, the command runs the server and web app from any folder`, async ({
    enter,
  }) => {
    // SQLite's addon is compiled wherever no built one can be downloaded.
    test.setTimeout(20 * 60_000);
    const folder = scratchFolder();
    run('npm', ['install', `--prefix=${folder}`, source(folder)], folder);
    const command = join(folder, 'node_modules/.bin/foyer');
    const packages = readdirSync(join(folder, 'node_modules'));
    expect(
      packages.filter((name) =>
        /react|metro|babel|vite|rolldown|esbuild|typescript|^three$/.test(name),
      ),
    ).toEqual([]);
    expect(run(command, ['--version'], '/')).toBe(VERSION);
    expect(run(command, ['--help'], '/')).toMatch(/foyer backup FILE[^]*DATA_DIR/);

    const server = await ServerProcess.start({ DATA_DIR: join(folder, 'data') }, command);
    try {
      const host = await signUp(server);
      const event = await publishEvent(host);
      expect((await enter(host, event.id)).room.zone.id).toBe('hall');
      for (const path of [`/join/${event.joinCode}`, '/world/']) {
        const script = /src="(\/assets\/[^"]+)"/.exec(
          await (await fetch(server.url + path)).text(),
        )![1];
        expect((await fetch(server.url + script)).headers.get('content-type')).toContain(
          'javascript',
        );
      }
      run(command, ['backup', 'copy.db'], folder);
      expect(existsSync(join(folder, 'copy.db'))).toBe(true);
    } finally {
      await server.stop();
      rmSync(folder, { recursive: true });
    }
  });
}
