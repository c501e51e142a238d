import type { Kysely } from 'kysely';
import type { Speech } from '~/protocol/audibility';
import type { EventType, Role } from '~/protocol/event';
import type { Schedule } from '~/protocol/event-rules';

/** Times are milliseconds since 1970, and a flag is 0 or 1, so that the SQL stays portable. */
export type Flag = 0 | 1;
export const flag = (value: boolean): Flag => (value ? 1 : 0);

export interface UserRow {
  id: string;
  email: string;
  displayName: string | null;
  title: string | null;
  company: string | null;
  /** An Avatar, as JSON. */
  avatar: string | null;
  /** Name, title and company, folded for searching and sorting. */
  searchText: string;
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
  /** The number of memberships in the state `joined`. */
  seatsTaken: number;
  joinCode: string | null;
  roomMuted: Flag;
  /** The `seq` of the newest message. */
  lastMessageSeq: number;
  createdAt: number;
}

export interface MembershipRow {
  eventId: string;
  userId: string;
  role: Role;
  /** `invited` is an organizer who has not taken a seat. `left` keeps a host's mute for a return. */
  state: 'invited' | 'joined' | 'left' | 'removed';
  presenter: Flag;
  speech: Speech;
}

export interface MessageRow {
  eventId: string;
  id: string;
  seq: number;
  channel: string;
  senderId: string | null;
  body: string;
  sentAt: number;
  hidden: Flag;
}

export interface Tables {
  secrets: { name: string; value: string };
  signInCodes: {
    email: string;
    codeHash: string;
    expiresAt: number;
    failures: number;
    failedAt: number;
  };
  sessions: { id: string; userId: string; refreshHash: string; expiresAt: number };
  accessTokens: { hash: string; sessionId: string; expiresAt: number };
  users: UserRow;
  events: EventRow;
  memberships: MembershipRow;
  messages: MessageRow;
}

/** The database, or a transaction on it. */
export type Database = Kysely<Tables>;
