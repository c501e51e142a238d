import { findChromium } from '../scripts/chromium.js';

/** Launch options for Playwright: WebGL in software, and no traffic of Chromium's own. */
export const chromiumOptions = (extraArgs: string[] = []) => ({
  executablePath: findChromium(),
  args: [
    '--enable-unsafe-swiftshader',
    '--disable-quic',
    '--disable-background-networking',
    '--disable-component-update',
    ...extraArgs,
  ],
});
