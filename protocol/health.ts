import * as z from 'zod';

export const healthSchema = z.object({
  status: z.literal('ok'),
  version: z.string(),
  protocol: z.number(),
  /** The server's clock, for countdowns on a device whose own is wrong. */
  time: z.string(),
});
export type Health = z.infer<typeof healthSchema>;
