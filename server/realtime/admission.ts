import { doorsOpenAt, doorsState } from '~/protocol/event-rules';
import { MINUTE, PROTOCOL_VERSION } from '~/protocol/limits';
import { type Handshake, handshakeSchema } from '~/protocol/socket';
import { type Access, eventEnded, requireAccess } from '~/server/core/access';
import type { Identity } from '~/server/core/identity';
import { Limiter } from '~/server/core/limiter';
import { parseInput, refusal } from '~/server/core/refusal';
import { readUser } from '~/server/core/users';
import type { Database, EventRow, UserRow } from '~/server/storage/tables';
import type { LiveEvents } from './live-events';
import type { Hooks } from './parts';

export interface Ticket extends Access {
  handshake: Handshake;
  user: UserRow;
  signInId: string;
}

const versionSchema = handshakeSchema.pick({ protocol: true });

function readHandshake(auth: unknown): Handshake {
  // First, since another version's handshake may have any shape.
  const { protocol } = parseInput(versionSchema, auth);
  if (protocol < PROTOCOL_VERSION) throw refusal('outdated_app', 'refusals.updateApp');
  if (protocol > PROTOCOL_VERSION) throw refusal('outdated_app', 'refusals.serverOlder');
  return parseInput(handshakeSchema, auth);
}

function requireOpen(event: EventRow): void {
  const doors = doorsState(event, Date.now());
  if (doors === 'open') return;
  if (doors === 'ended') throw eventEnded();
  if (event.publishedAt === null) throw refusal('not_open', 'refusals.draft');
  const time = new Date(doorsOpenAt(event.startsAt)).toISOString();
  throw refusal('not_open', 'refusals.doorsOpenAt', { time });
}

/** Decides a socket's handshake. */
export class Admission {
  private readonly entries = new Limiter({
    count: 60,
    ms: MINUTE,
    what: 'refusals.rates.connections',
  });

  constructor(
    private readonly database: Database,
    private readonly identity: Identity,
    private readonly liveEvents: LiveEvents,
    private readonly hooks: readonly Hooks[],
  ) {}

  async check(auth: unknown): Promise<Ticket> {
    const handshake = readHandshake(auth);
    const { userId, signInId } = await this.identity.authenticate(handshake.token);
    await this.entries.spend(userId);
    const asker = { eventId: handshake.eventId, userId };
    const access = await requireAccess(this.database, asker, 'event.attend');
    requireOpen(access.event);
    // A device that was offline when another took over must not take the place back by itself.
    const present = this.liveEvents.byUser.get(userId);
    if (handshake.reconnecting && present && present.visitId !== handshake.visitId) {
      throw refusal('replaced', 'refusals.replaced');
    }
    for (const { admit } of this.hooks) await admit?.(access);
    return { ...access, handshake, signInId, user: await readUser(this.database, userId) };
  }
}
