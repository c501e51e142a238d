import { askOnAndroid } from './androidPermission';
import { storage } from './storage';

const ASKED_KEY = 'foyer.askedForEarphones';

/** Lets Android's WebView notice Bluetooth earphones that connect during a call. Asked only once. */
export const askForEarphones = (): Promise<void> =>
  askOnAndroid({
    permission: 'android.permission.BLUETOOTH_CONNECT',
    sinceSdk: 31,
    async isDue() {
      if (await storage.getItem(ASKED_KEY)) return false;
      await storage.setItem(ASKED_KEY, 'yes');
      return true;
    },
  });
