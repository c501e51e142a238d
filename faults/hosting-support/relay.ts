import { spawn } from 'node:child_process';
import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import type { IceServer } from '~/protocol/voice';
import { TURN_CREDENTIAL_MS, withTurnCredentials } from '~/server/voice/turn';
import { type Recipe, TURN_SECRET } from './recipe';

/** The recipe's TURN server as the server would have handed it out, so long ago that it expires at that time. */
export const turnUntil = (recipe: Recipe, expiresAt: number, secret = TURN_SECRET) =>
  withTurnCredentials(
    [{ urls: recipe.turnUrl }],
    secret,
    'guest',
    expiresAt - TURN_CREDENTIAL_MS,
  )[0]!;

/** Asks for a relay to a socket of the test's own. Gives `relayed`, or what coturn's client said. */
export async function relayTo(
  recipe: Recipe,
  { username, credential }: IceServer,
  address = '127.0.0.1',
) {
  const peer = createSocket('udp4');
  await once(peer.bind(0, address), 'listening');
  const flags = {
    '-p': recipe.turnPort,
    '-u': username,
    '-w': credential,
    '-e': address,
    '-r': peer.address().port,
    '-n': 1,
  };
  const args = [...Object.entries(flags).flat().map(String), '-t', '-c', '127.0.0.1'];
  const client = spawn('turnutils_uclient', args);
  const output = text(client.stdout);
  const outcome = await Promise.race([once(peer, 'message').then(() => 'relayed'), output]);
  client.kill();
  peer.close();
  return outcome;
}
