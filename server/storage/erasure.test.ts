import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { SEND_CHAT } from '~/protocol/chat';
import { useServer } from '~/testing/in-process';
import { newMember, signUp } from '~/testing/people';
import { POSTGRES_URL } from '~/testing/postgres';
import { until } from '~/testing/visitor';
import { databasePath } from './sqlite';

const server = useServer();

async function everyRow() {
  const tables = await server.database.introspection.getTables();
  const read = ({ name }: { name: string }) =>
    sql`select * from ${sql.table(name)}`.execute(server.database);
  return JSON.stringify(await Promise.all(tables.map(read)));
}

const onDisk = (text: string) =>
  readdirSync(server.dataDir).filter((name) =>
    readFileSync(join(server.dataDir, name)).includes(text),
  );

test('the owner can erase an ended event, with all that belongs to it', async () => {
  const { host, event, guests } = await server.party(2, { title: 'Layoff planning' });
  const { live } = await server.enter(guests[0]!, event.id);
  await live.request(SEND_CHAT, { id: 'a-message', channel: 'event', body: 'Strictly between us' });
  await host.api.removePerson(event.id, guests[1]!.id);
  await expect(host.api.deleteEvent(event.id)).rejects.toMatchObject({ code: 'conflict' });
  await host.api.endEvent(event.id);
  await expect(guests[0]!.api.deleteEvent(event.id)).rejects.toMatchObject({ code: 'forbidden' });
  expect(await everyRow()).toContain('Strictly between us');

  await host.api.deleteEvent(event.id);
  const rows = await everyRow();
  for (const trace of [event.id, 'Layoff planning', 'Strictly between us']) {
    expect(rows).not.toContain(trace);
    await until(() => onDisk(trace).length === 0);
  }
  expect((await guests[0]!.api.events()).items).toEqual([]);
  await expect(guests[0]!.api.join(event.joinCode!)).rejects.toMatchObject({ code: 'not_found' });
});

describe.skipIf(POSTGRES_URL)("SQLite's files, while the server runs", () => {
  test('hold no address or name of a deleted account', async () => {
    const { event } = await server.party(0, { capacity: 500 });
    // Enough for the tables' pages to split and merge, which moves rows about.
    const users = [];
    for (let index = 0; index < 400; index++)
      users.push(await newMember(server, event, `Person ${index} of 400`));
    expect(onDisk(users[0]!.email)).not.toEqual([]);
    const leavers = users.filter((_, index) => index % 4);
    for (const { api, email, name } of leavers) {
      await api.deleteAccount();
      expect([...onDisk(email), ...onDisk(name)]).not.toContain('foyer.db-wal');
    }
    const traces = leavers.flatMap(({ email, name }) => [email, name]);
    await until(() => traces.every((trace) => onDisk(trace).length === 0), 60_000);
  }, 180_000);

  test('lose them as soon as a backup that was reading them is over', async () => {
    const { api, email } = await signUp(server);
    const reader = new Sqlite(databasePath(server.dataDir), { readonly: true });
    reader.exec('begin; select count(*) from users');
    await api.deleteAccount();
    expect(onDisk(email)).not.toEqual([]);
    reader.close();
    await until(() => onDisk(email).length === 0);
  });
});
