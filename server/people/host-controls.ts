import type { Speech } from '~/protocol/audibility';
import type { PersonPatch } from '~/protocol/people';
import { can } from '~/protocol/permissions';
import { type Access, type Asker, beforeTheEnd } from '~/server/core/access';
import { saveEvent } from '~/server/core/events';
import { findMembership, saveMember, seatMember } from '~/server/core/members';
import { refusal } from '~/server/core/refusal';
import { membersAt, saveSanction } from '~/server/core/sanctions';
import { type Database, flag, type MembershipRow } from '~/server/storage/tables';
import { personNotFound } from './directory';

/** Each control returns the members that it changed. */
export type Changed = Promise<MembershipRow[]>;

export interface HostAction extends Asker {
  personId: string;
}

function control(
  database: Database,
  action: HostAction,
  change: (transaction: Database, access: Access) => Changed,
): Changed {
  return beforeTheEnd(database, action, 'people.moderate', async (transaction, host) => {
    const member = await findMembership(transaction, action.eventId, action.personId);
    if (!member) throw personNotFound();
    if (!can(host.member, 'people.moderate', member))
      throw refusal('conflict', 'refusals.outranked');
    return change(transaction, { event: host.event, member });
  });
}

function speechAfter(patch: PersonPatch, { event, member }: Access): Speech {
  if (patch.muted) return 'muted';
  if (patch.muted === false) return event.roomMuted ? 'allowed' : 'default';
  // A host who calls someone to the stage means them to be heard there.
  const promoted = patch.presenter && !member.presenter;
  return promoted && member.speech === 'muted' ? 'default' : member.speech;
}

export const updateMember = (database: Database, action: HostAction, patch: PersonPatch): Changed =>
  control(database, action, async (transaction, access) => {
    const { event, member } = access;
    if (member.state === 'left') throw personNotFound();
    const saved = await saveMember(transaction, event, member, {
      speech: speechAfter(patch, access),
      presenter: flag(patch.presenter ?? member.presenter === 1),
      silenced: flag(patch.silenced ?? member.silenced === 1),
    });
    if (saved.speech !== member.speech)
      await saveSanction(transaction, member, { muted: flag(saved.speech === 'muted') });
    if (saved.silenced !== member.silenced)
      await saveSanction(transaction, member, { silenced: saved.silenced });
    return [saved];
  });

/**
 * It also works on someone who has just left, and takes the other guest accounts of their mailbox
 * along, or either would be a way around it.
 */
export const removeMember = (database: Database, action: HostAction): Changed =>
  control(database, action, async (transaction, { event, member }) => {
    await saveSanction(transaction, member, { removed: 1 });
    const removed: MembershipRow[] = [];
    for (const account of await membersAt(transaction, member)) {
      const isGuest = account.state === 'joined' && !can(account, 'event.staff');
      if (isGuest || account.userId === member.userId)
        removed.push(await saveMember(transaction, event, account, { state: 'removed' }));
    }
    return removed;
  });

export const readmitMember = (database: Database, action: HostAction): Changed =>
  control(database, action, async (transaction, { event, member }) => {
    if (member.state === 'left') throw personNotFound();
    await saveSanction(transaction, member, { removed: 0 });
    return [await seatMember(transaction, event, member)];
  });

/** Either way it ends the exceptions made to the last room mute. */
export const muteRoom = (database: Database, host: Asker, muted: boolean): Changed =>
  beforeTheEnd(database, host, 'people.moderate', async (transaction, { event }) => {
    await saveEvent(transaction, event, { roomMuted: flag(muted) });
    return transaction
      .updateTable('memberships')
      .set({ speech: 'default' })
      .where('eventId', '=', event.id)
      .where('speech', '=', 'allowed')
      .returningAll()
      .execute();
  });
