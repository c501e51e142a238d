import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type EventFormOutput, type EventFormValues, movedEnd } from '~/client/events/event-form';
import { issueText } from '~/client/format/failure-text';
import { EVENT_TYPES } from '~/protocol/event';
import { DateTimeField } from '~/src/components/forms/DateTimeField';
import { FormText } from '~/src/components/forms/FormText';
import { Select } from '~/src/components/forms/Select';
import { TimeZoneField } from '~/src/components/forms/TimeZoneField';
import { shared } from '~/src/styles/shared';
import { space } from '~/src/styles/theme';
import type { InputProps } from '~/src/types/forms';

type Form = UseFormReturn<EventFormValues, unknown, EventFormOutput>;

function useInput({ control }: Form, name: keyof EventFormValues): Omit<InputProps, 'label'> {
  const { field, fieldState } = useController({ control, name });
  return {
    value: field.value,
    onChange: field.onChange,
    error: issueText(fieldState.error?.message ?? '') || undefined,
  };
}

interface Props {
  form: Form;
  onSubmit: () => void;
}

export function EventFields({ form, onSubmit }: Props): ReactNode {
  const { t } = useTranslation();
  const type = useInput(form, 'type');
  const start = useInput(form, 'startsAt');
  const end = useInput(form, 'endsAt');
  const zone = useInput(form, 'timeZone');

  // The end follows the start until the user has set it.
  const changeStart = (startsAt: string): void => {
    start.onChange(startsAt);
    const { startsAt: first = '', endsAt: last = '' } = form.formState.defaultValues ?? {};
    const moved = movedEnd({ startsAt: first, endsAt: last }, startsAt);
    if (moved && !form.getFieldState('endsAt').isTouched) form.setValue('endsAt', moved);
  };
  const changeEnd = (endsAt: string): void =>
    form.setValue('endsAt', endsAt, {
      shouldTouch: true,
      shouldDirty: true,
      shouldValidate: form.formState.isSubmitted,
    });

  return (
    <>
      <FormText
        control={form.control}
        name="title"
        label={t('eventForm.title')}
        onSubmitEditing={onSubmit}
      />
      <DateTimeField label={t('eventForm.starts')} {...start} onChange={changeStart} />
      <DateTimeField label={t('eventForm.ends')} {...end} onChange={changeEnd} />
      <TimeZoneField label={t('eventForm.timeZone')} hint={t('eventForm.timeZoneHint')} {...zone} />
      <View style={styles.pair}>
        <View style={styles.type}>
          <Select
            label={t('eventForm.type')}
            options={EVENT_TYPES.map((value) => ({ value, label: t(`event.types.${value}`) }))}
            {...type}
          />
        </View>
        <View style={shared.grow}>
          <FormText
            control={form.control}
            name="capacity"
            label={t('eventForm.capacity')}
            inputMode="numeric"
            onSubmitEditing={onSubmit}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.md },
  type: { flex: 1.6 },
});
