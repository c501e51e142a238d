import type { Phrase, WordKey } from '~/locales';

/** A schema's message must be text, so it carries its phrase as JSON until someone says it. */
export const issue = (key: WordKey, values?: Phrase['values']): string =>
  JSON.stringify({ key, values });

/** Undefined for one of Zod's own messages, which only a program's mistakes bring about. */
export const phraseOfIssue = (message: string): Phrase | undefined =>
  message.startsWith('{"key"') ? (JSON.parse(message) as Phrase) : undefined;
