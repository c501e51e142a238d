import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '~/src/components/ui/Icon';
import { shared } from '~/src/styles/shared';
import { space } from '~/src/styles/theme';

/** Marks the field under it as one that opens a picker. */
export const Chevron = (): ReactNode => (
  <View style={[styles.chevron, shared.untouchable]}>
    <Icon name="down" tone="quiet" size={20} />
  </View>
);

const styles = StyleSheet.create({
  chevron: { position: 'absolute', top: 0, bottom: 0, end: space.lg, justifyContent: 'center' },
});
