import type { MicrophoneProblem } from '~/client/world-link';
import type { VoiceState } from '~/protocol/bridge';

/** What a WebView or an iframe tells its owner about the 3D page in it. */
export interface WorldHost {
  /** Gives the way to post to the page; null when the view goes away. */
  attach: (post: ((text: string) => void) | null) => void;
  receive: (text: unknown) => void;
  /** The load is over, whether or not it worked. */
  loadEnded: () => void;
  restart: () => void;
}

export interface WorldViewProps {
  server: string;
  host: WorldHost;
  title: string;
}

export type MicrophonePermission = 'granted' | 'denied' | 'undecided';

export interface Microphone {
  /** What it is really doing. */
  state: Exclude<VoiceState['microphone'], MicrophoneProblem>;
  problem: MicrophoneProblem | null;
  open: () => void;
  close: () => void;
  /** Null in a browser, whose settings a page cannot open. */
  openSettings: (() => void) | null;
}
