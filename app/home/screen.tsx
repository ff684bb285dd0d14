import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScroll } from '@/components/ui/keyboard';
import { Stack, useContentWidth } from '@/components/ui/layout';
import { size, space } from '@/constants/tokens';
import { Groups } from './groups';
import { Wordmark } from './wordmark';
import { AfterFirstPaint } from '../first-paint';
import { SearchField } from '../search/field';
import { Results } from '../search/results';
import { createSearch } from '../search/search';
import { GlanceFeed } from '../tiles/glances';

export function HomeScreen(): ReactNode {
  const { top } = useSafeAreaInsets();
  const { width, margin } = useContentWidth(size.gridWidth);
  const [search] = useState(createSearch);
  const { found } = search;
  const searching = useSyncExternalStore(found.subscribe, () => found.get().terms.length > 0);
  const sides = { paddingHorizontal: margin };
  return (
    <View style={styles.screen}>
      <Stack gap="sm" style={[styles.top, sides, { paddingTop: top + space.md }]}>
        <Wordmark width={width} />
        <SearchField search={search} />
      </Stack>
      {/* Hidden, not unmounted: the tiles are back at once, scrolled as they were. */}
      <View style={searching ? styles.hidden : styles.screen}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          onScrollBeginDrag={Keyboard.dismiss}
          contentContainerStyle={[styles.content, sides]}
        >
          <Groups width={width} />
        </ScrollView>
      </View>
      {searching && (
        <FormScroll
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, sides]}
        >
          <Results search={search} width={width} />
        </FormScroll>
      )}
      <AfterFirstPaint>
        <GlanceFeed />
      </AfterFirstPaint>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  hidden: { display: 'none' },
  top: { paddingBottom: 6 },
  content: { paddingTop: 6, paddingBottom: space.lg, gap: space.sm },
});
