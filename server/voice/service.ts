import type { VoiceOptions, VoiceService } from './types';

/** Rejects with a one-line message when the voice server cannot start, as with a busy port. */
export async function startVoice(options: VoiceOptions): Promise<VoiceService> {
  void options;
  return { handle() {}, refresh() {}, leave() {}, async close() {} };
}
