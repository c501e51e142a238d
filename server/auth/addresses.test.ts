import { copyFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { beforeAll, describe, expect, test } from 'vitest';
import { databasePath } from '~/server/storage/sqlite';
import { useServer } from '~/testing/in-process';
import { signUp } from '~/testing/people';
import { call } from '~/testing/raw';
import { signInCalls, wrong } from '~/testing/sign-in';

const [UNICODE, ASCII] = ['bücher.example', 'xn--bcher-kva.example'];

describe('a new database', () => {
  const server = useServer();
  const { ask, verify, codeFor } = signInCalls(server);

  test.each([
    ['ana', UNICODE, ASCII],
    ['bea', ASCII, UNICODE],
  ])('%s, first seen at %s, has the same account at %s', async (name, first, second) => {
    const { id } = await signUp(server, 'Ana', `${name}@${first}`);
    const again = await signUp(server, 'Ana', `${name}@${second}`);
    expect(await again.api.me()).toMatchObject({ id, email: `${name}@${first}` });
  });

  test('two spellings share five tries and five mails', async () => {
    const spelled = (index: number) => `cy@${index % 2 ? ASCII : UNICODE}`;
    for (let index = 0; index < 5; index++)
      await verify(spelled(index), wrong(await codeFor(spelled(index))));
    expect((await ask(spelled(5))).status).toBe(429);
    expect((await verify(spelled(5), '123456')).status).toBe(429);
  });

  test.each([
    'ana..b@example.com',
    '.ana@example.com',
    'ana.@example.com',
    'ana@-example.com',
    'ana@example-.com',
    'ana@example..com',
    'ana@10.0.0.12',
    `${'a'.repeat(65)}@example.com`,
    `ana@${'a'.repeat(64)}.com`,
  ])('%s is refused', async (email) => {
    expect((await ask(email)).body).toMatchObject({
      code: 'invalid_input',
      fields: { email: 'Enter an email address such as ana@example.com' },
    });
  });
});

describe('a database of 0.1.0', () => {
  const RENAMED = {
    host: `ana@${UNICODE}`,
    presenter: `ana@${ASCII}`,
    muted: `bea@${UNICODE}`,
    left: 'cy..d@example.com',
  };
  const ids: Record<string, string> = {};
  beforeAll(() => {
    const path = databasePath(server.dataDir);
    copyFileSync(new URL('../storage/fixtures/0.1.0.db', import.meta.url), path);
    const old = new Sqlite(path);
    const rename = old.prepare('update users set email = ? where email = ? returning id').pluck();
    for (const [name, email] of Object.entries(RENAMED))
      ids[name] = rename.get(email, `${name}@example.com`) as string;
    old.close();
  });
  const server = useServer({ DATABASE_URL: '' });
  const { follow, linkFor } = signInCalls(server);

  test('keeps every account reachable by its own spelling, by code and by link', async () => {
    for (const [name, email] of Object.entries(RENAMED)) {
      expect((await signUp(server, name, email)).id).toBe(ids[name]);
      const { body } = await follow(await linkFor(email));
      expect((await call(server, 'GET /me', body)).body.id).toBe(ids[name]);
    }
    const { items } = await (await signUp(server, 'Ana', RENAMED.host)).api.events();
    expect(items.map(({ ownerId }) => ownerId)).toContain(ids.host);
  });

  test('leads the other spelling to the only account, also once a second one is deleted', async () => {
    expect((await signUp(server, 'Bea', `bea@${ASCII}`)).id).toBe(ids.muted);
    await (await signUp(server, 'Ana', RENAMED.presenter)).api.deleteAccount();
    expect((await signUp(server, 'Ana', RENAMED.presenter)).id).toBe(ids.host);
  });
});
