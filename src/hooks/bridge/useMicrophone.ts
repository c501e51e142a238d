import { useCallback, useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { isMicrophoneProblem, type MicrophoneProblem, type WorldLink } from '~/client/world-link';
import {
  askForMicrophone,
  openMicrophoneSettings,
  watchMicrophonePermission,
} from '~/src/hooks/device/microphonePermission';
import type { Microphone } from '~/src/types/world';

export function useMicrophone(world: WorldLink): Microphone {
  const { microphone } = useStore(world.status).voice;
  // It outlasts the attempt that found it, so that the venue knows what the lobby learned.
  const [problem, setProblem] = useState<MicrophoneProblem | null>(null);
  const wanted = useRef(false);

  useEffect(
    () =>
      world.on('voiceState', ({ microphone: state }) => {
        if (isMicrophoneProblem(state)) setProblem(state);
        else if (state === 'on' || state === 'paused') setProblem(null);
      }),
    [world],
  );
  useEffect(
    () =>
      watchMicrophonePermission((permission) => {
        if (permission === 'denied') setProblem('denied');
        if (permission === 'granted') setProblem((known) => (known === 'denied' ? null : known));
      }),
    [],
  );

  const open = useCallback(() => {
    wanted.current = true;
    void askForMicrophone().then((allowed) => {
      if (!allowed) setProblem('denied');
      // The host may have muted the user while the system's question was on screen.
      else if (wanted.current) world.set({ type: 'microphone', data: true });
    });
  }, [world]);

  const close = useCallback(() => {
    wanted.current = false;
    world.set({ type: 'microphone', data: false });
  }, [world]);

  const state = isMicrophoneProblem(microphone) ? 'off' : microphone;
  return { state, problem, open, close, openSettings: openMicrophoneSettings };
}
