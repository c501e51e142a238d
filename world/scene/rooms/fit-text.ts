export interface FittedText {
  size: number;
  lines: string[];
}

export const LINE_HEIGHT = 1.2;
const SMALLEST = 12;
const SHRINK = 0.94;

const segments = (text: string, granularity: 'word' | 'grapheme'): Intl.SegmentData[] => [
  ...new Intl.Segmenter(undefined, { granularity }).segment(text),
];

/** The runs that a line may not break within: words, with their punctuation, in scripts with or without spaces. */
function wordsOf(text: string): string[] {
  const words: string[] = [];
  for (const { segment, isWordLike } of segments(text, 'word')) {
    const last = words.at(-1) ?? '';
    const afterSpace = /\s$/.test(last) && segment.trim() !== '';
    const afterWord = isWordLike && /[\p{L}\p{N}]/u.test(last.split(/\s/).at(-1) ?? '');
    if (!last || afterSpace || afterWord) words.push(segment);
    else words[words.length - 1] += segment;
  }
  return words;
}

function wrap(pieces: readonly string[], fits: (line: string) => boolean): string[] {
  const lines: string[] = [];
  let line = '';
  for (const piece of pieces) {
    if (line && !fits((line + piece).trim())) {
      lines.push(line.trim());
      line = '';
    }
    line += piece;
  }
  return [...lines, line.trim()];
}

/** The largest type, up to `largest`, at which the text fits a box. `measure` gives a width at size 1. */
export function fitText(
  text: string,
  box: { width: number; height: number },
  largest: number,
  measure: (text: string) => number,
): FittedText {
  // A word is only broken if keeping it whole would make the type less than a third of its size.
  const pieces = wordsOf(text).flatMap((word) =>
    (measure(word) * largest) / 3 > box.width
      ? segments(word, 'grapheme').map(({ segment }) => segment)
      : word,
  );
  for (let size = largest; ; size *= SHRINK) {
    const within = (width: number) => (line: string) => measure(line) * size <= width;
    let lines = wrap(pieces, within(box.width));
    const fits = lines.length * size * LINE_HEIGHT <= box.height && lines.every(within(box.width));
    if (!fits && size > SMALLEST) continue;
    // The narrowest wrap with no more lines evens them out.
    for (let width = box.width; width > box.width / 2; width *= SHRINK) {
      const narrower = wrap(pieces, within(width));
      if (narrower.length === lines.length) lines = narrower;
    }
    return { size, lines };
  }
}
