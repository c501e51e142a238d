import { isIP } from 'node:net';
import { resolve } from 'node:path';
import ipaddr from 'ipaddr.js';
import * as z from 'zod';
import { isTurn, needsTurnSecret } from '~/protocol/voice';

const BAD_PORT = 'must be a number from 1 to 65535';
const port = z.coerce.number(BAD_PORT).int(BAD_PORT).min(1, BAD_PORT).max(65535, BAD_PORT);

const BAD_ICE = 'must be a JSON array such as [{"urls":"turn:turn.example.com:3478"}]';
const iceUrl = z.string(BAD_ICE).regex(/^(stun|turn)s?:\S+$/, BAD_ICE);
const iceServer = z
  .object(
    {
      urls: z.union([iceUrl, z.array(iceUrl)], BAD_ICE),
      username: z.string(BAD_ICE).optional(),
      credential: z.string(BAD_ICE).optional(),
    },
    BAD_ICE,
  )
  // A browser refuses to make any connection when a TURN server lacks one of these.
  .refine(
    (server) => !isTurn(server) || !server.username === !server.credential,
    'needs both a username and a credential for a TURN server, or neither',
  );

const json = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue(BAD_ICE);
    return z.NEVER;
  }
});

const BAD_STREAMS = 'must be a whole number, 1 or more';
/** One voice process saturates near 2,000. */
const DEFAULT_STREAMS = 1600;

const BAD_PUBLIC_URL = 'must be an address with no path, such as https://events.example.com';

const settingsSchema = z
  .object({
    HOST: z.string().default('127.0.0.1').describe('Address to listen on (127.0.0.1)'),
    PORT: port.default(3000).describe('Port to listen on (3000)'),
    PUBLIC_URL: z
      .url({ protocol: /^https?$/, error: BAD_PUBLIC_URL, abort: true })
      .refine((url) => new URL(url).pathname === '/', BAD_PUBLIC_URL)
      .optional()
      .describe('Address that guests open (http://localhost:PORT)'),
    DATA_DIR: z.string().default('./data').describe('Folder of the database (./data)'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//i, 'must look like postgres://user:password@host/database')
      .optional()
      .describe('A PostgreSQL database, in place of SQLite in DATA_DIR'),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: 'must look like smtps://user:password@mail.example.com' })
      .optional()
      .describe('Mail server; without one, sign-in codes are printed here'),
    MAIL_FROM: z
      .string()
      .includes('@', 'must hold an email address')
      .optional()
      .describe('Sender of sign-in codes, needed with SMTP_URL'),
    TRUST_PROXY: z
      .string()
      .transform((list) => list.split(/[\s,;]+/))
      .refine(
        (list) => list.every((entry) => isIP(entry) || ipaddr.isValidCIDR(entry)),
        "must list your proxy's addresses, such as 127.0.0.1 or 10.0.0.0/8",
      )
      .optional()
      .describe('Addresses of reverse proxies whose X-Forwarded-For is believed'),
    VOICE_PORT: port.optional().describe('UDP port for voice (the number of PORT)'),
    VOICE_PUBLIC_IP: z
      .string()
      .refine(isIP, 'must be an IP address')
      .optional()
      .describe('IP address at which guests reach the voice port'),
    VOICE_STREAMS: z.coerce
      .number(BAD_STREAMS)
      .int(BAD_STREAMS)
      .min(1, BAD_STREAMS)
      .default(DEFAULT_STREAMS)
      .describe(
        `Most voice streams at once, each one speaker to one listener (${DEFAULT_STREAMS})`,
      ),
    ICE_SERVERS: json
      .pipe(z.array(iceServer, BAD_ICE))
      .default([])
      .describe('STUN and TURN servers, as a JSON array'),
    TURN_SECRET: z
      .string()
      // Every member gets a credential made from it, and could test guesses against that at leisure.
      .min(16, 'must have at least 16 characters: make one with `openssl rand -hex 32`')
      .optional()
      .describe("coturn's static-auth-secret, for TURN servers that are given no credential"),
  })
  .refine((settings) => !settings.SMTP_URL || settings.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'is needed when SMTP_URL is set',
  })
  .refine((settings) => settings.TURN_SECRET || !settings.ICE_SERVERS.some(needsTurnSecret), {
    path: ['ICE_SERVERS'],
    error: 'needs TURN_SECRET, or a username and a credential for each TURN server',
    when: ({ issues }) => issues.length === 0,
  })
  // Otherwise whoever set it would believe that the fixed password is no longer handed out.
  .refine((settings) => !settings.TURN_SECRET || settings.ICE_SERVERS.some(needsTurnSecret), {
    path: ['TURN_SECRET'],
    error: 'is unused: ICE_SERVERS needs a TURN server with no username and no credential',
    when: ({ issues }) => issues.length === 0,
  });

export type Settings = z.infer<typeof settingsSchema> & { PUBLIC_URL: string; VOICE_PORT: number };

export const SETTINGS_HELP = Object.entries(settingsSchema.shape)
  .map(([name, schema]) => `  ${name.padEnd(17)}${schema.description ?? ''}`)
  .join('\n');

/** Throws one line that names the bad setting. It never repeats the value, which may hold a password. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (error)
    throw new Error(error.issues.map(({ path, message }) => `${String(path[0])} ${message}`)[0]);
  return {
    ...data,
    DATA_DIR: resolve(data.DATA_DIR),
    PUBLIC_URL: new URL(data.PUBLIC_URL ?? `http://localhost:${data.PORT}`).origin,
    VOICE_PORT: data.VOICE_PORT ?? data.PORT,
  };
}
