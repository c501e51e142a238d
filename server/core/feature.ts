import type { Logger } from 'pino';
import type { LiveParts } from '~/server/realtime/parts';
import type { Settings } from '~/server/settings';
import type { Storage } from '~/server/storage/tables';
import type { Bus } from './bus';
import type { Presence } from './presence';
import type { Routes } from './routes';

export interface Installation {
  /** The built web app and 3D page. */
  webRoot: string;
  voiceProcessPath: string;
  /** Writes a line for whoever runs the server. */
  print: (line: string) => void;
}

/** What the core gives a feature. No live object is among it. */
export interface Services extends Pick<Storage, 'database' | 'scrub'> {
  settings: Settings;
  installation: Installation;
  log: Logger;
  bus: Bus;
  presence: Presence;
}

export interface FeatureParts extends LiveParts {
  routes?: Routes;
  /** Called as the server stops, once nobody is connected. */
  stop?: () => void | Promise<void>;
}

/** Called once as the server starts. Each is named in `server/features.ts`. */
export type Feature = (services: Services) => FeatureParts | Promise<FeatureParts>;
