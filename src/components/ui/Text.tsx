import type { ReactNode } from 'react';
import { Text as PlainText, type TextProps } from 'react-native';
import { colors, type Tone } from '~/src/styles/theme';
import { type TextVariant, typography } from '~/src/styles/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  center?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'text',
  center,
  style,
  ...rest
}: Props): ReactNode {
  // "start" is the app's starting side, so a name in Arabic lines up with the names around it.
  const look = { color: colors[tone], textAlign: center ? 'center' : 'start' } as const;
  return <PlainText style={[typography[variant], look, style]} {...rest} />;
}

export function Heading({ level = 1, ...rest }: Props & { level?: 1 | 2 }): ReactNode {
  return <Text role="heading" {...{ 'aria-level': level }} variant="title" {...rest} />;
}
