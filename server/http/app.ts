import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import fastify, {
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import { ERROR_STATUS, type ErrorBody } from '~/protocol/errors';
import { LIMITS, SECOND } from '~/protocol/limits';
import { explain, Refusal } from '~/server/refusal';
import { api } from './api';
import type { Services } from './routes';

function describe(error: FastifyError, request: FastifyRequest): ErrorBody {
  // Fastify's own refusals, of a body or an address that it cannot read.
  if (!(error instanceof Refusal) && error.statusCode && error.statusCode < 500) {
    if (error.statusCode === 413)
      return {
        code: 'too_large',
        message: `A request can have at most ${LIMITS.requestBytes} bytes`,
      };
    if (error.statusCode === 415)
      return {
        code: 'unsupported_media_type',
        message: 'Send JSON, with Content-Type: application/json',
      };
    return { code: 'invalid_input', message: error.message };
  }
  return explain(error, request.log);
}

function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const body = describe(error, request);
  void reply.code(ERROR_STATUS[body.code]).send(body);
}

/** The API, the web app and the 3D page. */
export async function createHttpApp(
  services: Services,
  webRoot: string,
  log: FastifyBaseLogger,
): Promise<FastifyInstance> {
  const { TRUST_PROXY, PUBLIC_URL } = services.settings;
  const app = fastify({
    loggerInstance: log,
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
  await app.register(api, { ...services, prefix: '/api' });
  await app.register(staticFiles, {
    root: webRoot,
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
    throw new Refusal('not_found', 'There is no such route');
  });
  return app;
}
