import { BATCH, type Notice, type Told } from '~/protocol/live';

/** One client, or a group of them. */
export interface Audience {
  emit(name: string, data: unknown): unknown;
}

/** One client's connection. A live event sees no more of Socket.IO than this. */
export interface Line extends Audience {
  join(group: string): unknown;
  leave(group: string): unknown;
  disconnect(close: boolean): unknown;
}

export type Groups = (name: string) => Audience;

export const told = <Data>({ name }: Notice<Data>, data: NoInfer<Data>): Told => [name, data];

/** Sends any number of notices in one write, since the server's CPU follows writes and not bytes. */
export function write(audience: Audience, notices: Told[]): void {
  if (notices.length > 1) audience.emit(BATCH, notices);
  else if (notices[0]) audience.emit(...notices[0]);
}
