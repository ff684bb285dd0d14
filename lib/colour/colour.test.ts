import fc from 'fast-check';
import reference from '@/test/reference/contrast.json';
import { toHex, writeColour } from './format';
import { hsbToRgb, rgbToHsb, rgbToHsl } from './models';
import { readColour } from './parse';

const casesOf = (kind) => reference.cases.filter((each) => each.kind === kind);
const closeTo = (values) => values.map((value) => expect.closeTo(Number(value), 5));
const anyColour = fc.tuple(fc.nat(255), fc.nat(255), fc.nat(255));
const black = { hue: 0, saturation: 0, brightness: 0 };

test.each(casesOf('fromHex'))('$hex in RGB, HSL and HSB', (expected) => {
  const rgb = readColour(expected.hex).value;
  expect(rgb).toEqual(expected.rgb.map(Number));
  expect(rgbToHsl(rgb)).toEqual(closeTo(expected.hsl));
  expect(Object.values(rgbToHsb(rgb, black))).toEqual(closeTo(expected.hsb));
});

test.each(casesOf('fromHsl'))('HSL $hsl is $hex', ({ hsl: [hue, saturation, lightness], hex }) => {
  expect(toHex(readColour(`hsl(${hue}, ${saturation}%, ${lightness}%)`).value)).toBe(hex);
});

test.each([
  ['#663399', 'hsl(270, 50%, 40%)'],
  ['#808080', 'hsl(0, 0%, 50%)'],
  ['#008877', 'hsl(172.5, 100%, 26.7%)'],
  ['#FF0001', 'hsl(359.8, 100%, 50%)'],
])('%s takes only the decimals it needs: %s', (hex, hsl) => {
  expect(writeColour(readColour(hex).value, 'hsl')).toBe(hsl);
});

test.each(['hex', 'rgb', 'hsl'])('a colour written as %s reads back the same', (notation) => {
  fc.assert(
    fc.property(anyColour, (rgb) => {
      expect(readColour(writeColour(rgb, notation)).value).toEqual([...rgb]);
    }),
    { numRuns: 2000 },
  );
});

test('a colour comes back the same from HSB, whatever came before it', () => {
  const before = fc.record({ hue: fc.nat(360), saturation: fc.nat(100), brightness: fc.nat(100) });
  fc.assert(
    fc.property(anyColour, before, (rgb, hsb) => {
      expect(hsbToRgb(rgbToHsb(rgb, hsb))).toEqual([...rgb]);
    }),
    { numRuns: 2000 },
  );
});

test.each([
  ['#FF8800', 'hex'],
  ['ff8800', 'hex'],
  ['#f80', 'hex'],
  ['F80', 'rgb'],
  [' # Ff8800; \n', 'hex'],
  ['\u200e＃ＦＦ８８００', 'hex'],
  ['rgb(255,136,0)', 'hex'],
  ['RGB ( 255 , 136 , 0 );', 'hsl'],
  ['rgb(255 136 0)', 'hex'],
  ['rgb(255, 136, 0', 'hex'],
  ['rgb(100% 53.3% 0%)', 'hex'],
  ['rgb(255, 135.6, -0)', 'hex'],
  ['255, 136, 0', 'rgb'],
  ['٢٥٥ ١٣٦ ٠', 'rgb'],
  ['hsl(32, 100%, 50%)', 'rgb'],
  ['HSL(32deg 100 % 50 %)', 'hex'],
  ['hsl(32,1 100% 50,0%)', 'hex'],
  ['32°, 100, 50', 'hsl'],
  ['#FF8800FF', 'hex'],
  ['#f80f', 'hex'],
  ['rgba(255,136,0, 1.0)', 'hex'],
  ['rgb(255 136 0 / 100%)', 'hex'],
  ['hsla(32, 100%, 50%, 1)', 'hex'],
  ['hsl(32 100% 50% / 1,0)', 'hex'],
  ['rgb(255; 136; 0)', 'hex'],
  ['255, 136, 0', 'hex'],
  ['0xFFFF8800', 'hex'],
  ['0xff8800', 'hex'],
  ['background-color: #f80 !important;', 'hex'],
  ['"#FF8800"', 'hex'],
  ['hwb(32 0% 0%)', 'hex'],
])('%j in a %s field is #FF8800', (text, notation) => {
  expect(readColour(text, notation).value).toEqual([255, 136, 0]);
});

test('an exact half of a channel rounds up', () => {
  expect(readColour('rgb(10%, 50%, 90%)').value).toEqual([26, 128, 230]);
});

test.each([
  ['#GG8800', 'HEX uses only 0 to 9 and A to F'],
  ['#FF8800112', 'HEX has 3 or 6 digits'],
  ['#FF880080', 'Leave out the transparency: only solid colours work here'],
  ['rgb(0 0 0 / 50%)', 'Leave out the transparency: only solid colours work here'],
  ['rgba(0, 0, 0, 0.5)', 'Leave out the transparency: only solid colours work here'],
  ['hsl(32,5, 100%, 50%)', 'Use three numbers, with a point for decimals'],
  ['rgb(256, 0, 0)', 'Red, green and blue run from 0 to 255'],
  ['rgb(-1, 0, 0)', 'Red, green and blue run from 0 to 255'],
  ['rgb(30, 100%, 50%)', 'Give red, green and blue as three plain numbers or three percentages'],
  ['rgb(30%, 100%, 50)', 'Give red, green and blue as three plain numbers or three percentages'],
  ['oklch(0.7 0.4 50)', 'That colour is outside sRGB, so HEX cannot hold it'],
  ['rgb(1, 2)', 'Write it as rgb(red, green, blue)'],
  ['rgb(1,,2)', 'Write it as rgb(red, green, blue)'],
  ['hsl(361, 0%, 0%)', 'Hue runs from 0 to 360°'],
  ['hsl(0, 101%, 0%)', 'Saturation and lightness run from 0 to 100%'],
  ['constructor', 'Enter a colour as #RRGGBB, rgb(…), hsl(…) or a name'],
  ['rgba(0, 0, 0, 128)', 'Leave out the transparency: only solid colours work here'],
  ['hsl(32,5, 50%, 100%)', 'Use three numbers, with a point for decimals'],
  ['rgb(1px 2 3)', 'Write it as rgb(red, green, blue)'],
  ['f'.repeat(101), 'That is too long to be a colour'],
])('refuses %s', (text, error) => {
  expect(readColour(text)).toEqual({ kind: 'refused', reason: error });
});

test.each([
  ['#FF8800', 'hex'],
  ['rgb(255, 136, 0)', 'rgb'],
  ['255, 136, 0', 'rgb'],
  ['#FF8800FF', 'hex'],
  ['rgba(0, 0, 0, 1.0)', 'hex'],
  ['rgb(10% 20% 30% / 100%)', 'hex'],
  ['light blue', 'hex'],
  ['oklch(0.7 0.1 200)', 'hex'],
  ['hsl(172.5, 100%, 26.7%)', 'hsl'],
])('nothing on the way to %s is called wrong', (text, notation) => {
  const readings = [...text].map((_, length) => readColour(text.slice(0, length), notation));
  expect(readings.filter(({ kind }) => kind === 'refused')).toEqual([]);
});

test('three digits are a colour in a HEX field, and the start of one in an RGB field', () => {
  expect(readColour('255').value).toEqual([0x22, 0x55, 0x55]);
  expect(readColour('255', 'rgb')).toMatchObject({ kind: 'unfinished' });
});

test('a name or another model says which colour it is', () => {
  expect(readColour('Rebecca Purple').note).toBe('Read as #663399');
  expect(readColour('oklch(0.628 0.2577 29.23)').note).toBe('Read as #FF0000');
  expect(readColour('oklch(0.7 0.4 150)').reason).toMatch(/outside sRGB/);
});

test('no text throws, and every value is a colour', () => {
  const part = fc.constantFrom(
    'rgb(',
    'hsl(',
    'lab(',
    'oklch(',
    'none ',
    '1 ',
    '99 ',
    'px',
    'turn',
    ...'#f0.,%/-) ',
  );
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: part }), fc.string({ unit: 'binary' })), (text) => {
      expect(toHex(readColour(text, 'rgb').value ?? [0, 0, 0])).toMatch(/^#[\dA-F]{6}$/);
    }),
    { numRuns: 2000 },
  );
});
