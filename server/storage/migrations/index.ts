import type { Migration } from 'kysely';
import * as meetAndTalk from './001-meet-and-talk';
import * as members from './002-members';
import * as signIn from './003-sign-in';

/** A migration that has landed never changes: add the next one. They run in the order of their names. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-meet-and-talk': meetAndTalk,
  '002-members': members,
  '003-sign-in': signIn,
};
