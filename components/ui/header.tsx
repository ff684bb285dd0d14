import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { use, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ToolId } from '@/constants/routes';
import { space, stroke } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { ToolContext } from '@/contexts/tool';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useQuery } from '@/hooks/use-query';
import { favouritesQuery, toggleFavourite } from '@/lib/tool-prefs';
import { Fill } from './fill';
import { IconButton } from './icon-button';
import { useContentWidth } from './layout';
import { FitText } from './text';

type Props = { title?: string; actions?: ReactNode; inTabs?: boolean };

export function Header({ title, actions, inTabs }: Props): ReactNode {
  const tool = use(ToolContext);
  const navigation = useAppNavigation();
  const { colours } = useTheme();
  const { top } = useSafeAreaInsets();
  const { width, margin } = useContentWidth();
  return (
    <View style={[styles.rule, { borderColor: colours.outline }]}>
      {useIsFocused() && <StatusBar style="dark" />}
      <Fill
        style={[styles.bar, { paddingTop: top + space.sm, paddingHorizontal: margin - space.md }]}
      >
        {!inTabs && (
          <IconButton icon="arrow-back" label="Back" onPress={() => navigation.goBack()} />
        )}
        <View style={[styles.title, inTabs && styles.firstInBar]}>
          <FitText variant="title" role="heading" width={width - 2 * space.xxl}>
            {title ?? tool?.title ?? ''}
          </FitText>
        </View>
        {tool && <FavouriteStar toolId={tool.id} />}
        {actions}
      </Fill>
    </View>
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
  bar: { flexDirection: 'row', alignItems: 'center', paddingBottom: space.sm },
  title: { flex: 1, minHeight: 44, justifyContent: 'center', paddingLeft: space.xs },
  firstInBar: { paddingLeft: space.md },
});
