import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, ActivityIndicator, Platform, StyleSheet, View } from 'react-native';
import { shared } from '~/src/styles/shared';
import { colors, radius, space } from '~/src/styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  title?: string;
  text?: string | null;
  tone?: 'rose' | 'brass' | 'mint' | 'quiet';
  icon?: IconName | 'spinner';
  /** Drawn over the venue. */
  floating?: boolean;
  /** Buttons, after the words. */
  children?: ReactNode;
}

/** Something that the user should know now. Draws nothing without words. */
export function Notice(props: Props): ReactNode {
  const { title, text, tone = 'brass', icon = 'alert', floating, children } = props;
  const headline = title ?? text;
  useEffect(() => {
    // VoiceOver has no live regions.
    if (headline && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(headline);
  }, [headline]);
  if (!headline) return null;

  return (
    <View style={[styles.notice, floating && styles.floating, !!children && styles.withButtons]}>
      {icon === 'spinner' ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        <Icon name={icon} tone={tone} size={20} />
      )}
      <View role={tone === 'rose' ? 'alert' : 'status'} aria-live="polite" style={shared.grow}>
        {title && (
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
        )}
        {!!text && <Text variant={title ? 'caption' : 'label'}>{text}</Text>}
      </View>
      {!!children && <View style={styles.buttons}>{children}</View>}
    </View>
  );
}

export const ErrorNotice = ({ text }: { text: string | null }): ReactNode => (
  <Notice tone="rose" text={text} />
);

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.medium,
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.seat,
  },
  withButtons: { paddingVertical: space.sm, paddingEnd: space.sm },
  buttons: { maxWidth: '45%' },
  floating: { backgroundColor: colors.veil, borderWidth: 0, borderRadius: radius.sheet },
});
