import i18next, { type ParseKeys } from 'i18next';
import { inSentence } from '~/protocol/bidi';
import { en } from './en';
import { PSEUDO_LOCALE, pseudoWords } from './pseudo';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type WordKey = ParseKeys;

/** Words that are not in a language yet. A value may be a phrase too. */
export interface Phrase<Key extends string = WordKey> {
  key: Key;
  values?: Record<string, string | number | Phrase<Key>>;
}

void i18next.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React draws text as text and mail is plain, so the only harm that a value can do is by its direction.
  interpolation: { escape: (value) => inSentence(value, i18next.dir()) },
});

export const i18n = i18next;

/** For the app, which speaks English to a device whose language it lacks. The server never calls it. */
export function followLocale(locale: string): void {
  if (locale !== PSEUDO_LOCALE) return;
  i18n.addResourceBundle(PSEUDO_LOCALE, 'translation', pseudoWords(en));
  void i18n.changeLanguage(PSEUDO_LOCALE);
}

/** The phrase in the present language. The server's is English. */
export function say({ key, values = {} }: Phrase): string {
  const said = Object.entries(values).map(([name, value]): [string, string | number] => [
    name,
    typeof value === 'object' ? say(value) : value,
  ]);
  return i18n.t(key, Object.fromEntries(said));
}

/** False for a phrase from a later server, which has words that this app lacks. */
export const canSay = (phrase: Phrase<string>): phrase is Phrase =>
  i18n.exists(phrase.key, phrase.values) &&
  Object.values(phrase.values ?? {}).every((value) => typeof value !== 'object' || canSay(value));
