import fc from 'fast-check';
import { expect, test } from 'vitest';
import { personAt, type Sighting } from './sightings';
import { layOutTags, overlaps } from './tag-layout';

const PHONE = { left: 0, top: 0, right: 390, bottom: 844 };

const person = (id: string, x: number, y: number, range: number, more = {}): Sighting => ({
  id,
  name: id,
  presenter: false,
  speaking: false,
  onStage: false,
  faded: false,
  range,
  head: { x, y },
  feet: { x, y: y + 100 },
  ...more,
});
const layOut = (people: Sighting[]) =>
  layOutTags(
    people,
    PHONE,
    () => 90,
    () => false,
  );
const shown = (people: Sighting[]) => layOut(people).map(({ sighting }) => sighting.id);

test('a crowd gets a handful of tags, on the screen and apart', () => {
  const place = fc.tuple(fc.nat(390), fc.nat(844), fc.nat(30));
  fc.assert(
    fc.property(fc.array(place, { maxLength: 110, size: 'max' }), (places) => {
      const tags = layOut(places.map((at, index) => person(String(index), ...at)));
      expect(tags.length).toBeLessThanOrEqual(6);
      for (const tag of tags) {
        expect(tag.left >= 0 && tag.right <= 390).toBe(true);
        expect(tags.filter((other) => overlaps(tag, other))).toEqual([tag]);
      }
    }),
  );
});

test('the stage wins a contested place, then a speaker, then the nearest', () => {
  const people = [
    person('far', 200, 300, 9),
    person('near', 200, 300, 6),
    person('speaker', 200, 300, 12, { speaking: true }),
    person('stage', 200, 300, 28, { onStage: true }),
  ];
  expect([4, 3, 2].map((count) => shown(people.slice(0, count)))).toEqual([
    ['stage'],
    ['speaker'],
    ['near'],
  ]);
});

test('two people shoulder to shoulder are both named, and someone far off is not', () => {
  expect(
    shown([person('a', 200, 300, 1), person('b', 240, 300, 2), person('c', 50, 200, 20)]),
  ).toEqual(['a', 'b']);
});

test('a tap finds whoever is in front, forgives a near miss, and sees through the faded', () => {
  const people = [
    person('back', 200, 280, 5),
    person('front', 205, 300, 3),
    person('faded', 200, 320, 1, { faded: true }),
  ];
  expect(personAt(people, 200, 350)).toBe('front');
  expect(personAt(people, 200, 290)).toBe('back');
  expect(personAt(people, 225, 350)).toBe('front');
  expect(personAt(people, 300, 350)).toBeUndefined();
});
