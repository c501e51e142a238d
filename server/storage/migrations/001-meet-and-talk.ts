import type { Kysely } from 'kysely';
import { key, outlives, ownedBy, required } from './columns';

async function createAccounts({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('secrets')
    .addColumn('name', 'text', key)
    .addColumn('value', 'text', required)
    .execute();
  await schema
    .createTable('users')
    .addColumn('id', 'text', key)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('displayName', 'text')
    .addColumn('title', 'text')
    .addColumn('company', 'text')
    .addColumn('avatar', 'text')
    .addColumn('searchText', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema
    .createTable('signInCodes')
    .addColumn('email', 'text', key)
    .addColumn('codeHash', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .addColumn('failures', 'integer', required)
    .addColumn('failedAt', 'bigint', required)
    .execute();
  await schema
    .createTable('sessions')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', ownedBy('users.id'))
    .addColumn('refreshHash', 'text', (column) => column.notNull().unique())
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await schema
    .createTable('accessTokens')
    .addColumn('hash', 'text', key)
    .addColumn('sessionId', 'text', ownedBy('sessions.id'))
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await schema.createIndex('sessionsByUser').on('sessions').column('userId').execute();
  await schema
    .createIndex('accessTokensBySession')
    .on('accessTokens')
    .column('sessionId')
    .execute();
}

async function createEvents({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('events')
    .addColumn('id', 'text', key)
    .addColumn('ownerId', 'text', outlives('users.id'))
    .addColumn('title', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('scenarioId', 'text', required)
    .addColumn('startsAt', 'bigint', required)
    .addColumn('endsAt', 'bigint', required)
    .addColumn('publishedAt', 'bigint')
    .addColumn('endedAt', 'bigint')
    .addColumn('timeZone', 'text', required)
    .addColumn('capacity', 'integer', required)
    .addColumn('seatsTaken', 'integer', required)
    .addColumn('joinCode', 'text', (column) => column.unique())
    .addColumn('roomMuted', 'integer', required)
    .addColumn('lastMessageSeq', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();
  await schema
    .createTable('memberships')
    .addColumn('eventId', 'text', ownedBy('events.id'))
    .addColumn('userId', 'text', ownedBy('users.id'))
    .addColumn('role', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('presenter', 'integer', required)
    .addColumn('speech', 'text', required)
    .addPrimaryKeyConstraint('membershipsKey', ['eventId', 'userId'])
    .execute();
  await schema
    .createTable('messages')
    .addColumn('eventId', 'text', ownedBy('events.id'))
    .addColumn('id', 'text', required)
    .addColumn('seq', 'integer', required)
    .addColumn('channel', 'text', required)
    .addColumn('senderId', 'text', outlives('users.id'))
    .addColumn('body', 'text', required)
    .addColumn('sentAt', 'bigint', required)
    .addColumn('hidden', 'integer', required)
    .addPrimaryKeyConstraint('messagesKey', ['eventId', 'id'])
    .execute();
  await schema.createIndex('eventsByOwner').on('events').column('ownerId').execute();
  await schema.createIndex('membershipsByUser').on('memberships').column('userId').execute();
  await schema
    .createIndex('messagesInOrder')
    .on('messages')
    .columns(['eventId', 'channel', 'seq'])
    .execute();
  await schema.createIndex('messagesBySender').on('messages').column('senderId').execute();
}

export async function up(database: Kysely<unknown>): Promise<void> {
  await createAccounts(database);
  await createEvents(database);
}
