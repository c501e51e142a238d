/** Presenters who laugh together are not worth a warning. */
const SECONDS_TO_BEGIN = 2;
/** Longer than a speaker's pause, during which nothing is left out. */
const SECONDS_TO_END = 10;

/** Which events are short of sound, steadily enough to tell a person. */
export class Shortages {
  /** For how many seconds in a row each event has had streams left out. */
  private streaks = new Map<string, number>();
  /** The events that are short, and how many more good seconds each needs. */
  private readonly countdowns = new Map<string, number>();

  has(eventId: string): boolean {
    return this.countdowns.has(eventId);
  }

  /** Takes the events that have streams left out, once a second. */
  note(eventIds: string[]): void {
    this.streaks = new Map(eventIds.map((id) => [id, (this.streaks.get(id) ?? 0) + 1]));
    for (const [id, seconds] of this.countdowns) {
      if (this.streaks.has(id)) this.countdowns.set(id, SECONDS_TO_END);
      else if (seconds > 1) this.countdowns.set(id, seconds - 1);
      else this.countdowns.delete(id);
    }
    for (const [id, seconds] of this.streaks) {
      if (seconds >= SECONDS_TO_BEGIN) this.countdowns.set(id, SECONDS_TO_END);
    }
  }
}
