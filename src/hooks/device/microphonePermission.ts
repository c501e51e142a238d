import { focusManager } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { check, openSettings, PERMISSIONS, request } from 'react-native-permissions';
import type { MicrophonePermission } from '~/src/types/world';
import { askForEarphones } from './earphonesPermission';

const MICROPHONE =
  Platform.OS === 'ios' ? PERMISSIONS.IOS.MICROPHONE : PERMISSIONS.ANDROID.RECORD_AUDIO;

/** Reports the permission now, and again whenever the user may be back from the settings. */
export function watchMicrophonePermission(
  report: (permission: MicrophonePermission) => void,
): () => void {
  const look = async (): Promise<void> => {
    const status = await check(MICROPHONE);
    // This library's "denied" means that the user can still be asked.
    report(status === 'granted' ? 'granted' : status === 'blocked' ? 'denied' : 'undecided');
  };
  void look();
  return focusManager.subscribe((focused) => {
    if (focused) void look();
  });
}

/** Whether the 3D page may go on to open the microphone. */
export async function askForMicrophone(): Promise<boolean> {
  if ((await request(MICROPHONE)) !== 'granted') return false;
  await askForEarphones();
  return true;
}

export const openMicrophoneSettings: (() => void) | null = () => void openSettings('application');
