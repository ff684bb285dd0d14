import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { FormSheet, FormTextField } from './form-sheet';

type Props = {
  title: string;
  label: string;
  name: string;
  check: (name: string) => string | undefined;
  onSave: (name: string) => void;
  onClose: () => void;
  /** Without them the name is all there is to do, so the keyboard opens at once. */
  actions?: ReactNode;
};

/** Asks for one line of text. */
export function NameSheet({ label, name, check, onSave, ...sheet }: Props): ReactNode {
  const { control, handleSubmit } = useForm({ defaultValues: { name }, mode: 'onChange' });
  const save = handleSubmit((values) => {
    sheet.onClose();
    onSave(values.name);
  });
  return (
    <FormSheet {...sheet} control={control} onSave={save}>
      <FormTextField
        control={control}
        name="name"
        label={label}
        check={check}
        autoFocus={!sheet.actions}
        returnKeyType="done"
        onSubmitEditing={() => save()}
      />
    </FormSheet>
  );
}
