import type { ReactNode } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { font } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { widthInEms } from '@/lib/text/fit';
import { formats, type Format } from './formats';
import { useLastReached, type LiveClock } from './live-clock';
import { LiveText } from './painters';
import { hundredths, secondsToGo } from '../text/time';

type Props = {
  clock: LiveClock;
  /** The digits shrink from `size` to fit `width`. */
  width: number;
  size: number;
  format?: Format;
  /** Shows the seconds to go during a count-in. */
  countsIn?: boolean;
  colour?: string;
  testID?: string;
};

const smallFraction = 0.6;
const lineHeight = 1.12;
// From the middle of a line of Archivo down to its baseline, in ems.
const baselineDrop = 0.334;
// A text field keeps room for a cursor.
const slack = 3;

const hour = 3_600_000;
const widenings = [10_000, 600_000, ...[1, 10, 100, 1000, 10_000].map((hours) => hours * hour)];
/** The readings at which a countdown loses a digit. */
const narrowings = widenings.map((ms) => 1000 - ms).reverse();
/** The readings from which a format has another number of digits. */
const briefShapes = [...narrowings.slice(0, -1), ...widenings.slice(1)];
const paddedShapes = [...narrowings.slice(-2), 0, ...widenings.slice(2)];

function boxFor(sample: string, fontSize: number, color: string): TextStyle {
  return {
    width: Math.ceil(widthInEms(sample) * fontSize) + slack,
    height: Math.ceil(fontSize * lineHeight),
    fontSize,
    fontFamily: font.black,
    fontVariant: ['tabular-nums'],
    color,
  };
}

/** A time that moves every frame, on one line that never shifts. */
export function Digits({
  clock,
  width,
  size,
  format = 'full',
  countsIn,
  colour,
  testID,
}: Props): ReactNode {
  const { colours } = useTheme();
  const color = colour ?? colours.text;
  const shape = useLastReached(clock, format === 'brief' ? briefShapes : paddedShapes) ?? 0;
  const split = format === 'split';
  const write = formats[format];
  const ems = widthInEms(write(shape)) + (split ? widthInEms(hundredths(0)) * smallFraction : 0);
  const fontSize = Math.floor(Math.min(size, (width - 2 * (slack + 1)) / ems));
  const fractionSize = Math.floor(fontSize * smallFraction);
  const counting = countsIn && shape < 0;
  const main = counting ? secondsToGo : write;
  return (
    <View testID={testID} style={[styles.line, { height: Math.ceil(fontSize * lineHeight) }]}>
      <LiveText
        key={counting ? 'count' : format}
        clock={clock}
        format={main}
        style={boxFor(main(shape), fontSize, color)}
      />
      {split && !counting && (
        <View
          style={[
            styles.line,
            { marginLeft: -slack, top: Math.round((fontSize - fractionSize) * baselineDrop) },
          ]}
        >
          <LiveText
            clock={clock}
            format={hundredths}
            style={boxFor(hundredths(0), fractionSize, color)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', alignItems: 'center' } });
