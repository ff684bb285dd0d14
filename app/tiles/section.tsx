import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Row, Stack } from '@/components/ui/layout';
import { InPane, paneGap, usePanes } from '@/components/ui/panes';
import { Heading } from '@/components/ui/text';
import { hues, type HueName } from '@/constants/palette';
import { space, stroke } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';

/** A titled part of Home. With no hue it is the favourites, marked by a star. */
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
    <View style={styles.section} testID={`section-${title}`}>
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
      {children}
    </View>
  );
}

/** Sections in two columns where the window has two panes, and otherwise in one. */
export function SectionColumns({
  first,
  children,
}: {
  first: ReactNode;
  children: ReactNode;
}): ReactNode {
  const { twoPanes } = usePanes();
  return (
    <InPane>
      <View style={twoPanes ? styles.sideBySide : styles.stacked}>
        <Stack gap="sm" grow={twoPanes}>
          {first}
        </Stack>
        <Stack gap="sm" grow={twoPanes}>
          {children}
        </Stack>
      </View>
    </InPane>
  );
}

const styles = StyleSheet.create({
  swatch: { width: 14, height: 14, borderWidth: stroke.thin },
  section: { gap: 6 },
  sideBySide: { flexDirection: 'row', gap: paneGap },
  stacked: { gap: space.sm },
});
