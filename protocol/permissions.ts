import * as z from 'zod';

/** From most rights to fewest. `organizer` is the event's owner. */
export const ROLES = [
  'organizer',
  'co_organizer',
  'moderator',
  'speaker',
  'exhibitor',
  'attendee',
] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

const OWNER: readonly Role[] = ['organizer'];
const HOSTS: readonly Role[] = [...OWNER, 'co_organizer'];
const MODERATORS: readonly Role[] = [...HOSTS, 'moderator'];
const STAFF: readonly Role[] = [...MODERATORS, 'speaker', 'exhibitor'];

const GRANTS = {
  'event.attend': ROLES,
  'event.leave': ROLES.filter((role) => !OWNER.includes(role)),
  /** Edit, publish, extend and end it, change its code and close its doors. Shown as "Host". */
  'event.run': HOSTS,
  'event.delete': OWNER,
  /** Come in when it is full or its doors are closed. */
  'event.staff': STAFF,
  /** Mute, silence, remove and readmit people, make presenters, and mute the room. */
  'people.moderate': MODERATORS,
  'voice.speakAlways': OWNER,
  'voice.speakInMutedRoom': MODERATORS,
  'stage.present': [...HOSTS, 'speaker'],
  'chat.send': ROLES,
  'chat.moderate': MODERATORS,
} satisfies Record<string, readonly Role[]>;
export type Permission = keyof typeof GRANTS;

/** A role, and what the host has decided about this one member. */
export interface Member {
  role: Role;
  presenter?: boolean | 0 | 1;
  silenced?: boolean | 0 | 1;
}

/** The one check, for routes, sockets and screens. What is done to a member needs a higher role than theirs. */
export function can(member: Member, action: Permission, resource?: Member): boolean {
  if (resource && ROLES.indexOf(member.role) >= ROLES.indexOf(resource.role)) return false;
  if (action === 'stage.present' && member.presenter) return true;
  if (action === 'chat.send' && member.silenced) return false;
  return GRANTS[action].includes(member.role);
}
