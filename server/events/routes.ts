import { eventInputSchema, eventPatchSchema, eventSchema, type EventView } from '~/protocol/event';
import { joinRequestSchema } from '~/protocol/join-code';
import { pageOf, pageQuerySchema } from '~/protocol/paging';
import { eventParams as params, NO_CONTENT, type Routes } from '~/server/http/routes';
import { Limiter, networkOf, RATES } from '~/server/limiter';
import type { EventRow } from '~/server/storage/tables';
import { requireMember } from './access';
import { createEvent, deleteDraft, endEvent, publishEvent, updateEvent } from './lifecycle';
import { joinByCode, leaveEvent } from './seats';
import { EventViews } from './views';

export const eventRoutes: Routes = async (app, { database, settings, liveEvents }) => {
  const views = new EventViews(database, settings.PUBLIC_URL);
  const wrongJoinsPerUser = new Limiter(RATES.wrongJoinsPerUser);
  const wrongJoinsPerNetwork = new Limiter(RATES.wrongJoinsPerNetwork);
  const response = { 200: eventSchema };
  const announce = (event: EventRow, userId: string): Promise<EventView> => {
    liveEvents.eventChanged(event);
    return views.one(event.id, userId);
  };

  app.get(
    '/events',
    {
      schema: {
        summary: 'List your events',
        querystring: pageQuerySchema,
        response: { 200: pageOf(eventSchema) },
      },
    },
    ({ caller, query }) => views.page(caller.userId, query),
  );

  app.post(
    '/events',
    {
      schema: { summary: 'Create a draft', body: eventInputSchema, response: { 201: eventSchema } },
    },
    async ({ caller, body }, reply) => {
      const { id } = await createEvent(database, caller.userId, body);
      return reply.code(201).send(await views.one(id, caller.userId));
    },
  );

  app.get(
    '/events/:id',
    { schema: { summary: 'Read an event', params, response } },
    async ({ caller, params: { id } }) => {
      await requireMember(database, id, caller.userId);
      return views.one(id, caller.userId);
    },
  );

  app.patch(
    '/events/:id',
    { schema: { summary: 'Change or extend an event', params, body: eventPatchSchema, response } },
    async ({ caller, params: { id }, body }) =>
      announce(await updateEvent(database, id, caller.userId, body), caller.userId),
  );

  app.delete(
    '/events/:id',
    { schema: { summary: 'Delete a draft', params, response: NO_CONTENT } },
    async ({ caller, params: { id } }, reply) => {
      await deleteDraft(database, id, caller.userId);
      return reply.code(204).send();
    },
  );

  app.post(
    '/events/:id/publish',
    { schema: { summary: 'Publish a draft', params, response } },
    async ({ caller, params: { id } }) =>
      announce(await publishEvent(database, id, caller.userId), caller.userId),
  );

  app.post(
    '/events/:id/end',
    { schema: { summary: 'End an event early', params, response } },
    async ({ caller, params: { id } }) =>
      announce(await endEvent(database, id, caller.userId), caller.userId),
  );

  app.post(
    '/join',
    { schema: { summary: 'Take a seat, by code or link', body: joinRequestSchema, response } },
    async ({ caller: { userId }, body, ip }) => {
      const eventId = await wrongJoinsPerNetwork.countFailures(networkOf(ip), 'not_found', () =>
        wrongJoinsPerUser.countFailures(userId, 'not_found', () =>
          joinByCode(database, body.code, userId),
        ),
      );
      return views.one(eventId, userId);
    },
  );

  app.post(
    '/events/:id/leave',
    { schema: { summary: 'Give up your seat', params, response: NO_CONTENT } },
    async ({ caller, params: { id } }, reply) => {
      liveEvents.memberChanged(await leaveEvent(database, id, caller.userId));
      return reply.code(204).send();
    },
  );
};
