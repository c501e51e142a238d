import fc from 'fast-check';
import { expect, test } from 'vitest';
import { can, type Permission, ROLES } from './permissions';

const role = fc.constantFrom(...ROLES);
const holders = (action: Permission) => ROLES.filter((one) => can({ role: one }, action));

test('each role has the rights that its name promises', () => {
  expect(holders('event.delete')).toEqual(['organizer']);
  expect(holders('event.run')).toEqual(['organizer', 'co_organizer']);
  expect(holders('people.moderate')).toEqual(['organizer', 'co_organizer', 'moderator']);
  expect(holders('stage.present')).toEqual(['organizer', 'co_organizer', 'speaker']);
  expect(holders('event.staff')).toEqual(ROLES.filter((one) => one !== 'attendee'));
  expect(holders('event.leave')).toEqual(ROLES.filter((one) => one !== 'organizer'));
});

test('no two members can moderate each other, and nobody the owner', () => {
  fc.assert(
    fc.property(role, role, (a, b) => {
      const [first, second] = [{ role: a }, { role: b }];
      expect(can(first, 'people.moderate', second) && can(second, 'people.moderate', first)).toBe(
        false,
      );
      expect(can(first, 'people.moderate', { role: 'organizer' })).toBe(false);
    }),
  );
});

test("the host's word on one member gives the stage, and takes chat away", () => {
  expect(can({ role: 'attendee', presenter: true }, 'stage.present')).toBe(true);
  expect(can({ role: 'attendee', presenter: true }, 'people.moderate')).toBe(false);
  expect(can({ role: 'speaker', silenced: true }, 'chat.send')).toBe(false);
});
