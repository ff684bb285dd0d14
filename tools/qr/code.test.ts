import fc from 'fast-check';
import { create } from 'qrcode';
import masks from 'qrcode/lib/core/mask-pattern';
import { readCode } from './code';

test.each([
  ['one letter', 'a', 21],
  ['1,000 letters', 'a'.repeat(1000), 121],
  ['the most at level M', 'é'.repeat(1165), 177],
  ['777 three-byte characters', '안'.repeat(777), 161],
  ['984 three-byte characters', '안'.repeat(984), 177],
  ['738 emoji', '🎄'.repeat(738), 177],
])('%s fit', (_, text, modules) => {
  expect(readCode(text).value.modules).toBe(modules);
});

test.each([
  ['1,000 three-byte characters', '안'.repeat(1000), /more than a QR code can hold/],
  ['one byte too many', `${'🎄'.repeat(738)}!`, /more than a QR code can hold/],
  ['half an emoji', 'a🎄'.slice(0, 2), /half of an emoji/],
])('%s are refused in words', (_, text, words) => {
  expect(readCode(text).reason).toMatch(words);
});

test('ASCII is as wide as planned, and its encoder scores no mask', () => {
  const score = jest.spyOn(masks, 'getPenaltyN1');
  const units = ['binary-ascii', fc.constantFrom(...'0123'), fc.constantFrom(...'AB1/')];
  const texts = fc.oneof(...units.map((unit) => fc.string({ unit, maxLength: 300, size: 'max' })));
  fc.assert(
    fc.property(texts, (text) => {
      const { segments, modules } = readCode(`1${text}`).value;
      expect(create(segments, { errorCorrectionLevel: 'M' }).modules.size).toBe(modules);
    }),
    { numRuns: 40 },
  );
  expect(score).not.toHaveBeenCalled();
});
