import { readSignInLink } from '~/protocol/sign-in-link';
import type { Database } from '~/server/storage/tables';
import type { CodeInbox } from './code-inbox';
import { call } from './raw';

export const wrong = (code: string) => (code === '000000' ? '000001' : '000000');

/** The calls of signing in, with nothing added or retried. */
export function signInCalls(server: { url: string; codes: CodeInbox }, inbox = () => server.codes) {
  const ask = (email: string, headers = {}) =>
    call(server, 'POST /auth/code', { body: { email }, headers });
  return {
    ask,
    verify: (email: string, code: string) =>
      call(server, 'POST /auth/verify', { body: { email, code } }),
    follow: (secret: string) => call(server, 'POST /auth/link', { body: { secret } }),
    codeFor: (email: string) => ask(email).then(() => inbox().take(email)),
    linkFor: async (email: string) => {
      await ask(email);
      return readSignInLink(await inbox().takeLink(email))!.secret;
    },
  };
}

/** Runs a job so many times, twenty at once. */
export const inParallel = (count: number, job: () => Promise<unknown>) =>
  Promise.all(
    Array.from({ length: 20 }, async () => {
      for (let done = 0; done < count / 20; done++) await job();
    }),
  );

/** Every row of every table, as JSON. */
export async function everythingStored({ database }: { database: Database }) {
  const tables = await database.introspection.getTables();
  const rows = tables.map(({ name }) =>
    database
      .selectFrom(name as 'users')
      .selectAll()
      .execute(),
  );
  return JSON.stringify(await Promise.all(rows));
}
