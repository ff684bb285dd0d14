import fc from 'fast-check';
import { previewOf } from '@/lib/text/preview';
import reference from '@/test/reference/text.json';
import { caseForms } from './forms';

const convert = (name, text) => caseForms.find((form) => form.name === name).convert(text);

test.each(reference.cases.filter(({ kind }) => kind === 'case'))('converts $text', (row) => {
  expect(convert('UPPER', row.text)).toBe(row.upper);
  expect(convert('lower', row.text)).toBe(row.lower);
  expect(convert('camelCase', row.text)).toBe(row.camelCase);
  expect(convert('snake_case', row.text)).toBe(row.snake_case);
});

test('reported fault: accented letters are kept', () => {
  expect(convert('snake_case', 'café noir')).toBe('café_noir');
});

test.each([
  ['Title', "don't STOP, it’s 'fine'", "Don't Stop, It’s 'Fine'"],
  ['Title', 'the 1st well-known\r\n\r\ne\u0301cole', 'The 1st Well-Known\r\n\r\nE\u0301cole'],
  ['Title', 'ΩΣ İSTANBUL ﬁsh თბილისი', 'Ως İstanbul Fish თბილისი'],
  ['Sentence', 'HELLO THERE. HOW ARE YOU? "FINE!" OK', 'Hello there. How are you? "Fine!" Ok'],
  ['Sentence', '  ¿qué TAL?\n- milk\n- eggs', '  ¿Qué tal?\n- Milk\n- Eggs'],
  ['Sentence', 'it is 3.50 at example.com, e.g. tea', 'It is 3.50 at example.com, e.g. tea'],
  ['Sentence', "SO I SAID I'M IN", "So I said I'm in"],
  ['Sentence', 'tutti i giorni', 'Tutti i giorni'],
  [
    'Title',
    "o'brien, O’NEIL and mcdonald at 5 o'clock",
    "O'Brien, O’Neil And McDonald At 5 O'clock",
  ],
  [
    'Title',
    'it`s don´t isnʼt box(es) (s)he (new) hy\u00adphen',
    'It`s Don´t Isnʼt Box(es) (S)he (New) Hy\u00adphen',
  ],
  ['Title', 'ami(e)s étudiant·e·s lehrer*innen', 'Ami(e)s Étudiant·e·s Lehrer*innen'],
  [
    'Title',
    "my iPhone, YouTube, D'Angelo and the U.S.A.",
    "My iPhone, YouTube, D'Angelo And The U.S.A.",
  ],
  [
    'Title',
    'see example.com, https://a.io/xY/z or me@a.io now',
    'See Example.com, https://a.io/xY/z Or me@a.io Now',
  ],
  ['Title', 'hELLO wORLD', 'Hello World'],
  [
    'Sentence',
    'so i think i‘ll go, i.e. (i) soon. so do i.',
    'So I think I‘ll go, i.e. (i) soon. So do I.',
  ],
  ['Sentence', 'AT 5 P.M. ON FOOT, TEA ETC. A LOT', 'At 5 p.m. on foot, tea etc. a lot'],
  [
    'Sentence',
    "Go at 9a.m. sharp or 5 p.m. Then ask O'Brien",
    "Go at 9a.m. sharp or 5 p.m. Then ask O'Brien",
  ],
  ['Sentence', 'ask dr. smith in the u.s. today', 'Ask Dr. Smith in the u.s. today'],
  [
    'Sentence',
    'es ist z. b. gut bzw. ca. fünf, i. d. r. mehr. ja',
    'Es ist z. b. gut bzw. ca. fünf, i. d. r. mehr. Ja',
  ],
  ['Sentence', 'voir p. ex. ceci ! et cela ?', 'Voir p. ex. ceci ! Et cela ?'],
  ['Sentence', '"why?" she said... and left', '"Why?" she said... and left'],
  ['snake_case', 'don‘t isnʼt hy\u00adphen ΩΣ x', 'dont_isnt_hyphen_ως_x'],
  ['camelCase', "don't stop O'Brien", 'dontStopObrien'],
  ['camelCase', 'cafe\u0301 e\u0301clair', 'cafe\u0301E\u0301clair'],
  ['snake_case', 'cafe\u0301Noir', 'cafe\u0301_noir'],
  ['snake_case', 'मेरा नाम สวัสดี', 'मेरा_नाम_สวัสดี'],
  ['snake_case', 'می\u200cروم ❤\ufe0f', 'می\u200cروم'],
  ['snake_case', 'top10Tips 3D parseURLs XMLIsValid', 'top10_tips_3d_parse_urls_xml_is_valid'],
])('%s of %j is %j', (name, text, expected) => {
  expect(convert(name, text)).toBe(expected);
});

test('the four prose forms change nothing but case', () => {
  const key = fc.constantFrom(..."aBéÉяЯ你ि\u0301 \r\n.!'’-_1🎉");
  fc.assert(
    fc.property(fc.string({ unit: key, size: 'medium' }), (text) => {
      for (const name of ['UPPER', 'lower', 'Title', 'Sentence'])
        expect(convert(name, text).toLowerCase()).toBe(text.toLowerCase());
    }),
  );
});

test('Western text converts the same beside another script', () => {
  const key = fc.constantFrom(..."asBXéÉœ ª×.'’-_1🎉");
  fc.assert(
    fc.property(fc.string({ unit: key, size: 'medium' }), (text) => {
      for (const form of caseForms)
        expect(form.convert(`${text}\n你`).replace(/[\n_]?你$/, '')).toBe(form.convert(text));
    }),
  );
});

test('one word as long as the limit converts whole', () => {
  for (const form of caseForms) expect(form.convert('é'.repeat(200_000))).toHaveLength(200_000);
});

test('a preview ends between characters, at 200 of them or five lines', () => {
  expect(previewOf('🇬🇧'.repeat(200), 200).shortened).toBe(false);
  expect(previewOf('🇬🇧'.repeat(201), 200)).toEqual({ start: '🇬🇧'.repeat(200), shortened: true });
  expect(previewOf('\n1\n2\n3\n4\r\n5\n6', 200)).toEqual({
    start: '1\n2\n3\n4\r\n5',
    shortened: true,
  });
});
