import * as Keychain from 'react-native-keychain';
import { memoryTokenStore, type TokenStore } from '~/client/http';
import { forgiving } from '~/client/user-storage';
import { type Tokens, tokensSchema } from '~/protocol/auth';

const optionsFor = (service: string): Keychain.SetOptions => ({
  service,
  accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
});
const TOKENS = optionsFor('foyer.tokens');

export const secretStorage = forgiving({
  async getItem(key) {
    const saved = await Keychain.getGenericPassword(optionsFor(key));
    return saved ? saved.password : null;
  },
  setItem: async (key, value) =>
    void (await Keychain.setGenericPassword(key, value, optionsFor(key))),
  removeItem: async (key) => void (await Keychain.resetGenericPassword(optionsFor(key))),
  getAllKeys: () => Keychain.getAllGenericPasswordServices(),
});

async function readTokens(server: string): Promise<Tokens | null> {
  try {
    const saved = await Keychain.getGenericPassword(TOKENS);
    // Tokens go only to the server that made them.
    if (!saved || saved.username !== server) return null;
    return tokensSchema.parse(JSON.parse(saved.password));
  } catch (error) {
    console.warn('Could not read the keychain:', error);
    return null;
  }
}

/** The tokens of one server, kept in the keychain. If that fails, they last until the app closes. */
export async function openTokenVault(server: string, onChange: () => void): Promise<TokenStore> {
  const memory = memoryTokenStore(await readTokens(server));
  return {
    get: memory.get,
    async set(tokens) {
      await memory.set(tokens);
      onChange();
      try {
        if (tokens) await Keychain.setGenericPassword(server, JSON.stringify(tokens), TOKENS);
        else await Keychain.resetGenericPassword(TOKENS);
      } catch (error) {
        console.warn('Could not write to the keychain:', error);
      }
    },
  };
}
