/** Intl still calls these zones by their old names, and an old device knows them by no other. */
export const RENAMED_ZONES: ReadonlyMap<string, string> = new Map([
  ['Africa/Asmera', 'Africa/Asmara'],
  ['America/Buenos_Aires', 'America/Argentina/Buenos_Aires'],
  ['America/Catamarca', 'America/Argentina/Catamarca'],
  ['America/Coral_Harbour', 'America/Atikokan'],
  ['America/Cordoba', 'America/Argentina/Cordoba'],
  ['America/Godthab', 'America/Nuuk'],
  ['America/Indianapolis', 'America/Indiana/Indianapolis'],
  ['America/Jujuy', 'America/Argentina/Jujuy'],
  ['America/Louisville', 'America/Kentucky/Louisville'],
  ['America/Mendoza', 'America/Argentina/Mendoza'],
  ['Asia/Calcutta', 'Asia/Kolkata'],
  ['Asia/Katmandu', 'Asia/Kathmandu'],
  ['Asia/Rangoon', 'Asia/Yangon'],
  ['Asia/Saigon', 'Asia/Ho_Chi_Minh'],
  ['Atlantic/Faeroe', 'Atlantic/Faroe'],
  ['Europe/Kiev', 'Europe/Kyiv'],
  ['Pacific/Enderbury', 'Pacific/Kanton'],
  ['Pacific/Ponape', 'Pacific/Pohnpei'],
  ['Pacific/Truk', 'Pacific/Chuuk'],
]);

export const presentZoneName = (zone: string): string => RENAMED_ZONES.get(zone) ?? zone;

export const formerZoneName = (zone: string): string =>
  [...RENAMED_ZONES].find(([, present]) => present === zone)?.[0] ?? zone;

/** The zone's name in its proper letter case, old or new as it was typed; empty if there is no such zone. */
export function properZoneName(typed: string): string {
  try {
    const format = new Intl.DateTimeFormat('en', { timeZone: typed });
    const { timeZone } = format.resolvedOptions();
    const names = [presentZoneName(timeZone), formerZoneName(timeZone)];
    return names.find((name) => name.toLowerCase() === typed.toLowerCase()) ?? typed;
  } catch {
    return '';
  }
}
