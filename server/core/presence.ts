export interface Whereabouts {
  zoneId: string;
  holdsStage: boolean;
}

/** Who is where. Live events write it, and routes read it. */
export interface Presence {
  /** Those in the event's venue, by user id. */
  in(eventId: string): Promise<ReadonlyMap<string, Whereabouts>>;
  /** Null when they have left. */
  note(eventId: string, userId: string, whereabouts: Whereabouts | null): void;
}

export class MemoryPresence implements Presence {
  private readonly events = new Map<string, Map<string, Whereabouts>>();

  in(eventId: string): Promise<ReadonlyMap<string, Whereabouts>> {
    return Promise.resolve(this.events.get(eventId) ?? new Map<string, Whereabouts>());
  }

  note(eventId: string, userId: string, whereabouts: Whereabouts | null): void {
    const present = this.events.get(eventId) ?? new Map<string, Whereabouts>();
    if (whereabouts) present.set(userId, whereabouts);
    else present.delete(userId);
    if (present.size > 0) this.events.set(eventId, present);
    else this.events.delete(eventId);
  }
}
