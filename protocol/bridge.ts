import * as z from 'zod';
import { avatarSchema } from './avatar';
import { clapsSchema } from './claps';
import { positionSchema, redirectSchema, rosterSchema } from './socket';
import { voiceRequestSchema, voiceSignalSchema } from './voice';

/** Where the server serves the 3D page. */
export const WORLD_PATH = '/world/';
const MAX_MESSAGE_LENGTH = 256 * 1024;

const message = <Type extends string, Data extends z.ZodType>(
  type: Type,
  data: Data,
): z.ZodObject<{ type: z.ZodLiteral<Type>; data: Data }> =>
  z.object({ type: z.literal(type), data });

export const voiceStateSchema = z.object({
  /** What the microphone is really doing, whatever was asked of it. `paused`: open, but silenced by the system. */
  microphone: z.enum(['off', 'starting', 'on', 'paused', 'denied', 'missing', 'insecure']),
  /** `unreachable`: no media path to the voice port. `unavailable`: the voice server is down. Both are retried. */
  link: z.enum(['idle', 'connecting', 'connected', 'unreachable', 'unavailable', 'unsupported']),
  /** The browser wants a tap before it plays sound; answer the tap with `resumeAudio`. */
  soundBlocked: z.boolean(),
});
export type VoiceState = z.infer<typeof voiceStateSchema>;

export const insetsSchema = z.object({
  top: z.number(),
  right: z.number(),
  bottom: z.number(),
  left: z.number(),
});

export const toWorldSchema = z.discriminatedUnion('type', [
  /** Shows one avatar, turning, in place of the venue. */
  message('preview', avatarSchema),
  /** Prepares the venue, and shows it as a backdrop until a redirect arrives. Sent again when the title changes. */
  message('event', z.object({ title: z.string(), scenarioId: z.string() })),
  /** The points along each edge that the app's own controls cover. */
  message('insets', insetsSchema),
  /** False while a panel is open or someone types: keys and joystick then do nothing. */
  message('controls', z.boolean()),
  /** The connection dropped. Everything stands still until the next redirect. */
  message('freeze', z.null()),
  message('redirect', redirectSchema),
  message('roster', rosterSchema),
  message('peers', z.string()),
  message('claps', clapsSchema),
  message('voice', voiceSignalSchema),
  /** Opens or releases the microphone. In the lobby it only feeds the meter. */
  message('microphone', z.boolean()),
  /** Plays a tone on the left, then one on the right. */
  message('testTone', z.null()),
  /** After a tap, or when the app returns to the foreground. */
  message('resumeAudio', z.null()),
]);
export type ToWorld = z.infer<typeof toWorldSchema>;

export const fromWorldSchema = z.discriminatedUnion('type', [
  /** The page listens from here on. It comes again after a reload, and the app then repeats its state. */
  message('ready', z.object({ protocol: z.number() })),
  message('view', z.enum(['loading', 'ready', 'unavailable'])),
  message('pos', positionSchema),
  /** The id of the person whose avatar was tapped. */
  message('tap', z.string()),
  message('voice', voiceRequestSchema),
  message('voiceState', voiceStateSchema),
  /** From 0 to 1, about ten times a second, in the lobby only. */
  message('microphoneLevel', z.number()),
  message('testTone', z.enum(['left', 'right', 'done'])),
]);
export type FromWorld = z.infer<typeof fromWorldSchema>;

/** One direction's messages as a map from type to data, which is what an emitter takes. */
export type DataByType<Messages extends ToWorld | FromWorld> = {
  [Message in Messages as Message['type']]: Message['data'];
};

/** Reads one message that crossed the bridge as JSON text. Anything else throws, with the cause. */
export function readBridgeMessage<Message>(schema: z.ZodType<Message>, text: unknown): Message {
  const json = z.string().max(MAX_MESSAGE_LENGTH).parse(text);
  return schema.parse(JSON.parse(json));
}
