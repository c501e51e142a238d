import { readSignInLink, SIGN_IN_PATH, type SignInLink } from '~/protocol/sign-in-link';

const KEY = 'foyer.link';

/** The sign-in link that opened this tab. It leaves the address bar, and outlasts a reload unless storage is blocked. */
export function takeOpenedLink(): SignInLink | null {
  const fragment = location.pathname === SIGN_IN_PATH ? location.hash : '';
  if (fragment) history.replaceState(null, '', '/');
  try {
    if (fragment) sessionStorage.setItem(KEY, fragment);
    return readSignInLink(sessionStorage.getItem(KEY) ?? '');
  } catch {
    return readSignInLink(fragment);
  }
}

export function forgetOpenedLink(): void {
  try {
    sessionStorage.removeItem(KEY);
  } catch {
    // Then it was never stored.
  }
}
