import type { ReactNode } from 'react';
import { useNumbers } from '@/hooks/use-numbers';
import { TextField } from './ui/text-field';

type Props = { value: string; onChangeText: (text: string) => void; lines: number };

const maxCharacters = 200_000;

/** The text tools' field. */
export function LongTextField(field: Props): ReactNode {
  const { exact } = useNumbers();
  return (
    <TextField
      label="Text"
      placeholder="Type or paste text"
      limit={maxCharacters}
      limitMessage={`That would be more than ${exact(maxCharacters)} characters, so it was not added.`}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      {...field}
    />
  );
}
