import { EventEmitter, once } from 'node:events';

/** Collects the sign-in codes and links that a server with no mail prints. */
export class CodeInbox {
  private readonly newest = new Map<string, string>();
  private readonly arrivals = new EventEmitter().setMaxListeners(0);

  read(line: string) {
    const [, name, value] = /Sign-in ((?:code|link) for \S+): (\S+)/.exec(line) ?? [];
    if (!name || !value) return;
    this.newest.set(name, value);
    this.arrivals.emit(name);
  }

  /** The newest code for this address that has not been taken yet; waits for one. */
  take = (email: string) => this.next(`code for ${email}`);
  takeLink = (email: string) => this.next(`link for ${email}`);

  private async next(name: string): Promise<string> {
    if (!this.newest.has(name))
      await once(this.arrivals, name, { signal: AbortSignal.timeout(20_000) });
    const value = this.newest.get(name)!;
    this.newest.delete(name);
    return value;
  }
}
