import { useState, type ReactNode } from 'react';
import { LongTextField } from '@/components/long-text-field';
import { ResultCard } from '@/components/result-card';
import { Screen } from '@/components/ui/screen';
import { useNumbers } from '@/hooks/use-numbers';
import { emptyTally, totalsOf, type Tally } from '@/lib/text/tally';

export function CounterScreen(): ReactNode {
  const [tally, setTally] = useState<Tally>(emptyTally);
  const { exact } = useNumbers();
  const totals = totalsOf(tally);
  const answer = (
    <ResultCard
      caption="Characters"
      value={totals && exact(totals.characters)}
      details={[
        { label: 'Without spaces', value: totals && exact(totals.charactersNoSpaces) },
        { label: 'Words', value: totals && exact(totals.words) },
        { label: 'Lines', value: totals && exact(totals.lines) },
      ]}
    />
  );
  return (
    <Screen answer={answer}>
      <LongTextField tally={tally} setTally={setTally} lines={8} />
    </Screen>
  );
}
