import * as Keychain from 'react-native-keychain';
import { memoryTokenStore, type TokenStore } from '~/client/http';
import { type Tokens, tokensSchema } from '~/protocol/auth';

const OPTIONS = {
  service: 'foyer.tokens',
  accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

async function readTokens(server: string): Promise<Tokens | null> {
  try {
    const saved = await Keychain.getGenericPassword(OPTIONS);
    // Tokens go only to the server that made them.
    if (!saved || saved.username !== server) return null;
    return tokensSchema.parse(JSON.parse(saved.password));
  } catch (error) {
    console.warn('Could not read the keychain:', error);
    return null;
  }
}

/** The tokens of one server, kept in the keychain. */
export async function openTokenVault(server: string, onChange: () => void): Promise<TokenStore> {
  const memory = memoryTokenStore(await readTokens(server));
  return {
    get: memory.get,
    async set(tokens) {
      await memory.set(tokens);
      onChange();
      if (tokens) await Keychain.setGenericPassword(server, JSON.stringify(tokens), OPTIONS);
      else await Keychain.resetGenericPassword(OPTIONS);
    },
  };
}
