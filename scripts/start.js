import { build, install } from './setup.js';

await install();
await build();
// In this process, so that signals reach the server.
await import(new URL('../dist/server/cli.js', import.meta.url).href);
