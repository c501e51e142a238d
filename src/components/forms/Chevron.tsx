import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shared } from '~/src/styles/shared';
import { space } from '~/src/styles/theme';
import { Icon } from '~/src/components/ui/Icon';

/** Marks the field under it as one that opens a picker. */
export const Chevron = (): ReactNode => (
  <View style={[styles.chevron, shared.untouchable]}>
    <Icon name="down" tone="quiet" size={20} />
  </View>
);

const styles = StyleSheet.create({
  chevron: { position: 'absolute', top: 0, bottom: 0, right: space.lg, justifyContent: 'center' },
});
