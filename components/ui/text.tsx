import { useState, type ReactNode } from 'react';
import { StyleSheet, Text as NativeText, View, type TextProps, type TextStyle } from 'react-native';
import { typeStyles, type TypeStyle, type TypeVariant } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { sizeToFit } from '@/lib/text/fit';

type Props = TextProps & {
  variant?: TypeVariant;
  tone?: 'text' | 'quiet' | 'error';
  /** An exact size, already fitted, in place of the variant's. */
  size?: number;
  align?: TextStyle['textAlign'];
  /** Takes the free width of a row, and wraps within it. */
  grow?: boolean;
  struck?: boolean;
};

export function scaledSize(variant: TypeVariant, textScale: number): number {
  const { size, maxScale } = typeStyles[variant];
  return Math.round(size * Math.min(textScale, maxScale));
}

/** The largest size of the variant at which the text fits the width on one line. */
export function fittedSize(
  text: string,
  width: number,
  variant: TypeVariant,
  textScale: number,
): number {
  const { uppercase }: TypeStyle = typeStyles[variant];
  const largest = scaledSize(variant, textScale);
  return uppercase
    ? sizeToFit(text.toUpperCase(), width, largest, 1)
    : sizeToFit(text, width, largest);
}

export function lineHeightAt(fontSize: number): number {
  return Math.ceil(fontSize * (fontSize > 20 ? 1.12 : 1.25));
}

function typeFace(variant: TypeVariant, fontSize: number): TextStyle {
  const { family, uppercase }: TypeStyle = typeStyles[variant];
  return {
    fontFamily: family,
    fontSize,
    lineHeight: lineHeightAt(fontSize),
    fontVariant: ['tabular-nums'],
    ...(uppercase && { textTransform: 'uppercase', letterSpacing: 1 }),
  };
}

export function lineHeightOf(variant: TypeVariant, textScale: number): number {
  return lineHeightAt(scaledSize(variant, textScale));
}

export function Text({
  variant = 'body',
  tone = 'text',
  size,
  align,
  grow,
  struck,
  style,
  ...props
}: Props): ReactNode {
  const { colours, textScale } = useTheme();
  return (
    <NativeText
      // The user's text size is applied here, so that layouts can plan for it.
      allowFontScaling={false}
      style={[
        typeFace(variant, size ?? scaledSize(variant, textScale)),
        { color: colours[tone], textAlign: align },
        grow && styles.grow,
        struck && styles.struck,
        style,
      ]}
      {...props}
    />
  );
}

type FitProps = Omit<Props, 'size' | 'children'> & {
  variant: TypeVariant;
  children: string;
  width?: number;
};

/** One line that shrinks to fit. `width` is a first guess, used until the line is measured. */
export function FitText({
  children,
  variant,
  width = Infinity,
  grow,
  ...props
}: FitProps): ReactNode {
  const { textScale } = useTheme();
  const [measured, setMeasured] = useState(0);
  const height = lineHeightOf(variant, textScale);
  return (
    <View
      style={[styles.line, { height }, grow && styles.grow]}
      onLayout={(event) => setMeasured(event.nativeEvent.layout.width)}
    >
      <Text
        variant={variant}
        size={fittedSize(children, measured || width, variant, textScale)}
        numberOfLines={1}
        {...props}
      >
        {children}
      </Text>
    </View>
  );
}

export function Heading({ children }: { children: string }): ReactNode {
  return (
    <Text variant="heading" role="heading" aria-level={2} style={styles.shrink}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
  line: { justifyContent: 'center' },
});
