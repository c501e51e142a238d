import { randomUUID } from 'node:crypto';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { v5 as derivedUuid } from 'uuid';
import * as z from 'zod';
import type { Caller } from './identity';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that is not public. */
    caller: Caller;
  }
}

/** Adds one feature's routes, under /api. */
export type Routes = (app: Parameters<FastifyPluginAsyncZod>[0]) => void;

/** Put into a route's schema. Every other route needs a token. */
export const PUBLIC = { security: [] };

export const NO_CONTENT = { 204: z.undefined().describe('Done') };

export const eventParams = z.object({ id: z.string() });

/** The `headers` of every route that answers 201; the server does not start without them. */
export const creationHeaders = z.looseObject({
  'idempotency-key': z.string().min(1).max(200).optional(),
});

/** The id for what a request creates. A repeat with the same key gets the same id, and nobody else can. */
export function creationId(request: {
  caller: Caller;
  headers: z.infer<typeof creationHeaders>;
  url: string;
}): string {
  const key = request.headers['idempotency-key'];
  return key ? derivedUuid(`${request.url} ${key}`, request.caller.userId) : randomUUID();
}
