import type { ReactNode } from 'react';
import { IconButton } from './ui/icon-button';
import { TextField, type TextFieldProps } from './ui/text-field';

type Props = TextFieldProps & { value: string; onChangeText: (text: string) => void };

export function SearchField(field: Props): ReactNode {
  const { label, value, onChangeText } = field;
  const clear = <IconButton icon="close" label="Clear search" onPress={() => onChangeText('')} />;
  return (
    <TextField
      hideLabel
      icon="search"
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={value !== '' && clear}
      {...field}
    />
  );
}
