/** The tag of Android's right-to-left test locale. No real user's device has it. */
export const PSEUDO_LOCALE = 'ar-XB';

const RIGHT_TO_LEFT_MARK = '\u200F';
/** "Text". */
const FILLER = ' نص';
const VALUE_OR_WORD = /\{\{.*?\}\}|(\p{L}{3,})/gu;

/**
 * English that is about half as long again and runs from the right, to show what a real translation
 * would break. It grows word by word, so a label that holds a button's caption still does.
 */
export const pseudoText = (text: string): string =>
  RIGHT_TO_LEFT_MARK +
  text.replace(
    VALUE_OR_WORD,
    (all, word: string = '') => all + FILLER.repeat(Math.round(word.length / 5)),
  );

export const pseudoWords = (words: object): object =>
  JSON.parse(JSON.stringify(words), (_, value: unknown) =>
    typeof value === 'string' ? pseudoText(value) : value,
  ) as object;
