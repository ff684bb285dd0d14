import fc from 'fast-check';
import { contrastRatio } from '@/lib/colour/models';
import { readColour } from '@/lib/colour/parse';
import { createNumberFormatter } from '@/lib/numbers/format';
import reference from '@/test/reference/contrast.json';
import { levels, passes, writeRatio } from './ratio';

const numbers = createNumberFormatter({ decimal: '.', group: ',' });

test.each(reference.cases.filter((each) => each.kind === 'contrast'))(
  '$foreground on $background is $ratio',
  ({ foreground, background, ratio, aaNormal, aaLarge, aaaNormal, aaaLarge }) => {
    const found = contrastRatio(readColour(foreground).value, readColour(background).value);
    expect(found).toBeCloseTo(Number(ratio), 9);
    expect(levels.map((level) => passes(found, level))).toEqual([
      aaNormal,
      aaLarge,
      aaaNormal,
      aaaLarge,
    ]);
    expect(writeRatio(found, numbers)).toBe(`${Number(/^\d+(\.\d\d?)?/.exec(ratio)[0])}:1`);
  },
);

test('the ratio shown passes the same levels as the real one, either way round', () => {
  const colour = fc.tuple(fc.nat(255), fc.nat(255), fc.nat(255));
  fc.assert(
    fc.property(colour, colour, (first, second) => {
      const ratio = contrastRatio(first, second);
      const shown = parseFloat(writeRatio(contrastRatio(second, first), numbers));
      expect(levels.filter((level) => passes(shown, level))).toEqual(
        levels.filter((level) => passes(ratio, level)),
      );
    }),
    { numRuns: 2000 },
  );
});
