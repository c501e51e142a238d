import * as z from 'zod';
import {
  CHAT_HIDDEN,
  CHAT_MESSAGES,
  chatMessageSchema,
  EVENT_CHANNEL,
  historyQuerySchema,
  SEND_CHAT,
} from '~/protocol/chat';
import { pageOf } from '~/protocol/paging';
import { askerOf, requireAccess } from '~/server/core/access';
import { topic } from '~/server/core/bus';
import { EVENT_ERASING } from '~/server/core/changes';
import type { Feature } from '~/server/core/feature';
import { eventParams, NO_CONTENT, type Routes } from '~/server/core/routes';
import { everyItem } from '~/server/realtime/broadcast';
import { handle, react } from '~/server/realtime/parts';
import { eraseMessages, hideMessage, readHistory, storeMessage, toMessage } from './messages';

const MESSAGE_HIDDEN = topic<{ eventId: string; messageId: string }>('chat:hidden');
const posted = everyItem(CHAT_MESSAGES);
const hidden = everyItem(CHAT_HIDDEN);

export const chat: Feature = ({ database, bus }) => {
  bus.subscribe(EVENT_ERASING, ({ eventId }) => eraseMessages(database, eventId));

  const send = handle(SEND_CHAT, async (attendee, draft) => {
    const { eventId, userId, liveEvent } = attendee;
    const sender = { eventId, userId, zoneId: attendee.room.zone.id };
    const { row, isNew } = await storeMessage(database, sender, draft);
    const message = toMessage(row, attendee.details.name, attendee.member.role);
    if (isNew) liveEvent.tell(posted, message, row.channel === EVENT_CHANNEL ? null : row.channel);
    if (row.hidden) attendee.tell(CHAT_HIDDEN, [row.id]);
    return message;
  });

  const routes: Routes = (app) => {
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
      async (request) => {
        const { event } = await requireAccess(database, askerOf(request), 'event.attend');
        return readHistory(database, event, request.query);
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
      async (request, reply) => {
        const { id: eventId, messageId } = request.params;
        const access = await requireAccess(database, askerOf(request), 'chat.moderate');
        await hideMessage(database, access, messageId);
        await bus.publish(MESSAGE_HIDDEN, { eventId, messageId });
        return reply.code(204).send();
      },
    );
  };

  return {
    routes,
    requests: [send],
    reactions: [
      react(MESSAGE_HIDDEN, (liveEvent, { messageId }) => liveEvent.tell(hidden, messageId)),
    ],
  };
};
