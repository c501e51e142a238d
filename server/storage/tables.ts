import type { Kysely } from 'kysely';
import type { Speech } from '~/protocol/audibility';
import type { EventType } from '~/protocol/event';
import type { Schedule } from '~/protocol/event-rules';
import type { Role } from '~/protocol/permissions';

/** Times are milliseconds since 1970, and a flag is 0 or 1, so that the SQL stays portable. */
export type Flag = 0 | 1;
export const flag = (value: boolean): Flag => (value ? 1 : 0);
export const flagIfGiven = (value: boolean | undefined): Flag | undefined =>
  value === undefined ? undefined : flag(value);

export interface UserRow {
  id: string;
  email: string;
  displayName: string | null;
  title: string | null;
  company: string | null;
  /** An Avatar, as JSON. */
  avatar: string | null;
  createdAt: number;
}

export interface EventRow extends Schedule {
  id: string;
  ownerId: string | null;
  title: string;
  type: EventType;
  scenarioId: string;
  timeZone: string;
  capacity: number;
  /** The number of members who have a seat. */
  seatsTaken: number;
  joinCode: string | null;
  doorsClosed: Flag;
  roomMuted: Flag;
  /** The `seq` of the newest message. */
  lastMessageSeq: number;
  createdAt: number;
}

export interface MembershipRow {
  eventId: string;
  userId: string;
  role: Role;
  /** `left` keeps a host's word for a return. */
  state: 'joined' | 'left' | 'removed';
  /** Whether they count towards the capacity. Staff can be members without. */
  hasSeat: Flag;
  presenter: Flag;
  speech: Speech;
  silenced: Flag;
  /** From a MailboxHasher. */
  mailbox: string;
}

/** An event in one member's list, with a copy of its times, so that an index has the list's order. */
export interface ListingRow {
  eventId: string;
  userId: string;
  startsAt: number;
  /** When it ends or was ended. Null for a draft. */
  endsAt: number | null;
}

/** The host's word against a mailbox. It outlives the account that it was said of. */
export interface SanctionRow {
  eventId: string;
  mailbox: string;
  removed: Flag;
  muted: Flag;
  silenced: Flag;
}

/** A feature adds its own tables, by declaring this interface again in its own file. */
export interface Tables {
  secrets: { name: string; value: string };
  users: UserRow;
  events: EventRow;
  memberships: MembershipRow;
  listings: ListingRow;
  sanctions: SanctionRow;
}

/** The database, or a transaction on it. */
export type Database = Kysely<Tables>;

export interface Storage {
  database: Database;
  /** Call it after a deletion is committed, to take what was deleted out of the files too. */
  scrub: () => Promise<void>;
  /** Call it every few seconds, for the part of that which had to wait. */
  finishScrubbing: (venuesAreEmpty: boolean) => Promise<void>;
  close: () => Promise<void>;
}
