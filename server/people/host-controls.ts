import type { Speech } from '~/protocol/audibility';
import type { PersonPatch } from '~/protocol/people';
import { asOrganizer, findMembership } from '~/server/events/access';
import { saveEvent } from '~/server/events/lifecycle';
import { setMemberState } from '~/server/events/seats';
import { Refusal } from '~/server/refusal';
import { flag, type Database, type EventRow, type MembershipRow } from '~/server/storage/tables';
import { personNotFound } from './directory';

export interface HostAction {
  eventId: string;
  hostId: string;
  personId: string;
}

function changeMember(
  database: Database,
  { eventId, hostId, personId }: HostAction,
  change: (transaction: Database, member: MembershipRow, event: EventRow) => Promise<MembershipRow>,
): Promise<MembershipRow> {
  return asOrganizer(database, eventId, hostId, async (transaction, event) => {
    const member = await findMembership(transaction, eventId, personId);
    if (!member) throw personNotFound();
    if (member.role === 'organizer')
      throw new Refusal('conflict', 'Host controls do not apply to the organizer');
    return change(transaction, member, event);
  });
}

function speechAfter(patch: PersonPatch, member: MembershipRow, event: EventRow): Speech {
  if (patch.muted) return 'muted';
  if (patch.muted === false) return event.roomMuted ? 'allowed' : 'default';
  // A host who calls someone to the stage means them to be heard there.
  const promoted = patch.presenter && !member.presenter;
  return promoted && member.speech === 'muted' ? 'default' : member.speech;
}

export function updateMember(
  database: Database,
  action: HostAction,
  patch: PersonPatch,
): Promise<MembershipRow> {
  return changeMember(database, action, (transaction, member, event) => {
    if (member.state === 'left') throw personNotFound();
    return transaction
      .updateTable('memberships')
      .set({
        speech: speechAfter(patch, member, event),
        presenter: patch.presenter === undefined ? member.presenter : flag(patch.presenter),
      })
      .where('eventId', '=', member.eventId)
      .where('userId', '=', member.userId)
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

/** It also works on someone who has just left, or leaving would be a way around it. */
export const removeMember = (database: Database, action: HostAction): Promise<MembershipRow> =>
  changeMember(database, action, (transaction, member) =>
    setMemberState(transaction, member, 'removed'),
  );

export const readmitMember = (database: Database, action: HostAction): Promise<MembershipRow> =>
  changeMember(database, action, (transaction, member) => {
    if (member.state === 'left') throw personNotFound();
    return setMemberState(transaction, member, 'joined');
  });

/** Either way it ends the exceptions made to the last room mute, and returns those members. */
export function muteRoom(
  database: Database,
  eventId: string,
  hostId: string,
  muted: boolean,
): Promise<{ event: EventRow; members: MembershipRow[] }> {
  return asOrganizer(database, eventId, hostId, async (transaction) => ({
    event: await saveEvent(transaction, eventId, { roomMuted: flag(muted) }),
    members: await transaction
      .updateTable('memberships')
      .set({ speech: 'default' })
      .where('eventId', '=', eventId)
      .where('speech', '=', 'allowed')
      .returningAll()
      .execute(),
  }));
}
