import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { failureCode } from '~/client/failure';
import { SEND_CHAT } from '~/protocol/chat';
import { newMember, publishEvent, signUp } from '~/testing/people';
import { readAll } from '~/testing/read-all';
import { until } from '~/testing/visitor';
import { expect, test } from './fixtures';

const KILLS = 20;

/** Tries until the server answers, as the app does. */
async function persist<Result>(attempt: () => Promise<Result>) {
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (!['network', 'rate_limited'].includes(failureCode(error))) throw error;
      await sleep(50);
    }
  }
}

test('kill -9 under chat and join load loses and doubles nothing, and everyone comes back', async ({
  server,
  enter,
}) => {
  test.setTimeout(400_000);
  const host = await signUp(server, 'Host');
  const event = await publishEvent(host, { capacity: 5000 });
  const talkers = await Promise.all(
    Array.from({ length: 20 }, async () => enter(await newMember(server, event), event.id)),
  );
  const joined: string[] = [];
  const acknowledged = new Map<string, number>();
  let running = true;

  const chatting = talkers.map(async ({ live }, talker) => {
    for (let count = 0; running; count++) {
      const draft = { id: `talker-${talker}-${count}`, channel: 'event', body: `Message ${count}` };
      acknowledged.set(draft.id, (await persist(() => live.request(SEND_CHAT, draft))).seq);
      await sleep(20);
    }
  });
  const joining = Array.from({ length: 2 }, async () => {
    while (running && joined.length < 3000) {
      const user = await persist(() => signUp(server));
      await persist(() => user.api.join(event.joinCode!));
      joined.push(user.id);
    }
  });

  for (const pause of fc.sample(fc.integer({ min: 50, max: 400 }), { seed: 9, numRuns: KILLS })) {
    await sleep(pause);
    const rooms = talkers.map(({ room }) => room);
    await server.kill('SIGKILL');
    await server.launch();
    await until(() => talkers.every(({ room }, index) => room !== rooms[index]), 60_000);
  }
  running = false;
  await Promise.all([...chatting, ...joining]);

  const messages = await readAll((page) => host.api.messages(event.id, page));
  expect(acknowledged.size).toBeGreaterThan(KILLS * talkers.length);
  expect(new Map(messages.map(({ id, seq }) => [id, seq]))).toEqual(acknowledged);
  expect(messages.map(({ seq }) => seq).reverse()).toEqual(messages.map((_, index) => index + 1));

  const members = (await readAll((page) => host.api.people(event.id, page))).map(({ id }) => id);
  expect(joined.length).toBeGreaterThan(KILLS);
  expect(members.sort()).toEqual(
    [host.id, ...joined, ...talkers.map(({ user }) => user.id)].sort(),
  );
  expect((await host.api.event(event.id)).seatsTaken).toBe(members.length - 1);
  await until(() => talkers.every(({ room }) => room.peers.size === talkers.length));
});
