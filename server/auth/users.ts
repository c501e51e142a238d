import { randomUUID } from 'node:crypto';
import { asciiAddress } from '~/server/storage/address';
import type { Database, UserRow } from '~/server/storage/tables';

declare module '~/server/storage/tables' {
  interface Tables {
    /** The ASCII form of each account's address that is not in that form itself. */
    spellings: { address: string; userId: string };
  }
}

export type Account = Pick<UserRow, 'id' | 'email'>;

/**
 * The account of an address, however its domain is spelled. 0.1.0 made one for each spelling, so the
 * exact spelling comes first, which keeps each of those reachable.
 */
export async function findAccount(database: Database, email: string): Promise<Account | undefined> {
  const address = asciiAddress(email);
  const users = database.selectFrom('users').select(['id', 'email']);
  const spelled = await users.where('email', 'in', [email, address]).execute();
  return (
    spelled.find((user) => user.email === email) ??
    spelled[0] ??
    users
      .innerJoin('spellings', 'userId', 'id')
      .where('address', '=', address)
      .orderBy('createdAt')
      .executeTakeFirst()
  );
}

/** Call it with the address locked, so that two spellings cannot both find nothing. */
export async function findOrCreateUser(transaction: Database, email: string): Promise<string> {
  const account = await findAccount(transaction, email);
  if (account) return account.id;
  const id = randomUUID();
  await transaction.insertInto('users').values({ id, email, createdAt: Date.now() }).execute();
  const address = asciiAddress(email);
  if (address !== email)
    await transaction.insertInto('spellings').values({ address, userId: id }).execute();
  return id;
}
