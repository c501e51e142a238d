import { networkInterfaces } from 'node:os';
import { findChromium } from '~/scripts/chromium.js';

const hasOnlyLoopback = Object.values(networkInterfaces()).every((entries) =>
  entries?.every(({ internal }) => internal),
);

/** Launch options for Playwright: WebGL in software, and no traffic of Chromium's own. */
export const chromiumOptions = (extraArgs: string[] = []) => ({
  executablePath: findChromium(),
  args: [
    '--enable-unsafe-swiftshader',
    '--disable-quic',
    '--disable-background-networking',
    '--disable-component-update',
    ...(hasOnlyLoopback ? ['--allow-loopback-in-peer-connection'] : []),
    // Nothing leaves the machine, mDNS included. This replaces Playwright's own list of features.
    '--disable-features=WebRtcHideLocalIpsWithMdns,MediaRouter,OptimizationHints,NetworkTimeServiceQuerying,PreconnectToSearch,AimEnabled',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
    ...extraArgs,
  ],
});
