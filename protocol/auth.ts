import * as z from 'zod';
import { issue } from './issue';
import { tidyCode } from './text';

const BAD_EMAIL = issue('signIn.fields.badEmail');

export const emailSchema = z
  .string(BAD_EMAIL)
  .overwrite((text) =>
    text
      .normalize('NFKC')
      .replace(/\p{Cf}/gu, '')
      .trim()
      .toLowerCase(),
  )
  .max(254, { error: issue('signIn.fields.longEmail'), abort: true })
  // Letters of any script, and none of the characters that mean something in a mail header.
  .regex(
    /^[\p{L}\p{M}\p{N}.!#$%&'*+/=?^_`{|}~-]+@(?:[\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u,
    BAD_EMAIL,
  );

export const codeRequestSchema = z.object({ email: emailSchema });

export const codeReplySchema = z.object({ delivery: z.enum(['email', 'console']) });
export type CodeReply = z.infer<typeof codeReplySchema>;

const BAD_CODE = issue('signIn.fields.badCode');

export const verifyRequestSchema = z.object({
  email: emailSchema,
  code: z
    .string(BAD_CODE)
    .overwrite(tidyCode)
    .regex(/^\d{6}$/, BAD_CODE),
});

export const tokensSchema = z.object({ token: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

export const refreshRequestSchema = tokensSchema.pick({ refreshToken: true });
