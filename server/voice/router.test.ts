import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { VOICE_LANES } from '~/protocol/voice';
import { StreamLimit } from './load';
import { Router } from './router';
import type { VoicePlacement } from './types';

const MAX_STREAMS = 1600;

const at = (x: number, rest: Partial<VoicePlacement> = {}): VoicePlacement => ({
  x,
  z: 0,
  zoneId: 'hall',
  instance: 0,
  holdsStage: false,
  mutedByHost: false,
  ...rest,
});

function setUp(maxStreams = MAX_STREAMS) {
  const router = new Router<string>(maxStreams);
  const speakers: string[] = [];
  router.add('me', 'event', at(0));
  return {
    router,
    speak(name: string, placement: VoicePlacement, eventId = 'event') {
      speakers.push(name);
      router.add(name, eventId, placement);
      router.setSpeaking(name, true);
    },
    heard: () => speakers.filter((name) => router.audienceOf(name).has('me')),
    laneOf: (name: string) => router.audienceOf(name).get('me'),
  };
}

describe('who is heard', () => {
  it('is those in range in the same room, and the stage from any instance', () => {
    const { speak, heard } = setUp();
    speak('near', at(14.9));
    speak('far', at(15));
    speak('mirror', at(1, { instance: 1 }));
    speak('stage', at(30, { instance: 1, holdsStage: true }));
    speak('lounge', at(1, { zoneId: 'lounge', holdsStage: true }));
    speak('other event', at(1, { holdsStage: true }), 'other');
    speak('muted', at(1, { holdsStage: true, mutedByHost: true }));
    expect(heard()).toEqual(['near', 'stage']);
  });

  it('is the stage and then the nearest, when lanes run out', () => {
    const { speak, heard } = setUp();
    for (let metres = 12; metres > 0; metres--) speak(`${metres} m`, at(metres));
    speak('stage', at(30, { holdsStage: true }));
    expect(heard()).toEqual(['7 m', '6 m', '5 m', '4 m', '3 m', '2 m', '1 m', 'stage']);
  });

  it('does not flip between two speakers who are about as near', () => {
    const { router, speak, heard } = setUp();
    for (let index = 0; index < VOICE_LANES; index++) speak(`first ${index}`, at(5));
    speak('newcomer', at(4.5));
    expect(heard()).not.toContain('newcomer');
    router.place('newcomer', at(3));
    router.rebalance();
    expect(heard()).toContain('newcomer');
  });
});

it('gives a speaker the same lane after a pause, and a newcomer another', () => {
  const { router, speak, laneOf } = setUp();
  speak('ana', at(1));
  const lane = laneOf('ana');
  router.setSpeaking('ana', false);
  expect(laneOf('ana')).toBeUndefined();
  speak('ben', at(1));
  router.setSpeaking('ana', true);
  expect(laneOf('ana')).toBe(lane);
  expect(laneOf('ben')).not.toBe(lane);
});

describe('under load', () => {
  const crowd = (router: Router<string>) => {
    for (let metres = 1; metres <= 9; metres++) router.add(`${metres} m`, 'event', at(metres));
  };

  it('sheds the quietest streams, and the stage last', () => {
    const { router, speak } = setUp();
    crowd(router);
    speak('stage', at(40, { holdsStage: true }));
    router.setSpeaking('me', true);
    router.setLimit(13);
    router.rebalance();
    expect([...router.audienceOf('me').keys()]).toEqual(['1 m', '2 m', '3 m']);
    expect([...router.leftOut]).toEqual([['event', 6]]);
    router.setLimit(10);
    router.rebalance();
    expect(router.audienceOf('me').size).toBe(0);
    expect(router.audienceOf('stage').size).toBe(10);
  });

  it('keeps the same listeners when even the stage must be shed', () => {
    const { router, speak } = setUp(4);
    crowd(router);
    speak('stage', at(40, { holdsStage: true }));
    const audience = [...router.audienceOf('stage')];
    router.rebalance();
    expect(audience).toHaveLength(4);
    expect([...router.audienceOf('stage')]).toEqual(audience);
  });

  it('does not pass the last stream between people who are about as near', () => {
    const { router, speak } = setUp(1);
    router.add('rival', 'event', at(10.2));
    speak('speaker', at(5));
    const listenersWithRivalAt = (x: number) => {
      router.place('rival', at(x));
      router.rebalance();
      return [...router.audienceOf('speaker').keys()];
    };
    expect([9.5, 10.2, 9.5, 8].flatMap(listenersWithRivalAt)).toEqual(['me', 'me', 'me', 'rival']);
  });

  it('lowers the limit when forwarding saturates the process for a while, and raises it after', () => {
    const limit = new StreamLimit(MAX_STREAMS);
    const over = (streams: number, busyShares: number[]) =>
      busyShares.map((busyShare) => limit.next(streams, busyShare));
    expect(over(0, [1, 1, 1, 1]).at(-1)).toBe(MAX_STREAMS);
    expect(over(1000, [1, 1, 1, 1])).toEqual([MAX_STREAMS, MAX_STREAMS, 800, 640]);
    expect(over(640, [0.8, 0.5])).toEqual([640, 736]);
    expect(over(640, Array(10).fill(0.5)).at(-1)).toBe(MAX_STREAMS);
  });
});

it('never forwards a forbidden stream, shares a lane or passes its limit, whatever happens', () => {
  const LIMIT = 60;
  const step = fc.record({
    who: fc.nat(23),
    action: fc.constantFrom('speak', 'speak', 'speak', 'hush', 'move', 'leave', 'rebalance'),
    placement: fc.record({
      x: fc.integer({ min: 0, max: 20 }),
      z: fc.constant(0),
      zoneId: fc.constantFrom('hall', 'hall', 'hall', 'lounge'),
      instance: fc.constantFrom(0, 0, 0, 1),
      holdsStage: fc.constantFrom(false, false, false, true),
      mutedByHost: fc.constantFrom(false, false, false, true),
    }),
  });
  const eventOf = (who: number) => (who < 20 ? 'one' : 'two');
  fc.assert(
    fc.property(fc.array(step, { minLength: 100, maxLength: 200 }), (steps) => {
      const router = new Router<number>(LIMIT);
      const present = new Map<number, VoicePlacement>();
      for (const { who, action, placement } of steps) {
        if (!present.has(who)) router.add(who, eventOf(who), placement);
        if (!present.has(who) || action === 'move') present.set(who, placement);
        if (action === 'move') router.place(who, placement);
        if (action === 'speak' || action === 'hush') router.setSpeaking(who, action === 'speak');
        if (action === 'rebalance') router.rebalance();
        if (action === 'leave' && present.delete(who)) router.remove(who);

        const lanes: string[] = [];
        for (const [speaker, from] of present) {
          for (const [listener, lane] of router.audienceOf(speaker)) {
            const to = present.get(listener)!;
            const inRange = from.instance === to.instance && Math.abs(from.x - to.x) < 15;
            const sameZone = eventOf(speaker) === eventOf(listener) && from.zoneId === to.zoneId;
            const allowed = sameZone && !from.mutedByHost && (from.holdsStage || inRange);
            if (!allowed || speaker === listener || lane >= VOICE_LANES) return false;
            lanes.push(`${listener}/${lane}`);
          }
        }
        const counts = [lanes.length, new Set(lanes).size];
        if (counts.some((count) => count !== router.streams || count > LIMIT)) return false;
      }
      return true;
    }),
  );
});
