import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';
import type { SignInCodes } from '~/server/auth/codes';
import type { Mailer } from '~/server/auth/mailer';
import type { Caller } from '~/server/auth/sign-ins';
import type { LiveEvents } from '~/server/realtime/live-events';
import type { Settings } from '~/server/settings';
import type { Database } from '~/server/storage/tables';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that is not public. */
    caller: Caller;
  }
}

export interface Services {
  settings: Settings;
  database: Database;
  codes: SignInCodes;
  mailer: Mailer;
  liveEvents: LiveEvents;
}

/** One feature's routes. */
export type Routes = FastifyPluginAsyncZod<Services>;

/** Put into a route's schema. Every other route needs a token. */
export const PUBLIC = { security: [] };

export const NO_CONTENT = { 204: z.undefined().describe('Done') };

export const eventParams = z.object({ id: z.string() });
