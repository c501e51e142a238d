import * as z from 'zod';
import { pageOf } from '~/protocol/paging';
import {
  peopleQuerySchema,
  personPatchSchema,
  personSchema,
  roomMuteSchema,
  type Person,
} from '~/protocol/people';
import type { Caller } from '~/server/auth/sign-ins';
import { requireMember } from '~/server/events/access';
import { eventParams, NO_CONTENT, type Routes } from '~/server/http/routes';
import { Limiter, RATES } from '~/server/limiter';
import type { MembershipRow } from '~/server/storage/tables';
import { Directory } from './directory';
import {
  muteRoom,
  readmitMember,
  removeMember,
  updateMember,
  type HostAction,
} from './host-controls';

const params = eventParams.extend({ personId: z.string() });
type PersonRequest = { caller: Caller; params: z.infer<typeof params> };

export const peopleRoutes: Routes = async (app, { database, liveEvents }) => {
  const directory = new Directory(database, liveEvents);
  // The one call whose cost grows with the event.
  const pages = new Limiter(RATES.peoplePagesPerUser);
  const response = { 200: personSchema };

  const show = async ({ caller, params: { id, personId } }: PersonRequest): Promise<Person> =>
    directory.one(await requireMember(database, id, caller.userId), personId);

  async function control(
    request: PersonRequest,
    change: (action: HostAction) => Promise<MembershipRow>,
  ): Promise<Person> {
    const { id: eventId, personId } = request.params;
    liveEvents.memberChanged(await change({ eventId, personId, hostId: request.caller.userId }));
    return show(request);
  }

  app.get(
    '/events/:id/people',
    {
      schema: {
        summary: 'List or search the members',
        params: eventParams,
        querystring: peopleQuerySchema,
        response: { 200: pageOf(personSchema) },
      },
    },
    async ({ caller, params: { id }, query }) => {
      await pages.spend(caller.userId);
      return directory.page(await requireMember(database, id, caller.userId), query);
    },
  );

  app.get(
    '/events/:id/people/:personId',
    { schema: { summary: 'Read one member', params, response } },
    show,
  );

  app.patch(
    '/events/:id/people/:personId',
    {
      schema: {
        summary: 'Mute a member, or make them a presenter',
        params,
        body: personPatchSchema,
        response,
      },
    },
    (request) => control(request, (action) => updateMember(database, action, request.body)),
  );

  app.post(
    '/events/:id/people/:personId/remove',
    { schema: { summary: 'Remove a member', params, response } },
    (request) => control(request, (action) => removeMember(database, action)),
  );

  app.post(
    '/events/:id/people/:personId/readmit',
    { schema: { summary: 'Give a removed member their seat back', params, response } },
    (request) => control(request, (action) => readmitMember(database, action)),
  );

  app.put(
    '/events/:id/room-mute',
    {
      schema: {
        summary: 'Mute everyone but the stage, or lift that',
        params: eventParams,
        body: roomMuteSchema,
        response: NO_CONTENT,
      },
    },
    async ({ caller, params: { id }, body }, reply) => {
      const { event, members } = await muteRoom(database, id, caller.userId, body.muted);
      liveEvents.eventChanged(event);
      for (const member of members) liveEvents.memberChanged(member);
      return reply.code(204).send();
    },
  );
};
