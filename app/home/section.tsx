import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Row, Stack } from '@/components/ui/layout';
import { Heading } from '@/components/ui/text';
import { hues, type HueName } from '@/constants/palette';
import { stroke } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { tileGap } from './grid';

/** A titled grid of tiles. With no hue it is the favourites, marked by a star. */
export function Section({
  title,
  hue,
  children,
}: {
  title: string;
  hue?: HueName;
  children: ReactNode;
}): ReactNode {
  const { colours } = useTheme();
  return (
    <Stack gap="sm" testID={`section-${title}`}>
      <Row>
        {hue ? (
          <View
            style={[styles.swatch, { backgroundColor: hues[hue].to, borderColor: colours.outline }]}
          />
        ) : (
          <Icon name="star" size={16} />
        )}
        <Heading>{title}</Heading>
      </Row>
      <View style={styles.grid}>{children}</View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 16, height: 16, borderWidth: stroke.thin },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: tileGap },
});
