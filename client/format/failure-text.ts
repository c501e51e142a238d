import { Failure } from '~/client/failure';
import { canSay, type Phrase, say } from '~/locales';
import { phraseOfIssue } from '~/protocol/issue';

const sayOr = (phrase: Phrase<string> | undefined, text: string): string =>
  phrase && canSay(phrase) ? say(phrase) : text;

/** A schema's message, in the user's language. */
export const issueText = (message: string): string => sayOr(phraseOfIssue(message), message);

/** What the server found wrong with each field. */
export const fieldTexts = (error: unknown): [field: string, text: string][] =>
  error instanceof Failure
    ? Object.entries(error.fields).map(([name, text]) => [
        name,
        sayOr(error.body.fieldKeys?.[name], text),
      ])
    : [];

/** What to tell the user. Words that this app lacks are shown as the server said them. */
export function failureText(error: unknown): string {
  if (!(error instanceof Failure)) return say({ key: 'errors.unexpected' });
  const { key, values, message } = error.body;
  if (key !== undefined) return sayOr({ key, values }, message);
  return (
    fieldTexts(error)
      .map(([, text]) => text)
      .join('\n') || message
  );
}
