import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import fastify, {
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import { ERROR_STATUS } from '~/protocol/errors';
import { LIMITS, SECOND } from '~/protocol/limits';
import type { Services } from '~/server/core/feature';
import type { Identity } from '~/server/core/identity';
import { explain, Refusal, refusal } from '~/server/core/refusal';
import type { Routes } from '~/server/core/routes';
import { api } from './api';

/** Puts Fastify's own refusals, of a body or an address that it cannot read, in our words. */
function inOurWords(error: FastifyError): Error {
  if (error instanceof Refusal || !error.statusCode || error.statusCode >= 500) return error;
  if (error.statusCode === 413)
    return refusal('too_large', 'refusals.tooLarge', { count: LIMITS.requestBytes });
  if (error.statusCode === 415) return refusal('unsupported_media_type', 'refusals.notJson');
  return refusal('invalid_input', 'refusals.unreadable', { cause: error.message });
}

function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const body = explain(inOurWords(error), request.log);
  void reply.code(ERROR_STATUS[body.code]).send(body);
}

/** The API, the web app and the 3D page. */
export async function createHttpApp(
  { settings, installation, log }: Services,
  identity: Identity,
  routes: Routes[],
): Promise<FastifyInstance> {
  const { TRUST_PROXY, PUBLIC_URL } = settings;
  const logger: FastifyBaseLogger = log;
  const app = fastify({
    loggerInstance: logger,
    bodyLimit: LIMITS.requestBytes,
    requestTimeout: 30 * SECOND,
    trustProxy: TRUST_PROXY ?? false,
    forceCloseConnections: true,
    frameworkErrors: sendError,
  });
  app.setErrorHandler(sendError);

  await app.register(helmet, {
    // Whoever terminates TLS knows whether the whole domain can promise HTTPS.
    strictTransportSecurity: false,
    contentSecurityPolicy: {
      directives: {
        // Older Safari does not count a WebSocket as 'self'.
        connectSrc: ["'self'", PUBLIC_URL.replace(/^http/, 'ws')],
        imgSrc: ["'self'", 'data:', 'blob:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        fontSrc: ["'self'"],
        // It would break plain HTTP on a local network.
        upgradeInsecureRequests: null,
      },
    },
  });
  await app.register(api, { identity, routes, prefix: '/api' });
  await app.register(staticFiles, {
    root: installation.webRoot,
    wildcard: false,
    preCompressed: true,
    cacheControl: false,
    globIgnore: ['**/*.br', '**/*.gz'],
    setHeaders: (response, path) => {
      const isHashed = /[\\/]assets[\\/][^\\/]+$/.test(path);
      response.setHeader(
        'cache-control',
        isHashed ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  app.setNotFoundHandler((request, reply) => {
    // Any other address is a screen of the web app.
    const isScreen =
      ['GET', 'HEAD'].includes(request.method) &&
      !/^\/(api|assets|world)(\/|\?|$)/.test(request.url);
    if (isScreen) return reply.sendFile('index.html');
    throw refusal('not_found', 'refusals.noRoute');
  });
  return app;
}
