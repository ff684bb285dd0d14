import { useState, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { useNumbers } from '@/hooks/use-numbers';
import { useQuery } from '@/hooks/use-query';
import { historyQuery, type HistoryEntry } from '@/lib/history';
import type { NumberFormatter } from '@/lib/numbers/format';
import { readFraction } from './fraction';
import { localise, writeAnswer } from './text';

type Props = { onReuse: (entry: HistoryEntry) => void };

export function HistoryButton({ onReuse }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  function reuse(entry: HistoryEntry): void {
    setOpen(false);
    onReuse(entry);
  }
  return (
    <>
      <IconButton icon="history" label="History" onPress={() => setOpen(true)} />
      {open && <HistorySheet onReuse={reuse} onClose={() => setOpen(false)} />}
    </>
  );
}

function HistorySheet({ onReuse, onClose }: Props & { onClose: () => void }): ReactNode {
  const entries = useQuery(historyQuery('calculator'));
  const numbers = useNumbers();
  if (!entries) return null;
  return (
    <Sheet title="History" scroll={entries.length === 0} onClose={onClose}>
      {entries.length === 0 ? (
        <EmptyState
          icon="history"
          title="No history yet"
          message="Each sum is kept here when you tap =. Tap one later to use its result."
        />
      ) : (
        <List
          data={entries}
          renderItem={({ item }) => <HistoryRow entry={item} numbers={numbers} onReuse={onReuse} />}
        />
      )}
    </Sheet>
  );
}

type RowProps = Props & { entry: HistoryEntry; numbers: NumberFormatter };

function HistoryRow({ entry, numbers, onReuse }: RowProps): ReactNode {
  return (
    <ListRow
      title={`${localise(entry.input, numbers)}\u00a0=`}
      value={localise(writeAnswer(readFraction(entry.output)), numbers)}
      onPress={() => onReuse(entry)}
    />
  );
}
