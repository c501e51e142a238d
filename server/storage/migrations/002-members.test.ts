import { copyFileSync, readFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { beforeAll, expect, test } from 'vitest';
import { DAY, HOUR } from '~/protocol/limits';
import { databasePath } from '~/server/storage/sqlite';
import { useServer } from '~/testing/in-process';
import { signUp } from '~/testing/people';

/** Adds to 0.1.0's database what that release allowed and its fixture lacks. */
beforeAll(() => {
  const path = databasePath(server.dataDir);
  copyFileSync(new URL('../fixtures/0.1.0.db', import.meta.url), path);
  const old = new Sqlite(path);
  for (const name of ['host', 'ana', 'ben', 'rude', 'forgotten'])
    old.exec(
      `insert into users values ('${name}', '${name}@old.example', '${name}', null, null, null, '', 0)`,
    );
  old.exec(
    `update users set displayName = 'Michał' where id = 'ben'; delete from users where id = 'forgotten'`,
  );
  old.exec(`update users set displayName = '\u3164\u3164' where id = 'ana'`);
  old.exec(`update users set displayName = '\u202eRude' where id = 'rude'`);
  const addEvent = (id: string, start: number, seats: number, members: string[]) => {
    old.exec(`insert into events values ('${id}', 'host', '${id}', 'meeting', 'playhouse',
      ${start}, ${start + HOUR}, 0, null, 'UTC', 2, ${seats}, '${id}', 0, 0, 0)`);
    for (const [user, role, state] of members.map((member) => member.split(' ')))
      old.exec(
        `insert into memberships values ('${id}', '${user}', '${role}', '${state}', 0, 'default')`,
      );
  };
  addEvent('PACKED', Date.now(), 3, [
    'host organizer joined',
    'ana attendee joined',
    'ben attendee joined',
  ]);
  addEvent('UNSEEN', Date.now() + DAY, 0, [
    'host organizer invited',
    'rude attendee removed',
    'ana attendee left',
  ]);
  old.close();
});
const server = useServer({ DATABASE_URL: '' });
const signIn = (name: string) => signUp(server, name, `${name}@old.example`);

test('a stored name that shows as nothing, or turns text around, is shown plainly', async () => {
  const { api } = await signIn('host');
  expect(await api.person('PACKED', 'ana')).toMatchObject({ displayName: 'Guest' });
  expect(await api.person('UNSEEN', 'rude')).toMatchObject({ displayName: 'Rude' });
});

test('an organizer keeps their events, without a seat that was one too many or never taken', async () => {
  const [host, ana] = [await signIn('host'), await signIn('ana')];
  expect((await host.api.events()).items).toMatchObject([
    { id: 'PACKED', role: 'organizer', seatsTaken: 2 },
    { id: 'UNSEEN', role: 'organizer', seatsTaken: 0 },
  ]);
  expect((await ana.api.events()).items).toMatchObject([{ id: 'PACKED' }]);
  await ana.api.leaveEvent('PACKED');
  expect((await host.api.event('PACKED')).seatsTaken).toBe(1);
});

test('a stored name is found by the new search', async () => {
  const { items } = await (await signIn('host')).api.people('PACKED', { search: 'michal' });
  expect(items).toMatchObject([{ id: 'ben' }]);
});

test('an earlier removal holds against the mailbox', async () => {
  await (await signIn('rude')).api.deleteAccount();
  await expect((await signIn('rude+2')).api.join('UNSEEN')).rejects.toMatchObject({
    code: 'removed',
  });
});

test('an account that was deleted earlier leaves the file', () => {
  expect(readFileSync(databasePath(server.dataDir)).includes('forgotten@old.example')).toBe(false);
});
