import { doorsOpenAt, doorsState } from '~/protocol/event-rules';
import { PROTOCOL_VERSION } from '~/protocol/limits';
import { handshakeSchema, type Handshake } from '~/protocol/socket';
import { readUser } from '~/server/account/accounts';
import { authenticate } from '~/server/auth/sign-ins';
import { eventEnded, requireMember, type Access } from '~/server/events/access';
import { takeSeat } from '~/server/events/seats';
import { Limiter, RATES } from '~/server/limiter';
import { parseInput, Refusal } from '~/server/refusal';
import type { Database, UserRow } from '~/server/storage/tables';
import type { LiveEvents } from './live-events';

export interface Ticket extends Access {
  handshake: Handshake;
  user: UserRow;
  sessionId: string;
}

/** Decides a socket's handshake. */
export class Admission {
  private readonly entries = new Limiter(RATES.entriesPerUser);

  constructor(
    private readonly database: Database,
    private readonly liveEvents: LiveEvents,
  ) {}

  async check(auth: unknown): Promise<Ticket> {
    // First, since another version's handshake may have any shape.
    const { protocol } = parseInput(handshakeSchema.pick({ protocol: true }), auth);
    if (protocol !== PROTOCOL_VERSION) {
      throw new Refusal(
        'outdated_app',
        protocol < PROTOCOL_VERSION
          ? 'Update the app to enter'
          : 'This server is older than the app',
      );
    }
    const handshake = parseInput(handshakeSchema, auth);
    const { userId, sessionId } = await authenticate(this.database, handshake.token);
    await this.entries.spend(userId);
    const { event, member } = await requireMember(this.database, handshake.eventId, userId);
    const doors = doorsState(event, Date.now());
    if (doors === 'ended') throw eventEnded();
    if (doors === 'not_open') {
      const opening = new Date(doorsOpenAt(event.startsAt)).toISOString();
      throw new Refusal(
        'not_open',
        event.publishedAt === null ? 'This event is a draft' : `The doors open at ${opening}`,
      );
    }
    // A device that was offline when another took over must not take the place back by itself.
    const present = this.liveEvents.attendee(userId);
    if (handshake.reconnecting && present && present.visitId !== handshake.visitId) {
      throw new Refusal('replaced', 'You entered on another device');
    }
    if (member.state !== 'joined') await takeSeat(this.database, event.id, userId);
    return { handshake, event, member, sessionId, user: await readUser(this.database, userId) };
  }
}
