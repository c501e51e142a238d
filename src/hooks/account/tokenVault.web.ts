import type { TokenStore } from '~/client/http';
import { type Tokens, tokensSchema } from '~/protocol/auth';

export { storage as secretStorage } from '~/src/hooks/device/storage';

const KEY = 'foyer.tokens';

function readTokens(): Tokens | null {
  try {
    return tokensSchema.parse(JSON.parse(localStorage.getItem(KEY) ?? ''));
  } catch {
    return null;
  }
}

/**
 * The tokens in localStorage, read on each use, since another tab may have refreshed them. If it is
 * blocked or full, they last until the page closes.
 */
export async function openTokenVault(_server: string, onChange: () => void): Promise<TokenStore> {
  let unsaved: Tokens | null | undefined;
  window.addEventListener('storage', ({ key }) => {
    if (key === KEY || key === null) onChange();
  });
  return {
    get: () => (unsaved === undefined ? readTokens() : unsaved),
    set(tokens) {
      try {
        if (tokens) localStorage.setItem(KEY, JSON.stringify(tokens));
        else localStorage.removeItem(KEY);
        unsaved = undefined;
      } catch {
        unsaved = tokens;
      }
      onChange();
    },
  };
}
