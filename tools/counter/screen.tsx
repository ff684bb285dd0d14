import { useState, type ReactNode } from 'react';
import { LongTextField } from '@/components/long-text-field';
import { ResultCard } from '@/components/result-card';
import { Screen } from '@/components/ui/screen';
import { useKept } from '@/hooks/use-kept';
import { useNumbers } from '@/hooks/use-numbers';
import { createTally } from './tally';

export function CounterScreen(): ReactNode {
  const [text, setText] = useKept('counter', 'text', '', { memoryOnly: true });
  const [tally] = useState(createTally);
  const { exact } = useNumbers();
  const totals = tally(text);
  const answer = (
    <ResultCard
      caption="Characters"
      value={exact(totals.characters)}
      copy={String(totals.characters)}
      details={[
        { label: 'Without spaces', value: exact(totals.charactersNoSpaces) },
        { label: 'Words', value: exact(totals.words) },
        { label: 'Lines', value: exact(totals.lines) },
      ]}
    />
  );
  return (
    <Screen answer={answer} clears="counter">
      <LongTextField value={text} onChangeText={setText} lines={8} />
    </Screen>
  );
}
