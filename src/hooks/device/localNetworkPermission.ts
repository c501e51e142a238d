import NetInfo from '@react-native-community/netinfo';
import { SECOND } from '~/protocol/limits';
import { askOnAndroid } from './androidPermission';

const PATIENCE_MS = 3 * SECOND;

async function answers(server: string): Promise<boolean> {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), PATIENCE_MS);
  try {
    await fetch(`${server}/api/health`, { signal: abort.signal });
    return true;
  } catch {
    return false;
  } finally {
    clearTimeout(timer);
  }
}

async function isOnALocalNetwork(): Promise<boolean> {
  const { type } = await NetInfo.fetch();
  return !['none', 'cellular'].includes(type);
}

/**
 * Call it before talking to a server. iOS asks by itself, and Android blocks in silence. A name
 * does not show that its server is on the site, so the user is asked when it does not answer.
 */
export const askForLocalNetwork = (server: string): Promise<void> =>
  askOnAndroid({
    permission: 'android.permission.ACCESS_LOCAL_NETWORK',
    sinceSdk: 37,
    isDue: async () => server !== '' && (await isOnALocalNetwork()) && !(await answers(server)),
  });
