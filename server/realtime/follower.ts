import type { Bus } from '~/server/core/bus';
import { EVENT_CHANGED, MEMBER_CHANGED, USER_CHANGED } from '~/server/core/changes';
import { findEvent } from '~/server/core/events';
import type { Identity } from '~/server/core/identity';
import { findMembership } from '~/server/core/members';
import { findUser } from '~/server/core/users';
import type { Database } from '~/server/storage/tables';
import type { Attendee } from './attendee';
import type { LiveEvent } from './live-event';
import type { LiveEvents } from './live-events';

/** Keeps live events in step with what is stored, by reading again whatever the bus says has changed. */
export class Follower {
  private reads = 0;
  private readonly lastApplied = new WeakMap<Attendee | LiveEvent, number>();

  constructor(
    private readonly database: Database,
    private readonly identity: Identity,
    private readonly liveEvents: LiveEvents,
    bus: Bus,
  ) {
    bus.subscribe(EVENT_CHANGED, ({ eventId }) => this.event(liveEvents.byEvent.get(eventId)));
    bus.subscribe(USER_CHANGED, ({ userId }) => this.attendee(liveEvents.byUser.get(userId)));
    bus.subscribe(MEMBER_CHANGED, ({ eventId, userId }) =>
      this.attendee(liveEvents.byEvent.get(eventId)?.attendees.get(userId)),
    );
  }

  /** What was published while someone was being admitted found nobody to apply to. */
  async afterEntry(attendee: Attendee): Promise<void> {
    const { liveEvent } = attendee;
    await Promise.all([
      this.attendee(attendee),
      !this.lastApplied.has(liveEvent) && this.event(liveEvent),
    ]);
  }

  private async event(liveEvent: LiveEvent | undefined): Promise<void> {
    if (!liveEvent) return;
    const read = ++this.reads;
    const event = await findEvent(this.database, liveEvent.event.id);
    if (!this.isNewest(liveEvent, read)) return;
    if (!event) return this.liveEvents.dismissAll(liveEvent, 'ended');
    liveEvent.eventChanged(event);
    this.liveEvents.closeIfOver(liveEvent);
  }

  private async attendee(attendee: Attendee | undefined): Promise<void> {
    if (!attendee) return;
    const read = ++this.reads;
    const [signedIn, user, member] = await Promise.all([
      this.identity.isSignedIn(attendee),
      findUser(this.database, attendee.userId),
      findMembership(this.database, attendee.eventId, attendee.userId),
    ]);
    if (!this.isNewest(attendee, read) || !attendee.liveEvent.has(attendee)) return;
    if (!signedIn || !user) this.liveEvents.dismiss(attendee, 'signed_out');
    else if (member?.state === 'joined') attendee.liveEvent.personChanged(attendee, user, member);
    else this.liveEvents.dismiss(attendee, member?.state === 'removed' ? 'removed' : 'left');
  }

  /** Reads can finish out of order, and one that began earlier must not undo a later one. */
  private isNewest(target: Attendee | LiveEvent, read: number): boolean {
    if (read < (this.lastApplied.get(target) ?? 0)) return false;
    this.lastApplied.set(target, read);
    return true;
  }
}
