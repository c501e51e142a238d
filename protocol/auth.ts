import * as z from 'zod';
import { issue } from './issue';
import { joinRequestSchema } from './join-code';
import { tidyCode } from './text';

const BAD_EMAIL = issue('signIn.fields.badEmail');

/** Looser than `emailSchema`, since 0.1.0 made accounts for such addresses as ana..b@example.com. */
const accountEmailSchema = z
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

/** Dots only between other characters, no hyphen at either end of a label, and a name at the top. */
function isWellFormed(email: string): boolean {
  const [name = '', domain = ''] = email.split('@');
  return (
    name.length <= 64 &&
    !name.split('.').includes('') &&
    domain.split('.').every((label) => label.length <= 63 && !/^-|-$/.test(label)) &&
    !/\.\d+$/.test(domain)
  );
}

export const emailSchema = accountEmailSchema.refine(isWellFormed, BAD_EMAIL);

export const codeRequestSchema = z.object({
  email: accountEmailSchema,
  joinCode: joinRequestSchema.shape.code.optional().describe('Where the link in the mail leads'),
});
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const codeReplySchema = z.object({
  delivery: z.enum(['email', 'console']),
  mailId: z.string().optional().describe('Set while the mail waits its turn'),
});
export type CodeReply = z.infer<typeof codeReplySchema>;

/** Whoever repeats a sign-in with the same key gets in again, as after a lost reply. */
const attemptKey = z
  .string()
  .min(16)
  .max(200)
  .optional()
  .describe('A random text, kept secret, that makes this call safe to repeat');

const BAD_CODE = issue('signIn.fields.badCode');

export const verifyRequestSchema = z.object({
  email: accountEmailSchema,
  code: z
    .string(BAD_CODE)
    .overwrite(tidyCode)
    .regex(/^\d{6}$/, BAD_CODE),
  attemptKey,
});

export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

export const linkRequestSchema = z.object({ secret: z.string().max(200), attemptKey });
export type LinkRequest = z.infer<typeof linkRequestSchema>;

export const linkPreviewSchema = z.object({ email: z.string() });
export type LinkPreview = z.infer<typeof linkPreviewSchema>;

export const tokensSchema = z.object({ token: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

export const refreshRequestSchema = tokensSchema.pick({ refreshToken: true });
