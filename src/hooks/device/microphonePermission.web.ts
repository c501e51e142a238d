import type { MicrophonePermission } from '~/src/types/world';

export function watchMicrophonePermission(
  report: (permission: MicrophonePermission) => void,
): () => void {
  const watched = navigator.permissions
    ?.query({ name: 'microphone' })
    .then((status) => {
      const look = (): void => report(status.state === 'prompt' ? 'undecided' : status.state);
      status.onchange = look;
      look();
      return status;
    })
    // Some browsers keep it to themselves. The 3D page then finds out by asking.
    .catch(() => null);
  return () => void watched?.then((status) => status && (status.onchange = null));
}

/** The browser asks by itself when the 3D page opens the microphone. */
export const askForMicrophone = (): Promise<boolean> => Promise.resolve(true);

export const openMicrophoneSettings: (() => void) | null = null;
