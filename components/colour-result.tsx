import { use, type ReactNode } from 'react';
import { toHex } from '@/lib/colour/format';
import type { Rgb } from '@/lib/colour/models';
import { ResultCard } from './result-card';
import { Swatch } from './swatch';
import { Stack } from './ui/layout';
import { AnswerPinned } from './ui/screen';

const swatchHeight = { full: 96, pinned: 32 };

/** The answer of a tool whose answer is a colour: its HEX, and the colour itself. */
export function ColourResult({ rgb }: { rgb: Rgb | undefined }): ReactNode {
  const pinned = use(AnswerPinned);
  const hex = rgb && toHex(rgb);
  return (
    <Stack gap={pinned ? 'xs' : 'sm'}>
      <ResultCard caption="Colour" value={hex} />
      <Swatch hex={hex} style={{ height: swatchHeight[pinned ? 'pinned' : 'full'] }} />
    </Stack>
  );
}
