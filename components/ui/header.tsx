import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ToolId } from '@/constants/routes';
import { size, space, stroke } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { OtherToolsContext, ToolContext } from '@/contexts/tool';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useQuery } from '@/hooks/use-query';
import { favouritesQuery, toggleFavourite } from '@/lib/tool-prefs';
import { Fill } from './fill';
import { IconButton } from './icon-button';
import { useContentWidth } from './layout';
import { fittedSize, Text } from './text';

type Props = { title?: string; actions?: ReactNode; inTabs?: boolean };

/** The largest size at which two lines are no taller than the buttons beside them. */
const twoLineSize = 17;

export function Header({ title, actions, inTabs }: Props): ReactNode {
  const tool = use(ToolContext);
  const { switcher, strips } = use(OtherToolsContext);
  const navigation = useAppNavigation();
  const { colours } = useTheme();
  const { top } = useSafeAreaInsets();
  const { width, margin } = useContentWidth();
  const buttons = [!inTabs, actions, switcher, tool].filter(Boolean).length;
  return (
    <>
      <View style={[styles.rule, { borderColor: colours.outline }]}>
        <InkStatusBar />
        <Fill
          style={[styles.bar, { paddingTop: top + space.xs, paddingHorizontal: margin - space.md }]}
        >
          {!inTabs && (
            <IconButton icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />
          )}
          <View style={[styles.title, inTabs && styles.firstInBar]}>
            <Title likelyWidth={width + space.lg - buttons * size.target}>
              {title ?? tool?.title ?? ''}
            </Title>
          </View>
          {actions}
          {switcher}
          {tool && <FavouriteStar toolId={tool.id} />}
        </Fill>
      </View>
      {!inTabs && strips}
    </>
  );
}

function InkStatusBar(): ReactNode {
  return useIsFocused() && <StatusBar style="dark" />;
}

/** A title shrinks to fit one line, or takes two where that keeps it larger. */
function titleSize(title: string, width: number, textScale: number): number {
  const fit = (line: string): number => fittedSize(line, width, 'title', textScale);
  const twoLines = [...title.matchAll(/ /g)].map(({ index }) =>
    Math.min(twoLineSize, fit(title.slice(0, index)), fit(title.slice(index + 1))),
  );
  return Math.max(fit(title), ...twoLines);
}

function Title({ likelyWidth, children }: { likelyWidth: number; children: string }): ReactNode {
  const { textScale } = useTheme();
  const [measured, setMeasured] = useState(0);
  return (
    <Text
      variant="title"
      role="heading"
      size={titleSize(children, measured || likelyWidth, textScale)}
      numberOfLines={children.includes(' ') ? 2 : 1}
      // A browser measures a covered screen as nothing.
      onLayout={(event) => setMeasured(event.nativeEvent.layout.width || measured)}
    >
      {children}
    </Text>
  );
}

function FavouriteStar({ toolId }: { toolId: ToolId }): ReactNode {
  const favourite = useQuery(favouritesQuery)?.includes(toolId);
  const [justAdded, setJustAdded] = useState(false);
  return (
    <IconButton
      icon={favourite ? 'star' : 'star-border'}
      label={favourite ? 'Remove from favourites' : 'Add to favourites'}
      pop={justAdded}
      onPress={() => setJustAdded(toggleFavourite(toolId))}
    />
  );
}

const styles = StyleSheet.create({
  rule: { borderBottomWidth: stroke.thick },
  bar: { flexDirection: 'row', alignItems: 'center', paddingBottom: space.xs },
  title: { flex: 1, minHeight: size.target, justifyContent: 'center', paddingHorizontal: space.xs },
  firstInBar: { paddingLeft: space.md },
});
