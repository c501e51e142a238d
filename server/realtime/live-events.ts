import { doorsState } from '~/protocol/event-rules';
import type { ExitReason, Handshake } from '~/protocol/socket';
import type { EventRow, MembershipRow, UserRow } from '~/server/storage/tables';
import type { VoiceService } from '~/server/voice/types';
import type { Attendee, Visit } from './attendee';
import type { Groups } from './audience';
import { LiveEvent } from './live-event';

/** Every event that has people in it. Routes report stored changes here, for those present. */
export class LiveEvents {
  private readonly byEvent = new Map<string, LiveEvent>();
  /** An account is in one place at a time. */
  private readonly byUser = new Map<string, Attendee>();

  constructor(
    private readonly groups: Groups,
    private readonly voice: Pick<VoiceService, 'refresh' | 'leave'>,
  ) {}

  liveEvent(eventId: string): LiveEvent | undefined {
    return this.byEvent.get(eventId);
  }

  /** The user, if they are in a venue, or in that event's when one is named. */
  attendee(userId: string, eventId?: string): Attendee | undefined {
    const attendee = this.byUser.get(userId);
    return eventId === undefined || attendee?.eventId === eventId ? attendee : undefined;
  }

  enter(
    event: EventRow,
    visit: Visit,
    { place, reconnecting }: Handshake,
  ): { liveEvent: LiveEvent; attendee: Attendee } {
    const earlier = this.byUser.get(visit.user.id);
    if (earlier) this.dismiss(earlier, 'replaced');
    const liveEvent = this.byEvent.get(event.id) ?? new LiveEvent(event, this.groups, this.voice);
    this.byEvent.set(event.id, liveEvent);
    const attendee = liveEvent.enter(visit, place, reconnecting);
    this.byUser.set(attendee.userId, attendee);
    return { liveEvent, attendee };
  }

  /** Does nothing for someone who has left already. */
  leave(attendee: Attendee): void {
    const liveEvent = this.byEvent.get(attendee.eventId);
    if (!liveEvent?.attendees.has(attendee)) return;
    this.byUser.delete(attendee.userId);
    liveEvent.leave(attendee);
    if (liveEvent.attendees.size === 0) this.byEvent.delete(attendee.eventId);
  }

  dismiss(attendee: Attendee, reason: ExitReason): void {
    this.leave(attendee);
    attendee.line.emit('removed', reason);
    attendee.line.disconnect(true);
  }

  eventChanged(event: EventRow): void {
    const liveEvent = this.byEvent.get(event.id);
    if (!liveEvent) return;
    liveEvent.eventChanged(event);
    this.closeIfOver(liveEvent);
  }

  userChanged(user: UserRow): void {
    const attendee = this.attendee(user.id);
    if (attendee) this.liveEvent(attendee.eventId)?.userChanged(attendee, user);
  }

  memberChanged(member: MembershipRow): void {
    const attendee = this.attendee(member.userId, member.eventId);
    if (!attendee) return;
    if (member.state === 'removed' || member.state === 'left') this.dismiss(attendee, member.state);
    else this.liveEvent(member.eventId)?.memberChanged(attendee, member);
  }

  /** Call it once a second. */
  sweep(): void {
    for (const liveEvent of this.byEvent.values()) {
      this.closeIfOver(liveEvent);
      liveEvent.tellHeadcountIfChanged();
    }
  }

  private closeIfOver(liveEvent: LiveEvent): void {
    const doors = doorsState(liveEvent.event, Date.now());
    if (doors !== 'open') for (const attendee of liveEvent.attendees) this.dismiss(attendee, doors);
  }
}
