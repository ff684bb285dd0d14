import fc from 'fast-check';
import { widthInEms } from '@/lib/text/fit';
import { groups, tools } from '@/tools/registry';
import { planTiles, tileGap, tileInset } from './rows';

const titlesOf = (some) => some.map((tool) => tool.title);

function rowsOf(sizes, gridWidth) {
  const rows = [];
  for (const { width } of sizes) {
    const row = rows.at(-1);
    if (row && row.width + tileGap + width <= gridWidth) {
      row.width += tileGap + width;
      row.count += 1;
    } else rows.push({ width, count: 1 });
  }
  return rows;
}

test.each([360, 390])('a phone %d wide has three tiles to a row, evened out', (window) => {
  const width = window - 28;
  const counts = groups.map((group) =>
    rowsOf(planTiles(titlesOf(group.tools), width, 14), width).map((row) => row.count),
  );
  expect(counts).toEqual([[3, 3], [3], [2, 2], [2], [2, 2, 2, 3]]);
});

test('any tiles fill their rows and hold their titles, at any width and text size', () => {
  fc.assert(
    fc.property(
      fc.shuffledSubarray(titlesOf(tools)),
      fc.integer({ min: 250, max: 964 }),
      fc.integer({ min: 12, max: 28 }),
      (titles, gridWidth, wanted) => {
        const sizes = planTiles(titles, gridWidth, wanted);
        expect(sizes).toHaveLength(titles.length);
        for (const row of rowsOf(sizes, gridWidth))
          expect(gridWidth - row.width).toBeLessThan(row.count);
        sizes.forEach(({ width, labelSize }, index) => {
          expect(widthInEms(titles[index]) * labelSize).toBeLessThanOrEqual(width - tileInset);
          expect(labelSize).toBeGreaterThanOrEqual(wanted * 0.75);
        });
      },
    ),
  );
});
