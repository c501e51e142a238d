import type { Notice, Told } from '~/protocol/live';
import { told } from './line';

/** The number that stands for someone in one room's frames, if that room shows them. */
export type IndexOf = (person: object) => number | undefined;

/** How all that happened of one kind within a tick becomes one notice to a room. */
export type Broadcast<Item> = (items: Item[], indexOf: IndexOf) => Told;

export const broadcast =
  <Data, Item>(
    notice: Notice<Data>,
    pack: (items: Item[], indexOf: IndexOf) => NoInfer<Data>,
  ): Broadcast<Item> =>
  (items, indexOf) =>
    told(notice, pack(items, indexOf));

/** For a notice that is a list. */
export const everyItem = <Item>(notice: Notice<Item[]>): Broadcast<Item> =>
  broadcast(notice, (items: Item[]) => items);

/** For a notice that replaces the one before it. */
export const latestOnly = <Data>(notice: Notice<Data>): Broadcast<Data> =>
  broadcast(notice, (items: Data[]) => items.at(-1) as Data);

/** What a room has yet to be told. */
export class Outbox {
  private entries: { kind: Broadcast<never>; item: unknown }[] = [];

  get length(): number {
    return this.entries.length;
  }

  add<Item>(kind: Broadcast<Item>, item: Item): void {
    this.entries.push({ kind, item });
  }

  /** One notice for each kind, leaving out the first `skipped` items. */
  pack(indexOf: IndexOf, skipped = 0): Told[] {
    const byKind = new Map<Broadcast<never>, unknown[]>();
    for (const { kind, item } of this.entries.slice(skipped)) {
      const items = byKind.get(kind) ?? [];
      items.push(item);
      byKind.set(kind, items);
    }
    return Array.from(byKind, ([kind, items]) => kind(items as never[], indexOf));
  }

  clear(): void {
    this.entries = [];
  }
}
