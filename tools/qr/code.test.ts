import fc from 'fast-check';
import { create } from 'qrcode';
import { checkText, planCode } from './code';

test.each([
  ['one letter', 'a', 'M', 21],
  ['1,000 letters', 'a'.repeat(1000), 'M', 121],
  ['777 three-byte characters', '안'.repeat(777), 'M', 177],
  ['778 three-byte characters', '안'.repeat(778), 'L', 161],
  ['984 three-byte characters', '안'.repeat(984), 'L', 177],
  ['738 emoji', '🎄'.repeat(738), 'L', 177],
])('%s fit', (_, text, level, modules) => {
  expect(planCode(text).value).toEqual({ text, level, modules });
});

test.each([
  ['1,001 letters', 'a'.repeat(1001), /at most 1,000 characters/],
  ['1,000 three-byte characters', '안'.repeat(1000), /more than a QR code can hold/],
  ['739 emoji', '🎄'.repeat(739), /more than a QR code can hold/],
  ['half an emoji', 'a🎄'.slice(0, 2), /half of an emoji/],
])('%s are refused in words', (_, text, words) => {
  expect(checkText(text)).toMatch(words);
  expect(planCode(text).error).toMatch(words);
});

test('the limit counts characters as people see them', () => {
  expect(checkText('e\u0301'.repeat(500) + 'a'.repeat(500))).toBeUndefined();
});

test('the planned width is the width that the encoder draws', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary', minLength: 1, maxLength: 200, size: 'max' }),
      (text) => {
        const { level, modules } = planCode(text).value;
        expect(create(text, { errorCorrectionLevel: level }).modules.size).toBe(modules);
      },
    ),
    { numRuns: 30 },
  );
});
