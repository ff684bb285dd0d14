import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Heading } from '@/components/ui/text';
import { hues, type HueName } from '@/constants/palette';
import { stroke } from '@/constants/tokens';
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

const styles = StyleSheet.create({
  swatch: { width: 14, height: 14, borderWidth: stroke.thin },
  section: { gap: 6 },
});
