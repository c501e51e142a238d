/**
 * WebKit's Audio Session API. Left alone, an iPhone's silent switch mutes Web Audio, and so every
 * voice, for whoever only listens. `playback` ignores the switch but allows no microphone.
 */
export function setAudioSession(use: 'listening' | 'talking'): void {
  const { audioSession } = navigator as { audioSession?: { type: string } };
  if (audioSession) audioSession.type = use === 'talking' ? 'play-and-record' : 'playback';
}
