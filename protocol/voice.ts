import * as z from 'zod';
import { SECOND } from './limits';
import { liveRequest, notice } from './live';

/** How many people one listener can hear at once. An offer has one uplink, then this many downlinks. */
export const VOICE_LANES = 8;

/** Chosen by the page for each try, and repeated in the reply, so that a late reply is ignored. */
const attempt = z.int().optional();

/** Signalling from the 3D page to the voice server. The app passes it on unopened. */
export const voiceRequestSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('offer'),
    sdp: z.string().max(24_000),
    attempt,
    /** An earlier answer led nowhere. Some browsers never send to a loopback address. */
    avoidLoopback: z.boolean().optional(),
  }),
]);
export type VoiceRequest = z.infer<typeof voiceRequestSchema>;

const iceServerSchema = z.object({
  urls: z.union([z.string(), z.array(z.string())]),
  username: z.string().optional(),
  credential: z.string().optional(),
});
export type IceServer = z.infer<typeof iceServerSchema>;

export const isTurn = ({ urls }: IceServer): boolean =>
  [urls].flat().some((url) => url.startsWith('turn'));

export const needsTurnSecret = (server: IceServer): boolean =>
  isTurn(server) && !server.username && !server.credential;

/** Signalling from the voice server to the 3D page. */
export const voiceSignalSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('answer'),
    sdp: z.string(),
    attempt,
    iceServers: z.array(iceServerSchema).optional(),
  }),
  /** The offer was turned down, or the connection that it made is over. The page may offer again. */
  z.object({
    kind: z.literal('closed'),
    reason: z.enum(['refused', 'unreachable', 'unavailable']),
    message: z.string(),
    attempt,
  }),
  /** Whether the server discards this client's speech on the host's word. It does not until it says so. */
  z.object({ kind: z.literal('muted'), muted: z.boolean() }),
]);
export type VoiceSignal = z.infer<typeof voiceSignalSchema>;
export type VoiceCloseReason = Extract<VoiceSignal, { kind: 'closed' }>['reason'];

export const SIGNAL_VOICE = liveRequest({
  name: 'voice',
  input: voiceRequestSchema,
  rate: { count: 20, ms: 10 * SECOND, what: 'refusals.rates.voice' },
  permission: 'event.attend',
});
export const VOICE_SIGNAL = notice('voice', voiceSignalSchema);

/**
 * Whether the server is leaving some of the event's sound out, for lack of capacity. Those who run
 * the event get it on entry, and at each change.
 */
export const SOUND_LEFT_OUT = notice('voice:short', z.boolean());

/**
 * The number that names a speaker in each forwarded packet, as its RTP contributing source. Both
 * sides derive it from the user's id (FNV-1a), so a change of speaker needs no signalling.
 */
export function speakerTag(userId: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < userId.length; index++) {
    hash = Math.imul(hash ^ userId.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}
