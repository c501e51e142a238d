import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shared } from '~/src/styles/shared';
import { colors, radius, sizes, space } from '~/src/styles/theme';
import type { Option } from '~/src/types/forms';
import { CountBadge } from './Badge';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<Value extends string> {
  tabs: readonly (Option<Value> & { count?: number })[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Tabs<Value extends string>({ tabs, value, onChange }: Props<Value>): ReactNode {
  return (
    <View role="tablist" style={styles.tabs}>
      {tabs.map((tab) => (
        <Tappable
          key={tab.value}
          role="tab"
          aria-selected={tab.value === value}
          onPress={() => onChange(tab.value)}
          style={({ pressed }) => [
            styles.tab,
            tab.value === value && styles.selected,
            pressed && shared.pressed,
          ]}
        >
          <Text
            variant="strong"
            tone={tab.value === value ? 'text' : 'quiet'}
            center
            numberOfLines={2}
            style={styles.label}
          >
            {tab.label}
          </Text>
          <CountBadge count={tab.count ?? 0} />
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', borderRadius: radius.pill, backgroundColor: colors.seat },
  tab: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    minHeight: sizes.target,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  label: { flexShrink: 1 },
  selected: { backgroundColor: colors.raised, borderColor: colors.line },
});
