import type { GestureResponderEvent } from 'react-native';
import { isSecondTap, type Tap } from '~/client/double-tap';

let guarded: Tap | null = null;

/** False for the second half of a double tap. A repeatable tap leaves its spot open to the next. */
export function admitTap(event: GestureResponderEvent | undefined, repeatable: boolean): boolean {
  // A screen reader's or a keyboard's press has no place.
  if (event?.nativeEvent?.pageX === undefined) return true;
  const { pageX: x, pageY: y, timestamp: at } = event.nativeEvent;
  if (guarded && isSecondTap(guarded, { x, y, at })) return false;
  guarded = repeatable ? null : { x, y, at };
  return true;
}
