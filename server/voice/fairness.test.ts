import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { HOLD_ROUNDS } from './fair-share';
import { Router } from './router';
import type { VoicePlacement } from './types';

interface Person {
  eventId: string;
  x: number;
  zoneId?: string;
  holdsStage?: boolean;
}

const sum = (numbers: number[]) => numbers.reduce((a, b) => a + b, 0);

/** A router with a limit, beside one without, which says what everyone would like to hear. */
class Crowd {
  readonly router: Router<Person>;
  private readonly unlimited = new Router<Person>(Infinity);

  constructor(
    readonly people: Person[],
    private limit: number,
  ) {
    this.router = new Router(limit);
    for (const person of people) {
      const { eventId, x, zoneId = 'hall', holdsStage = false } = person;
      const placement: VoicePlacement = {
        x,
        z: 0,
        zoneId,
        instance: 0,
        holdsStage,
        mutedByHost: false,
      };
      for (const router of [this.router, this.unlimited]) router.add(person, eventId, placement);
    }
  }

  setSpeaking(people: Person[], speaking: boolean) {
    for (const router of [this.router, this.unlimited]) {
      for (const person of people) router.setSpeaking(person, speaking);
    }
  }

  setLimit(limit: number) {
    this.router.setLimit((this.limit = limit));
  }

  rebalance(rounds = 1) {
    for (let round = 0; round < rounds; round++) this.router.rebalance();
    this.unlimited.rebalance();
  }

  /** How many streams each of these people gets. */
  heard(people: Person[], router = this.router) {
    const audiences = this.people.map((speaker) => router.audienceOf(speaker));
    return people.map((person) => audiences.filter((audience) => audience.has(person)).length);
  }

  /** Each speaker's listeners and their lanes. */
  wiring() {
    return this.people.map((speaker) =>
      this.people.map((listener) => this.router.audienceOf(speaker).get(listener)),
    );
  }

  events() {
    return [...new Set(this.people.map(({ eventId }) => eventId))].map((id) => {
      const people = this.people.filter(({ eventId }) => eventId === id);
      const [heard, wanted] = [this.heard(people), this.heard(people, this.unlimited)];
      return { id, heard, wanted, streams: sum(heard), missing: sum(wanted) - sum(heard) };
    });
  }

  expectFairness() {
    const events = this.events();
    expect(this.router.streams).toBeLessThanOrEqual(this.limit);
    for (const { heard, wanted, streams } of events.filter(({ missing }) => missing > 0)) {
      expect(streams, 'no event has more than one that is short').toBe(
        Math.max(...events.map((event) => event.streams)),
      );
      const short = heard.filter((count, index) => count < wanted[index]!);
      expect(
        Math.max(...heard) - Math.min(...short),
        'no listener is two streams ahead of one who is short',
      ).toBeLessThanOrEqual(1);
    }
  }

  /** What is spare would not give one more stream to each event that is short. */
  expectNoWaste() {
    const short = this.events().filter(({ missing }) => missing > 0);
    if (short.length > 0) expect(this.limit - this.router.streams).toBeLessThan(short.length);
    expect(this.router.leftOut).toEqual(new Map(short.map(({ id, missing }) => [id, missing])));
  }
}

describe('whatever the crowd', () => {
  const person = fc.record({
    eventId: fc.constantFrom('big', 'big', 'big', 'big', 'middling', 'middling', 'small'),
    x: fc.integer({ min: 0, max: 30 }),
    zoneId: fc.constantFrom('hall', 'hall', 'lounge'),
    holdsStage: fc.constantFrom(false, false, false, false, true),
  });
  const limit = fc.integer({ min: 3, max: 120 });
  const some = fc.array(fc.nat(), { maxLength: 8, size: 'max' });
  const scene = fc.record({
    people: fc.array(person, { minLength: 20, maxLength: 40 }),
    limit,
    rounds: fc.array(fc.record({ start: some, stop: some, limit: fc.option(limit, { freq: 2 }) }), {
      minLength: 4,
    }),
  });

  /** Plays speech and changes of the limit as the voice process does, with a check after each. */
  const always = (checks: Partial<Record<'started' | 'rebalanced', (crowd: Crowd) => void>>) =>
    fc.assert(
      fc.property(scene, ({ people, limit, rounds }) => {
        const crowd = new Crowd(people, limit);
        const pick = (indexes: number[]) => indexes.map((index) => people[index % people.length]!);
        for (const round of rounds) {
          for (const speaker of pick(round.start)) {
            crowd.setSpeaking([speaker], true);
            checks.started?.(crowd);
          }
          crowd.setSpeaking(pick(round.stop.slice(0, 3)), false);
          if (round.limit) crowd.setLimit(round.limit);
          crowd.rebalance();
          checks.rebalanced?.(crowd);
        }
      }),
    );

  it('events and listeners are served fairly from a speaker’s first packet', () =>
    always({ started: (crowd) => crowd.expectFairness() }));

  it('they still are after others fall silent or the limit changes', () =>
    always({ rebalanced: (crowd) => crowd.expectFairness() }));

  it('an event gets what others leave, and what it lacks is counted', () =>
    always({
      rebalanced(crowd) {
        crowd.rebalance(HOLD_ROUNDS);
        crowd.expectNoWaste();
      },
    }));

  it('nobody loses a stream or changes lane while nothing changes', () =>
    always({
      rebalanced(crowd) {
        const before = crowd.wiring().flat();
        crowd.rebalance(HOLD_ROUNDS);
        const after = crowd.wiring().flat();
        expect(before.every((lane, index) => lane === undefined || lane === after[index])).toBe(
          true,
        );
      },
    }));
});

describe('four presenters speaking to 500, beside another event', () => {
  const group = (length: number, person: Person) => Array.from({ length }, () => ({ ...person }));
  function setUp() {
    const presenters = group(4, { eventId: 'talk', x: 0, holdsStage: true });
    const audience = group(500, { eventId: 'talk', x: 10 });
    const circle = group(5, { eventId: 'other', x: 0 });
    const crowd = new Crowd([...presenters, ...audience, ...circle], 1600);
    crowd.setSpeaking(presenters, true);
    crowd.rebalance();
    return { crowd, audience, circle, talker: circle.slice(0, 1) };
  }

  it('leaves the conversation whole, and each listener at least three presenters', () => {
    const { crowd, audience, circle, talker } = setUp();
    crowd.setSpeaking(talker, true);
    expect(crowd.heard(circle)).toEqual([0, 1, 1, 1, 1]);
    expect(Math.min(...crowd.heard(audience))).toBe(3);
    crowd.setLimit(600);
    crowd.rebalance();
    expect(crowd.heard(circle)).toEqual([0, 1, 1, 1, 1]);
    expect(Math.min(...crowd.heard(audience))).toBe(1);
    expect([...crowd.router.leftOut.keys()]).toEqual(['talk']);
  });

  it('does not start and cut off presenters with each pause of the conversation', () => {
    const { crowd, audience, talker } = setUp();
    crowd.setSpeaking(talker, true);
    crowd.rebalance();
    const before = crowd.heard(audience);
    crowd.setSpeaking(talker, false);
    crowd.rebalance(HOLD_ROUNDS - 1);
    expect(crowd.heard(audience)).toEqual(before);
    crowd.rebalance();
    expect(crowd.router.streams).toBe(1600);
  });

  it('uses a raised limit at once', () => {
    const { crowd } = setUp();
    crowd.setLimit(1800);
    crowd.rebalance();
    expect(crowd.router.streams).toBe(1800);
  });
});

it('gives each event one stream when there are more events than streams', () => {
  const people = ['a', 'a', 'b', 'b', 'c', 'c'].map((eventId) => ({ eventId, x: 0 }));
  const crowd = new Crowd(people, 2);
  crowd.setSpeaking(people, true);
  expect(crowd.events().map(({ streams }) => streams)).toEqual([1, 1, 1]);
});
