import { account } from './account';
import { auth } from './auth';
import { chat } from './chat';
import { claps } from './claps';
import type { Feature } from './core/feature';
import { events } from './events';
import { info } from './info';
import { people } from './people';
import { voice } from './voice';

export const FEATURES: readonly Feature[] = [
  info,
  auth,
  account,
  events,
  people,
  chat,
  claps,
  voice,
];
