import { build, install } from './setup.js';

// npm passes SIGTERM to its shell, which dies without passing it on.
if (process.env.npm_lifecycle_event === 'start') {
  const shell = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid === shell) return;
    clearInterval(watch);
    process.kill(process.pid, 'SIGTERM');
  }, 100).unref();
}

await install();
await build();
// In this process, so that signals reach the server.
await import(new URL('../dist/server/cli.js', import.meta.url).href);
