import * as z from 'zod';
import {
  codeReplySchema,
  codeRequestSchema,
  linkPreviewSchema,
  linkRequestSchema,
  refreshRequestSchema,
  tokensSchema,
  verifyRequestSchema,
} from '~/protocol/auth';
import { MINUTE } from '~/protocol/limits';
import { mailStatusSchema } from '~/protocol/mail';
import { USER_CHANGED } from '~/server/core/changes';
import type { Feature } from '~/server/core/feature';
import { Limiter, networkOf } from '~/server/core/limiter';
import { refusal } from '~/server/core/refusal';
import { NO_CONTENT, PUBLIC, type Routes } from '~/server/core/routes';
import { Allowances } from './allowances';
import { SignInCodes } from './codes';
import { Door } from './door';
import { forgetExpiredLinks } from './links';
import { Sender } from './sender';
import { endSignIn, findSignIn, forgetExpiredSignIns, renewSignIn } from './sign-ins';

export const auth: Feature = async (services) => {
  const { database, scrub, bus, log } = services;
  const codes = await SignInCodes.open(database);
  const allowances = new Allowances();
  const sender = new Sender(services, codes, allowances);
  const door = new Door(database, codes, allowances);
  const refreshes = new Limiter({ count: 60, ms: MINUTE, what: 'signIn.rates.refreshes' });

  async function forgetExpired(): Promise<void> {
    try {
      await sender.outbox?.sweep();
      await codes.forgetExpired(database);
      await forgetExpiredSignIns(database);
      if (await forgetExpiredLinks(database)) await scrub();
    } catch (error) {
      log.error(error);
    }
  }
  await forgetExpired();
  const housekeeping = setInterval(() => void forgetExpired(), MINUTE);

  const routes: Routes = (app) => {
    const givesTokens = { ...PUBLIC, response: { 200: tokensSchema } };

    app.post(
      '/auth/code',
      {
        schema: {
          ...PUBLIC,
          summary: 'Send a sign-in code and link',
          body: codeRequestSchema,
          response: { 200: codeReplySchema },
        },
      },
      ({ body, ip }) => sender.request(body, networkOf(ip)),
    );

    app.get(
      '/auth/mail/:mailId',
      {
        schema: {
          ...PUBLIC,
          summary: 'Ask whether a queued sign-in mail has left',
          params: z.object({ mailId: z.string() }),
          response: { 200: mailStatusSchema },
        },
      },
      async ({ params }) => {
        const status = await sender.outbox?.status(params.mailId);
        if (!status) throw refusal('not_found', 'signIn.refusals.noSuchMail');
        return status;
      },
    );

    app.post(
      '/auth/verify',
      { schema: { ...givesTokens, summary: 'Sign in with a code', body: verifyRequestSchema } },
      ({ body, ip }) => door.withCode(body, networkOf(ip)),
    );

    app.post(
      '/auth/link',
      { schema: { ...givesTokens, summary: 'Sign in with a link', body: linkRequestSchema } },
      ({ body }) => door.withLink(body),
    );

    app.post(
      '/auth/link/preview',
      {
        schema: {
          ...PUBLIC,
          summary: 'Ask whose account a link opens, without using it up',
          body: linkRequestSchema,
          response: { 200: linkPreviewSchema },
        },
      },
      async ({ body }) => ({ email: await door.addressOfLink(body) }),
    );

    app.post(
      '/auth/refresh',
      { schema: { ...givesTokens, summary: 'Get a new token', body: refreshRequestSchema } },
      async ({ body: { refreshToken } }) => {
        const signInId = await findSignIn(database, refreshToken);
        await refreshes.spend(signInId);
        return { token: await renewSignIn(database, signInId), refreshToken };
      },
    );

    app.post(
      '/auth/sign-out',
      { schema: { summary: "End this device's tokens", response: NO_CONTENT } },
      async ({ caller }, reply) => {
        await endSignIn(database, caller.signInId);
        await bus.publish(USER_CHANGED, { userId: caller.userId });
        return reply.code(204).send();
      },
    );

    app.post(
      '/auth/sign-out-everywhere',
      { schema: { summary: "End every device's tokens", response: NO_CONTENT } },
      async ({ caller }, reply) => {
        await door.signOutEverywhere(caller.userId);
        await bus.publish(USER_CHANGED, { userId: caller.userId });
        return reply.code(204).send();
      },
    );
  };

  return {
    routes,
    async stop() {
      clearInterval(housekeeping);
      await sender.outbox?.close();
    },
  };
};
