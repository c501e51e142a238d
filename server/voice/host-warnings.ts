import { can } from '~/protocol/permissions';
import { SOUND_LEFT_OUT } from '~/protocol/voice';
import type { Attendee } from '~/server/realtime/attendee';
import { Shortages } from './shortages';

/** Keeps those who run an event told of whether some of its sound is left out. */
export class HostWarnings {
  private readonly shortages = new Shortages();
  /** What each was last told. */
  private readonly told = new Map<Attendee, boolean>();

  /** Takes the events that have streams left out, once a second. */
  note(eventIds: string[]): void {
    this.shortages.note(eventIds);
    for (const attendee of this.told.keys()) this.review(attendee);
  }

  /** A host who enters is told even that all is well: they may have been warned before a drop. */
  review(attendee: Attendee): void {
    const isHost = can(attendee.member, 'event.run');
    if (!isHost && !this.told.has(attendee)) return;
    const leftOut = isHost && this.shortages.has(attendee.eventId);
    if (this.told.get(attendee) === leftOut) return;
    this.told.set(attendee, leftOut);
    attendee.tell(SOUND_LEFT_OUT, leftOut);
  }

  forget(attendee: Attendee): void {
    this.told.delete(attendee);
  }
}
