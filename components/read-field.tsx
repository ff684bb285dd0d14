import { useState, type ReactNode } from 'react';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { TypedInput } from '@/lib/reading';
import { TextField, type TextFieldProps } from './ui/text-field';

export type ReadFieldProps = Omit<TextFieldProps, 'value' | 'onChangeText'> & {
  input: TypedInput<unknown>;
};

/**
 * Says how its text was read or why it cannot be, but does not scold half-typed text.
 * `error` and `note` show while the reading has none of its own.
 */
export function ReadField({
  input: { text, setText, reading, finish },
  error,
  note,
  onFocus,
  onBlur,
  ...field
}: ReadFieldProps): ReactNode {
  const [leftAt, setLeftAt] = useState<string | undefined>(text);
  const typing = text !== leftAt;
  useAnnouncement(typing ? reading.note : undefined);
  return (
    <TextField
      autoCorrect={false}
      autoCapitalize="none"
      spellCheck={false}
      value={text}
      onChangeText={setText}
      onFocus={(event) => {
        setLeftAt(undefined);
        onFocus?.(event);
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
