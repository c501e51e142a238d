import type { ReactNode } from 'react';
// eslint-disable-next-line no-restricted-imports -- the one place
import { Pressable, type PressableProps } from 'react-native';
import { admitTap } from '~/src/hooks/device/tapGuard';

interface Props extends Omit<PressableProps, 'onPress'> {
  onPress: () => void;
  /** For what people tap quickly on purpose, and that stays where it is: Clap, Shuffle. */
  repeatable?: boolean;
}

/** A Pressable on which a double tap counts once, whatever has taken its place by the second tap. */
export function Tappable({ onPress, repeatable = false, ...rest }: Props): ReactNode {
  return <Pressable {...rest} onPress={(event) => admitTap(event, repeatable) && onPress()} />;
}
