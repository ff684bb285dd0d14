import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Fill } from '@/components/ui/fill';
import { Icon } from '@/components/ui/icon';
import { Enter } from '@/components/ui/motion';
import { Raised } from '@/components/ui/raised';
import { Reflow } from '@/components/ui/reflow';
import { Text } from '@/components/ui/text';
import { hues, ink } from '@/constants/palette';
import { depth, radius, space, stroke } from '@/constants/tokens';
import { HueScope } from '@/contexts/theme';
import type { Tool } from '@/tools/registry';
import { tilePadding, type Grid } from './grid';

type Props = {
  tool: Tool;
  grid: Grid;
  favourite: boolean;
  onOpen: (tool: Tool) => void;
  onToggleFavourite: (tool: Tool) => void;
};

const longPressMs = 450;

export function Tile({ tool, grid, favourite, onOpen, onToggleFavourite }: Props): ReactNode {
  const [toggledHere, setToggledHere] = useState(false);
  // A browser still sends a click when a long press ends.
  const [held, setHeld] = useState(false);

  function toggle(): void {
    setToggledHere(true);
    onToggleFavourite(tool);
  }
  function onHold(): void {
    setHeld(true);
    toggle();
  }
  function onPress(): void {
    if (!held) onOpen(tool);
    setHeld(false);
  }

  const longPress = Gesture.LongPress()
    .minDuration(longPressMs)
    .runOnJS(true)
    .withTestId(`hold-${tool.id}`)
    .onStart(onHold);

  return (
    <Reflow style={{ width: grid.tileWidth }}>
      <GestureDetector gesture={longPress} touchAction="manipulation">
        <View collapsable={false} style={styles.grow}>
          <Raised
            label={favourite ? `${tool.title}, favourite` : tool.title}
            accessibilityActions={[
              {
                name: 'favourite',
                label: favourite ? 'Remove from favourites' : 'Add to favourites',
              },
            ]}
            onAccessibilityAction={toggle}
            onPressIn={() => setHeld(false)}
            onPress={onPress}
            depth={depth.tile}
            shadow={hues[tool.hue].shadow}
            cornerRadius={radius.card}
            style={styles.grow}
            faceStyle={styles.face}
          >
            <HueScope hue={tool.hue}>
              <Fill style={styles.fill}>
                <Icon name={tool.icon} size={34} />
                <Text variant="name" size={grid.labelSize}>
                  {tool.title}
                </Text>
                {favourite && (
                  <Enter effect={toggledHere ? 'pop' : undefined} style={styles.star}>
                    <Icon name="star" size={20} />
                  </Enter>
                )}
              </Fill>
            </HueScope>
          </Raised>
        </View>
      </GestureDetector>
    </Reflow>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  face: { borderWidth: stroke.thick, borderColor: ink, backgroundColor: ink },
  fill: {
    flexGrow: 1,
    minHeight: 90,
    justifyContent: 'space-between',
    gap: space.xs,
    paddingHorizontal: tilePadding,
    paddingVertical: space.sm,
    borderRadius: radius.card - stroke.thick,
  },
  star: { position: 'absolute', top: space.xs, right: space.xs },
});
