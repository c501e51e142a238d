import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable } from '~/src/components/ui/Tappable';
import { Text } from '~/src/components/ui/Text';
import { shared } from '~/src/styles/shared';
import { colors, radius, sizes, space } from '~/src/styles/theme';
import { Field } from './Field';

interface Props<Value> {
  label: string;
  /** An option with a colour is drawn as a swatch, and its label is only spoken. */
  options: readonly { value: Value; label: string; color?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Choices<Value>({ label, options, value, onChange }: Props<Value>): ReactNode {
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={shared.wrap}>
        {options.map((option) => {
          const checked = option.value === value;
          return (
            <Tappable
              key={option.label}
              role="radio"
              repeatable
              aria-label={option.label}
              aria-checked={checked}
              onPress={() => onChange(option.value)}
              style={({ pressed }) => [
                option.color ? styles.swatch : styles.chip,
                checked && (option.color ? styles.checkedSwatch : styles.checkedChip),
                pressed && shared.pressed,
              ]}
            >
              {option.color ? (
                <View style={[styles.paint, { backgroundColor: option.color }]} />
              ) : (
                <Text variant="label" tone={checked ? 'house' : 'text'}>
                  {option.label}
                </Text>
              )}
            </Tappable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.target,
    justifyContent: 'center',
    flexGrow: 1,
    alignItems: 'center',
    minWidth: 52,
    maxWidth: 160,
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
  },
  checkedChip: { backgroundColor: colors.text },
  swatch: {
    width: sizes.target,
    height: sizes.target,
    padding: 3,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  checkedSwatch: { borderColor: colors.text },
  paint: { flex: 1, borderRadius: radius.pill, borderWidth: 1, borderColor: colors.line },
});
