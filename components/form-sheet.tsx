import type { ComponentProps, ReactNode } from 'react';
import {
  useController,
  useFormState,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { Button } from './ui/button';
import { Sheet } from './ui/sheet';
import { TextField, type TextFieldProps } from './ui/text-field';

type SheetProps<Values extends FieldValues> = Pick<
  ComponentProps<typeof Sheet>,
  'title' | 'onClose' | 'children'
> & {
  control: Control<Values>;
  onSave: () => void;
  /** More buttons, after Save. */
  actions?: ReactNode;
};

/** A react-hook-form form in a sheet, with Save. It asks before typed text is thrown away. */
export function FormSheet<Values extends FieldValues>({
  control,
  onSave,
  actions,
  children,
  ...sheet
}: SheetProps<Values>): ReactNode {
  const { isDirty } = useFormState({ control });
  return (
    <Sheet {...sheet} unsaved={isDirty}>
      {children}
      <Button label="Save" icon="check" onPress={() => onSave()} />
      {actions}
    </Sheet>
  );
}

type FieldProps<Values extends FieldValues> = TextFieldProps & {
  control: Control<Values>;
  name: FieldPath<Values>;
  /** Returns what is wrong with the text, if anything. Share it with the store that enforces it. */
  check?: (text: string) => string | undefined;
};

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  check,
  ...props
}: FieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: (text) => check?.(text) },
  });
  return (
    <TextField
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
