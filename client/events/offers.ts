import type { EventStatus } from '~/protocol/event-rules';
import { can, type Member } from '~/protocol/permissions';

/** The ways out of an event. Each asks its own question first. */
export type Exit = 'end' | 'deleteDraft' | 'erase' | 'leave' | 'leavePast';

export interface Offers {
  edit: boolean;
  publish: boolean;
  /** Its lobby and its invitation. */
  attend: boolean;
  /** Changing the join code and closing the doors. */
  keepDoors: boolean;
  exits: Exit[];
}

/** What this member can do with an event in this state, and so what a screen may offer them. */
export function offersFor(member: Member, status: EventStatus): Offers {
  const runs = can(member, 'event.run');
  const open = status === 'published' || status === 'live';
  const exits: Exit[] = [];
  if (open && runs) exits.push('end');
  if (!open && can(member, 'event.delete'))
    exits.push(status === 'draft' ? 'deleteDraft' : 'erase');
  if (can(member, 'event.leave')) exits.push(status === 'ended' ? 'leavePast' : 'leave');
  return {
    edit: runs && status !== 'ended',
    publish: runs && status === 'draft',
    attend: open,
    keepDoors: runs && open,
    exits,
  };
}
