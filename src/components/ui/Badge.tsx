import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, type Tone } from '~/src/styles/theme';
import { Text } from './Text';

export const LARGEST_COUNT = 99;

/** A word about someone or something, such as Live or Presenter. */
export function Tag({ label, tone }: { label: string; tone: Tone }): ReactNode {
  return (
    <View style={[styles.tag, { borderColor: colors[tone] }]}>
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

export function CountBadge({ count }: { count: number }): ReactNode {
  if (count === 0) return null;
  return (
    <View style={styles.count}>
      <Text variant="label" tone="house" maxFontSizeMultiplier={1.2}>
        {count > LARGEST_COUNT ? `${LARGEST_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    borderWidth: 1,
    borderRadius: radius.pill,
    paddingHorizontal: space.sm,
    paddingVertical: 1,
  },
  count: {
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 1,
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.spotlight,
  },
});
