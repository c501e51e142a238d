/** The tag of Android's right-to-left test locale. No real user's device has it. */
export const PSEUDO_LOCALE = 'ar-XB';

const RIGHT_TO_LEFT_MARK = '\u200F';
/** "Text". */
const FILLER = ' نص';
/** German and Finnish run about this much longer than English. */
const GROWTH = 0.4;

/** English that is longer and runs from the right, to show what a real translation would break. */
export const pseudoText = (text: string): string =>
  RIGHT_TO_LEFT_MARK + text + FILLER.repeat(Math.ceil((text.length * GROWTH) / FILLER.length));

export const pseudoWords = (words: object): object =>
  JSON.parse(JSON.stringify(words), (_, value: unknown) =>
    typeof value === 'string' ? pseudoText(value) : value,
  ) as object;
