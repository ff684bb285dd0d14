import type { Dispatch, ReactNode, SetStateAction } from 'react';
import { useNumbers } from '@/hooks/use-numbers';
import { maxTextCharacters, retally, totalsOf, type Tally } from '@/lib/text/tally';
import { TextField } from './ui/text-field';

type Props = { tally: Tally; setTally: Dispatch<SetStateAction<Tally>>; lines: number };

/** The text tools' field. It holds its own text, so that a key never sends all of it back. */
export function LongTextField({ tally, setTally, lines }: Props): ReactNode {
  const { exact } = useNumbers();
  const tooLong = `That is more than ${exact(maxTextCharacters)} characters. Shorten it to go on.`;
  return (
    <TextField
      label="Text"
      placeholder="Type or paste text"
      lines={lines}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      onChangeText={(text) => setTally((previous) => retally(previous, text))}
      error={totalsOf(tally) ? undefined : tooLong}
    />
  );
}
