import swagger from '@fastify/swagger';
import { jsonSchemaTransform, serializerCompiler } from 'fastify-type-provider-zod';
import type * as z from 'zod';
import { errorBodySchema } from '~/protocol/errors';
import { accountRoutes } from '~/server/account/routes';
import { authRoutes } from '~/server/auth/routes';
import { authenticate } from '~/server/auth/sign-ins';
import { chatRoutes } from '~/server/chat/routes';
import { eventRoutes } from '~/server/events/routes';
import { Limiter, RATES } from '~/server/limiter';
import { peopleRoutes } from '~/server/people/routes';
import { parseInput } from '~/server/refusal';
import { VERSION } from '~/server/version';
import { infoRoutes } from './info-routes';
import type { Routes, Services } from './routes';

/** Everything under /api. A route needs a token unless its schema says PUBLIC. */
export const api: Routes = async (app, { settings, database, codes, mailer, liveEvents }) => {
  const requests = new Limiter(RATES.requestsPerUser);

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
    if (request.routeOptions.schema?.security?.length === 0) return;
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    request.caller = await authenticate(database, token ?? '');
    await requests.spend(request.caller.userId);
  });

  await app.register(swagger, {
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

  const services: Services = { settings, database, codes, mailer, liveEvents };
  for (const routes of [
    infoRoutes,
    authRoutes,
    accountRoutes,
    eventRoutes,
    peopleRoutes,
    chatRoutes,
  ]) {
    await app.register(routes, services);
  }
};
