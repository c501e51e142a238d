/** A kind of change. What it carries is plain JSON, so that it can cross to another server. */
export interface Topic<Change> {
  name: string;
  /** Never set: it gives the topic its type. */
  change?: Change;
}

export const topic = <Change>(name: string): Topic<Change> => ({ name });

type Listener<Change> = (change: Change) => void | Promise<void>;

/** How a route tells the rest of the server what it has committed. */
export interface Bus {
  /** Resolves once this server's listeners are done. */
  publish<Change>(topic: Topic<Change>, change: NoInfer<Change>): Promise<void>;
  subscribe<Change>(topic: Topic<Change>, listener: Listener<Change>): void;
}

export class MemoryBus implements Bus {
  private readonly listeners = new Map<string, Listener<never>[]>();

  async publish<Change>({ name }: Topic<Change>, change: Change): Promise<void> {
    const listeners = (this.listeners.get(name) ?? []) as Listener<Change>[];
    await Promise.all(listeners.map(async (listener) => listener(change)));
  }

  subscribe<Change>({ name }: Topic<Change>, listener: Listener<Change>): void {
    this.listeners.set(name, [...(this.listeners.get(name) ?? []), listener]);
  }
}
