import type { ServerEvents } from '~/protocol/socket';

/** Sends an event to one client, or to a group of them. */
export interface Audience {
  emit<Name extends keyof ServerEvents>(
    name: Name,
    ...data: Parameters<ServerEvents[Name]>
  ): unknown;
}

/** One client's connection. The venue logic sees no more of Socket.IO than this. */
export interface Line extends Audience {
  join(group: string): unknown;
  leave(group: string): unknown;
  disconnect(close: boolean): unknown;
}

export type Groups = (name: string) => Audience;

/** The group of everyone in a zone, mirror instances included. */
export const zoneGroup = (eventId: string, zoneId: string): string => `${eventId}/${zoneId}`;
