import { THEME } from '~/protocol/colors';
import { rgb } from '~/world/scene/colors';

/** What the venue is made of. */
export const COLOR = {
  cream: rgb('#F6E6CE'),
  ivory: rgb('#FFF7EA'),
  sand: rgb('#E4C9A4'),
  oak: rgb('#D9A46C'),
  walnut: rgb('#7A4A34'),
  plum: rgb('#6E2F5E'),
  mauve: rgb('#A5648C'),
  aubergine: rgb('#3E2148'),
  night: rgb(THEME.house),
  velvet: rgb('#AC3049'),
  coral: rgb(THEME.spotlight),
  blush: rgb('#F2B5A0'),
  brass: rgb(THEME.brass),
  teal: rgb('#2E7F7C'),
  leaf: rgb('#4E9A62'),
  lamplight: rgb('#FFF0CC'),
  warmth: rgb('#FFB866'),
} as const;

/** A fixed number from 0 to 1 for any seed: variety that is the same on every device. */
export function noise(seed: number): number {
  const value = Math.sin(seed * 127.1 + 31.7) * 43758.5453;
  return value - Math.floor(value);
}

export const oneOf = <Item>(items: readonly [Item, ...Item[]], seed: number): Item =>
  items[Math.floor(noise(seed) * items.length)] ?? items[0];

export const SIDES = [-1, 1] as const;

/** The middles of `count` equal parts of a length that is centred on zero. */
export const spread = (count: number, length: number): number[] =>
  Array.from({ length: count }, (_, index) => ((index + 0.5) / count - 0.5) * length);
