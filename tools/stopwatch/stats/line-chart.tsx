import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Polyline, Rect } from 'react-native-svg';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { ink, paper } from '@/constants/palette';
import { space, stroke } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { widthInEms } from '@/lib/text/fit';

type Props = {
  /** Times, of which the least is drawn highest. */
  values: readonly number[];
  write: (ms: number) => string;
  fillOf: (ms: number) => string | undefined;
  /** Draws a dashed line at zero. */
  zeroLine?: boolean;
  width: number;
};

const height = 140;
const labelSize = 12;
const labelHeight = 16;
const marker = 12;
const margin = labelHeight + marker;

/** The line passes through every value. As many are marked as there is room to label, from the last. */
export function LineChart({ values, write, fillOf, zeroLine, width }: Props): ReactNode {
  const { colours } = useTheme();
  const least = Math.min(...values);
  const most = Math.max(...values);
  const labelWidth =
    Math.max(widthInEms(write(least)), widthInEms(write(most))) * labelSize + space.sm;
  const step = (width - labelWidth) / Math.max(1, values.length - 1);
  const xOf = (index: number): number => labelWidth / 2 + index * step;
  const yOf = (ms: number): number =>
    most === least ? height / 2 : margin + ((ms - least) / (most - least)) * (height - 2 * margin);
  const every = Math.ceil(labelWidth / step);
  const marked = values.flatMap((ms, index) => {
    if ((values.length - 1 - index) % every !== 0) return [];
    // The label goes on the side that the lines leave free.
    const y = yOf(ms);
    const [above, below] = [y - margin, y + marker];
    const dip = 2 * ms > (values[index - 1] ?? ms) + (values[index + 1] ?? ms);
    const [free, other] = dip ? [below, above] : [above, below];
    const struckOut = zeroLine && yOf(0) >= free && yOf(0) <= free + labelHeight;
    return [{ ms, x: xOf(index), y, top: struckOut ? other : free }];
  });

  return (
    <View aria-hidden style={{ width, height }}>
      <Svg width={width} height={height}>
        {zeroLine && (
          <Line
            x1={0}
            x2={width}
            y1={yOf(0)}
            y2={yOf(0)}
            stroke={colours.quiet}
            strokeWidth={stroke.thin}
            strokeDasharray="5 4"
          />
        )}
        <Polyline
          points={values
            .map((ms, index) => `${Math.round(xOf(index))},${Math.round(yOf(ms))}`)
            .join(' ')}
          fill="none"
          stroke={colours.outline}
          strokeWidth={stroke.thick}
          strokeLinejoin="round"
        />
        {marked.map(({ ms, x, y }) => (
          <Rect
            key={x}
            x={x - marker / 2}
            y={y - marker / 2}
            width={marker}
            height={marker}
            fill={fillOf(ms) ?? paper}
            stroke={ink}
            strokeWidth={3}
          />
        ))}
      </Svg>
      {marked.map(({ ms, x, top }) => (
        <Text
          key={x}
          variant="name"
          size={labelSize}
          align="center"
          style={[styles.label, { left: x - labelWidth / 2, width: labelWidth, top }]}
        >
          {write(ms)}
        </Text>
      ))}
    </View>
  );
}

type CardProps = Props & { title: string; description: string };

export function LineChartCard({ title, description, width, ...chart }: CardProps): ReactNode {
  return (
    <Card accessible role="img" aria-label={description}>
      <Text variant="label" tone="quiet">
        {title}
      </Text>
      <LineChart {...chart} width={width - 2 * (space.md + stroke.thin)} />
    </Card>
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute' } });
