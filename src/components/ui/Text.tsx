import { Children, type ReactNode } from 'react';
import { Text as PlainText, type TextProps } from 'react-native';
import { containDirection } from '~/protocol/bidi';
import { colors, type Tone } from '~/src/styles/theme';
import { type TextVariant, typography } from '~/src/styles/typography';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  center?: boolean;
}

// Any text may be a user's, stored before the server tidied such controls away.
const contained = (child: ReactNode): ReactNode =>
  typeof child === 'string' ? containDirection(child) : child;

export function Text({
  variant = 'body',
  tone = 'text',
  center,
  style,
  children,
  ...rest
}: Props): ReactNode {
  // "start" is the app's starting side, so a name in Arabic lines up with the names around it.
  const look = { color: colors[tone], textAlign: center ? 'center' : 'start' } as const;
  return (
    <PlainText style={[typography[variant], look, style]} {...rest}>
      {Children.map(children, contained)}
    </PlainText>
  );
}

export function Heading({ level = 1, ...rest }: Props & { level?: 1 | 2 }): ReactNode {
  return <Text role="heading" {...{ 'aria-level': level }} variant="title" {...rest} />;
}
