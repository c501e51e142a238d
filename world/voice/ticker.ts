// A worker, because a hidden tab's own timers run once a second, and its voices must still be placed.
self.onmessage = ({ data: intervalMs }: MessageEvent<number>) => {
  setInterval(() => self.postMessage(null), intervalMs);
};
