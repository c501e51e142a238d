import type { LiveRequest } from '~/protocol/live';
import type { Access } from '~/server/core/access';
import type { Topic } from '~/server/core/bus';
import type { Attendee } from './attendee';
import type { LiveEvent } from './live-event';

export interface Handler {
  request: LiveRequest;
  run: (attendee: Attendee, input: never) => unknown;
}

/** `run` is called once the sender's rate, permission and input have been checked. */
export const handle = <Input, Output>(
  request: LiveRequest<Input, Output>,
  run: (attendee: Attendee, input: Input) => NoInfer<Output> | Promise<NoInfer<Output>>,
): Handler => ({ request, run });

export interface Reaction {
  topic: Topic<{ eventId: string }>;
  run: (liveEvent: LiveEvent, change: never) => void;
}

/** `run` is called when a change is published for an event that has people in it on this server. */
export const react = <Change extends { eventId: string }>(
  topic: Topic<Change>,
  run: (liveEvent: LiveEvent, change: Change) => void,
): Reaction => ({ topic, run });

export interface Hooks {
  /** Before someone enters. It may write, and may refuse them. */
  admit?: (access: Access) => Promise<void>;
  enter?: (attendee: Attendee) => void;
  /** They were put in a room: on entry, by a jump, or by the host. */
  zone?: (attendee: Attendee) => void;
  move?: (attendee: Attendee) => void;
  /** Their standing changed, or whether they hold the stage. */
  standing?: (attendee: Attendee) => void;
  leave?: (attendee: Attendee) => void;
  /** The last person has left. */
  close?: (liveEvent: LiveEvent) => void;
}

/** What a feature adds to the venue. */
export interface LiveParts {
  requests?: Handler[];
  reactions?: Reaction[];
  hooks?: Hooks;
}
