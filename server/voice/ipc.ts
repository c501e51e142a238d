import type { VoiceRequest, VoiceSignal } from '~/protocol/voice';
import type { VoicePlacement } from './types';

/** The voice process's one argument, as JSON. */
export interface ProcessSettings {
  host: string;
  port: number;
  publicIp?: string;
  /** Whether any client could come through a TURN server. */
  usesTurn: boolean;
  maxStreams: number;
}

/** Sent to the voice process in batches. `id` stands for one offer and the connection that it makes. */
export type Command =
  | {
      type: 'join';
      id: number;
      eventId: string;
      userId: string;
      offer: VoiceRequest;
      placement: VoicePlacement;
    }
  | { type: 'place'; id: number; placement: VoicePlacement }
  | { type: 'leave'; id: number };

export type Report =
  | { type: 'ready' }
  | { type: 'failed'; message: string }
  /** Once a second. `leftOut` counts the streams that the limit has no room for, by event id. */
  | { type: 'heartbeat'; streams: number; leftOut: Record<string, number> }
  | { type: 'signal'; id: number; signal: Extract<VoiceSignal, { kind: 'answer' | 'closed' }> };
