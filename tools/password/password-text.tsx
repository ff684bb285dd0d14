import { use, type ReactNode } from 'react';
import { heroInset } from '@/components/ui/card';
import { useContentWidth } from '@/components/ui/layout';
import { AnswerPinned } from '@/components/ui/screen';
import { lineHeightOf } from '@/components/ui/text';
import { ink } from '@/constants/palette';
import { useTheme } from '@/contexts/theme';
import { useMonospace } from '@/lib/device/start-up';
import { Characters } from './characters';

// In ems, with a little to spare.
const characterWidth = 0.63;
const rowHeight = 1.15;
const largestSize = 40;

/** The password in even rows, within the room of one line, so that Length's buttons never move. */
export function PasswordText({ password }: { password: string }): ReactNode {
  const height = lineHeightOf(use(AnswerPinned) ? 'large' : 'display', useTheme().textScale);
  const fontFamily = useMonospace();
  const width = useContentWidth().width - heroInset;
  const { perRow, fontSize } = [1, 2, 3]
    .map((rows) => {
      const inRow = Math.ceil(password.length / rows);
      const fitting = Math.min(width / inRow / characterWidth, height / rows / rowHeight);
      return { perRow: inRow, fontSize: Math.floor(Math.min(largestSize, fitting)) };
    })
    // Another row is worth it only for much larger type.
    .reduce((best, next) => (next.fontSize > 1.3 * best.fontSize ? next : best));
  return (
    <Characters
      password={password}
      perRow={perRow}
      face={{ fontFamily, fontSize, lineHeight: Math.floor(fontSize * rowHeight), color: ink }}
    />
  );
}
