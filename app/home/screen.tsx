import { useState, useSyncExternalStore, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScroll } from '@/components/ui/keyboard';
import { useContentWidth } from '@/components/ui/layout';
import { paneGap, usePanes } from '@/components/ui/panes';
import { size, space } from '@/constants/tokens';
import { Groups } from './groups';
import { Wordmark } from './wordmark';
import { AfterFirstPaint } from '../first-paint';
import { HomeSearchField } from '../search/field';
import { Results } from '../search/results';
import { createSearch } from '../search/search';
import { GlanceFeed } from '../tiles/glances';

export function HomeScreen(): ReactNode {
  const { top } = useSafeAreaInsets();
  const { margin } = useContentWidth(size.gridWidth);
  const [search] = useState(createSearch);
  const { found } = search;
  const searching = useSyncExternalStore(found.subscribe, () => found.get().terms.length > 0);
  const { twoPanes, width } = usePanes();
  const sides = { paddingHorizontal: margin };
  return (
    <View style={styles.screen}>
      <View style={[styles.top, twoPanes && styles.oneLine, sides, { paddingTop: top + space.md }]}>
        <View style={{ width }}>
          <Wordmark width={width} />
        </View>
        <View style={{ width }}>
          <HomeSearchField search={search} />
        </View>
      </View>
      {/* Hidden, not unmounted: the tiles are back at once, scrolled as they were. */}
      <View style={searching ? styles.hidden : styles.screen}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          onScrollBeginDrag={Keyboard.dismiss}
          contentContainerStyle={[styles.content, sides]}
        >
          <Groups />
        </ScrollView>
      </View>
      {searching && (
        <FormScroll
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, sides]}
        >
          <Results search={search} />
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
  top: { paddingBottom: 6, gap: space.sm },
  oneLine: { flexDirection: 'row', alignItems: 'center', gap: paneGap },
  content: { paddingTop: 6, paddingBottom: space.lg, gap: space.sm },
});
