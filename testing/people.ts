import { randomUUID } from 'node:crypto';
import { Api } from '~/client/api';
import { memoryTokenStore } from '~/client/http';
import { randomAvatar } from '~/protocol/avatar';
import type { EventInput, EventView } from '~/protocol/event';
import { HOUR, MINUTE } from '~/protocol/limits';
import type { CodeInbox } from './code-inbox';

export interface TestServer {
  url: string;
  codes: Pick<CodeInbox, 'take'>;
}

export interface User {
  api: Api;
  id: string;
  email: string;
  name: string;
}

export const newEmail = () => `${randomUUID()}@example.com`;

/** Signs a new user in over REST, with a name and an avatar. */
export async function signUp(
  server: TestServer,
  name = 'Guest',
  email = newEmail(),
): Promise<User> {
  const api = new Api(server.url, memoryTokenStore());
  await api.requestCode(email);
  await api.signIn(email, await server.codes.take(email));
  await api.saveProfile({ displayName: name });
  const { id } = await api.saveAvatar(randomAvatar());
  return { api, id, email, name };
}

/** Times for an event that began a minute ago. */
export const liveTimes = () => ({
  startsAt: new Date(Date.now() - MINUTE).toISOString(),
  endsAt: new Date(Date.now() + 2 * HOUR).toISOString(),
});

export async function publishEvent(
  host: User,
  input: Partial<EventInput> = {},
): Promise<EventView> {
  const draft = await host.api.createEvent({
    title: 'Quarterly all-hands',
    ...liveTimes(),
    ...input,
  });
  return host.api.publishEvent(draft.id);
}

/** A new user who has a seat in the event. */
export async function newMember(
  server: TestServer,
  event: EventView,
  name?: string,
): Promise<User> {
  const user = await signUp(server, name);
  await user.api.join(event.joinCode!);
  return user;
}
