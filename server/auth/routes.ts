import {
  codeReplySchema,
  codeRequestSchema,
  refreshRequestSchema,
  tokensSchema,
  verifyRequestSchema,
} from '~/protocol/auth';
import { findOrCreateUser } from '~/server/account/accounts';
import { NO_CONTENT, PUBLIC, type Routes } from '~/server/http/routes';
import { Limiter, networkOf, RATES } from '~/server/limiter';
import { endSignIn, findSignIn, renewSignIn, startSignIn } from './sign-ins';

export const authRoutes: Routes = async (app, { database, codes, mailer, liveEvents }) => {
  const codesPerAddress = new Limiter(RATES.codesPerAddress);
  const codesPerNetwork = new Limiter(RATES.codesPerNetwork);
  const wrongCodes = new Limiter(RATES.wrongCodesPerNetwork);
  const refreshes = new Limiter(RATES.refreshesPerSignIn);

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
      const sessionId = await findSignIn(database, refreshToken);
      await refreshes.spend(sessionId);
      return { token: await renewSignIn(database, sessionId), refreshToken };
    },
  );

  app.post(
    '/auth/sign-out',
    { schema: { summary: "End this device's tokens", response: NO_CONTENT } },
    async ({ caller }, reply) => {
      await endSignIn(database, caller.sessionId);
      const attendee = liveEvents.attendee(caller.userId);
      if (attendee?.sessionId === caller.sessionId) liveEvents.dismiss(attendee, 'signed_out');
      return reply.code(204).send();
    },
  );
};
