import { describe, expect, test } from 'vitest';
import type { Api } from '~/client/api';
import { EVENT_STATUSES } from '~/protocol/event-rules';
import { HOUR } from '~/protocol/limits';
import { ROLES } from '~/protocol/permissions';
import { useServer } from '~/testing/in-process';
import { publishEvent, signUp } from '~/testing/people';
import { offersFor } from './offers';

const server = useServer();
const LATER = { startsAt: new Date(Date.now() + HOUR).toISOString() };

type Call = (api: Api, id: string) => Promise<unknown>;
const CALLS: Record<string, Call> = {
  edit: (api, id) => api.updateEvent(id, { title: 'Renamed' }),
  publish: (api, id) => api.publishEvent(id),
  keepDoors: (api, id) =>
    api.changeJoinCode(id).then(() => api.updateEvent(id, { doorsClosed: true })),
  end: (api, id) => api.endEvent(id),
  deleteDraft: (api, id) => api.deleteEvent(id),
  erase: (api, id) => api.deleteEvent(id),
  leave: (api, id) => api.leaveEvent(id),
  leavePast: (api, id) => api.leaveEvent(id),
};

describe.each(ROLES)('%s', (role) => {
  test.each(EVENT_STATUSES)('the server allows all that is offered while %s', async (status) => {
    const user = await signUp(server);
    const { exits, attend, ...others } = offersFor({ role }, status);
    const offered = [...exits, ...Object.entries(others).flatMap(([name, is]) => (is ? name : []))];
    expect(exits.length).toBeGreaterThan(0);
    for (const name of offered) {
      const event = await publishEvent(user, status === 'published' ? LATER : {});
      if (status === 'ended') await user.api.endEvent(event.id);
      if (status === 'draft') {
        await server.database
          .updateTable('events')
          .set({ publishedAt: null, joinCode: null })
          .where('id', '=', event.id)
          .execute();
      }
      await server.giveRole(event, user, role);
      expect(await user.api.event(event.id)).toMatchObject({ role, status });
      await CALLS[name]!(user.api, event.id);
    }
  });
});

test('a co-organizer runs the event and may leave it, but only its owner erases it', () => {
  expect(offersFor({ role: 'co_organizer' }, 'live')).toMatchObject({
    edit: true,
    keepDoors: true,
    exits: ['end', 'leave'],
  });
  expect(offersFor({ role: 'co_organizer' }, 'ended').exits).toEqual(['leavePast']);
  expect(offersFor({ role: 'organizer' }, 'ended').exits).toEqual(['erase']);
});
