import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import * as z from 'zod';
import { DEFAULT_AVATAR } from '~/protocol/avatar';
import { BATCH, notice, type Told } from '~/protocol/live';
import { RoomView } from '~/protocol/room-view';
import { DEFAULT_VENUE } from '~/protocol/venue/catalog';
import { everyItem } from './broadcast';
import { Room, type RoomSnapshot, TICK_MS } from './room';

afterEach(() => vi.useRealTimers());

class Person {
  view: RoomView | null = null;
  x = 0;
  heard: number[] = [];
  line = { emit: (name: string, data: any) => this.hear(name === BATCH ? data : [[name, data]]) };
  constructor(readonly id: string) {}
  get details() {
    return { id: this.id, name: this.id, avatar: DEFAULT_AVATAR, presenter: false };
  }
  poseAt() {
    return { x: this.x, z: 0, yaw: 0, speed: 0 };
  }
  hear(notices: Told[]) {
    for (const [name, data] of notices as [string, any][]) {
      if (name === 'roster') this.view!.applyRoster(data);
      else if (name === 'peers') this.view!.applyFrame(data, 0);
      else this.heard.push(...data);
    }
  }
  arrive(snapshot: RoomSnapshot, notices: Told[]) {
    this.view = new RoomView({ ...snapshot, epoch: 0, scenarioId: DEFAULT_VENUE.id }, 0);
    this.hear(notices);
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
        emit: (name, data) => people.forEach(({ view, line }) => view && line.emit(name, data)),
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

test('whenever people change rooms, they are told everything once, in one write a tick', () => {
  vi.useFakeTimers();
  const numbers = everyItem(notice('numbers', z.array(z.number())));
  const step = fc.tuple(fc.constantFrom('jump', 'say', 'say', 'wait'), fc.nat(3), fc.nat(TICK_MS));
  fc.assert(
    fc.property(fc.array(step, { maxLength: 60 }), (steps) => {
      const people = Array.from({ length: 4 }, (_, index) => new Person(`p${index}`));
      const rooms = [0, 1].map((instance) => {
        let wroteAt = -Infinity;
        const room: Room = new Room(DEFAULT_VENUE.zones[0], instance, 'room', {
          emit(name, data) {
            expect(performance.now() - wroteAt).toBeGreaterThanOrEqual(TICK_MS);
            wroteAt = performance.now();
            for (const one of people)
              if (one.view && room.residents.has(one)) one.line.emit(name, data);
          },
        });
        return room;
      });
      for (const person of people) rooms[0]!.admit(person);
      const said: number[] = [];
      for (const [action, index, amount] of steps) {
        const person = people[index]!;
        if (action === 'wait') vi.advanceTimersByTime(amount);
        if (action === 'say') {
          for (const room of rooms) room.tell(numbers, said.length);
          said.push(said.length);
        }
        if (action !== 'jump') continue;
        for (const room of rooms) room.remove(person);
        person.view = null;
        rooms[amount % 2]!.admit(person);
      }
      vi.advanceTimersByTime(TICK_MS);
      for (const { heard } of people) expect(heard).toEqual(said);
    }),
    { numRuns: 300 },
  );
});
