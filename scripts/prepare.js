// npm runs this after `npm install`, before `npm pack`, and when installing from a git URL.
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { build, install, noteInstalled } from './setup.js';
import { ROOT } from './steps.js';

const justInstalled =
  ['ci', 'install'].includes(process.env.npm_command ?? '') &&
  existsSync(join(ROOT, 'node_modules/vite'));

await (justInstalled ? noteInstalled() : install());
await build();
