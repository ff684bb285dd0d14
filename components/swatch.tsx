import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, stroke } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';

type Props = ViewProps & {
  /** Undefined leaves an empty, dashed outline. */
  hex: string | undefined;
};

/** A patch of the user's own colour. The words beside it name the colour. */
export function Swatch({ hex, style, ...props }: Props): ReactNode {
  const { colours } = useTheme();
  return (
    <View
      testID="swatch"
      style={[
        styles.swatch,
        hex
          ? { backgroundColor: hex, borderColor: colours.outline }
          : { borderStyle: 'dashed', borderColor: colours.quiet },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  swatch: { borderWidth: stroke.thin, borderRadius: radius.control },
});
