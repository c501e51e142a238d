import { t } from 'i18next';
import * as z from 'zod';

// React Native's URL class does not parse the way a browser's does.
const ADDRESS =
  /^(?:(https?):\/\/)?([a-z0-9][a-z0-9.-]*|\[[0-9a-f:]+\])(?::(\d{1,5}))?(?:[/?#].*)?$/;
const DEFAULT_PORTS: Record<string, string> = { http: '80', https: '443' };

export const isLoopback = (url: string): boolean =>
  /^https?:\/\/(localhost|127(\.\d+){3}|\[::1\])([:/]|$)/.test(url);

/** The origin in whatever was typed or pasted: a host, an address or a join link. */
export function readOrigin(text: string): string | null {
  const [, typedScheme, host, port] = ADDRESS.exec(text.trim().toLowerCase()) ?? [];
  if (!host) return null;
  const scheme = typedScheme ?? (isLoopback(`http://${host}`) ? 'http' : 'https');
  return `${scheme}://${host}${port && port !== DEFAULT_PORTS[scheme] ? `:${port}` : ''}`;
}

export const serverAddressSchema = z
  .string()
  .overwrite((text) => readOrigin(text) ?? '')
  .min(1, { error: () => t('signIn.badServer') });
