import { BigNumber } from 'bignumber.js';
import fc from 'fast-check';
import { readRegion } from '@/lib/device/region';
import { createNumberFormatter } from '@/lib/numbers/format';
import reference from '@/test/reference/calculator.json';
import { numberLocales, setLocale } from '@/test/support/native/locale';
import { answerOf, emptyEntry, pressKey, reuseAnswer, showEntry } from './entry';
import { fraction, readFraction, writeFraction } from './fraction';
import { pasteText, readSum, typeCharacter } from './typing';

const bare = createNumberFormatter({ decimal: '.', group: '' });
const english = createNumberFormatter({ decimal: '.', group: ',' });
const german = createNumberFormatter({ decimal: ',', group: '.' });

function keyIn(keys, start = emptyEntry) {
  return [...keys.replaceAll(' ', '')].reduce(
    (entry, key) => pressKey(entry, key, english.locale),
    start,
  );
}

function resultOf(entry, numbers = bare) {
  const { answer, message } = showEntry(entry, numbers);
  return answer ?? message;
}

const expressionOf = (entry, numbers = bare) => showEntry(entry, numbers).expression;
const toNumber = (text) => new BigNumber(text.replaceAll('−', '-'));

test.each(reference.cases)('$kind: $keys', ({ keys, result, error }) => {
  const shown = resultOf(keyIn(keys));
  expect(error ? shown : toNumber(shown).toFixed()).toBe(error ?? result);
});

test.each([
  ['100−10%=', '100 − 10%', '90'],
  ['200+25%=', '200 + 25%', '250'],
  ['200×25%=', '200 × 25%', '50'],
  ['3.14', '3.14', '3.14'],
  ['123.4×.1=', '123.4 × 0.1', '12.34'],
  ['5000+500000', '5,000 + 500,000', '505,000'],
  ['0.1+0.2=', '0.1 + 0.2', '0.3'],
  ['86251.76−86250.82=', '86,251.76 − 86,250.82', '0.94'],
])('reported fault: %s, with either decimal mark', (keys, expression, result) => {
  const entry = keyIn(keys);
  const swapMarks = (text) => text.replace(/[.,]/g, (mark) => (mark === '.' ? ',' : '.'));
  const shown = (numbers) => [expressionOf(entry, numbers), resultOf(entry, numbers)];
  expect(shown(english)).toEqual([expression, result]);
  expect(shown(german)).toEqual([expression, result].map(swapMarks));
});

test.each([
  ['', '', '0'],
  ['=', '', '0'],
  ['2+3×', '2 + 3 ×', '5'],
  ['2+3×=', '2 + 3', '5'],
  ['×5', '0 × 5', '0'],
  ['−5×2', '−5 × 2', '−10'],
  ['5×±', '5 × −', '5'],
  ['5×±3', '5 × −3', '−15'],
  ['9÷−3', '9 ÷ −3', '−3'],
  ['9×−+3', '9 + 3', '12'],
  ['9×−⌫3', '9 × 3', '27'],
  ['1.2.3', '1.23', '1.23'],
  ['0±', '0', '0'],
  ['±0.5', '−0.5', '−0.5'],
  ['±0=', '0', '0'],
  ['5−5=±', '0', '0'],
  ['1.50', '1.50', '1.5'],
  ['%5%%', '5%', '0.05'],
  ['10%50', '10% × 50', '5'],
  ['100+10%×2', '100 + 10% × 2', '120'],
  ['100+10±%', '100 + −10%', '90'],
  ['8+3±%⌫⌫⌫⌫', '8', '8'],
  ['12+34=⌫⌫5', '12 + 35', '47'],
  ['1÷3=×3=−1=', '1 − 1', '0'],
  ['1÷3=×3', '0.333333333333 × 3', '1'],
  ['2+3=%', '5%', '0.05'],
  ['2+3=±7', '7', '7'],
  ['2+3=+⌫⌫', '', '0'],
  ['1÷0', '1 ÷ 0', undefined],
  ['1÷0.5', '1 ÷ 0.5', '2'],
  ['1÷0+', '1 ÷ 0 +', 'Cannot divide by zero'],
  ['1÷0=⌫4', '1 ÷ 4', '0.25'],
  ['1÷0=7', '7', '7'],
  ['999999999999+1', '999999999999 + 1', '1e12'],
  ['1÷30000000', '1 ÷ 30000000', '3.33333333333e−8'],
])('%s shows “%s” and %s', (keys, expression, result) => {
  const entry = keyIn(keys);
  expect([expressionOf(entry), resultOf(entry)]).toEqual([expression, result]);
});

test('the 201st key takes the answer away until Backspace', () => {
  const full = keyIn(`1${'+1'.repeat(99)}0`);
  for (const key of '5.+%±')
    expect(resultOf(keyIn(`${key}=`, full))).toBe('An expression takes up to 200 keys');
  expect(resultOf(keyIn('5⌫=', full))).toBe('109');
});

test('65 percentages in a row stay exact and short', () => {
  const value = answerOf(keyIn(`1÷3${'+7%'.repeat(65)}=`));
  expect(value.top.div(value.bottom).toFixed(15)).toBe(
    new BigNumber('1.07').pow(65).div(3).toFixed(15),
  );
  expect(writeFraction(value).length).toBeLessThan(200);
});

test('results beyond an exponent of 999 get a message', () => {
  const from = (value) => reuseAnswer(emptyEntry, fraction(value));
  expect(resultOf(keyIn('×9=', from('1e999')))).toBe('9e999');
  expect(resultOf(keyIn('×10=', from('1e999')))).toBe('The result is too large');
  expect(resultOf(keyIn('÷10=', from('1e-999')))).toBe('The result is too small');
});

test('a reused answer takes the place of the number being typed', () => {
  const value = reuseAnswer(keyIn('6×12'), readFraction('-1/3'));
  expect([expressionOf(value), resultOf(value)]).toEqual(['6 × −0.333333333333', '−2']);
});

const anyKeys = fc
  .array(fc.constantFrom(...'000123456789..+−×÷%±=⌫C'), { maxLength: 80, size: 'max' })
  .map((keys) => keys.join(''));

test('any key sequence gives a number or a message', () => {
  fc.assert(
    fc.property(anyKeys, (keys) => {
      const entry = keyIn(`${keys}=`);
      expect(resultOf(entry)).toMatch(/^(?!−0$)(−?\d+(\.\d+)?(e−?\d+)?|Cannot divide by zero)$/);
      expect(expressionOf(entry)).toMatch(/^[\d.e%+−×÷ ]*$/);
    }),
    { numRuns: 500 },
  );
});

test('an answer comes back from its stored text with nothing lost', () => {
  fc.assert(
    fc.property(anyKeys, (keys) => {
      const value = answerOf(keyIn(`${keys}=`));
      fc.pre(value !== undefined);
      const stored = readFraction(writeFraction(value));
      expect(stored.top.times(value.bottom).eq(value.top.times(stored.bottom))).toBe(true);
    }),
  );
});

test('dividing and multiplying by the same numbers leaves no residue', () => {
  const number = fc.integer({ min: 1, max: 1e9 }).map((thousandths) => String(thousandths / 1000));
  fc.assert(
    fc.property(number, number, number, fc.constantFrom('', '='), (a, b, c, pause) => {
      expect(resultOf(keyIn(`${a}÷${b}÷${c}${pause}×${b}×${c}−${a}=`))).toBe('0');
    }),
  );
});

describe.each(numberLocales)('written text in %s', (tag) => {
  let locale;
  beforeEach(() => {
    setLocale(tag);
    locale = readRegion().numbers;
  });
  const typed = (text) =>
    [...text].reduce((entry, key) => typeCharacter(entry, key, locale), emptyEntry);
  const pasted = (text, start = emptyEntry) => pasteText(start, text, locale);

  test.each([
    ['3,5*2', '7'],
    ['3.5 x 2', '7'],
    ['1,234.5+1', '1235.5'],
    ['1.234,5+1', '1235.5'],
    ['1 000 × 4', '4000'],
    ['1’000/4', '250'],
    ['1,00,000/4', '25000'],
    ['1.000.000-1', '999999'],
    ['$5', '5'],
    ['5 € + 3 euros', '8'],
    ['₹5 + 1 + Rs.3', '9'],
    ['9/-3', '−3'],
    ['5--3', '8'],
    ['5+-3', '2'],
    ['6÷½', '12'],
    ['2e-3*1e3', '2'],
    ['200 − 10 %', '180'],
    ['١٢+３', '15'],
  ])('%s is %s, typed or pasted', (text, result) => {
    expect([typed(`${text}=`), pasted(text)].map((entry) => resultOf(entry))).toEqual([
      result,
      result,
    ]);
  });

  test.each([
    '(2+3)*4',
    '2^3',
    '2**3',
    '5!',
    '12q*3',
    '1 2+3',
    '1,2,3',
    '1.2.3',
    '5 inch',
    'abc5',
    '10:30',
    '%5',
    '5k',
    '√9',
    '2²',
    '20 usd + 5 eur',
    '$5+€3',
    '5 usd + $1 + 2 aud',
  ])('%s gets a message, typed or pasted', (text) => {
    for (const entry of [typed(`${text}=`), pasted(`${text}=`)])
      expect(showEntry(entry, bare).message).toEqual(expect.any(String));
  });

  test.each([
    ['Fr. 12.– + Fr. 3.50', '15.5'],
    ['12,- + 3,50', '15.5'],
    ['12,-- € + 3,- €', '15'],
    ['Rs 500/- + 200', '700'],
    ['500/- - 200/-', '300'],
    ['500/-x2', '1000'],
    ['12.—/4=', '3'],
    ['9/-MXN 3', '−3'],
  ])('a price’s closing dash is no minus: %s is %s', (text, result) => {
    expect(resultOf(pasted(text))).toBe(result);
  });

  test.each(['12.-\n3.50', '500/- 200', '12.--3', '500/--200'])(
    'a dash that may close a price or subtract gets a message: %j',
    (text) => expect(showEntry(pasted(text), bare).message).toEqual(expect.any(String)),
  );

  test('pasted operators in a row are signs or a fault, and never replace each other', () => {
    const operators = fc.string({ unit: fc.constantFrom(...'+-*/'), minLength: 2, maxLength: 4 });
    fc.assert(
      fc.property(operators, ([first, ...signs]) => {
        const { answer } = showEntry(pasted(`6 ${first}${signs.join('')} 3`), bare);
        const last = signs.reduce((value, sign) => (sign === '-' ? -value : value), 3);
        const right = { '+': 6 + last, '-': 6 - last, '*': 6 * last, '/': 6 / last }[first];
        expect(answer && toNumber(answer).toNumber()).toBe(
          /[*/]/.test(signs.join('')) ? undefined : right,
        );
      }),
    );
    expect(resultOf(pasted('-3', keyIn('5+±')))).toBe('8');
  });

  test('three digits after a foreign mark are never a number that no one means', () => {
    const mark = locale.decimal === '.' ? ',' : '.';
    expect(resultOf(typed(`3${mark}000*4`))).toBe('12000');
    expect(resultOf(typed(`200*3${mark}125%`))).toMatch(/^That could be 3125 or 3[.,]125/);
  });

  test('a copied answer pastes back the same', () => {
    const numbers = createNumberFormatter(locale);
    fc.assert(
      fc.property(anyKeys, (keys) => {
        const entry = keyIn(`${keys}=`);
        fc.pre(answerOf(entry) !== undefined);
        const shown = resultOf(entry, numbers);
        expect(resultOf(pasted(numbers.plain(shown), entry), numbers)).toBe(shown);
      }),
      { examples: [['1÷30000000'], ['−999999999×999999999'], ['1.234']] },
    );
  });

  test('any text gives a number or a message', () => {
    const texts = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.string({ unit: fc.constantFrom(..."019.,' +-*/%e$(=n") }),
    );
    fc.assert(
      fc.property(texts, (text) => {
        for (const entry of [typed(`${text}=`), pasted(`${text}=`)])
          expect(resultOf(entry)).toMatch(/^(−?\d[\d.e−]*$|[A-Z][a-z]+ )/);
      }),
      { numRuns: 300 },
    );
  });

  test('only a sum is read as one', () => {
    expect(['12*7.5', '15% of 80'].map((text) => resultOf(readSum(text, locale)))).toEqual([
      '90',
      '12',
    ]);
    expect(
      ['12', '12+', 'tip', '1/0', '2027-01-06', '5 km', '2+3=5'].filter((text) =>
        readSum(text, locale),
      ),
    ).toEqual([]);
  });
});
