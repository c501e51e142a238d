import type { CodeReply, LinkPreview, LinkRequest } from '~/protocol/auth';
import type { Avatar } from '~/protocol/avatar';
import type { ChatMessage, HistoryQuery } from '~/protocol/chat';
import type { EventInput, EventPatch, EventView } from '~/protocol/event';
import type { Health } from '~/protocol/health';
import type { MailStatus } from '~/protocol/mail';
import type { Page, PageQuery } from '~/protocol/paging';
import type { PeopleQuery, Person, PersonPatch } from '~/protocol/people';
import type { Me, MePatch, ProfileInput } from '~/protocol/profile';
import { Http } from './http';

export function query(values: Record<string, string | number | undefined>): string {
  const given = Object.entries(values).filter(([, value]) => value !== undefined);
  return `?${new URLSearchParams(given.map(([name, value]): [string, string] => [name, String(value)])).toString()}`;
}

export const eventPath = (id: string): string => `/events/${encodeURIComponent(id)}`;
const personPath = (eventId: string, personId: string): string =>
  `${eventPath(eventId)}/people/${encodeURIComponent(personId)}`;

/** One method for each REST call. Each rejects with a Failure. */
export class Api extends Http {
  health = (): Promise<Health> => this.anonymous('GET', '/health');
  timeZones = (): Promise<string[]> => this.anonymous('GET', '/time-zones');

  requestCode = (email: string, joinCode?: string): Promise<CodeReply> =>
    this.anonymous('POST', '/auth/code', { email, joinCode });
  mailStatus = (mailId: string): Promise<MailStatus> =>
    this.anonymous('GET', `/auth/mail/${encodeURIComponent(mailId)}`);
  previewLink = (link: LinkRequest): Promise<LinkPreview> =>
    this.anonymous('POST', '/auth/link/preview', link);

  /** `attemptKey` makes it safe to repeat: keep it the same across retries. */
  signIn = async (email: string, code: string, attemptKey?: string): Promise<void> =>
    this.replaceTokens(await this.anonymous('POST', '/auth/verify', { email, code, attemptKey }));
  /** Whoever was signed in is signed out, but only once the link has proved good. */
  signInWithLink = async (link: LinkRequest): Promise<void> =>
    this.replaceTokens(await this.anonymous('POST', '/auth/link', link));

  /** Forgets the tokens even when the server cannot be told. */
  signOut = (): Promise<void> => this.replaceTokens(null);

  signOutEverywhere = async (): Promise<void> => {
    await this.signedIn('POST', '/auth/sign-out-everywhere');
    await this.tokens.set(null);
  };

  me = (): Promise<Me> => this.signedIn('GET', '/me');
  updateMe = (patch: MePatch): Promise<Me> => this.signedIn('PATCH', '/me', patch);
  saveProfile = (profile: ProfileInput): Promise<Me> =>
    this.signedIn('PUT', '/me/profile', profile);
  saveAvatar = (avatar: Avatar): Promise<Me> => this.signedIn('PUT', '/me/avatar', avatar);

  deleteAccount = async (): Promise<void> => {
    await this.signedIn('DELETE', '/me');
    await this.tokens.set(null);
  };

  /** Live events come first, then upcoming ones, drafts and past ones. */
  events = (page: Partial<PageQuery> = {}): Promise<Page<EventView>> =>
    this.signedIn('GET', `/events${query(page)}`);
  event = (id: string): Promise<EventView> => this.signedIn('GET', eventPath(id));
  createEvent = (input: EventInput, creationKey?: string): Promise<EventView> =>
    this.signedIn('POST', '/events', input, creationKey);
  updateEvent = (id: string, patch: EventPatch): Promise<EventView> =>
    this.signedIn('PATCH', eventPath(id), patch);
  /** A draft, or an event that has ended. */
  deleteEvent = (id: string): Promise<void> => this.signedIn('DELETE', eventPath(id));
  publishEvent = (id: string): Promise<EventView> =>
    this.signedIn('POST', `${eventPath(id)}/publish`);
  changeJoinCode = (id: string, replaces?: string): Promise<EventView> =>
    this.signedIn('POST', `${eventPath(id)}/join-code`, { replaces });
  endEvent = (id: string): Promise<EventView> => this.signedIn('POST', `${eventPath(id)}/end`);
  join = (code: string): Promise<EventView> => this.signedIn('POST', '/join', { code });
  leaveEvent = (id: string): Promise<void> => this.signedIn('POST', `${eventPath(id)}/leave`);

  /** Those in the venue come first, each group by name. */
  people = (eventId: string, page: Partial<PeopleQuery> = {}): Promise<Page<Person>> =>
    this.signedIn('GET', `${eventPath(eventId)}/people${query(page)}`);
  person = (eventId: string, personId: string): Promise<Person> =>
    this.signedIn('GET', personPath(eventId, personId));
  updatePerson = (eventId: string, personId: string, patch: PersonPatch): Promise<Person> =>
    this.signedIn('PATCH', personPath(eventId, personId), patch);
  removePerson = (eventId: string, personId: string): Promise<Person> =>
    this.signedIn('POST', `${personPath(eventId, personId)}/remove`);
  readmitPerson = (eventId: string, personId: string): Promise<Person> =>
    this.signedIn('POST', `${personPath(eventId, personId)}/readmit`);
  muteRoom = (eventId: string, muted: boolean): Promise<void> =>
    this.signedIn('PUT', `${eventPath(eventId)}/room-mute`, { muted });

  /** Newest first. */
  messages = (eventId: string, page: Partial<HistoryQuery> = {}): Promise<Page<ChatMessage>> =>
    this.signedIn('GET', `${eventPath(eventId)}/messages${query(page)}`);
  hideMessage = (eventId: string, messageId: string): Promise<void> =>
    this.signedIn('POST', `${eventPath(eventId)}/messages/${encodeURIComponent(messageId)}/hide`);
}
