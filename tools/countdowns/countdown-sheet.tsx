import { useState, type ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { DateField } from '@/components/date-time-fields';
import { FormSheet, FormTextField } from '@/components/form-sheet';
import { Button } from '@/components/ui/button';
import { Segments } from '@/components/ui/segments';
import { showToast } from '@/components/ui/toast';
import { Switch } from '@/components/ui/toggle';
import type { CalendarDate } from '@/lib/dates/calendar';
import { howToWriteDate } from '@/lib/dates/date-parts';
import type { DateStyle } from '@/lib/dates/format';
import { readDate } from '@/lib/dates/read-date';
import type { Reading } from '@/lib/reading';
import { checkTitle } from '@/lib/text/short-name';
import { categories } from './categories';
import type { Countdown } from './countdown';
import { deleteCountdown, saveCountdown } from './store';

type Props = {
  countdown: Countdown;
  today: CalendarDate;
  dateStyle: DateStyle;
  onClose: () => void;
};

export function CountdownSheet({ countdown, today, dateStyle, onClose }: Props): ReactNode {
  const isNew = countdown.title === '';
  const { control, handleSubmit, setValue } = useForm({ defaultValues: countdown });
  const yearly = useWatch({ control, name: 'repeatsYearly' });
  // What the switch goes back to when Birthday, which turns it on, was chosen by mistake.
  const [switchedOn, setSwitchedOn] = useState(countdown.repeatsYearly);

  const read = (text: string): Reading<CalendarDate> =>
    readDate(text, { style: dateStyle, today, yearly });
  const save = handleSubmit((values) => {
    const date = read(values.date).value;
    if (!date) return;
    onClose();
    saveCountdown({ ...values, date });
  });
  const remove = (): void => {
    onClose();
    showToast('Countdown deleted', deleteCountdown(countdown));
  };

  return (
    <FormSheet
      title={isNew ? 'New countdown' : 'Edit countdown'}
      control={control}
      onSave={save}
      onClose={onClose}
      actions={!isNew && <Button label="Delete" icon="delete" variant="plain" onPress={remove} />}
    >
      <FormTextField
        control={control}
        name="title"
        label="Title"
        check={checkTitle}
        autoFocus={isNew}
      />
      <Controller
        control={control}
        name="date"
        rules={{
          validate: (text) => read(text).kind === 'value' || (read(text).reason ?? howToWriteDate),
        }}
        render={({ field, fieldState }) => (
          <DateField
            input={{ text: field.value, setText: field.onChange, reading: read(field.value) }}
            error={fieldState.error?.message}
          />
        )}
      />
      <Controller
        control={control}
        name="category"
        render={({ field }) => (
          <Segments
            label="Category"
            options={Object.values(categories)}
            value={field.value}
            onChange={(category) => {
              field.onChange(category);
              setValue('repeatsYearly', category === 'birthday' || switchedOn, {
                shouldDirty: true,
              });
            }}
          />
        )}
      />
      <Controller
        control={control}
        name="repeatsYearly"
        render={({ field }) => (
          <Switch
            label="Repeats yearly"
            value={field.value}
            onChange={(on) => {
              field.onChange(on);
              setSwitchedOn(on);
            }}
          />
        )}
      />
    </FormSheet>
  );
}
