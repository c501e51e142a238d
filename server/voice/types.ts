import type { Logger } from 'pino';
import type { Point } from '~/protocol/venue/types';
import type { IceServer, VoiceRequest, VoiceSignal } from '~/protocol/voice';

/** Everything that decides who hears someone, and whom they hear. */
export interface VoicePlacement extends Point {
  zoneId: string;
  instance: number;
  /** Heard at full volume in every instance of the zone. */
  holdsStage: boolean;
  mutedByHost: boolean;
}

/** One connected attendee. A reconnect is a new participant. */
export interface VoiceParticipant {
  readonly eventId: string;
  readonly userId: string;
  /** Cheap enough to poll; `now` is `performance.now()`. */
  voicePlacement(now: number): VoicePlacement;
  sendVoice(signal: VoiceSignal): void;
}

export interface VoiceService {
  /** The request is well-formed and within its rate limit; its contents are the client's own. */
  handle(participant: VoiceParticipant, request: VoiceRequest): void;
  /** The placement jumped (a new room, a host's mute), and must apply before the next poll. */
  refresh(participant: VoiceParticipant): void;
  /** `refresh` and `leave` are also called for participants whose call is over. */
  leave(participant: VoiceParticipant): void;
  close(): Promise<void>;
}

export interface VoiceOptions {
  /** The built `server/voice/process.ts`, to be forked. */
  processPath: string;
  /** The `HOST` that HTTP listens on. */
  host: string;
  port: number;
  publicIp: string | undefined;
  iceServers: IceServer[];
  turnSecret: string | undefined;
  maxStreams: number;
  log: Logger;
  /** Once a second, with the events that have streams left out for the limit. */
  onLeftOut: (eventIds: string[]) => void;
}
