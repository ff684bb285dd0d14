import { memo, type ReactNode } from 'react';
import { SearchField } from '@/components/search-field';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { ListRow } from '@/components/ui/list-row';
import { usePanes } from '@/components/ui/panes';
import { Screen } from '@/components/ui/screen';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useMomentFormat, type MomentFormat } from '@/hooks/use-date-format';
import { useKept } from '@/hooks/use-kept';
import { useQuery } from '@/hooks/use-query';
import { matchingWords, type Searchable } from '@/lib/home/find';
import { searchTerms } from '@/lib/text/search';
import { firstLine, type Note } from './rules';
import { previewsQuery, startNote } from './store';
import { useNoteSearch } from './use-note-search';

export function NotesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const previews = useQuery(previewsQuery);
  const [search, setSearch] = useKept('notes', 'search', '');
  const hasNotes = Boolean(previews?.length);
  const terms = searchTerms(hasNotes ? search : '');
  const hits = useNoteSearch(terms, previews);

  function write(): void {
    // The new note must be in sight on the way back.
    setSearch('');
    navigation.navigate('note', { id: startNote() });
  }
  const beside = usePanes().twoPanes && hasNotes;
  const newNote = <Button label="New note" icon="add" onPress={write} />;
  const aside = (
    <>
      <SearchField label="Search notes" value={search} onChangeText={setSearch} />
      {beside && newNote}
    </>
  );
  return (
    <Screen scroll={false} aside={hasNotes ? aside : undefined} footer={!beside && newNote}>
      {hits ? <Hits hits={hits} terms={terms} /> : previews && <Previews previews={previews} />}
    </Screen>
  );
}

function Hits({ hits, terms }: { hits: Searchable[]; terms: string[] }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <List
      data={hits}
      renderItem={({ item }) => (
        <ListRow
          testID="note"
          title={item.title}
          titleLines={1}
          detail={matchingWords(item, terms)}
          onPress={() => navigation.navigate('note', { id: item.id })}
        />
      )}
      ListEmptyComponent={
        <EmptyState icon="search-off" title="No notes found" message="Try fewer or other words." />
      }
    />
  );
}

function Previews({ previews }: { previews: readonly Note[] }): ReactNode {
  const formatMoment = useMomentFormat();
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
