import type { TokenStore } from '~/client/http';
import { tokensSchema } from '~/protocol/auth';

const KEY = 'foyer.tokens';

/** The tokens in localStorage, read on each use, since another tab may have refreshed them. */
export async function openTokenVault(_server: string, onChange: () => void): Promise<TokenStore> {
  window.addEventListener('storage', ({ key }) => {
    if (key === KEY || key === null) onChange();
  });
  return {
    get() {
      try {
        return tokensSchema.parse(JSON.parse(localStorage.getItem(KEY) ?? ''));
      } catch {
        return null;
      }
    },
    set(tokens) {
      if (tokens) localStorage.setItem(KEY, JSON.stringify(tokens));
      else localStorage.removeItem(KEY);
      onChange();
    },
  };
}
