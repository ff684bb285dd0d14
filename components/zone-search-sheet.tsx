import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { FlatList } from 'react-native';
import { useLocalClock } from '@/hooks/use-local-clock';
import { inTurns } from '@/lib/in-turns';
import { listSomePlaces, type Place } from '@/lib/zones/places';
import { searchPlaces } from '@/lib/zones/search';
import { offsetText, timeInZone } from '@/lib/zones/zoned-time';
import { SearchField } from './search-field';
import { EmptyState } from './ui/empty-state';
import { List } from './ui/list';
import { ListRow } from './ui/list-row';
import { Sheet } from './ui/sheet';

export type OfferedPlace = Place & { detail: string };

type SearchProps = {
  /** Offered first, until something is typed. */
  suggestion?: OfferedPlace;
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
  useEffect(() => inTurns(listSomePlaces), []);
  const list = useRef<FlatList<OfferedPlace>>(null);
  const { instant } = useLocalClock();
  const places: OfferedPlace[] = searchPlaces(search, instant);
  return (
    <>
      <SearchField
        label="Search zones"
        placeholder="City, country, zone or UTC+2"
        autoFocus
        value={search}
        onChangeText={(text) => {
          setSearch(text);
          list.current?.scrollToOffset({ offset: 0, animated: false });
        }}
      />
      <List
        ref={list}
        // Each key rewrites every row that is drawn.
        windowSize={2}
        data={suggestion && search === '' ? [suggestion, ...places] : places}
        renderItem={({ item }) => <Match place={item} instant={instant} onPick={onPick} />}
        ListEmptyComponent={
          <EmptyState
            icon="search-off"
            title="No zone found"
            message="Try a larger city nearby, or the country."
          />
        }
      />
    </>
  );
}

type MatchProps = Pick<SearchProps, 'onPick'> & { place: OfferedPlace; instant: number };

function Match({ place, instant, onPick }: MatchProps): ReactNode {
  const time = timeInZone(instant, place.ianaZone);
  return (
    <ListRow
      title={place.label}
      detail={time ? `${place.detail} · ${offsetText(time.offset)}` : place.detail}
      onPress={() => onPick(place)}
    />
  );
}
