import { MAX_STREAMS } from './router';

const SATURATED = 0.9;
const RELAXED = 0.75;
const MIN_STREAMS = 200;
const GROWTH = 100;

/**
 * The stream limit for the next second, given the share of the last one that the process was busy.
 * A slow or shared machine saturates well below MAX_STREAMS, and would then delay everyone.
 */
export function nextStreamLimit(limit: number, streams: number, busyShare: number): number {
  if (busyShare > SATURATED)
    return Math.max(MIN_STREAMS, Math.floor(0.8 * Math.min(limit, streams)));
  return busyShare < RELAXED ? Math.min(MAX_STREAMS, limit + GROWTH) : limit;
}
