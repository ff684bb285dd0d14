import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { DateField } from '@/components/date-time-fields';
import { FormSheet, FormTextField } from '@/components/form-sheet';
import { Button } from '@/components/ui/button';
import { Segments } from '@/components/ui/segments';
import { showToast } from '@/components/ui/toast';
import { Switch } from '@/components/ui/toggle';
import type { DateStyle } from '@/lib/dates/format';
import { readDate } from '@/lib/dates/read-date';
import { checkTitle } from '@/lib/text/short-name';
import { categories } from './categories';
import type { Countdown } from './countdown';
import { deleteCountdown, saveCountdown } from './store';

type Props = { countdown: Countdown; dateStyle: DateStyle; onClose: () => void };

export function CountdownSheet({ countdown, dateStyle, onClose }: Props): ReactNode {
  const isNew = countdown.title === '';
  const { control, handleSubmit } = useForm({ defaultValues: countdown });

  const checkDate = (text: string): string | undefined => {
    const date = readDate(text, dateStyle);
    return date.ok ? undefined : date.error;
  };
  const save = handleSubmit((values) => {
    const date = readDate(values.date, dateStyle);
    if (!date.ok) return;
    onClose();
    saveCountdown({ ...values, date: date.value });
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
        rules={{ validate: checkDate }}
        render={({ field, fieldState }) => (
          <DateField
            value={field.value}
            onChangeText={field.onChange}
            dateStyle={dateStyle}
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
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="repeatsYearly"
        render={({ field }) => (
          <Switch label="Repeats yearly" value={field.value} onChange={field.onChange} />
        )}
      />
    </FormSheet>
  );
}
