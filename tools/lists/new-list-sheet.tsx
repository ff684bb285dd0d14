import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { FormSheet, FormTextField } from '@/components/form-sheet';
import { Segments } from '@/components/ui/segments';
import { checkTitle } from '@/lib/text/short-name';
import type { Kind } from './rules';
import { createList } from './store/lists';
import { kindOptions } from './wording';

type Props = {
  kind: Kind | undefined;
  onCreated: (id: string, kind: Kind) => void;
  onClose: () => void;
};

export function NewListSheet({ kind = 'shopping', onCreated, onClose }: Props): ReactNode {
  const { control, handleSubmit } = useForm({
    defaultValues: { title: '', kind },
    mode: 'onChange',
  });
  const save = handleSubmit((values) => {
    onClose();
    const id = createList(values.title, values.kind);
    if (id) onCreated(id, values.kind);
  });
  return (
    <FormSheet title="New list" control={control} onSave={save} onClose={onClose}>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        check={checkTitle}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => save()}
      />
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <Segments
            label="Kind"
            options={kindOptions}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </FormSheet>
  );
}
