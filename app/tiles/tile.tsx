import { useId, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Fill } from '@/components/ui/fill';
import { Icon } from '@/components/ui/icon';
import { Enter } from '@/components/ui/motion';
import { Raised } from '@/components/ui/raised';
import { Text } from '@/components/ui/text';
import { hues, ink } from '@/constants/palette';
import type { ToolId } from '@/constants/routes';
import { depth, radius, space, stroke } from '@/constants/tokens';
import { HueScope, useTheme } from '@/contexts/theme';
import { useSignal } from '@/hooks/use-signal';
import { createSignal } from '@/lib/signal';
import type { Tool } from '@/tools/registry';
import { GlanceFigure } from './glance-figure';
import { glanceOf } from './glances';
import { HoldArea } from './hold-area';
import { tileInset, tilePadding, type TileSize } from './rows';
import { AfterFirstPaint } from '../first-paint';

export type TileOptions = {
  /** For a window with height to spare. */
  tall?: boolean;
  onOpen: (id: ToolId) => void;
  onToggleFavourite?: (tool: Tool) => void;
};

type Props = TileSize & TileOptions & { tool: Tool; favourite: boolean };

const iconSize = 26;
const starSize = 18;
const glanceHeight = 35;
const largestScale = 1.4;

/** A browser ends a long press with a click, on whichever tile has moved under the finger by then. */
const held = createSignal(false);

export function Tile({
  tool,
  width,
  labelSize,
  tall,
  favourite,
  onOpen,
  onToggleFavourite,
}: Props): ReactNode {
  const { textScale } = useTheme();
  const glance = useSignal(glanceOf(tool.id));
  const glanceId = useId();
  const [toggledHere, setToggledHere] = useState(false);

  function toggle(): void {
    setToggledHere(true);
    onToggleFavourite?.(tool);
  }
  function onHold(): void {
    held.set(true);
    toggle();
  }

  const scale = tall ? largestScale : Math.min(Math.max(1, textScale), largestScale);
  const star = <Icon name="star" size={starSize} />;
  const action = favourite ? 'Remove from favourites' : 'Add to favourites';
  return (
    <Raised
      label={favourite ? `${tool.title}, favourite` : tool.title}
      accessibilityHint={glance && [glance.figure, glance.caption].filter(Boolean).join(', ')}
      aria-describedby={glance && glanceId}
      accessibilityActions={onToggleFavourite && [{ name: 'favourite', label: action }]}
      onAccessibilityAction={toggle}
      onPressIn={() => held.set(false)}
      onPress={() => held.get() || onOpen(tool.id)}
      onActivate={() => onOpen(tool.id)}
      depth={depth.tile}
      shadow={hues[tool.hue].shadow}
      cornerRadius={radius.card}
      // A point to spare, so that rounding to pixels never wraps a full row.
      style={{ width: width - 1, flexGrow: 1 }}
      faceStyle={styles.face}
    >
      <HueScope hue={tool.hue}>
        <Fill style={[styles.fill, tall && styles.tall]}>
          {/* The figure's room is kept, so that its coming moves nothing. */}
          <View style={[styles.top, { height: glanceHeight * scale }]}>
            <Icon name={tool.icon} size={iconSize * scale} />
            {favourite && (toggledHere ? <Enter effect="pop">{star}</Enter> : star)}
            {glance && (
              <GlanceFigure
                id={glanceId}
                glance={glance}
                scale={scale}
                width={width - tileInset - iconSize * scale - (favourite ? starSize : 0)}
              />
            )}
          </View>
          <Text variant="name" size={labelSize}>
            {tool.title}
          </Text>
        </Fill>
      </HueScope>
      {onToggleFavourite && (
        <AfterFirstPaint>
          <HoldArea testID={`hold-${tool.id}`} onHold={onHold} />
        </AfterFirstPaint>
      )}
    </Raised>
  );
}

const styles = StyleSheet.create({
  face: { borderWidth: stroke.thick, borderColor: ink, backgroundColor: ink },
  fill: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingHorizontal: tilePadding,
    paddingVertical: space.xs,
    borderRadius: radius.card - stroke.thick,
  },
  tall: { minHeight: 104, paddingVertical: space.sm },
  top: { flexDirection: 'row', alignItems: 'flex-start' },
});
