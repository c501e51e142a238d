import { type Kysely, sql } from 'kysely';
import { mailboxHasher } from '~/server/storage/mailbox';
import type { Database } from '~/server/storage/tables';
import { offByDefault, ownedBy, required } from './columns';

async function renameSessions({ schema }: Kysely<unknown>): Promise<void> {
  await schema.alterTable('sessions').renameTo('signIns').execute();
  await schema.alterTable('accessTokens').renameColumn('sessionId', 'signInId').execute();
  await schema.dropIndex('sessionsByUser').execute();
  await schema.dropIndex('accessTokensBySession').execute();
  await schema.createIndex('signInsByUser').on('signIns').column('userId').execute();
  await schema.createIndex('accessTokensBySignIn').on('accessTokens').column('signInId').execute();
}

/** `invited` meant an organizer with no seat, and an organizer's seat could be one too many. */
async function separateSeats(database: Kysely<unknown>): Promise<void> {
  const { schema } = database;
  await schema.alterTable('memberships').addColumn('hasSeat', 'integer', offByDefault).execute();
  await sql`update memberships set "hasSeat" = 1 where state = 'joined' and not (role = 'organizer'
    and "eventId" in (select id from events where "seatsTaken" > capacity))`.execute(database);
  await sql`update memberships set state = 'joined' where state = 'invited'`.execute(database);
  await sql`update events set "seatsTaken" =
    (select count(*) from memberships where "eventId" = events.id and "hasSeat" = 1)`.execute(
    database,
  );
}

async function createListings(database: Kysely<unknown>): Promise<void> {
  const { schema } = database;
  await schema
    .createTable('listings')
    .addColumn('eventId', 'text', ownedBy('events.id'))
    .addColumn('userId', 'text', ownedBy('users.id'))
    .addColumn('startsAt', 'bigint', required)
    .addColumn('endsAt', 'bigint')
    .addPrimaryKeyConstraint('listingsKey', ['eventId', 'userId'])
    .execute();
  await sql`insert into listings select "eventId", "userId", "startsAt",
    case when "publishedAt" is not null then coalesce("endedAt", "endsAt") end
    from memberships join events on events.id = "eventId" where state = 'joined'`.execute(database);
  await schema
    .createIndex('listingsByEnd')
    .on('listings')
    .columns(['userId', 'endsAt', 'startsAt', 'eventId'])
    .execute();
  await schema
    .createIndex('listingsByStart')
    .on('listings')
    .columns(['userId', 'startsAt', 'eventId', 'endsAt'])
    .where('endsAt', 'is not', null)
    .execute();
  await schema.dropIndex('eventsByOwner').execute();
  await schema
    .createIndex('eventsByOwner')
    .on('events')
    .columns(['ownerId', 'createdAt'])
    .execute();
}

async function createSanctions(database: Kysely<unknown>): Promise<void> {
  const { schema } = database;
  await schema.alterTable('events').addColumn('doorsClosed', 'integer', offByDefault).execute();
  await schema.alterTable('memberships').addColumn('silenced', 'integer', offByDefault).execute();
  await schema
    .alterTable('memberships')
    .addColumn('mailbox', 'text', (column) => column.notNull().defaultTo(''))
    .execute();
  const hash = await mailboxHasher(database as Database);
  const members = await sql<Record<'eventId' | 'userId' | 'email', string>>`
    select "eventId", "userId", email from memberships join users on users.id = "userId"`.execute(
    database,
  );
  for (const { eventId, userId, email } of members.rows) {
    await sql`update memberships set mailbox = ${hash(eventId, email)}
      where "eventId" = ${eventId} and "userId" = ${userId}`.execute(database);
  }
  await schema
    .createIndex('membershipsByMailbox')
    .on('memberships')
    .columns(['eventId', 'mailbox'])
    .execute();
  await schema
    .createTable('sanctions')
    .addColumn('eventId', 'text', ownedBy('events.id'))
    .addColumn('mailbox', 'text', required)
    .addColumn('removed', 'integer', offByDefault)
    .addColumn('muted', 'integer', offByDefault)
    .addColumn('silenced', 'integer', offByDefault)
    .addPrimaryKeyConstraint('sanctionsKey', ['eventId', 'mailbox'])
    .execute();
  await sql`insert into sanctions ("eventId", mailbox, removed, muted) select "eventId", mailbox,
    max(case when state = 'removed' then 1 else 0 end), max(case when speech = 'muted' then 1 else 0 end)
    from memberships where state = 'removed' or speech = 'muted' group by "eventId", mailbox`.execute(
    database,
  );
}

export async function up(database: Kysely<unknown>): Promise<void> {
  await renameSessions(database);
  await separateSeats(database);
  await createListings(database);
  await createSanctions(database);
  // Names are folded as they are read, so a better fold needs no migration.
  await database.schema.alterTable('users').dropColumn('searchText').execute();
}
