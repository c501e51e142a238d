import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { freePort, scratchFolder } from './server-process';

const DEBIAN = '/usr/lib/postgresql';

/** Vitest's global set-up: a PostgreSQL server of the run's own, on loopback. */
export default async function startCluster() {
  // Debian keeps the server's programs off PATH.
  const bin = existsSync(DEBIAN) ? join(DEBIAN, readdirSync(DEBIAN).sort().at(-1)!, 'bin') : '';
  const folder = scratchFolder();
  // PostgreSQL refuses to run as root.
  const idOf = (flag: string) =>
    Number(execFileSync('id', [flag, 'postgres'], { encoding: 'utf8' }));
  const user = process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
  if (user) chownSync(folder, user.uid, user.gid);
  const run = (program: string, ...args: string[]) =>
    execFileSync(join(bin, program), ['-D', 'data', ...args], { cwd: folder, ...user });

  const port = await freePort();
  run('initdb', '--auth=trust', '--username=foyer', '--encoding=UTF8', '--no-locale', '--no-sync');
  run('pg_ctl', '-l', 'log', '-o', `-h 127.0.0.1 -p ${port} -k '' -N 300 -F`, 'start');
  process.env.TEST_POSTGRES_URL = `postgres://foyer@127.0.0.1:${port}/postgres`;
  return () => {
    run('pg_ctl', '--mode=immediate', 'stop');
    rmSync(folder, { recursive: true });
  };
}
