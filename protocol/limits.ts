import type { WordKey } from '~/locales';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Raised whenever the socket protocol or the WebView bridge changes incompatibly. */
export const PROTOCOL_VERSION = 2;

/** How many, in how long. `what` completes "Too many …". */
export interface Rate {
  count: number;
  ms: number;
  what: WordKey;
}

export const LIMITS = {
  displayName: { min: 2, max: 40 },
  profileLine: { min: 0, max: 80 },
  eventTitle: { min: 3, max: 80 },
  chatBody: { min: 1, max: 1000 },
  capacity: { min: 2, max: 5000, default: 100 },
  pageSize: { max: 200, default: 50 },
  signInCodeLifetimeMs: 10 * MINUTE,
  eventDurationMs: 72 * HOUR,
  doorsOpenBeforeMs: 30 * MINUTE,
  endWarningMs: 5 * MINUTE,
  draftsPerUser: 200,
  creationsPerUserAndDay: 500,
  /** How far "Go to" and reconnects may exceed a full instance. */
  instanceOverflow: 10,
  /** The largest REST body and the largest socket message. */
  requestBytes: 32 * 1024,
} as const;
