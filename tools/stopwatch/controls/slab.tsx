import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Fill } from '@/components/ui/fill';
import { Raised } from '@/components/ui/raised';
import { hues, ink, schemes, type HueName } from '@/constants/palette';
import { stroke } from '@/constants/tokens';
import { HueScope, useTheme } from '@/contexts/theme';

type Props = Omit<ComponentProps<typeof Raised>, 'shadow' | 'faceStyle'> & {
  /** Without one it has the plain surface colour. */
  hue?: HueName;
  contentStyle: StyleProp<ViewStyle>;
};

/** A large raised control in a hue of its own: a main button, a person or a kind of timing. */
export function Slab({ hue, contentStyle, children, ...raised }: Props): ReactNode {
  const colours = schemes[useTheme().scheme];
  const shown = raised.disabled ? undefined : hue;
  const outline = colours[raised.disabled ? 'quiet' : 'outline'];
  const content = [styles.content, contentStyle];
  return (
    <Raised
      {...raised}
      shadow={shown ? hues[shown].shadow : colours.hairline}
      faceStyle={[
        styles.face,
        { borderColor: shown ? ink : outline, backgroundColor: shown ? ink : colours.surface },
      ]}
    >
      {shown ? (
        <HueScope hue={shown}>
          <Fill style={content}>{children}</Fill>
        </HueScope>
      ) : (
        <View style={content}>{children}</View>
      )}
    </Raised>
  );
}

const styles = StyleSheet.create({
  // The content is replaced under a finger, and a touch on a view that has gone never ends.
  face: { borderWidth: stroke.thick, overflow: 'hidden', pointerEvents: 'none' },
  content: { flexGrow: 1 },
});
