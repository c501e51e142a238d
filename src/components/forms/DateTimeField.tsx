import { DateTime } from 'luxon';
import { type ReactNode, useState } from 'react';
import DateTimePicker from 'react-native-modal-datetime-picker';
import { fromWallTime, toWallTime } from '~/client/format/wall-time';
import type { InputProps } from '~/src/types/forms';
import { PickerField } from './PickerField';

/** Edits a wall time. Only the picker's digits count, so the device's own zone drops out. */
export function DateTimeField({ value, onChange, ...field }: InputProps): ReactNode {
  const [open, setOpen] = useState(false);
  const shown = fromWallTime(value, 'utc').toLocaleString(DateTime.DATETIME_MED_WITH_WEEKDAY);
  const confirm = (date: Date): void => {
    setOpen(false);
    onChange(toWallTime(DateTime.fromJSDate(date)));
  };
  return (
    <>
      <PickerField {...field} shown={shown} onOpen={() => setOpen(true)} />
      <DateTimePicker
        isVisible={open}
        mode="datetime"
        isDarkModeEnabled
        date={DateTime.fromISO(value).toJSDate()}
        onConfirm={confirm}
        onCancel={() => setOpen(false)}
      />
    </>
  );
}
