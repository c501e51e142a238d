import { EventEmitter, once } from 'node:events';

/** Collects the sign-in codes that a server with no mail prints. */
export class CodeInbox {
  private readonly codes = new Map<string, string>();
  private readonly arrivals = new EventEmitter().setMaxListeners(0);

  read(line: string) {
    const [, email, code] = /Sign-in code for (\S+): (\d{6})/.exec(line) ?? [];
    if (!email || !code) return;
    this.codes.set(email, code);
    this.arrivals.emit(email);
  }

  /** The newest code for this address that has not been taken yet; waits for one. */
  async take(email: string): Promise<string> {
    if (!this.codes.has(email))
      await once(this.arrivals, email, { signal: AbortSignal.timeout(20_000) });
    const code = this.codes.get(email)!;
    this.codes.delete(email);
    return code;
  }
}
