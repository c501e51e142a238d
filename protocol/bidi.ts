const CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;
const OPENS_ISOLATE = /[\u2066-\u2068]/;
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_ISOLATE = '\u2069';
const MARKS = { ltr: '\u200e', rtl: '\u200f' } as const;
// The blocks that Unicode keeps for right-to-left scripts, and the mark that counts as such a letter.
const RIGHT_TO_LEFT =
  /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;

/**
 * Drops the controls that reverse letters or reach beyond the text: overrides, embeddings, and
 * isolates that have no partner. Joiners and direction marks, which real writing needs, stay.
 */
export function containDirection(text: string): string {
  const open: number[] = [];
  const paired = new Set<number>();
  for (const { 0: control, index } of text.matchAll(CONTROLS)) {
    if (OPENS_ISOLATE.test(control)) open.push(index);
    const start = control === POP_ISOLATE ? open.pop() : undefined;
    if (start !== undefined) paired.add(start).add(index);
  }
  return text.replace(CONTROLS, (control, index: number) => (paired.has(index) ? control : ''));
}

/** Someone's words, made ready to stand in a sentence without reordering the words around them. */
export function inSentence(words: string, sentence: 'ltr' | 'rtl'): string {
  const text = containDirection(words);
  if (sentence === 'ltr' && !RIGHT_TO_LEFT.test(text)) return text;
  // The mark keeps a sentence that starts with these words from taking their direction.
  return MARKS[sentence] + FIRST_STRONG_ISOLATE + text + POP_ISOLATE;
}
