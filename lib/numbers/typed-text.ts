/** The zeros of the Arabic-Indic, Persian, Devanagari, Bengali and full-width digits. */
const zeros = [0x660, 0x6f0, 0x966, 0x9e6, 0xff10];

export function toPlainDigits(text: string): string {
  return text.replace(/\p{Nd}/gu, (digit) => {
    const code = digit.charCodeAt(0);
    const zero = zeros.find((start) => code >= start && code <= start + 9);
    return zero === undefined ? digit : String(code - zero);
  });
}

/** One form for each digit, sign and mark. A tab or line break stays one, since it never groups. */
export function toPlainMarks(text: string): string {
  return toPlainDigits(text)
    .replace(/\p{Cf}/gu, '')
    .replace(/[¼-¾⅐-⅞]/g, (glyph) => ` ${glyph.normalize('NFKC')} `)
    .replace(/[！-～￠-￦℃℉]/g, (wide) => wide.normalize('NFKC'))
    .replace(/[−‐-—]/g, '-')
    .replace(/[’‘′´`ʼ٬]/g, "'")
    .replace(/''|[”“″]/g, '"')
    .replace(/[º˚]/g, '°')
    .replace(/،/g, ',')
    .replace(/٪/g, '%')
    .replace(/\s+/g, (gap) => (/[\t\n\r]/.test(gap) ? '\n' : ' '))
    .replace(/ ?[/⁄∕] ?/g, '/');
}

/** Without what follows a price and is no part of it: "12.–", "500/-", or who pays a bill's odd cent. */
export function withoutFlourish(text: string): string {
  return text.replace(/ \(\d+ pays? [\d., pays]+\)$/, '').replace(/(\d)[.,/]--?(?=\D*$)/, '$1');
}

/** `words` are what stands before and after the digits: "-US$ 1,200 each" has "US$" and "each". */
export type Amount = { signs: string; numeral: string; words: string[] };

const amountShape =
  /^([-+]?) ?((?:rs|s?fr|kr|rp)\.|[^\d.,٫+-]*) ?([-+]?) ?((?:[\d.,٫]+(?:['/ -][\d.,٫]+)*(?:e[-+]?\d{1,3})?)?)([^]*)$/i;

export function splitAmount(text: string): Amount {
  const [, outer = '', before = '', inner = '', numeral = '', after = ''] =
    amountShape.exec(text) ?? [];
  return { signs: outer + inner, numeral, words: [before.trim(), after.trim()].filter(Boolean) };
}
