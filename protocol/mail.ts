import * as z from 'zod';

/** Why a mail did not leave. Each has its words under `mail.faults`. */
export const mailFaultSchema = z.enum([
  'unreachable',
  'busy',
  'setup',
  'address',
  'deferred',
  'refused',
]);
export type MailFault = z.infer<typeof mailFaultSchema>;

export const mailStatusSchema = z.object({
  state: z.enum(['queued', 'sent', 'failed']),
  fault: mailFaultSchema.nullable().describe('Why it failed, or why it is held up'),
});
export type MailStatus = z.infer<typeof mailStatusSchema>;
