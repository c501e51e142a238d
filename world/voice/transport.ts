import type { VoiceState } from '~/protocol/bridge';

export type LinkState = VoiceState['link'];

/** A stream that is arriving, and whose voice it carries now. That can change. */
export interface IncomingVoice {
  stream: MediaStream;
  /** Null while the stream has carried nobody, or someone who is not in the room. */
  speakerId: string | null;
  speaking: boolean;
}

/** What brings the streams. It knows nothing of volume, pan or the microphone's life. */
export interface VoiceTransport {
  /** Connects, and reconnects by itself until `leave`. While joined, it only cuts a retry's wait short. */
  join(): void;
  leave(): void;
  /** Kept across reconnects. */
  setMicrophone(track: MediaStreamTrack | null): void;
  /** Whether speech from the microphone would reach others. */
  readonly canSend: boolean;
  /** Called many times a second. */
  voices(now: number): IncomingVoice[];
}
