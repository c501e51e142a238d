import swagger from '@fastify/swagger';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
  serializerCompiler,
} from 'fastify-type-provider-zod';
import type * as z from 'zod';
import { errorBodySchema } from '~/protocol/errors';
import { MINUTE } from '~/protocol/limits';
import type { Identity } from '~/server/core/identity';
import { Limiter, networkOf } from '~/server/core/limiter';
import { parseInput } from '~/server/core/refusal';
import { creationHeaders, type Routes } from '~/server/core/routes';
import { VERSION } from '~/server/version';
import { Turns } from './turns';

/** Everything under /api. A route needs a token unless its schema says PUBLIC. */
export async function api(
  app: FastifyInstance,
  { identity, routes }: { identity: Identity; routes: Routes[] },
): Promise<void> {
  const requests = new Limiter({ count: 6000, ms: MINUTE, what: 'refusals.rates.requests' });
  const turns = new Turns();
  const takeTurn = (request: FastifyRequest): Promise<void> =>
    turns.take(request.headers.authorization ?? networkOf(request.ip));

  app.setSerializerCompiler(serializerCompiler);
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    try {
      return { value: parseInput(schema, input) };
    } catch (error) {
      return { error: error as Error };
    }
  });

  // Many clients send this header with every call, also with those that have no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => (text === '' ? done(null, undefined) : parseJson(request, text, done)),
  );

  app.decorateRequest('caller');
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    await takeTurn(request);
    if (request.routeOptions.schema?.security?.length === 0) return;
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    request.caller = await identity.authenticate(token ?? '');
    await requests.spend(request.caller.userId);
  });

  // A body arrives in its own time, and so would let the work on it slip past the first turn.
  app.addHook('preValidation', async (request) => {
    if (request.body !== undefined) await takeTurn(request);
  });
  app.addHook('onRoute', ({ url, schema }) => {
    if (201 in Object(schema?.response) && schema?.headers !== creationHeaders)
      throw new Error(`${url} creates something, so it must take creationHeaders`);
  });

  await app.register(swagger, {
    transformObject: jsonSchemaTransformObject,
    transform: ({ schema, ...route }) =>
      jsonSchemaTransform({
        ...route,
        schema: {
          ...schema,
          response: { ...(schema.response as object), default: errorBodySchema },
        },
      }),
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Foyer', version: VERSION },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
      security: [{ token: [] }],
    },
  });

  for (const addRoutes of routes) addRoutes(app.withTypeProvider());
}
