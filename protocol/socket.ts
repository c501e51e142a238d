import * as z from 'zod';
import { avatarSchema } from './avatar';
import { errorBodySchema } from './errors';
import { issue } from './issue';
import { type Rate, SECOND } from './limits';
import { liveRequest, notice } from './live';
import { SPEED_STEPS, YAW_STEPS } from './motion';
import { roleSchema } from './permissions';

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
  issue('fields.badDestination'),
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

/** This client's role, and what the host has decided about it. */
const standingSchema = z.object({
  role: roleSchema,
  muted: z.boolean(),
  presenter: z.boolean(),
  silenced: z.boolean(),
  roomMuted: z.boolean(),
});
export type Standing = z.infer<typeof standingSchema>;

const headcountSchema = z.object({ total: count, zones: z.record(z.string(), count) });
export type Headcount = z.infer<typeof headcountSchema>;

const exitSchema = z.enum(['removed', 'ended', 'replaced', 'left', 'signed_out', 'not_open']);
export type ExitReason = z.infer<typeof exitSchema>;

const summarySchema = z.object({
  title: z.string(),
  startsAt: z.string(),
  endsAt: z.string(),
  doorsClosed: z.boolean(),
  joinCode: z.string().nullable(),
  joinUrl: z.string().nullable(),
});
export type EventSummary = z.infer<typeof summarySchema>;

/** The event that carries a PositionReport. It is nearly all of the traffic, so it is no LiveRequest. */
export const POSITION = 'pos';

const JUMPS: Rate = { count: 30, ms: 10 * SECOND, what: 'refusals.rates.jumps' };

/** Jumps to a zone, a person's side or the stage. A redirect follows. */
export const GO_TO = liveRequest({
  name: 'zone:enter',
  input: destinationSchema,
  output: z.void(),
  rate: JUMPS,
  permission: 'event.attend',
});

/** Asks for a new redirect to the present spot, for a 3D page that was restarted. */
export const RESYNC = liveRequest({
  name: 'resync',
  input: z.null().optional(),
  rate: JUMPS,
  permission: 'event.attend',
});

export const REDIRECT = notice('redirect', redirectSchema);
export const ROSTER = notice('roster', rosterSchema);
export const PEERS = notice('peers', z.string());
export const STANDING = notice('muted', standingSchema);
export const HEADCOUNT = notice('headcount', headcountSchema);
/** Sent on entry and whenever the event changes. */
export const EVENT_SUMMARY = notice('event', summarySchema);
/** The server disconnects right after this, and the client does not come back by itself. */
export const DISMISSED = notice('removed', exitSchema);
/** The refusal of a request that has no acknowledgement. */
export const REFUSED = notice('refused', errorBodySchema);
