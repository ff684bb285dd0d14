import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/text';
import type { Glance } from '@/lib/home/glance';
import { sizeToFit } from '@/lib/text/fit';

type Props = { id: string; glance: Glance; width: number; scale: number };

const figureSize = 17;
const captionSize = 12;
const smallestFigure = 11;
const narrowestForCaption = 72;

/** As much of a tile's live figure as has room. A figure is shown whole or not at all. */
export function GlanceFigure({ id, glance, width, scale }: Props): ReactNode {
  const size = sizeToFit(glance.figure, width, figureSize * scale);
  return (
    // Screen readers get it as the tile's description.
    <View id={id} aria-hidden style={styles.column}>
      {size >= smallestFigure && (
        <>
          <Text variant="figure" size={size} align="right" numberOfLines={1}>
            {glance.figure}
          </Text>
          {glance.caption && width >= narrowestForCaption * scale ? (
            <Text
              variant="strong"
              size={Math.max(captionSize, sizeToFit(glance.caption, width, captionSize * scale))}
              align="right"
              numberOfLines={1}
            >
              {glance.caption}
            </Text>
          ) : null}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });
