import { useDeferredValue, useState, type ReactNode } from 'react';
import { searchPlaces, type FoundPlace, type Place } from '@/lib/zones/places';
import { EmptyState } from './ui/empty-state';
import { List } from './ui/list';
import { ListRow } from './ui/list-row';
import { Sheet } from './ui/sheet';
import { TextField } from './ui/text-field';

type SearchProps = {
  /** Offered first, until something is typed. */
  suggestion?: FoundPlace;
  onPick: (place: Place) => void;
};

type Props = SearchProps & { title: string; onClose: () => void };

export function ZoneSearchSheet({ title, suggestion, onPick, onClose }: Props): ReactNode {
  return (
    <Sheet title={title} tall scroll={false} onClose={onClose}>
      <ZoneSearch
        suggestion={suggestion}
        onPick={(place) => {
          onClose();
          onPick(place);
        }}
      />
    </Sheet>
  );
}

function ZoneSearch({ suggestion, onPick }: SearchProps): ReactNode {
  const [search, setSearch] = useState('');
  // The sheet and each key are painted before the matches are.
  const settled = useDeferredValue<string | null>(search, null);
  return (
    <>
      <TextField
        label="Search zones"
        hideLabel
        placeholder="City, country or zone"
        icon="search"
        autoFocus
        autoCorrect={false}
        returnKeyType="search"
        value={search}
        onChangeText={setSearch}
      />
      {settled !== null && <Matches search={settled} suggestion={suggestion} onPick={onPick} />}
    </>
  );
}

function Matches({ search, suggestion, onPick }: SearchProps & { search: string }): ReactNode {
  const places = searchPlaces(search);
  return (
    <List
      // A new search starts at the top.
      key={search}
      data={suggestion && search === '' ? [suggestion, ...places] : places}
      renderItem={({ item }) => <Match place={item} onPick={onPick} />}
      ListEmptyComponent={
        <EmptyState
          icon="search-off"
          title="No zone found"
          message="Try a larger city nearby, or the country."
        />
      }
    />
  );
}

function Match({ place, onPick }: Pick<SearchProps, 'onPick'> & { place: FoundPlace }): ReactNode {
  return <ListRow title={place.label} detail={place.detail} onPress={() => onPick(place)} />;
}
