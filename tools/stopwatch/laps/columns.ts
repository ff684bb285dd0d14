import { size } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { widthInEms } from '@/lib/text/fit';
import { rowPadding } from './row-frame';
import { timeText } from '../text/time';

/** One set of sizes for a whole list, so that its figures line up. */
export type Columns = {
  fontSize: number;
  smallSize: number;
  numberWidth: number;
  timeWidth: number;
  barWidth: number;
  /** What is left of the row after its number. */
  lineWidth: number;
  height: number;
  restHeight: number;
  /** Large text leaves no room for the split and change, which get a line of their own. */
  stacked: boolean;
};

/** Text as wide as the list's widest number and time, which changes only as they gain a digit. */
export function widestTexts(count: number, longestMs: number): [string, string] {
  const blank = (text: string): string => text.replace(/\d/g, '0');
  return [blank(String(Math.max(10, count))), blank(timeText(longestMs))];
}

/** It takes only simple values, so it gives the same object until a size has to change. */
export function useColumns(
  width: number,
  number: string,
  time: string,
  remarkCount: number,
  rests: boolean,
): Columns {
  const { textScale } = useTheme();
  const numberEms = 0.8 * widthInEms(number) + 0.5;
  const timeEms = widthInEms(time) + 0.5;
  const stacked = textScale > 1.25;
  const barEms = stacked ? 4.2 : 5.6;
  const endEms = stacked ? 0 : timeEms * 0.8;
  const lineCount = Math.max(1, remarkCount + Number(stacked));
  const inner = width - 2 * rowPadding;
  const fontSize = Math.floor(
    Math.min(18 * textScale, inner / (numberEms + timeEms + barEms + endEms)),
  );
  const smallSize = Math.max(11, Math.round(fontSize * 0.68));
  const line = (textSize: number): number => Math.ceil(textSize * 1.25);
  const numberWidth = Math.ceil(numberEms * fontSize);
  return {
    fontSize,
    smallSize,
    numberWidth,
    timeWidth: Math.ceil(timeEms * fontSize),
    barWidth: Math.floor(inner - numberWidth - (timeEms + endEms) * fontSize),
    lineWidth: inner - numberWidth,
    height: Math.max(size.target, line(fontSize) + lineCount * line(smallSize) + 6),
    restHeight: rests ? line(smallSize) + 6 : 0,
    stacked,
  };
}
