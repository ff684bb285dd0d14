import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { SearchField } from '@/components/search-field';
import { useTheme } from '@/contexts/theme';
import { useSignal } from '@/hooks/use-signal';
import { openBest } from './open';
import type { Search } from './search';

const longestSearch = 500;

export function HomeSearchField({ search }: { search: Search }): ReactNode {
  const { textScale } = useTheme();
  const { text } = useSignal(search.found);
  useFocusEffect(
    useCallback(() => {
      const left = search.found.get().text;
      if (left) search.type(left);
      return search.release;
    }, [search]),
  );
  return (
    <SearchField
      label="Search tools"
      placeholder={textScale > 1.5 ? 'Search' : 'Search, or try 350 °F'}
      returnKeyType="go"
      limit={longestSearch}
      value={text}
      onFocus={search.prepare}
      onChangeText={search.type}
      onSubmitEditing={() => openBest(search.found.get())}
    />
  );
}
