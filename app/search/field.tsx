import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import { useSignal } from '@/hooks/use-signal';
import { openBest } from './open';
import type { Search } from './search';

export function SearchField({ search }: { search: Search }): ReactNode {
  const { text } = useSignal(search.found);
  useFocusEffect(
    useCallback(() => {
      const left = search.found.get().text;
      if (left) search.type(left);
      return search.release;
    }, [search]),
  );
  return (
    <TextField
      label="Search tools"
      hideLabel
      placeholder="Search, or try 350 °F"
      icon="search"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      value={text}
      onFocus={search.prepare}
      onChangeText={search.type}
      onSubmitEditing={() => openBest(search.found.get())}
      trailing={
        text !== '' && (
          <IconButton icon="close" label="Clear search" onPress={() => search.type('')} />
        )
      }
    />
  );
}
