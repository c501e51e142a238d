import type { GestureResponderEvent } from 'react-native';
import { DOUBLE_TAP } from '~/client/double-tap';

function coverSpot({ clientX, clientY }: MouseEvent): void {
  const { ms, radius } = DOUBLE_TAP;
  const cover = document.createElement('div');
  cover.style.cssText = `position: fixed; z-index: 2147483647; border-radius: 50%;
    top: ${clientY - radius}px; left: ${clientX - radius}px;
    width: ${2 * radius}px; height: ${2 * radius}px;
    cursor: pointer; touch-action: manipulation; -webkit-tap-highlight-color: transparent`;
  const lift = (): void => cover.remove();
  const timer = setTimeout(lift, ms);
  // A finger that is down already would click on whatever lies there when it comes up.
  cover.onpointerdown = () => clearTimeout(timer);
  cover.onpointerup = cover.onpointerleave = () => setTimeout(lift, ms / 2);
  // The focus stays where the first tap put it.
  cover.onmousedown = (press) => press.preventDefault();
  document.body.append(cover);
}

/**
 * Covers the tapped spot for a moment, so that a second tap reaches nothing: not the browser's own
 * inputs or the 3D page either. Whatever does reach a control is therefore meant.
 */
export function admitTap(event: GestureResponderEvent | undefined, repeatable: boolean): boolean {
  const click: unknown = event?.nativeEvent;
  // A click that a key makes counts no presses.
  if (!repeatable && click instanceof MouseEvent && click.detail > 0) coverSpot(click);
  return true;
}
