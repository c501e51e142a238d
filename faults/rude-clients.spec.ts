import type { Socket as TcpSocket } from 'node:net';
import { setImmediate as breathe } from 'node:timers/promises';
import type { Socket } from 'socket.io-client';
import { SEND_CHAT } from '~/protocol/chat';
import { newMember, publishEvent, signUp } from '~/testing/people';
import { memoryMb } from '~/testing/process-usage';
import { handshakeOf, rawSocket, tokenOf } from '~/testing/raw';
import { until, type Visitor } from '~/testing/visitor';
import { expect, test } from './fixtures';

const MEMORY_ALLOWANCE_MB = 80;

const tcpOf = (socket: Socket): TcpSocket => (socket.io.engine.transport as any).ws._socket;

async function expectUndisturbed(walker: Visitor, watcher: Visitor, x: number) {
  walker.moveTo(x, 3);
  await until(() => watcher.sees(walker.user)[0]?.pose.x === x);
  expect([walker.room.epoch, walker.live.status.state]).toEqual([1, 'live']);
}

for (const [name, send] of Object.entries({
  positions: (socket: Socket) => socket.emit('pos', [1, 1, 0, 0, 1]),
  'unknown events': (socket: Socket) => socket.emit('nonsense'),
  'large messages': (socket: Socket) =>
    socket.emit('chat:send', { id: 'flood-flood', channel: 'event', body: 'x'.repeat(30_000) }),
})) {
  test(`a client that floods ${name} is dropped, and the others go on`, async ({
    server,
    enter,
  }) => {
    const host = await signUp(server);
    const event = await publishEvent(host);
    const [walker, watcher] = [
      await enter(host, event.id),
      await enter(await newMember(server, event), event.id),
    ];
    const flooder = await newMember(server, event);
    const before = memoryMb(server.child.pid!);
    for (let round = 0; round < 5; round++) {
      const socket = await rawSocket(server, handshakeOf(tokenOf(flooder), event.id));
      for (let sent = 0; socket.connected && sent < 5000; sent++) {
        send(socket);
        await breathe();
      }
      await until(() => !socket.connected);
      await expectUndisturbed(walker, watcher, round);
    }
    expect(memoryMb(server.child.pid!) - before).toBeLessThan(MEMORY_ALLOWANCE_MB);
  });
}

test('chat past the limit is refused with the reason, and the sender stays', async ({
  server,
  enter,
}) => {
  const host = await signUp(server);
  const { live } = await enter(host, (await publishEvent(host)).id);
  const replies = await Promise.allSettled(
    Array.from({ length: 40 }, (_, index) =>
      live.request(SEND_CHAT, { id: `message-${index}`, channel: 'event', body: 'Hi' }),
    ),
  );
  expect(replies.filter(({ status }) => status === 'fulfilled')).toHaveLength(30);
  expect(replies.at(-1)).toMatchObject({
    reason: { code: 'rate_limited', message: expect.stringContaining('Too many messages') },
  });
  expect(live.status.state).toBe('live');
});

test('a client that stops reading is dropped, even if it fakes its heartbeat', async ({
  server,
  enter,
}) => {
  test.setTimeout(180_000);
  const host = await signUp(server);
  const event = await publishEvent(host);
  const [walker, watcher] = [
    await enter(host, event.id),
    await enter(await newMember(server, event), event.id),
  ];
  const talkers = await Promise.all(
    Array.from({ length: 25 }, async () => enter(await newMember(server, event), event.id)),
  );
  const deaf = await newMember(server, event);
  const socket = await rawSocket(server, handshakeOf(tokenOf(deaf), event.id));
  await until(() => watcher.sees(deaf).length === 1);
  const before = memoryMb(server.child.pid!);

  // The client library would hang up by itself when it hears no ping.
  const engine = socket.io.engine as any;
  clearTimeout(engine._pingTimeoutTimer);
  tcpOf(socket).pause();
  let count = 0;
  const busy = setInterval(() => {
    engine.transport.ws.send('3');
    // Enough to fill the kernel's buffers, after which the backlog would be the server's.
    for (const { live } of talkers)
      void live
        .request(SEND_CHAT, { id: `message-${count++}`, channel: 'event', body: '🎉'.repeat(1000) })
        .catch(() => undefined);
  }, 400);
  try {
    await until(() => watcher.sees(deaf).length === 0, 150_000);
  } finally {
    clearInterval(busy);
    tcpOf(socket).destroy();
  }
  await expectUndisturbed(walker, watcher, 2);
  expect(memoryMb(server.child.pid!) - before).toBeLessThan(MEMORY_ALLOWANCE_MB);
});
