import { execFile } from 'node:child_process';
import { rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { Api } from '~/client/api';
import { randomAvatar } from '~/protocol/avatar';
import { LIMITS } from '~/protocol/limits';
import { publishEvent, signUp } from '~/testing/people';
import { readAll } from '~/testing/read-all';
import { CLI_PATH, scratchFolder, ServerProcess } from '~/testing/server-process';
import { expect, test } from './fixtures';

test('a backup taken during writes restores with everything acknowledged before it', async ({
  server,
}) => {
  const host = await signUp(server);
  const folder = scratchFolder();
  const file = join(folder, 'foyer.db');
  const backUp = (DATA_DIR: string) =>
    promisify(execFile)(process.execPath, [CLI_PATH, 'backup', file], { env: { DATA_DIR } });
  const created: string[] = [];
  const create = async () => created.push((await publishEvent(host)).id);
  for (let count = 0; count < 50; count++) await create();

  await expect(backUp(folder)).rejects.toThrow('There is no database');
  const before = [...created];
  let done = false;
  const backup = backUp(server.dataDir).finally(() => (done = true));
  while (!done) {
    if (created.length < LIMITS.creationsPerUserAndDay) await create();
    else await host.api.saveAvatar(randomAvatar());
  }
  await backup;
  expect(statSync(file).mode & 0o077).toBe(0);
  await expect(backUp(server.dataDir)).rejects.toThrow('exists already');

  const restored = await ServerProcess.start({ DATA_DIR: folder });
  try {
    const api = new Api(restored.url, host.api.tokens);
    const ids = (await readAll((page) => api.events(page))).map(({ id }) => id);
    expect(ids.length).toBeGreaterThanOrEqual(before.length);
    expect(ids.sort()).toEqual(created.slice(0, ids.length).sort());
  } finally {
    await restored.stop();
    rmSync(folder, { recursive: true, force: true });
  }
});
