import type { Answerer } from '@/lib/home/answer';
import { readNumber } from '@/lib/numbers/parse';
import { mixesCurrencies } from '@/lib/numbers/unit-words';
import { fillIn, modeNames, type ModeName } from './kept';
import { modes, ruleForX, writeAnswer } from './modes';

const phrases: Record<ModeName, RegExp> = {
  portion: /^(.+?) ?% ?of ?(.+)$/i,
  share: /^(.+) (?:is what %(?: of)?|as (?:a )?% of|out of) (.+)$/i,
  change: /^(?:the )?% change (?:from )?(.+) to (.+)$/i,
};

export const percentageAnswer: Answerer = (question, { numbers, settings }) => {
  const text = question.replace(/per ?cent(?:age)?/gi, '%');
  for (const name of modeNames) {
    const mode = modes[name];
    const [, xText = '', yText = ''] = phrases[name].exec(text) ?? [];
    const x = readNumber(xText, numbers.locale, ruleForX(mode));
    const y = readNumber(yText, numbers.locale);
    if (!x.value || !y.value || mixesCurrencies([xText, yText])) continue;
    const outcome = mode.solve(x.value, y.value);
    return {
      caption: mode.question(numbers.exact(x.value), numbers.exact(y.value)),
      figure: outcome.ok ? writeAnswer(mode, outcome.value, numbers, settings.decimals) : undefined,
      note: outcome.ok ? (x.note ?? y.note) : outcome.error,
      open: () => fillIn(name, xText, yText),
    };
  }
  return undefined;
};
