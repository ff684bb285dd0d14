import { useState, type ReactNode } from 'react';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { TypedInput } from '@/lib/reading';
import { selectOnFocus } from './select-on-focus';
import { TextField, type TextFieldProps } from './ui/text-field';

export type ReadFieldProps = Omit<TextFieldProps, 'value' | 'onChangeText' | 'onFocus'> & {
  input: TypedInput<unknown>;
};

/**
 * Says how its text was read or why it cannot be, but does not scold half-typed text.
 * Typing replaces text that was not typed here, such as what the field opened with.
 * `error` and `note` show while the reading has none of its own.
 */
export function ReadField({
  input: { text, setText, reading, finish },
  error,
  note,
  selectTextOnFocus,
  onBlur,
  ...field
}: ReadFieldProps): ReactNode {
  const [leftAt, setLeftAt] = useState<string | undefined>(text);
  const typing = text !== leftAt;
  useAnnouncement(typing ? reading.note : undefined);
  const [typedHere, setTypedHere] = useState('');
  const replacing = selectTextOnFocus ?? (text !== '' && text !== typedHere);
  const selecting = replacing ? selectOnFocus : undefined;
  return (
    <TextField
      autoCorrect={false}
      autoCapitalize="none"
      spellCheck={false}
      value={text}
      onChangeText={(typed) => {
        setTypedHere(typed);
        setText(typed);
      }}
      {...selecting}
      onFocus={(event) => {
        setLeftAt(undefined);
        selecting?.onFocus?.(event);
      }}
      onBlur={(event) => {
        setLeftAt(text);
        finish?.();
        onBlur?.(event);
      }}
      error={reading.kind === 'unfinished' && typing ? error : (reading.reason ?? error)}
      note={reading.note ?? note}
      {...field}
    />
  );
}
