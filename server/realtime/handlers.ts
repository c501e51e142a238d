import type { Logger } from 'pino';
import type { Socket } from 'socket.io';
import * as z from 'zod';
import type { Rate } from '~/protocol/limits';
import type { Reply } from '~/protocol/live';
import { GO_TO, POSITION, positionSchema, REFUSED, RESYNC } from '~/protocol/socket';
import { requirePermission } from '~/server/core/access';
import { Limiter } from '~/server/core/limiter';
import { explain, parseInput, refusal } from '~/server/core/refusal';
import type { Attendee } from './attendee';
import { handle, type Handler } from './parts';

const compiledPosition = z.compile(positionSchema);

type InOrder = (work: () => unknown) => Promise<unknown>;

const MOVING: Handler[] = [
  handle(RESYNC, (attendee) => attendee.liveEvent.resync(attendee)),
  handle(GO_TO, (attendee, destination) => {
    const { liveEvent } = attendee;
    if ('zoneId' in destination) liveEvent.goToZone(attendee, destination.zoneId);
    else if ('personId' in destination) liveEvent.goToPerson(attendee, destination.personId);
    else liveEvent.goOnStage(attendee);
  }),
];

/** Checks each message from a client, and passes it to its handler. Nothing about it is trusted. */
export class Handlers {
  private readonly byName = new Map<string, Handler & { limiter: Limiter }>();

  constructor(
    ofFeatures: Handler[],
    private readonly log: Logger,
  ) {
    const limiters = new Map<Rate, Limiter>();
    for (const handler of [...MOVING, ...ofFeatures]) {
      const { name, rate } = handler.request;
      if (this.byName.has(name)) throw new Error(`Two features handle the request "${name}"`);
      const limiter = limiters.get(rate) ?? new Limiter(rate);
      limiters.set(rate, limiter);
      this.byName.set(name, { ...handler, limiter });
    }
  }

  listen(socket: Socket, attendee: Attendee): void {
    // Positions are nearly all of the traffic, so they take a path with no promise on it.
    socket.on(POSITION, (input: unknown) => {
      try {
        attendee.liveEvent.move(attendee, parseInput(compiledPosition, input));
      } catch (error) {
        attendee.tell(REFUSED, explain(error, this.log));
      }
    });
    let last: Promise<unknown> = Promise.resolve();
    // One sender's requests run in the order sent, which a pool of database connections would not keep.
    const inOrder: InOrder = (work) => (last = last.then(work, work));
    for (const [name, handler] of this.byName) {
      socket.on(name, (...args: unknown[]) => void this.answer(handler, attendee, args, inOrder));
    }
  }

  private async answer(
    { request, run, limiter }: Handler & { limiter: Limiter },
    attendee: Attendee,
    args: unknown[],
    inOrder: InOrder,
  ): Promise<void> {
    const acknowledge =
      typeof args.at(-1) === 'function' ? (args.pop() as (reply: Reply<unknown>) => void) : null;
    try {
      await limiter.spend(attendee.userId);
      const value = await inOrder(() => {
        if (!attendee.liveEvent.has(attendee)) throw refusal('forbidden', 'refusals.leftVenue');
        requirePermission(attendee.member, request.permission);
        return run(attendee, parseInput(request.input, args[0]) as never);
      });
      acknowledge?.({ ok: true, value });
    } catch (cause) {
      const error = explain(cause, this.log);
      if (acknowledge) acknowledge({ ok: false, error });
      else attendee.tell(REFUSED, error);
    }
  }
}
