export const SIGN_IN_PATH = '/sign-in';
/** Written in hexadecimal, since mail programs cut a final `-` or `_` off a link. */
export const LINK_SECRET_BYTES = 20;

export interface SignInLink {
  secret: string;
  /** The event that was waiting when the link was asked for. */
  joinCode?: string;
}

/** All of it is in the fragment, which a browser puts in no request, so in no log and no Referer. */
export const signInUrl = (server: string, { secret, joinCode }: SignInLink): string =>
  `${server}${SIGN_IN_PATH}#${secret}${joinCode ? `-${joinCode}` : ''}`;

// A company's mail filter may wrap the link in one of its own, with `#` encoded.
const LINK = new RegExp(`(?:#|%23)([0-9a-f]{${LINK_SECRET_BYTES * 2}})(?:-([A-Z0-9]{6}))?`);

/** Finds the link in an address, or in whatever was pasted. */
export function readSignInLink(text: string): SignInLink | null {
  const [, secret, joinCode] = LINK.exec(text.replace(/\s/g, '')) ?? [];
  return secret ? { secret, joinCode } : null;
}
