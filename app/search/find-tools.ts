import { searchWords } from '@/lib/text/search';
import { tools, type Tool } from '@/tools/registry';

type Word = { spelt: string; stem: string };
type Names = { tool: Tool; title: Word[]; joined: Word; others: Word[] };

/** Left out of a search that has other words. "and" stands for the "&" in a title. */
const fillers = new Set(['a', 'an', 'and', 'the', 'my', 'to', 'in', 'of', 'for']);
const shortestWithSlip = 4;

/** The stem is what a word shares with its plural and its American spelling. */
function toWord(spelt: string): Word {
  const stem = spelt
    .replace(/(..)ies$/, '$1y')
    .replace(/(ch|sh|ss|x)es$|(..[^s])s$/, '$1$2')
    .replace(/(...)our/, '$1or')
    .replace(/tre$/, 'ter');
  return { spelt, stem };
}

const names: readonly Names[] = tools.map((tool) => ({
  tool,
  title: searchWords(tool.title).map(toWord),
  joined: toWord(searchWords(tool.title).join('')),
  others: searchWords(tool.words).map(toWord),
}));

/** One letter wrong, missing or extra, or two swapped. */
function isOneSlipFrom(typed: string, word: string): boolean {
  let at = 0;
  while (at < typed.length && typed[at] === word[at]) at += 1;
  const swapped = typed[at] === word[at + 1] && typed[at + 1] === word[at];
  return (
    typed.slice(at + 1) === word.slice(at + 1) ||
    typed.slice(at) === word.slice(at + 1) ||
    typed.slice(at + 1) === word.slice(at) ||
    (swapped && typed.slice(at + 2) === word.slice(at + 2))
  );
}

function scoreAsTyped(typed: Word, { title, joined, others }: Names): number {
  const is = (word: Word): boolean => word.stem === typed.stem;
  const begins = (word: Word): boolean =>
    word.spelt.startsWith(typed.spelt) || word.stem.startsWith(typed.spelt);
  if (title.some(is) || is(joined)) return 6;
  if (begins(joined)) return 5;
  if (title.some(begins)) return 4;
  if (others.some(is)) return 3;
  if (typed.spelt.length > 2 && joined.spelt.includes(typed.spelt)) return 2;
  return others.some(begins) ? 1 : 0;
}

function scoreWithSlip(typed: Word, { title, joined, others }: Names): number {
  const { length } = typed.spelt;
  if (length < shortestWithSlip) return 0;
  const near = (word: Word): boolean =>
    isOneSlipFrom(typed.spelt, word.spelt) || isOneSlipFrom(typed.stem, word.stem);
  const nearStart = (word: Word): boolean =>
    length > shortestWithSlip && isOneSlipFrom(typed.spelt, word.spelt.slice(0, length));
  if (title.some(near) || near(joined)) return 3;
  if (others.some(near)) return 2;
  return title.some(nearStart) ? 1 : 0;
}

/** A word's score for each tool. It is taken for a slip only if no tool knows it as it stands. */
function scoreWord(typed: Word): number[] {
  const scores = names.map((each) => scoreAsTyped(typed, each));
  return scores.some(Boolean) ? scores : names.map((each) => scoreWithSlip(typed, each));
}

/** The tools that match every word, in any order. The best is first, and of equals the shortest. */
export function findTools(search: string): Tool[] {
  const all = searchWords(search);
  const telling = all.filter((word) => !fillers.has(word));
  const scores = [...new Set(telling.length > 0 ? telling : all)].map(toWord).map(scoreWord);
  // A letter or two begin some word of most tools, so they get one row of the best.
  const most = all.join('').length > 2 ? Infinity : 3;
  return names
    .map(({ tool, title }, index) => {
      const own = scores.map((ofWord) => ofWord[index] ?? 0);
      const total = own.includes(0) ? 0 : own.reduce((sum, score) => sum + score, 0);
      return { tool, total, titleWords: title.length };
    })
    .filter(({ total }) => total > 0)
    .sort((a, b) => b.total - a.total || a.titleWords - b.titleWords)
    .slice(0, most)
    .map(({ tool }) => tool);
}
