export interface Caller {
  userId: string;
  signInId: string;
}

/** Knows who holds a token. */
export interface Identity {
  /** Rejects with `unauthorized`. */
  authenticate(token: string): Promise<Caller>;
  /** False once that device has signed out. */
  isSignedIn(caller: Caller): Promise<boolean>;
}
