import { type Kysely, sql } from 'kysely';
import { asciiAddress } from '~/server/storage/address';
import { key, ownedBy, required } from './columns';

/** A code that was waiting at the upgrade has to be asked for again. */
async function createCredentials({ schema }: Kysely<unknown>): Promise<void> {
  await schema.dropTable('signInCodes').execute();
  await schema
    .createTable('signInCodes')
    .addColumn('addressHash', 'text', key)
    .addColumn('seed', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .addColumn('failures', 'integer', required)
    .addColumn('failedAt', 'bigint', required)
    .execute();
  await schema
    .createTable('signInLinks')
    .addColumn('hash', 'text', key)
    .addColumn('addressHash', 'text', required)
    .addColumn('email', 'text', required)
    .addColumn('userId', 'text', (column) => column.references('users.id').onDelete('cascade'))
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await schema
    .createIndex('signInLinksByAddress')
    .on('signInLinks')
    .column('addressHash')
    .execute();
  await schema
    .createTable('signInReceipts')
    .addColumn('hash', 'text', key)
    .addColumn('signInId', 'text', ownedBy('signIns.id'))
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await schema
    .createIndex('signInReceiptsBySignIn')
    .on('signInReceipts')
    .column('signInId')
    .execute();
}

async function createSpellings(database: Kysely<unknown>): Promise<void> {
  const { schema } = database;
  await schema
    .createTable('spellings')
    .addColumn('address', 'text', required)
    .addColumn('userId', 'text', ownedBy('users.id'))
    .addPrimaryKeyConstraint('spellingsKey', ['address', 'userId'])
    .execute();
  await schema.createIndex('spellingsByUser').on('spellings').column('userId').execute();
  const users = await sql<Record<'id' | 'email', string>>`select id, email from users`.execute(
    database,
  );
  for (const { id, email } of users.rows) {
    const address = asciiAddress(email);
    if (address !== email)
      await sql`insert into spellings values (${address}, ${id})`.execute(database);
  }
}

async function createMail({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('mail')
    .addColumn('id', 'text', key)
    .addColumn('kind', 'text', required)
    .addColumn('priority', 'integer', required)
    .addColumn('recipient', 'text')
    .addColumn('data', 'text')
    .addColumn('mergeKey', 'text', (column) => column.unique())
    .addColumn('state', 'text', required)
    .addColumn('fault', 'text')
    .addColumn('attempts', 'integer', required)
    .addColumn('dueAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await schema
    .createIndex('mailInTurn')
    .on('mail')
    .columns(['state', 'priority', 'dueAt'])
    .execute();
}

export async function up(database: Kysely<unknown>): Promise<void> {
  await createCredentials(database);
  await createSpellings(database);
  await createMail(database);
}
