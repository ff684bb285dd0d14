import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { FormScroll } from '@/components/ui/keyboard';
import { Stack, useContentWidth } from '@/components/ui/layout';
import { scaledSize } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import type { ToolId } from '@/constants/routes';
import { depth, size, space } from '@/constants/tokens';
import { HueScope, useTheme } from '@/contexts/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useQuery } from '@/hooks/use-query';
import { useSettings } from '@/hooks/use-settings';
import { announce } from '@/lib/device/announce';
import { vibrate } from '@/lib/device/haptics';
import { changeSettings } from '@/lib/settings';
import { plural } from '@/lib/text/plural';
import { favouritesQuery, toggleFavourite } from '@/lib/tool-prefs';
import { groups, tools, type Tool } from '@/tools/registry';
import { planGrid } from './grid';
import { matchesSearch } from './search';
import { Section } from './section';
import { Tile } from './tile';
import { Wordmark } from './wordmark';

const titles = tools.map((tool) => tool.title);

function toggleWithFeedback(tool: Tool): void {
  vibrate('pick');
  announce(`${tool.title} ${toggleFavourite(tool.id) ? 'added to' : 'removed from'} favourites`);
  dismissHint();
}

function dismissHint(): void {
  changeSettings({ favouriteHintSeen: true });
}

export function HomeScreen(): ReactNode {
  const navigation = useNavigation<NavigationProp<Record<ToolId, undefined>>>();
  const { top } = useSafeAreaInsets();
  const { width, margin } = useContentWidth(size.gridWidth);
  const grid = planGrid(width + depth.tile, scaledSize('name', useTheme().textScale), titles);
  const favouriteIds = useQuery(favouritesQuery);
  const { favouriteHintSeen } = useSettings();
  const [search, setSearch] = useState('');

  const searching = search.trim() !== '';
  const found = searching ? tools.filter((tool) => matchesSearch(tool, search)) : tools;
  const favourites = searching ? [] : tools.filter((tool) => favouriteIds?.includes(tool.id));
  useAnnouncement(searching ? `${plural(found.length, 'tool')} found` : undefined);

  function open(tool: Tool): void {
    Keyboard.dismiss();
    navigation.navigate(tool.id);
  }
  const tile = (tool: Tool): ReactNode => (
    <Tile
      key={tool.id}
      tool={tool}
      grid={grid}
      favourite={favouriteIds?.includes(tool.id) ?? false}
      onOpen={open}
      onToggleFavourite={toggleWithFeedback}
    />
  );

  return (
    <View style={styles.screen}>
      <Stack
        gap="md"
        style={[styles.top, { paddingTop: top + space.lg, paddingHorizontal: margin }]}
      >
        <Wordmark />
        <TextField
          label="Search tools"
          hideLabel
          placeholder="Search tools"
          icon="search"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          value={search}
          onChangeText={setSearch}
          onSubmitEditing={() => found.length === 1 && found[0] && open(found[0])}
          trailing={
            search !== '' && (
              <IconButton icon="close" label="Clear search" onPress={() => setSearch('')} />
            )
          }
        />
      </Stack>
      <FormScroll
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingLeft: margin, paddingRight: margin - depth.tile },
        ]}
      >
        {!favouriteHintSeen && !searching && favourites.length === 0 && (
          <View style={styles.hint}>
            <HueScope hue="violet">
              <Banner
                icon="touch-app"
                message="Hold a tile to keep it at the top."
                action={<IconButton icon="close" label="Dismiss hint" onPress={dismissHint} />}
              />
            </HueScope>
          </View>
        )}
        {favourites.length > 0 && <Section title="Favourites">{favourites.map(tile)}</Section>}
        {groups.map((group) => {
          const shown = group.tools.filter((tool) => found.includes(tool));
          return (
            shown.length > 0 && (
              <Section key={group.title} title={group.title} hue={group.hue}>
                {shown.map(tile)}
              </Section>
            )
          );
        })}
        {found.length === 0 && (
          <EmptyState
            icon="search-off"
            title="Nothing found"
            message="Try what you want to do, such as “laps”, “bill” or “kg”."
            action={<Button label="Show all tools" onPress={() => setSearch('')} />}
          />
        )}
      </FormScroll>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  top: { paddingBottom: space.sm },
  content: { paddingTop: space.sm, paddingBottom: space.xl, gap: space.md },
  hint: { marginRight: depth.tile },
});
