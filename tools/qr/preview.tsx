import { use, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { HeroCard, heroInset } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { useContentWidth } from '@/components/ui/layout';
import { AnswerPinned } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { paper } from '@/constants/palette';
import { space } from '@/constants/tokens';
import { span, type Code } from './code';
import { Drawing } from './drawing';

const largest = 380;
/** The header, the insets and the card's own frame, on a phone's side. */
const heightAround = 140;
const pinnedSide = 104;
const smallestRoundedModule = 4;

/** Whole-point modules leave no seams between rows, but a dense code needs all the room. */
function drawnSize(code: Code, side: number): number {
  const moduleSize = Math.floor(side / span(code));
  return moduleSize < smallestRoundedModule ? side : moduleSize * span(code);
}

/** The square keeps its size with no code in it, so the field below does not jump. */
export function Preview({ code, hint }: { code: Code | undefined; hint: string }): ReactNode {
  const pinned = use(AnswerPinned);
  const { width } = useContentWidth();
  const height = useWindowDimensions().height - heightAround;
  const side = pinned
    ? pinnedSide
    : Math.floor(Math.min(width - heroInset, Math.max(height, pinnedSide), largest));
  return (
    <HeroCard compact={pinned}>
      <View style={[styles.square, { width: side, minHeight: side }]}>
        {code ? (
          <View accessible role="img" aria-label="QR code of your text" testID="code">
            <Drawing code={code} size={drawnSize(code, side)} />
          </View>
        ) : (
          <>
            <Icon name="qr-code-2" size={64} />
            {!pinned && (
              <Text variant="caption" align="center" style={styles.hint}>
                {hint}
              </Text>
            )}
          </>
        )}
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  square: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: paper,
  },
  hint: { padding: space.md },
});
