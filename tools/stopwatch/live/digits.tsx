import type { ReactNode } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { ink } from '@/constants/palette';
import { font } from '@/constants/tokens';
import { widthInEms } from '@/lib/text/fit';
import { useShapeReading, type LiveClock } from './live-clock';
import { LiveText } from './painters';
import { hundredths, secondsToGo, timeText, wholeSeconds } from '../text/time';

type Props = {
  clock: LiveClock;
  /** The digits shrink from `size` to fit `width`. */
  width: number;
  size: number;
  fraction?: 'small' | 'full' | 'none';
  /** Shows the seconds to go during a count-in. */
  countsIn?: boolean;
  testID?: string;
};

const smallFraction = 0.6;
const lineHeight = 1.12;
// From the middle of a line of Archivo down to its baseline, in ems.
const baselineDrop = 0.334;
// A text field keeps room for a cursor.
const slack = 3;

function boxFor(sample: string, fontSize: number): TextStyle {
  return {
    width: Math.ceil(widthInEms(sample) * fontSize) + slack,
    height: Math.ceil(fontSize * lineHeight),
    fontSize,
    fontFamily: font.black,
    fontVariant: ['tabular-nums'],
    color: ink,
  };
}

/** A time that moves every frame, on one line that never shifts. It always sits on a fill. */
export function Digits({
  clock,
  width,
  size,
  fraction = 'full',
  countsIn,
  testID,
}: Props): ReactNode {
  const shape = useShapeReading(clock);
  const small = fraction === 'small';
  const format = fraction === 'full' ? timeText : wholeSeconds;
  const ems = widthInEms(format(shape)) + (small ? widthInEms(hundredths(0)) * smallFraction : 0);
  const fontSize = Math.floor(Math.min(size, (width - 2 * (slack + 1)) / ems));
  const fractionSize = Math.floor(fontSize * smallFraction);
  const counting = countsIn && shape < 0;
  return (
    <View testID={testID} style={[styles.line, { height: Math.ceil(fontSize * lineHeight) }]}>
      {counting ? (
        <LiveText
          key="count"
          clock={clock}
          format={secondsToGo}
          style={boxFor(secondsToGo(shape), fontSize)}
        />
      ) : (
        <LiveText
          key={fraction}
          clock={clock}
          format={format}
          style={boxFor(format(shape), fontSize)}
        />
      )}
      {small && !counting && (
        <View
          style={[
            styles.line,
            { marginLeft: -slack, top: Math.round((fontSize - fractionSize) * baselineDrop) },
          ]}
        >
          <LiveText clock={clock} format={hundredths} style={boxFor(hundredths(0), fractionSize)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: 'row', alignItems: 'center' } });
