import * as z from 'zod';
import { SECOND } from './limits';
import { liveRequest, notice } from './live';

export const CLAP = liveRequest({
  name: 'clap',
  input: z.null().optional(),
  rate: { count: 1, ms: SECOND, what: 'refusals.rates.claps' },
  permission: 'event.attend',
});

/** How long a client waits between claps: a little longer than the rate, so that jitter gets none refused. */
export const CLAP_PAUSE_MS = CLAP.rate.ms * 1.1;

/** Who just clapped in this room, and how many did in all instances of the zone. */
export const clapsSchema = z.object({ indexes: z.array(z.int().min(0)), total: z.int().min(0) });
export type Claps = z.infer<typeof clapsSchema>;

export const CLAPS = notice('claps', clapsSchema);
