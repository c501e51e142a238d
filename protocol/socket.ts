import * as z from 'zod';
import { avatarSchema } from './avatar';
import type { ChatDraft, ChatMessage } from './chat';
import type { ErrorBody } from './errors';
import { SPEED_STEPS, YAW_STEPS } from './motion';
import type { VoiceRequest, VoiceSignal } from './voice';

const id = z.string().max(64);
const count = z.int().min(0);
const spotSchema = z.object({ x: z.number(), z: z.number(), yaw: z.number() });

/** Where to come back to after a drop or a relaunch. */
export const placeSchema = z.object({
  zoneId: id,
  instance: count.optional(),
  spot: spotSchema.optional(),
});
export type Place = z.infer<typeof placeSchema>;

export const handshakeSchema = z.object({
  protocol: z.int(),
  token: z.string().max(200),
  eventId: id,
  /** Made anew at each Enter. It tells a reconnect from the same account on a second device. */
  visitId: id,
  reconnecting: z.boolean(),
  place: placeSchema.optional(),
});
export type Handshake = z.infer<typeof handshakeSchema>;

/** A PackedPose, then the `epoch` of the redirect that it follows; older ones are dropped. */
export const positionSchema = z.tuple([
  z.int(),
  z.int(),
  count.max(YAW_STEPS - 1),
  count.max(SPEED_STEPS),
  count,
]);
export type PositionReport = z.infer<typeof positionSchema>;

export const destinationSchema = z.union(
  [z.object({ zoneId: id }), z.object({ personId: id }), z.object({ stage: z.literal(true) })],
  'Name a zoneId, a personId or the stage',
);
export type Destination = z.infer<typeof destinationSchema>;

export const peerSchema = z.object({
  /** The number that stands for this person in the room's frames. */
  index: count,
  id: z.string(),
  name: z.string(),
  avatar: avatarSchema,
  presenter: z.boolean(),
});
export type Peer = z.infer<typeof peerSchema>;

/** Puts the client in a room, and holds all of it. Rosters and frames then build on this. */
export const redirectSchema = z.object({
  epoch: count,
  scenarioId: z.string(),
  zoneId: z.string(),
  instance: count,
  selfIndex: count,
  peers: z.array(peerSchema),
  frame: z.string(),
});
export type Redirect = z.infer<typeof redirectSchema>;

/** `left` applies first. `joined` also carries people whose details changed, in their old index. */
export const rosterSchema = z.object({ left: z.array(count), joined: z.array(peerSchema) });
export type Roster = z.infer<typeof rosterSchema>;

/** Who just clapped in this room, and how many did in all instances of the zone. */
export const clapsSchema = z.object({ indexes: z.array(count), total: count });
export type Claps = z.infer<typeof clapsSchema>;

/** What the host has decided about this client. */
export interface Standing {
  muted: boolean;
  presenter: boolean;
  roomMuted: boolean;
}

export interface Headcount {
  total: number;
  zones: Record<string, number>;
}

export type ExitReason = 'removed' | 'ended' | 'replaced' | 'left' | 'signed_out' | 'not_open';

export type Reply<Value> = { ok: true; value: Value } | { ok: false; error: ErrorBody };
export type Acknowledge<Value> = (reply: Reply<Value>) => void;

export interface ClientEvents {
  pos: (report: PositionReport) => void;
  clap: () => void;
  'chat:send': (draft: ChatDraft, acknowledge: Acknowledge<ChatMessage>) => void;
  'zone:enter': (destination: Destination, acknowledge: Acknowledge<null>) => void;
  /** Asks for a new redirect to the present spot, for a 3D page that was restarted. */
  resync: () => void;
  voice: (request: VoiceRequest) => void;
}

export interface ServerEvents {
  redirect: (redirect: Redirect) => void;
  roster: (roster: Roster) => void;
  peers: (frame: string) => void;
  claps: (claps: Claps) => void;
  'chat:msg': (messages: ChatMessage[]) => void;
  'chat:hidden': (messageId: string) => void;
  muted: (standing: Standing) => void;
  headcount: (headcount: Headcount) => void;
  /** Sent on entry and whenever the organizer changes the event. */
  event: (event: { title: string; startsAt: string; endsAt: string }) => void;
  /** The server disconnects right after this, and the client does not come back by itself. */
  removed: (reason: ExitReason) => void;
  /** The refusal of a message that asked for no acknowledgement. */
  refused: (error: ErrorBody) => void;
  voice: (signal: VoiceSignal) => void;
}
