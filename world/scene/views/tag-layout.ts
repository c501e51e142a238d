import { MathUtils } from 'three';
import type { Sighting } from './sightings';

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface PlacedTag extends Box {
  sighting: Sighting;
  scale: number;
  opacity: number;
}

export const TAG_HEIGHT = 24;
const GAP = 3;
const AREA_PER_TAG = 80_000;
const FEWEST_TAGS = 6;
const NEAR = 5;
const FADE_FROM = 13;
const FADE_TO = 17;
/** In metres: a tag that is up already wins a close call, so that tags do not flicker. */
const INCUMBENT_BONUS = 1;

const isFeatured = ({ onStage, speaking }: Sighting): boolean => onStage || speaking;

export const overlaps = (a: Box, b: Box): boolean =>
  a.left < b.right + GAP && b.left < a.right + GAP && a.top < b.bottom && b.top < a.bottom;

/** Picks the tags to show: the stage, then speakers, then the nearest, and none over another. */
export function layOutTags(
  sightings: readonly Sighting[],
  screen: Box,
  widthOf: (sighting: Sighting) => number,
  wasShown: (sighting: Sighting) => boolean,
): PlacedTag[] {
  const rank = (one: Sighting): number =>
    one.range -
    (one.onStage ? 200 : 0) -
    (one.speaking ? 100 : 0) +
    (one.faded ? 20 : 0) -
    (wasShown(one) ? INCUMBENT_BONUS : 0);
  const area = (screen.right - screen.left) * (screen.bottom - screen.top);
  const limit = Math.max(FEWEST_TAGS, Math.floor(area / AREA_PER_TAG));
  const candidates = sightings.filter((one) => isFeatured(one) || one.range < FADE_TO);
  const isSmallGroup = candidates.filter(({ range }) => range < NEAR).length <= FEWEST_TAGS;
  const placed: PlacedTag[] = [];
  for (const sighting of candidates.sort((a, b) => rank(a) - rank(b))) {
    if (placed.length >= limit) break;
    const { head, feet, range } = sighting;
    const scale = isFeatured(sighting) || range < NEAR ? 1 : 0.86;
    const opacity = isFeatured(sighting) ? 1 : 1 - MathUtils.smoothstep(range, FADE_FROM, FADE_TO);
    const width = widthOf(sighting) * scale;
    const left = MathUtils.clamp(head.x - width / 2, screen.left + GAP, screen.right - GAP - width);
    // In a small group a blocked tag may sit one row higher. In a crowd it would name the wrong person.
    const rows = range < NEAR && isSmallGroup ? [0, 1] : [0];
    // Whoever is faded is named at their feet: higher up, the tag would seem to name the user.
    const anchor = sighting.faded ? Math.min(feet.y, screen.bottom) : head.y;
    const box = rows
      .map((row) => anchor - row * (TAG_HEIGHT + GAP))
      .map((bottom) => ({ left, right: left + width, top: bottom - TAG_HEIGHT * scale, bottom }))
      .find((option) => !placed.some((other) => overlaps(option, other)));
    if (box) placed.push({ ...box, sighting, scale, opacity });
  }
  return placed;
}
