import type { Logger } from 'pino';
import type { Socket } from 'socket.io';
import * as z from 'zod';
import { chatDraftSchema } from '~/protocol/chat';
import {
  destinationSchema,
  positionSchema,
  type ClientEvents,
  type Reply,
} from '~/protocol/socket';
import { voiceRequestSchema } from '~/protocol/voice';
import { storeMessage, toMessage } from '~/server/chat/messages';
import { Limiter, RATES } from '~/server/limiter';
import { explain, parseInput, Refusal } from '~/server/refusal';
import type { Database } from '~/server/storage/tables';
import type { VoiceService } from '~/server/voice/types';
import type { Attendee } from './attendee';
import type { LiveEvent } from './live-event';
import type { LiveEvents } from './live-events';

const compiledPosition = z.compile(positionSchema);

interface Sender {
  liveEvent: LiveEvent;
  attendee: Attendee;
}

type Handler = (sender: Sender, input: unknown) => unknown;

/** What each message from a client does. Nothing about a message is trusted, its shape included. */
export class Handlers {
  private readonly claps = new Limiter(RATES.clapsPerUser);
  private readonly messages = new Limiter(RATES.messagesPerUser);
  private readonly jumps = new Limiter(RATES.jumpsPerUser);
  private readonly voiceSignals = new Limiter(RATES.voiceSignalsPerUser);

  constructor(
    private readonly database: Database,
    private readonly liveEvents: LiveEvents,
    private readonly voice: VoiceService,
    private readonly log: Logger,
  ) {}

  listen(socket: Socket, sender: Sender): void {
    // Positions are nearly all of the traffic, so they take a path with no promise on it.
    socket.on('pos', (input: unknown) => {
      try {
        sender.liveEvent.move(sender.attendee, parseInput(compiledPosition, input));
      } catch (error) {
        socket.emit('refused', explain(error, this.log));
      }
    });
    for (const [name, { limiter, handle }] of Object.entries(this.handlers)) {
      socket.on(name, async (...args: unknown[]) => {
        const reply = await this.run(sender, limiter, handle, args[0]);
        const acknowledge = args.at(-1);
        if (typeof acknowledge === 'function') acknowledge(reply);
        else if (!reply.ok) socket.emit('refused', reply.error);
      });
    }
  }

  private async run(
    sender: Sender,
    limiter: Limiter,
    handle: Handler,
    input: unknown,
  ): Promise<Reply<unknown>> {
    try {
      await limiter.spend(sender.attendee.userId);
      if (!sender.liveEvent.attendees.has(sender.attendee))
        throw new Refusal('forbidden', 'You have left the venue');
      return { ok: true, value: (await handle(sender, input)) ?? null };
    } catch (error) {
      return { ok: false, error: explain(error, this.log) };
    }
  }

  private readonly handlers: Record<
    Exclude<keyof ClientEvents, 'pos'>,
    { limiter: Limiter; handle: Handler }
  > = {
    clap: { limiter: this.claps, handle: ({ liveEvent, attendee }) => liveEvent.clap(attendee) },
    resync: {
      limiter: this.jumps,
      handle: ({ liveEvent, attendee }) => liveEvent.resync(attendee),
    },
    voice: {
      limiter: this.voiceSignals,
      handle: ({ attendee }, input) =>
        this.voice.handle(attendee, parseInput(voiceRequestSchema, input)),
    },
    'zone:enter': {
      limiter: this.jumps,
      handle: ({ liveEvent, attendee }, input) => {
        const destination = parseInput(destinationSchema, input);
        if ('zoneId' in destination) return liveEvent.goToZone(attendee, destination.zoneId);
        if ('stage' in destination) return liveEvent.goOnStage(attendee);
        const other = this.liveEvents.attendee(destination.personId, attendee.eventId);
        if (!other) throw new Refusal('not_found', 'They are not in the venue right now');
        liveEvent.goToPerson(attendee, other);
      },
    },
    'chat:send': {
      limiter: this.messages,
      handle: async ({ liveEvent, attendee }, input) => {
        const draft = parseInput(chatDraftSchema, input);
        const { row, isNew } = await storeMessage(
          this.database,
          attendee.eventId,
          attendee.userId,
          draft,
        );
        const message = toMessage(row, attendee.details.name);
        if (isNew) liveEvent.chat.post(message);
        if (row.hidden) attendee.line.emit('chat:hidden', row.id);
        return message;
      },
    },
  };
}
