import { doorsState } from '~/protocol/event-rules';
import { DISMISSED, type ExitReason, type Handshake } from '~/protocol/socket';
import type { EventRow } from '~/server/storage/tables';
import type { Attendee, Visit } from './attendee';
import { LiveEvent, type Surroundings } from './live-event';

/** Every event that has people in it on this server. */
export class LiveEvents {
  readonly byEvent = new Map<string, LiveEvent>();
  /** An account is in one place at a time. */
  readonly byUser = new Map<string, Attendee>();

  constructor(private readonly surroundings: Surroundings) {}

  enter(event: EventRow, visit: Visit, { place, reconnecting }: Handshake): Attendee {
    const earlier = this.byUser.get(visit.user.id);
    if (earlier) this.dismiss(earlier, 'replaced');
    const liveEvent = this.byEvent.get(event.id) ?? new LiveEvent(event, this.surroundings);
    this.byEvent.set(event.id, liveEvent);
    const attendee = liveEvent.enter(visit, place, reconnecting);
    this.byUser.set(attendee.userId, attendee);
    return attendee;
  }

  /** Does nothing for someone who has left already. */
  leave(attendee: Attendee): void {
    const { liveEvent } = attendee;
    if (!liveEvent.has(attendee)) return;
    this.byUser.delete(attendee.userId);
    liveEvent.leave(attendee);
    if (liveEvent.attendees.size > 0) return;
    this.byEvent.delete(attendee.eventId);
    for (const { close } of this.surroundings.hooks) close?.(liveEvent);
  }

  dismiss(attendee: Attendee, reason: ExitReason): void {
    this.leave(attendee);
    attendee.tell(DISMISSED, reason);
    attendee.line.disconnect(true);
  }

  dismissAll(liveEvent: LiveEvent, reason: ExitReason): void {
    for (const attendee of liveEvent.attendees.values()) this.dismiss(attendee, reason);
  }

  closeIfOver(liveEvent: LiveEvent): void {
    const doors = doorsState(liveEvent.event, Date.now());
    if (doors !== 'open') this.dismissAll(liveEvent, doors);
  }

  /** Call it once a second. */
  sweep(): void {
    for (const liveEvent of this.byEvent.values()) {
      this.closeIfOver(liveEvent);
      liveEvent.tellHeadcountIfChanged();
    }
  }
}
