import { find } from 'linkifyjs';

/** A stretch of a message. A link leads to exactly the address that it shows. */
export interface Piece {
  text: string;
  isLink: boolean;
}

/** They draw letters backwards, which would turn the rest of a line around or disguise an address. */
const DIRECTION_OVERRIDES = /[\u202d\u202e]/g;
/** linkifyjs takes invisible marks, and punctuation from outside ASCII, for part of an address. */
const ENDS_A_LINK = /[\p{Cf}\p{Pi}\p{Pf}…。、，．！？：；【】《》〈〉،؛؟۔।]/gu;
const WEB_ADDRESS = /^https?:\/\//i;

/** A message as it is shown: text, and its http and https links. */
export function piecesOf(body: string): Piece[] {
  const text = body.replace(DIRECTION_OVERRIDES, '');
  const searched = text.replace(ENDS_A_LINK, (mark) => ' '.repeat(mark.length));
  const pieces: Piece[] = [];
  let done = 0;
  for (const { start, end, value } of find(searched, 'url')) {
    if (!WEB_ADDRESS.test(value)) continue;
    pieces.push({ text: text.slice(done, start), isLink: false }, { text: value, isLink: true });
    done = end;
  }
  return [...pieces, { text: text.slice(done), isLink: false }].filter((piece) => piece.text);
}
