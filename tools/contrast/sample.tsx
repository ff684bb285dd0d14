import type { ReactNode } from 'react';
import Svg, { Text as SvgText } from 'react-native-svg';
import { Swatch } from '@/components/swatch';
import { scaledSize } from '@/components/ui/text';
import { font, space, stroke, typeStyles } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { toHex } from '@/lib/colour/format';
import type { Rgb } from '@/lib/colour/models';

type Props = { foreground: Rgb | undefined; background: Rgb | undefined };

/** A picture and not text, since the user's own colours are allowed to be unreadable. */
export function Sample({ foreground, background }: Props): ReactNode {
  const { textScale } = useTheme();
  const largeSize = scaledSize('large', textScale);
  // Both lines stop growing together, so the large one stays larger.
  const normalSize = scaledSize('body', Math.min(textScale, typeStyles.large.maxScale));
  const largeBaseline = space.sm + largeSize;
  const normalBaseline = largeBaseline + space.sm + normalSize;
  const height = normalBaseline + space.lg;
  const frame = { height: height + 2 * stroke.thin };
  if (!foreground || !background) return <Swatch hex={undefined} style={frame} />;

  const line = { x: space.lg, fill: toHex(foreground), fontFamily: font.medium };
  return (
    <Swatch
      hex={toHex(background)}
      style={frame}
      accessible
      role="img"
      aria-label={`Sample text in ${toHex(foreground)} on ${toHex(background)}`}
    >
      <Svg width="100%" height={height} aria-hidden>
        <SvgText {...line} y={largeBaseline} fontSize={largeSize}>
          Large text
        </SvgText>
        <SvgText {...line} y={normalBaseline} fontSize={normalSize}>
          Normal text
        </SvgText>
      </Svg>
    </Swatch>
  );
}
