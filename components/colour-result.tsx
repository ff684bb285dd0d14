import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ink, paper } from '@/constants/palette';
import { radius, size, space, stroke } from '@/constants/tokens';
import { OnFill, useTheme } from '@/contexts/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { toHex } from '@/lib/colour/format';
import type { Rgb } from '@/lib/colour/models';
import { copyWithNotice } from './share';
import { HeroCard, heroInset } from './ui/card';
import { IconButton } from './ui/icon-button';
import { useContentWidth } from './ui/layout';
import { AnswerPinned } from './ui/screen';
import { fittedSize, Text } from './ui/text';

const plateHeight = size.target + 2 * stroke.thick;
const aroundHex = 2 * stroke.thick + space.md + size.target;

/** A card in the colour itself. Its HEX is on a white plate, to be readable on any colour. */
export function ColourResult({ rgb }: { rgb: Rgb | undefined }): ReactNode {
  const pinned = use(AnswerPinned);
  const { colours, textScale } = useTheme();
  const room = useContentWidth().width - heroInset - aroundHex;
  const hex = rgb && toHex(rgb);
  useAnnouncement(hex && `Colour: ${hex}`);
  return (
    <HeroCard compact={pinned} fill={hex ?? colours.surface}>
      <View style={[styles.field, pinned && styles.pinned]}>
        {hex ? (
          <OnFill>
            <View style={styles.plate}>
              <Text
                variant="large"
                size={fittedSize(hex, room, 'large', textScale)}
                testID="result"
              >
                {hex}
              </Text>
              <IconButton
                icon="content-copy"
                label="Copy"
                onPress={() => void copyWithNotice(hex)}
              />
            </View>
          </OnFill>
        ) : (
          <>
            <View testID="result" style={StyleSheet.absoluteFill} />
            <Text style={{ color: colours.quiet }}>Enter a colour to see it here</Text>
          </>
        )}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  field: { height: 128, justifyContent: 'flex-end', alignItems: 'flex-start' },
  pinned: { height: plateHeight },
  plate: {
    flexDirection: 'row',
    alignItems: 'center',
    height: plateHeight,
    paddingLeft: space.md,
    borderWidth: stroke.thick,
    borderColor: ink,
    borderRadius: radius.control,
    backgroundColor: paper,
  },
});
