import * as z from 'zod';

/** Signalling from the 3D page to the voice server. The app passes it on unopened. */
export const voiceRequestSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('offer'), sdp: z.string().max(24_000) }),
]);
export type VoiceRequest = z.infer<typeof voiceRequestSchema>;

/** Signalling from the voice server to the 3D page. */
export const voiceSignalSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('answer'), sdp: z.string() }),
]);
export type VoiceSignal = z.infer<typeof voiceSignalSchema>;
