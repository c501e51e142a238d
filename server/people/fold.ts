import anyAscii from 'any-ascii';

// Other scripts stay as they are: spelled out, 林 would find Linda and Berlin.
const SPELLED_IN_ASCII = /(?![ -~])[\p{Script=Latin}\p{Script=Greek}\p{Script=Cyrillic}\p{P}ʻʼ]/gu;

/** The words of a name or a search, as they are compared and sorted: no case, accents or apostrophes. */
export const foldedWords = (text: string): string[] =>
  text
    // NFKD would turn an acute that is typed for an apostrophe into a space.
    .replaceAll('´', '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(SPELLED_IN_ASCII, anyAscii)
    .toLowerCase()
    .replace(/['`]/g, '')
    .split(/[\s,;:./|()"*-]+/)
    .filter(Boolean);
