import { memo, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useMomentFormat, type MomentFormat } from '@/hooks/use-date-format';
import { useQuery } from '@/hooks/use-query';
import { firstLine, type Note } from './rules';
import { previewsQuery, startNote } from './store';

export function NotesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const write = (): void => navigation.navigate('note', { id: startNote() });
  return (
    <Screen scroll={false} footer={<Button label="New note" icon="add" onPress={write} />}>
      <Previews />
    </Screen>
  );
}

function Previews(): ReactNode {
  const previews = useQuery(previewsQuery);
  const formatMoment = useMomentFormat();
  if (!previews) return null;
  return (
    <List
      data={previews}
      renderItem={({ item }) => <PreviewRow preview={item} formatMoment={formatMoment} />}
      ListEmptyComponent={
        <EmptyState
          icon="sticky-note-2"
          title="No notes"
          message="Tap New note to jot something down. It saves as you type."
        />
      }
    />
  );
}

type RowProps = { preview: Note; formatMoment: MomentFormat };

const PreviewRow = memo(function PreviewRow({ preview, formatMoment }: RowProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ListRow
      testID="note"
      title={firstLine(preview.body)}
      titleLines={2}
      detail={formatMoment(preview.updatedAt)}
      onPress={() => navigation.navigate('note', { id: preview.id })}
    />
  );
});
