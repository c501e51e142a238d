import { topic } from './bus';

// They name a row and do not carry it: two commits can be published in either order.
export const EVENT_CHANGED = topic<{ eventId: string }>('event');
export const MEMBER_CHANGED = topic<{ eventId: string; userId: string }>('member');
/** A profile or avatar was saved, a sign-in ended, or the account was deleted. */
export const USER_CHANGED = topic<{ userId: string }>('user');

/**
 * An event is about to be deleted, and its rows go with it in one statement. A feature that may
 * have very many deletes them first, in steps, so that other events are not held up.
 */
export const EVENT_ERASING = topic<{ eventId: string }>('erasing');
