import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { DEFAULT_AVATAR } from '~/protocol/avatar';
import { RoomView } from '~/protocol/room-view';
import { DEFAULT_VENUE } from '~/protocol/venue/catalog';
import { Room, TICK_MS, type RoomSnapshot } from './room';

afterEach(() => vi.useRealTimers());

class Person {
  view: RoomView | null = null;
  x = 0;
  constructor(readonly id: string) {}
  get details() {
    return { id: this.id, name: this.id, avatar: DEFAULT_AVATAR, presenter: false };
  }
  poseAt() {
    return { x: this.x, z: 0, yaw: 0, speed: 0 };
  }
  arrive(snapshot: RoomSnapshot) {
    this.view = new RoomView({ ...snapshot, epoch: 0, scenarioId: DEFAULT_VENUE.id }, 0);
  }
}

test('whatever order people come, move and go in, everyone sees the room as it is', () => {
  vi.useFakeTimers();
  const step = fc.tuple(
    fc.constantFrom('enter', 'enter', 'leave', 'move', 'tick'),
    fc.nat(5),
    fc.integer({ min: -9, max: 9 }),
  );
  fc.assert(
    fc.property(fc.array(step, { minLength: 10, maxLength: 80 }), (steps) => {
      const people = Array.from({ length: 6 }, (_, index) => new Person(`p${index}`));
      const room = new Room(DEFAULT_VENUE.zones[0], 0, 'room', {
        emit(name, data?: any) {
          for (const { view } of people) {
            if (name === 'roster') view?.applyRoster(data);
            else view?.applyFrame(data, 0);
          }
        },
      });
      for (const [action, index, x] of [...steps, ['tick', 0, 0] as const]) {
        const person = people[index]!;
        if (action === 'enter' || action === 'leave') {
          room.remove(person);
          person.view = null;
        }
        if (action === 'enter' || action === 'move') person.x = x;
        if (action === 'enter') room.admit(person);
        if (action === 'move') room.move(person);
        if (action !== 'tick') continue;
        vi.advanceTimersByTime(TICK_MS);
        const present = people.filter((candidate) => room.residents.has(candidate));
        for (const { view } of present) {
          const seen = [...view!.peers.values()].map(({ id, pose }) => `${id} at ${pose.x}`);
          expect(seen.sort()).toEqual(present.map(({ id, x }) => `${id} at ${x}`));
        }
      }
    }),
    { numRuns: 300 },
  );
});
