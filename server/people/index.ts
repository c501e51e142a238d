import * as z from 'zod';
import { SECOND } from '~/protocol/limits';
import { pageOf } from '~/protocol/paging';
import {
  PEOPLE_CHANGED,
  peopleQuerySchema,
  type Person,
  personPatchSchema,
  personSchema,
  roomMuteSchema,
} from '~/protocol/people';
import { askerOf, requireAccess } from '~/server/core/access';
import { topic } from '~/server/core/bus';
import { EVENT_CHANGED, MEMBER_CHANGED } from '~/server/core/changes';
import type { Feature } from '~/server/core/feature';
import type { Caller } from '~/server/core/identity';
import { Limiter } from '~/server/core/limiter';
import { eventParams, NO_CONTENT, type Routes } from '~/server/core/routes';
import { latestOnly } from '~/server/realtime/broadcast';
import { react } from '~/server/realtime/parts';
import { Directory } from './directory';
import {
  type Changed,
  type HostAction,
  muteRoom,
  readmitMember,
  removeMember,
  updateMember,
} from './host-controls';

const MODERATED = topic<{ eventId: string }>('people:moderated');
const tagsChanged = latestOnly(PEOPLE_CHANGED);

const params = eventParams.extend({ personId: z.string() });
const response = { 200: personSchema };
type PersonRequest = { caller: Caller; params: z.infer<typeof params> };

export const people: Feature = (services) => {
  const { database, bus } = services;
  const directory = new Directory(services);
  const pages = new Limiter({ count: 300, ms: 10 * SECOND, what: 'refusals.rates.searches' });

  const show = async (request: PersonRequest): Promise<Person> =>
    directory.one(
      await requireAccess(database, askerOf(request), 'event.attend'),
      request.params.personId,
    );

  async function announce(eventId: string, changed: Changed): Promise<void> {
    for (const { userId } of await changed) await bus.publish(MEMBER_CHANGED, { eventId, userId });
    await bus.publish(MODERATED, { eventId });
  }

  async function control(
    request: PersonRequest,
    change: (action: HostAction) => Changed,
  ): Promise<Person> {
    const { id, personId } = request.params;
    await announce(id, change({ ...askerOf(request), personId }));
    return show(request);
  }

  const routes: Routes = (app) => {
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
      async (request) => {
        await pages.spend(request.caller.userId);
        const access = await requireAccess(database, askerOf(request), 'event.attend');
        return directory.page(access, request.query);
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
          summary: 'Mute a member, silence them in chat, or make them a presenter',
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
      async (request, reply) => {
        const host = askerOf(request);
        await announce(host.eventId, muteRoom(database, host, request.body.muted));
        await bus.publish(EVENT_CHANGED, { eventId: host.eventId });
        return reply.code(204).send();
      },
    );
  };

  return {
    routes,
    reactions: [react(MODERATED, (liveEvent) => liveEvent.tell(tagsChanged, null))],
    hooks: {
      enter: ({ eventId }) => directory.prepare(eventId),
      // In a muted room, a presenter's tag changes as they step on or off the stage.
      standing({ standing, liveEvent }) {
        if (standing?.roomMuted && standing.presenter) liveEvent.tell(tagsChanged, null);
      },
    },
  };
};
