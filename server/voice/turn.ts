import { createHmac } from 'node:crypto';
import { MINUTE, SECOND } from '~/protocol/limits';
import { type IceServer, needsTurnSecret } from '~/protocol/voice';

/**
 * coturn looks at the expiry only when it grants a relay, and every call gets a credential of its
 * own. So this has to cover connecting and a clock that is off, and not the length of a call.
 */
export const TURN_CREDENTIAL_MS = 10 * MINUTE;

/** Gives each TURN server that has no fixed credential a short-lived one, as coturn's `use-auth-secret` wants it. */
export function withTurnCredentials(
  servers: IceServer[],
  secret: string | undefined,
  userId: string,
  now = Date.now(),
): IceServer[] {
  if (!secret) return servers;
  const username = `${Math.floor((now + TURN_CREDENTIAL_MS) / SECOND)}:${userId}`;
  const credential = createHmac('sha1', secret).update(username).digest('base64');
  return servers.map((server) =>
    needsTurnSecret(server) ? { ...server, username, credential } : server,
  );
}
