import { avatarSchema } from '~/protocol/avatar';
import { meSchema, profileInputSchema, type Me } from '~/protocol/profile';
import { NO_CONTENT, type Routes } from '~/server/http/routes';
import type { UserRow } from '~/server/storage/tables';
import { deleteAccount, readUser, saveAvatar, saveProfile, toMe } from './accounts';

export const accountRoutes: Routes = async (app, { database, liveEvents }) => {
  const response = { 200: meSchema };
  const announce = (user: UserRow): Me => {
    liveEvents.userChanged(user);
    return toMe(user);
  };

  app.get(
    '/me',
    { schema: { summary: 'Read your profile and avatar', response } },
    async ({ caller }) => toMe(await readUser(database, caller.userId)),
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
      const attendee = liveEvents.attendee(caller.userId);
      if (attendee) liveEvents.dismiss(attendee, 'signed_out');
      for (const event of ended) liveEvents.eventChanged(event);
      return reply.code(204).send();
    },
  );
};
