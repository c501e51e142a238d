import { eventInputSchema, eventPatchSchema, eventSchema, type EventView } from '~/protocol/event';
import { joinRequestSchema, newJoinCodeSchema } from '~/protocol/join-code';
import { MINUTE } from '~/protocol/limits';
import { pageOf } from '~/protocol/paging';
import { type Asker, askerOf, removedByHost, requireAccess } from '~/server/core/access';
import { EVENT_CHANGED, MEMBER_CHANGED } from '~/server/core/changes';
import type { Feature } from '~/server/core/feature';
import { Limiter, networkOf } from '~/server/core/limiter';
import {
  creationHeaders,
  creationId,
  eventParams as params,
  NO_CONTENT,
  type Routes,
} from '~/server/core/routes';
import { readUser } from '~/server/core/users';
import { mailboxHasher, mailboxOf } from '~/server/storage/mailbox';
import type { Database } from '~/server/storage/tables';
import { createEvent } from './creation';
import { joinByCode, leaveEvent, seatOnEntry } from './joining';
import { changeJoinCode, endEvent, eraseEvent, publishEvent, updateEvent } from './lifecycle';
import { listQuerySchema } from './list';
import { EventViews } from './views';

const response = { 200: eventSchema };

export const events: Feature = async (services) => {
  const { database, settings, bus } = services;
  const views = new EventViews(database, settings.PUBLIC_URL);
  const mailboxIn = await mailboxHasher(database);
  // By mailbox, or one person's plus addresses could use up their whole office's tries.
  const wrongJoins = new Limiter({ count: 20, ms: 5 * MINUTE, what: 'refusals.rates.wrongJoins' });
  const wrongJoinsPerNetwork = new Limiter({
    count: 2000,
    ms: 5 * MINUTE,
    what: 'refusals.rates.wrongJoinsPerNetwork',
  });

  async function change<Input>(
    asker: Asker,
    write: (database: Database, asker: Asker, input: Input) => Promise<unknown>,
    input: Input,
  ): Promise<EventView> {
    await write(database, asker, input);
    await bus.publish(EVENT_CHANGED, { eventId: asker.eventId });
    return views.one(asker);
  }

  const routes: Routes = (app) => {
    app.get(
      '/events',
      {
        schema: {
          summary: 'List your events',
          querystring: listQuerySchema,
          response: { 200: pageOf(eventSchema) },
        },
      },
      ({ caller, query }) => views.page(caller.userId, query),
    );

    app.post(
      '/events',
      {
        schema: {
          summary: 'Create a draft',
          headers: creationHeaders,
          body: eventInputSchema,
          response: { 201: eventSchema },
        },
      },
      async (request, reply) => {
        const owner = { eventId: creationId(request), userId: request.caller.userId };
        await createEvent(database, mailboxIn, owner, request.body);
        return reply.code(201).send(await views.one(owner));
      },
    );

    app.get(
      '/events/:id',
      { schema: { summary: 'Read an event', params, response } },
      async (request) => {
        await requireAccess(database, askerOf(request), 'event.attend');
        return views.one(askerOf(request));
      },
    );

    app.patch(
      '/events/:id',
      {
        schema: {
          summary: 'Change or extend an event, or close its doors',
          params,
          body: eventPatchSchema,
          response,
        },
      },
      (request) => change(askerOf(request), updateEvent, request.body),
    );

    app.delete(
      '/events/:id',
      { schema: { summary: 'Erase a draft or an ended event', params, response: NO_CONTENT } },
      async (request, reply) => {
        await eraseEvent(services, askerOf(request));
        await bus.publish(EVENT_CHANGED, { eventId: request.params.id });
        return reply.code(204).send();
      },
    );

    app.post(
      '/events/:id/publish',
      { schema: { summary: 'Publish a draft', params, response } },
      (request) => change(askerOf(request), publishEvent, undefined),
    );

    app.post(
      '/events/:id/join-code',
      { schema: { summary: 'Change the join code', params, body: newJoinCodeSchema, response } },
      (request) => change(askerOf(request), changeJoinCode, request.body?.replaces),
    );

    app.post(
      '/events/:id/end',
      { schema: { summary: 'End an event early', params, response } },
      (request) => change(askerOf(request), endEvent, undefined),
    );

    app.post(
      '/join',
      { schema: { summary: 'Take a seat, by code or link', body: joinRequestSchema, response } },
      async ({ caller: { userId }, body, ip }) => {
        const mailbox = mailboxOf((await readUser(database, userId)).email);
        const { eventId, state } = await wrongJoins.countFailures(mailbox, 'not_found', () =>
          wrongJoinsPerNetwork.countFailures(networkOf(ip), 'not_found', () =>
            joinByCode(database, mailboxIn, body.code, userId),
          ),
        );
        await bus.publish(MEMBER_CHANGED, { eventId, userId });
        if (state === 'removed') throw removedByHost();
        return views.one({ eventId, userId });
      },
    );

    app.post(
      '/events/:id/leave',
      { schema: { summary: 'Give up your seat', params, response: NO_CONTENT } },
      async (request, reply) => {
        await leaveEvent(database, askerOf(request));
        await bus.publish(MEMBER_CHANGED, askerOf(request));
        return reply.code(204).send();
      },
    );
  };

  return { routes, hooks: { admit: (access) => seatOnEntry(database, access) } };
};
