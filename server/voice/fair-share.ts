/** Three seconds of rebalancing, which outlasts the pauses in a conversation. */
export const HOLD_ROUNDS = 30;

/** The largest cap under which the demands fit the budget, or Infinity if they fit whole. */
export function capToFit(demands: number[], budget: number): number {
  if (demands.reduce((sum, demand) => sum + demand, 0) <= budget) return Infinity;
  let [left, claimants] = [budget, demands.length];
  for (const demand of Uint32Array.from(demands).sort()) {
    if (demand * claimants > left) break;
    left -= demand;
    claimants--;
  }
  return Math.floor(left / claimants);
}

export const byPriority = (a: { priority: number }, b: { priority: number }): number =>
  b.priority - a.priority;

/**
 * Cuts the lists down to `budget` items in all. Each keeps a first before any keeps a second, and so
 * on. Priority decides what a list keeps, and which lists get the round that is not enough for all.
 */
export function ration(lists: { priority: number }[][], budget: number): void {
  const lengths = lists.map(({ length }) => length);
  const rounds = capToFit(lengths, budget);
  if (rounds === Infinity) return;
  const spare = lengths.reduce((left, length) => left - Math.min(length, rounds), budget);
  lists
    .filter(({ length }) => length > rounds)
    .map((list) => ({ list, priority: list.sort(byPriority)[rounds]?.priority ?? 0 }))
    .sort(byPriority)
    .forEach(({ list }, place) => (list.length = place < spare ? rounds + 1 : rounds));
}

/**
 * The most streams that one event may have: an equal part of the limit, and of what smaller events
 * leave. It falls at once and rises late, or each breath taken in one event would start streams in
 * another, and cut them off again mid-word.
 */
export class FairShare {
  private share = Infinity;
  private recent: number[] = [];

  constructor(private limit: number) {}

  setLimit(limit: number): void {
    // Whoever raises the limit watches what that does to the load, so it must not come late.
    if (limit > this.limit) this.recent = [];
    this.limit = limit;
  }

  /** Takes each event's demand, once a round. */
  renew(demands: number[]): number {
    this.recent = [...this.recent.slice(1 - HOLD_ROUNDS), this.fit(demands)];
    return (this.share = Math.min(...this.recent));
  }

  /** The same between rounds, when the share can only fall. */
  narrow(demands: number[]): number {
    return (this.share = Math.min(this.share, this.fit(demands)));
  }

  /** With more events than streams, one each is better than silence in all. */
  private fit(demands: number[]): number {
    return Math.max(1, capToFit(demands, this.limit));
  }
}
