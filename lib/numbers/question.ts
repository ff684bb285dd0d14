import { maxNumberLength } from './parse';
import { toPlainMarks } from './typed-text';

type Sides = { given: string; wanted?: string };

/** Each way to part "5 in in cm" into what is given and what is wanted, then the text as a whole. */
export function sidesOf(question: string): Sides[] {
  if (question.length > maxNumberLength || !/\p{N}/u.test(question)) return [];
  const text = toPlainMarks(question)
    .replace(/^\s*(convert|what is) |\?\s*$/gi, '')
    .trim();
  const links = [...text.matchAll(/ (?:in|to|into|as)(?= )|=|->|→/gi)];
  return [
    ...links.map(({ 0: link, index }) => ({
      given: text.slice(0, index).trim(),
      wanted: text.slice(index + link.length).trim(),
    })),
    { given: text },
  ];
}
