import { onlineManager } from '@tanstack/react-query';

/** Both managers follow a browser by themselves, but start from the guess that it is online. */
export function watchDevice(): void {
  onlineManager.setOnline(navigator.onLine);
}
