import fc from 'fast-check';
import { expect, test } from 'vitest';
import { useServer } from '~/testing/in-process';
import { newMember, signUp } from '~/testing/people';
import { foldedWords } from './fold';

const server = useServer();

const SEARCHES = {
  Michał: ['michal', 'MICHAŁ'],
  Søren: ['soren'],
  Đặng: ['dang'],
  Yıldız: ['yildiz', 'YILDIZ'],
  Groß: ['gross', 'GROẞ'],
  Κώστας: ['ΚΩΣ', 'kostas'],
  'Pat O’Dea': ["O'Dea", 'odea', 'O´Dea', 'O`Dea'],
  'Ben Brown': ['Ben Brown, Globex', 'brown,ben', 'Ben Brown (Globex)', 'ｂｅｎ　ｂｒｏｗｎ'],
  'Jean Luc': ['Jean-Luc', 'jean–luc.'],
  Иван: ['ИВАН', 'ivan'],
  林小明: ['林', '小明'],
  Linda: ['lin'],
  김민준: ['김', '민준'],
  مُحَمَّد: ['محمد'],
};

test('a name is found as people type it, and nobody else with it', async () => {
  const { host, event } = await server.party(0);
  for (const displayName of Object.keys(SEARCHES)) {
    const { api } = await newMember(server, event, displayName);
    await api.saveProfile({ displayName, company: 'Globex' });
  }
  for (const [name, searches] of Object.entries(SEARCHES)) {
    for (const search of searches) {
      const { items } = await host.api.people(event.id, { search });
      expect(
        items.map(({ displayName }) => displayName),
        search,
      ).toEqual([name]);
    }
  }
});

test('letter case and the way that accents are stored never change a search', () => {
  const name = fc.string({ unit: fc.constantFrom(...'aAéÉłŁøßıİσςΣώЖжяđÆœ’ -林한') });
  fc.assert(
    fc.property(name, (text) => {
      for (const form of [text.toUpperCase(), text.toLowerCase(), text.normalize('NFD')])
        expect(foldedWords(form)).toEqual(foldedWords(text));
    }),
  );
});

test('the list follows every change made after it was first read, and its pages hold everyone once', async () => {
  const { host, event, guests } = await server.party(5);
  const names = async () => {
    const all: string[] = [];
    let cursor: string | undefined;
    do {
      const page = await guests[4]!.api.people(event.id, { limit: 2, cursor });
      all.push(...page.items.map(({ displayName }) => displayName));
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return all.join();
  };
  expect(await names()).toBe('Guest 0,Guest 1,Guest 2,Guest 3,Guest 4,Host');
  const newcomer = await signUp(server, 'Ada');
  await Promise.all([
    names(),
    newcomer.api.join(event.joinCode!),
    guests[0]!.api.saveProfile({ displayName: 'Zoe' }),
    guests[1]!.api.leaveEvent(event.id),
    guests[2]!.api.deleteAccount(),
    host.api.removePerson(event.id, guests[3]!.id),
    server.enter(host, event.id),
    names(),
  ]);
  expect(await names()).toBe('Host,Ada,Guest 4,Zoe');
});
