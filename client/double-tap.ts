/** A tap this soon after another, and this near to it, is the second half of a double tap. */
export const DOUBLE_TAP = { ms: 450, radius: 24 } as const;

export interface Tap {
  x: number;
  y: number;
  at: number;
}

export const isSecondTap = (first: Tap, next: Tap): boolean =>
  next.at - first.at < DOUBLE_TAP.ms &&
  Math.hypot(next.x - first.x, next.y - first.y) <= DOUBLE_TAP.radius;
