import type { Tokens } from '~/protocol/auth';
import { errorBodySchema } from '~/protocol/errors';
import { SECOND } from '~/protocol/limits';
import { Failure, failureCode, networkFailure, signedOut } from './failure';

// Longer than the server waits for its mail server, so that its clearer error arrives first.
const TIMEOUT_MS = 20 * SECOND;

/** Where the tokens live. `set(null)` means that the user is signed out. */
export interface TokenStore {
  get: () => Tokens | null;
  set: (tokens: Tokens | null) => void | Promise<void>;
}

export function memoryTokenStore(initial: Tokens | null = null): TokenStore {
  let tokens = initial;
  return {
    get: () => tokens,
    set: (next) => {
      tokens = next;
    },
  };
}

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Sends JSON to the server. A 401 gets one refresh, and signs the user out if that is refused. */
export class Http {
  private refreshing: Promise<string> | null = null;

  constructor(
    readonly baseUrl: string,
    readonly tokens: TokenStore,
    /** Sees to it that tokens which this device gives up stop working. By default it tries once. */
    private readonly retire = (old: Tokens): Promise<void> =>
      endSignIn(baseUrl, old).catch(() => undefined),
  ) {}

  async anonymous<Result>(
    method: Method,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<Result> {
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), TIMEOUT_MS);
    let reply: unknown;
    try {
      const response = await fetch(`${this.baseUrl}/api${path}`, {
        method,
        signal: abort.signal,
        headers: {
          ...headers,
          ...(body !== undefined && { 'content-type': 'application/json' }),
        },
        body: JSON.stringify(body),
      });
      reply = response.status === 204 ? undefined : await response.json();
      if (response.ok) return reply as Result;
    } catch (cause) {
      throw networkFailure(cause);
    } finally {
      clearTimeout(timer);
    }
    // An error in another shape comes from a proxy, which means that the server was not reached.
    const refusal = errorBodySchema.safeParse(reply);
    throw refusal.success ? new Failure(refusal.data) : networkFailure(reply);
  }

  /** `creationKey` makes a call that creates something safe to repeat: keep it the same across retries. */
  async signedIn<Result>(
    method: Method,
    path: string,
    body?: unknown,
    creationKey?: string,
  ): Promise<Result> {
    const send = (token: string): Promise<Result> =>
      this.anonymous(method, path, body, {
        authorization: `Bearer ${token}`,
        ...(creationKey && { 'idempotency-key': creationKey }),
      });
    const tokens = this.tokens.get();
    if (!tokens) throw signedOut();
    try {
      return await send(tokens.token);
    } catch (error) {
      // One account's call must not be repeated for another that has signed in since.
      const isSameSignIn = this.tokens.get()?.refreshToken === tokens.refreshToken;
      if (failureCode(error) !== 'unauthorized' || !isSameSignIn) throw error;
      return send(await this.refresh());
    }
  }

  /** Returns a new token. Calls that overlap share one request. */
  refresh(): Promise<string> {
    this.refreshing ??= this.exchangeRefreshToken().finally(() => {
      this.refreshing = null;
    });
    return this.refreshing;
  }

  protected async replaceTokens(tokens: Tokens | null): Promise<void> {
    const old = this.tokens.get();
    if (old) await this.retire(old);
    await this.tokens.set(tokens);
  }

  private async exchangeRefreshToken(): Promise<string> {
    const refreshToken = this.tokens.get()?.refreshToken;
    if (!refreshToken) throw signedOut();
    // The user may sign out, or in as someone else, while the request is under way.
    const isCurrent = (): boolean => this.tokens.get()?.refreshToken === refreshToken;
    try {
      const tokens = await this.anonymous<Tokens>('POST', '/auth/refresh', { refreshToken });
      if (!isCurrent()) throw signedOut();
      await this.tokens.set(tokens);
      return tokens.token;
    } catch (error) {
      if (failureCode(error) === 'unauthorized' && isCurrent()) await this.tokens.set(null);
      throw error;
    }
  }
}

export const endSignIn = (baseUrl: string, tokens: Tokens): Promise<void> =>
  new Http(baseUrl, memoryTokenStore(tokens)).signedIn('POST', '/auth/sign-out');
