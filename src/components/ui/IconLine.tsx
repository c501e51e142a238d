import type { ReactNode } from 'react';
import { View } from 'react-native';
import { shared } from '~/src/styles/shared';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** A quiet fact or hint. */
export function IconLine({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View style={shared.row}>
      <Icon name={icon} tone="quiet" size={20} />
      <Text variant="caption" tone="quiet" style={shared.grow}>
        {text}
      </Text>
    </View>
  );
}
