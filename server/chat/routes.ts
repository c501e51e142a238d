import * as z from 'zod';
import { chatMessageSchema, historyQuerySchema } from '~/protocol/chat';
import { pageOf } from '~/protocol/paging';
import { requireMember, requireOrganizer } from '~/server/events/access';
import { eventParams, NO_CONTENT, type Routes } from '~/server/http/routes';
import { hideMessage, readHistory } from './messages';

export const chatRoutes: Routes = async (app, { database, liveEvents }) => {
  app.get(
    '/events/:id/messages',
    {
      schema: {
        summary: "Read a channel's history, newest first",
        params: eventParams,
        querystring: historyQuerySchema,
        response: { 200: pageOf(chatMessageSchema) },
      },
    },
    async ({ caller, params, query }) => {
      const { event } = await requireMember(database, params.id, caller.userId);
      return readHistory(database, event, query);
    },
  );

  app.post(
    '/events/:id/messages/:messageId/hide',
    {
      schema: {
        summary: 'Hide a message from everyone',
        params: eventParams.extend({ messageId: z.string() }),
        response: NO_CONTENT,
      },
    },
    async ({ caller, params: { id, messageId } }, reply) => {
      await requireOrganizer(database, id, caller.userId);
      await hideMessage(database, id, messageId);
      liveEvents.liveEvent(id)?.chat.hide(messageId);
      return reply.code(204).send();
    },
  );
};
