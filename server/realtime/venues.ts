import { doorsState } from '~/protocol/event-rules';
import type { ExitReason, Handshake } from '~/protocol/socket';
import type { EventRow, MembershipRow, UserRow } from '~/server/storage/tables';
import type { VoiceService } from '~/server/voice/types';
import type { Attendee, Visit } from './attendee';
import type { Groups } from './audience';
import { Venue } from './venue';

/** Every event that has people in it. Routes report stored changes here, for those present. */
export class Venues {
  private readonly byEvent = new Map<string, Venue>();
  /** An account is in one place at a time. */
  private readonly byUser = new Map<string, Attendee>();

  constructor(
    private readonly groups: Groups,
    private readonly voice: Pick<VoiceService, 'refresh' | 'leave'>,
  ) {}

  venue(eventId: string): Venue | undefined {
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
  ): { venue: Venue; attendee: Attendee } {
    const earlier = this.byUser.get(visit.user.id);
    if (earlier) this.dismiss(earlier, 'replaced');
    const venue = this.byEvent.get(event.id) ?? new Venue(event, this.groups, this.voice);
    this.byEvent.set(event.id, venue);
    const attendee = venue.enter(visit, place, reconnecting);
    this.byUser.set(attendee.userId, attendee);
    return { venue, attendee };
  }

  /** Does nothing for someone who has left already. */
  leave(attendee: Attendee): void {
    const venue = this.byEvent.get(attendee.eventId);
    if (!venue?.attendees.has(attendee)) return;
    this.byUser.delete(attendee.userId);
    venue.leave(attendee);
    if (venue.attendees.size === 0) this.byEvent.delete(attendee.eventId);
  }

  dismiss(attendee: Attendee, reason: ExitReason): void {
    this.leave(attendee);
    attendee.line.emit('removed', reason);
    attendee.line.disconnect(true);
  }

  eventChanged(event: EventRow): void {
    const venue = this.byEvent.get(event.id);
    if (!venue) return;
    venue.eventChanged(event);
    this.closeIfOver(venue);
  }

  userChanged(user: UserRow): void {
    const attendee = this.attendee(user.id);
    if (attendee) this.venue(attendee.eventId)?.userChanged(attendee, user);
  }

  memberChanged(member: MembershipRow): void {
    const attendee = this.attendee(member.userId, member.eventId);
    if (!attendee) return;
    if (member.state === 'removed' || member.state === 'left') this.dismiss(attendee, member.state);
    else this.venue(member.eventId)?.memberChanged(attendee, member);
  }

  /** Call it once a second. */
  sweep(): void {
    for (const venue of this.byEvent.values()) {
      this.closeIfOver(venue);
      venue.tellHeadcountIfChanged();
    }
  }

  private closeIfOver(venue: Venue): void {
    const doors = doorsState(venue.event, Date.now());
    if (doors !== 'open') for (const attendee of venue.attendees) this.dismiss(attendee, doors);
  }
}
