import { avatarSchema } from '~/protocol/avatar';
import { type Me, mePatchSchema, meSchema, profileInputSchema } from '~/protocol/profile';
import { EVENT_CHANGED, USER_CHANGED } from '~/server/core/changes';
import type { Feature } from '~/server/core/feature';
import { NO_CONTENT, type Routes } from '~/server/core/routes';
import { readUser } from '~/server/core/users';
import type { UserRow } from '~/server/storage/tables';
import { deleteAccount, saveAvatar, saveProfile, toMe } from './accounts';

export const account: Feature = ({ database, bus, scrub }) => {
  const response = { 200: meSchema };
  const announce = async (user: UserRow): Promise<Me> => {
    await bus.publish(USER_CHANGED, { userId: user.id });
    return toMe(user);
  };

  const routes: Routes = (app) => {
    app.get(
      '/me',
      { schema: { summary: 'Read your profile and avatar', response } },
      async ({ caller }) => toMe(await readUser(database, caller.userId)),
    );

    app.patch(
      '/me',
      {
        schema: { summary: 'Change any of your profile and avatar', body: mePatchSchema, response },
      },
      async ({ caller, body }) => announce(await saveProfile(database, caller.userId, body)),
    );

    app.put(
      '/me/profile',
      { schema: { summary: 'Save your profile', body: profileInputSchema, response } },
      async ({ caller, body }) => announce(await saveProfile(database, caller.userId, body)),
    );

    app.put(
      '/me/avatar',
      { schema: { summary: 'Save your avatar', body: avatarSchema, response } },
      async ({ caller, body }) => announce(await saveAvatar(database, caller.userId, body)),
    );

    app.delete(
      '/me',
      { schema: { summary: 'Delete your account and end your events', response: NO_CONTENT } },
      async ({ caller }, reply) => {
        const ended = await deleteAccount(database, caller.userId);
        await scrub();
        await bus.publish(USER_CHANGED, { userId: caller.userId });
        for (const eventId of ended) await bus.publish(EVENT_CHANGED, { eventId });
        return reply.code(204).send();
      },
    );
  };
  return { routes };
};
