import { fileURLToPath } from 'node:url';
import { pino } from 'pino';
import { expect, test } from 'vitest';
import { freePort } from '~/testing/server-process';
import { Supervisor } from './supervisor';

test('stopping succeeds when a last command finds the process gone', async () => {
  const processPath = fileURLToPath(new URL('../../dist/server/voice.js', import.meta.url));
  const options = {
    processPath,
    host: '127.0.0.1',
    port: await freePort(),
    iceServers: [],
    maxStreams: 2,
    log: pino(),
  };
  const supervisor = new Supervisor(options as any, { onReport() {}, onLost() {} });
  await supervisor.start();
  supervisor.send({ type: 'leave', id: 1 });
  const stopped = supervisor.stop();
  // The process dies while this thread is busy, so the command is written to a closed pipe.
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 300);
  await expect(stopped).resolves.toBeUndefined();
});
