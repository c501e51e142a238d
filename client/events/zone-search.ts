import { rawTimeZones } from '@vvo/tzdb';
import { zoneLabel } from '~/client/format/time-zones';
import { presentZoneName } from '~/protocol/time-zones';

export interface ZoneChoice {
  value: string;
  label: string;
  /** Its country and largest cities. */
  detail?: string;
}

const wordsOf = (text: string): string[] =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}'’ʼ.]/gu, '')
    .replaceAll('ı', 'i')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);

interface Entry {
  choice: ZoneChoice;
  /** Its own name, then its places, then every other name for it. An earlier match ranks higher. */
  words: string[][];
}

function entry(value: string, places: string[], otherNames: string[]): Entry {
  const detail = places.length > 0 ? places.join(', ') : undefined;
  const names = [[value], [value, ...places], [value, ...places, ...otherNames]];
  return {
    choice: { value, label: zoneLabel(value), detail },
    words: names.map((tier) => wordsOf(tier.join(' '))),
  };
}

let entries: Entry[] | undefined;
const everyEntry = (): Entry[] =>
  (entries ??= [
    entry('UTC', [], ['Etc/GMT', 'Coordinated Universal Time']),
    ...rawTimeZones
      .map((zone) =>
        entry(
          zone.name,
          [...new Set([zone.countryName.trim(), ...zone.mainCities])],
          [
            ...zone.group,
            zone.alternativeName,
            zone.countryCode,
            zone.abbreviation,
            zone.dstAbbreviation ?? '',
          ],
        ),
      )
      .sort((a, b) => (a.choice.label < b.choice.label ? -1 : 1)),
  ]);

/** Finds zones by present or former name, city, country or abbreviation. With no query, `first` lead. */
export function searchZones(query: string, first: string[] = []): ZoneChoice[] {
  const typed = wordsOf(query);
  if (typed.length === 0) {
    const all = everyEntry().map(({ choice }) => choice);
    const leading = first
      .map(presentZoneName)
      .map((zone) => all.find(({ value }) => value === zone) ?? entry(zone, [], []).choice);
    return [...new Map([...leading, ...all].map((choice) => [choice.value, choice])).values()];
  }
  const matching = (isMatch: (word: string, part: string) => boolean, tier: number): Entry[] =>
    everyEntry().filter(({ words }) =>
      typed.every((part) => words[tier]?.some((word) => isMatch(word, part))),
    );
  // Whole words before beginnings, or "India" would bring Indian/Chagos first.
  const ranked = [
    ...[0, 1, 2].flatMap((tier) => matching((word, part) => word === part, tier)),
    ...[0, 1, 2].flatMap((tier) => matching((word, part) => word.startsWith(part), tier)),
  ];
  return [...new Set(ranked)].map(({ choice }) => choice);
}
