import type { VoiceState } from '~/protocol/bridge';
import type { Bridge } from '~/world/bridge';
import type { WorldState } from '~/world/world-state';
import { EmbeddedTransport } from './embedded-transport';
import { Microphone } from './microphone';
import { Soundscape } from './soundscape';
import { playTestTone } from './test-tone';

/** Joins the microphone, the transport and the sound to the app's messages. */
export function startVoice(state: WorldState, bridge: Bridge): void {
  let voiceState: VoiceState = { microphone: 'off', link: 'idle', soundBlocked: false };
  const report = <Key extends keyof VoiceState>(key: Key, value: VoiceState[Key]): void => {
    if (voiceState[key] === value) return;
    voiceState = { ...voiceState, [key]: value };
    bridge.send({ type: 'voiceState', data: voiceState });
  };

  const transport = new EmbeddedTransport({
    send: (data) => bridge.send({ type: 'voice', data }),
    onLink: (link) => report('link', link),
    people: () => state.room?.peers.values() ?? [],
  });

  // Made at the first need: the avatar preview is this page too, and must not take the phone's audio.
  let soundscape: Soundscape | undefined;
  const sound = (): Soundscape =>
    (soundscape ??= new Soundscape(state, transport, {
      onBlocked: (blocked) => report('soundBlocked', blocked),
      onMicrophoneLevel: (data) => bridge.send({ type: 'microphoneLevel', data }),
    }));

  const microphone = new Microphone((microphoneState, track) => {
    transport.setMicrophone(track);
    (track ? sound() : soundscape)?.setMicrophone(track);
    // An open microphone lets a page play sound without a tap.
    if (track) sound().resume();
    report('microphone', microphoneState);
  });

  const resume = (): void => {
    soundscape?.resume();
    microphone.resume();
    if (state.room && state.frozenAt === null) transport.join();
  };

  let playingTone = false;
  const testTone = async (): Promise<void> => {
    if (playingTone) return;
    playingTone = true;
    sound().resume();
    await playTestTone(sound().output, (data) => bridge.send({ type: 'testTone', data }));
    playingTone = false;
    bridge.send({ type: 'testTone', data: 'done' });
  };

  bridge.on('redirect', () => {
    sound().resume();
    transport.join();
  });
  bridge.on('freeze', () => transport.leave());
  bridge.on('voice', (signal) => transport.receive(signal));
  bridge.on('claps', (claps) => soundscape?.clap(claps));
  bridge.on('microphone', (wanted) => microphone.setWanted(wanted));
  bridge.on('testTone', () => void testTone());
  bridge.on('resumeAudio', resume);
  window.addEventListener('online', resume);
  document.addEventListener('visibilitychange', () => document.hidden || resume());
  navigator.mediaDevices?.addEventListener('devicechange', () => soundscape?.resume());
  for (const gesture of ['pointerup', 'keydown']) {
    window.addEventListener(gesture, () => soundscape?.resume(), true);
  }

  // After `ready`, and even if nothing differs: the app may hold the state of a page that was reloaded.
  queueMicrotask(() => {
    bridge.send({ type: 'voiceState', data: voiceState });
    microphone.watch();
  });
}
