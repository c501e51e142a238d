import { DateTime } from 'luxon';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import DateTimePicker from 'react-native-modal-datetime-picker';
import { fromWallTime, toWallTime } from '~/client/format/wall-time';
import { Tappable } from '~/src/components/ui/Tappable';
import { Text } from '~/src/components/ui/Text';
import { shared } from '~/src/styles/shared';
import type { InputProps } from '~/src/types/forms';
import { Chevron } from './Chevron';
import { Field } from './Field';

/** Edits a wall time. Only the picker's digits count, so the device's own zone drops out. */
export function DateTimeField({ label, value, onChange, error, hint }: InputProps): ReactNode {
  const [open, setOpen] = useState(false);
  const shown = fromWallTime(value, 'utc').toLocaleString(DateTime.DATETIME_MED_WITH_WEEKDAY);
  const confirm = (date: Date): void => {
    setOpen(false);
    onChange(toWallTime(DateTime.fromJSDate(date)));
  };
  return (
    <Field label={label} error={error} hint={hint}>
      <Tappable
        role="button"
        aria-label={label}
        aria-valuetext={shown}
        onPress={() => setOpen(true)}
        style={({ pressed }) => [
          shared.field,
          styles.button,
          !!error && shared.invalidField,
          pressed && shared.pressed,
        ]}
      >
        <Text>{shown}</Text>
        <Chevron />
      </Tappable>
      <DateTimePicker
        isVisible={open}
        mode="datetime"
        isDarkModeEnabled
        date={DateTime.fromISO(value).toJSDate()}
        onConfirm={confirm}
        onCancel={() => setOpen(false)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({ button: { justifyContent: 'center' } });
