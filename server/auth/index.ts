import {
  codeReplySchema,
  codeRequestSchema,
  refreshRequestSchema,
  tokensSchema,
  verifyRequestSchema,
} from '~/protocol/auth';
import { HOUR, MINUTE } from '~/protocol/limits';
import { USER_CHANGED } from '~/server/core/changes';
import type { Feature } from '~/server/core/feature';
import { Limiter, networkOf } from '~/server/core/limiter';
import { NO_CONTENT, PUBLIC, type Routes } from '~/server/core/routes';
import { SignInCodes } from './codes';
import { createMailer } from './mailer';
import { endSignIn, findSignIn, forgetExpiredSignIns, renewSignIn, startSignIn } from './sign-ins';
import { findOrCreateUser } from './users';

export const auth: Feature = async ({ database, settings, installation, bus, log }) => {
  const codes = await SignInCodes.open(database);
  const mailer = createMailer(settings, installation.print, log);
  const housekeeping = setInterval(() => {
    Promise.all([codes.forgetExpired(), forgetExpiredSignIns(database)]).catch((error: unknown) =>
      log.error(error),
    );
  }, HOUR);
  const codesPerAddress = new Limiter({
    count: 5,
    ms: 10 * MINUTE,
    what: 'signIn.rates.codesPerAddress',
  });
  const codesPerNetwork = new Limiter({
    count: 2000,
    ms: 5 * MINUTE,
    what: 'signIn.rates.codesPerNetwork',
  });
  const wrongCodes = new Limiter({
    count: 1000,
    ms: 5 * MINUTE,
    what: 'signIn.rates.wrongCodesPerNetwork',
  });
  const refreshes = new Limiter({ count: 60, ms: MINUTE, what: 'signIn.rates.refreshes' });

  const routes: Routes = (app) => {
    app.post(
      '/auth/code',
      {
        schema: {
          ...PUBLIC,
          summary: 'Send a sign-in code',
          body: codeRequestSchema,
          response: { 200: codeReplySchema },
        },
      },
      async ({ body: { email }, ip }) => {
        // ana+1@ and ana+2@ fill the same mailbox.
        const mailbox = email.replace(/\+[^@]*/, '');
        await codesPerNetwork.spend(networkOf(ip));
        await codesPerAddress.spend(mailbox);
        try {
          await mailer.sendCode(email, await codes.issue(email));
        } catch (error) {
          await codesPerAddress.refund(mailbox);
          throw error;
        }
        return { delivery: mailer.delivery };
      },
    );

    app.post(
      '/auth/verify',
      {
        schema: {
          ...PUBLIC,
          summary: 'Sign in with a code',
          body: verifyRequestSchema,
          response: { 200: tokensSchema },
        },
      },
      ({ body: { email, code }, ip }) =>
        wrongCodes.countFailures(networkOf(ip), 'wrong_code', () =>
          codes.redeem(email, code, async (transaction) =>
            startSignIn(transaction, await findOrCreateUser(transaction, email)),
          ),
        ),
    );

    app.post(
      '/auth/refresh',
      {
        schema: {
          ...PUBLIC,
          summary: 'Get a new token',
          body: refreshRequestSchema,
          response: { 200: tokensSchema },
        },
      },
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
  };

  return {
    routes,
    stop() {
      clearInterval(housekeeping);
      mailer.close();
    },
  };
};
