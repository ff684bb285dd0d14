import { splitLines } from '@/lib/text/lines';
import { apostrophe, capitalise, patternsFor } from './letters';

/** A word in its text. `gap` is what parts it from the word before, if there is one. */
type Place = { word: string; gap: string | undefined; before: string; after: string };

const contextLength = 12;

// A link's path can depend on its case.
const links = /\b(?:https?:\/\/|www\.)\S+|\b[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+/gi;
/** iPhone, McDonald, O'Brien. */
const nameWithInnerCapital = new RegExp(
  `^(?:[ie]|[A-Z][a-z]+|[ODL]${apostrophe})[A-ZÀ-Þ][a-zß-ÿ]{2,}(?:${apostrophe}s)?$`,
);
const namePrefix = new RegExp(`^(?:o${apostrophe}(?!clock)|mc)(?=[a-z]{3})`, 'i');

/** The ends of "friend(s)", "(s)he", "ami·e", "Lehrer*innen" and "example.com". */
function continuesWord({ word, gap, before, after }: Place): boolean {
  if (gap === '(' || gap === '[') return word.length <= 5 && /^[)\]]/.test(after);
  if (gap === ')' || gap === ']') return /[([][^\s\d]{1,5}$/.test(before);
  if (gap === '*' || gap === ':') return /^in(nen)?$/i.test(word);
  return (
    gap === '·' || (gap === '.' && word.length > 1 && !isCapitalised(word) && !/\d$/.test(before))
  );
}

function isCapitalised(word: string): boolean {
  return word !== word.toLowerCase() && word === capitalise(word);
}

function capitaliseName(word: string): string {
  const [prefix] = namePrefix.exec(word) ?? [];
  return prefix ? capitalise(prefix) + capitalise(word.slice(prefix.length)) : capitalise(word);
}

function recase(text: string, needsCapital: (place: Place) => boolean): string {
  const linksAhead = [...text.matchAll(links)].reverse();
  let previousEnd = 0;
  return text.replace(patternsFor(text).words, (word: string, start: number) => {
    const end = start + word.length;
    const place = {
      word,
      gap: previousEnd === 0 ? undefined : text.slice(previousEnd, start),
      before: text.slice(Math.max(0, previousEnd - contextLength), previousEnd),
      after: text.slice(end, end + contextLength),
    };
    previousEnd = end;
    let link = linksAhead.at(-1);
    while (link && link.index + link[0].length <= start) {
      linksAhead.pop();
      link = linksAhead.at(-1);
    }
    if ((link && link.index <= start) || nameWithInnerCapital.test(word)) return word;
    return !continuesWord(place) && needsCapital(place) ? capitaliseName(word) : word.toLowerCase();
  });
}

export function toTitle(text: string): string {
  return recase(text, () => true);
}

const lastWord = (choices: string): RegExp => new RegExp(`(?:^|[\\s("“‘«/-])(?:${choices})$`, 'i');

const sentenceEnd = /[.!?…؟।]["'’”“»«)\]]*\s|[。！？]/;
const pauseOrQuotation = /\.\.\.|…|[!?]\s?["'’”“»)\]]/;
const honorific = lastWord('mr|mrs|dr|prof|mme|mlle|smt');
const abbreviation = lastWord(
  '(?:[a-z]\\. ?)+[a-z]|[\\d:.]+[ap]\\.m|ph\\.d|p\\. ?ex|[dpuz]|vs|etc|approx|incl|excl|cf|ca|dept|inc|ltd|pvt|' +
    'jr|sr|st|ave|rs|oz|lbs?|ft|tsp|tbsp|hrs?|mins?|mon|tues?|thurs?|fri|' +
    'jan|feb|apr|aug|sept?|oct|nov|dec|bzw|usw|ggf|evtl|inkl|vgl|nr|env',
);
const pronounI = new RegExp(`^i(?:${apostrophe}(?:m|d|ll|ve))?$`, 'i');
const beforeItalianArticle = lastWord('tutti|con|per|tra|fra|sono');

function isPronounI({ word, gap = '', before, after }: Place): boolean {
  if (!pronounI.test(word)) return false;
  // The i of "i.e.", "a.i." and "i. d. R.".
  if (gap === '.' || /^\. ?[a-z]\./i.test(after)) return false;
  return (
    word !== 'i' ||
    !((gap.endsWith('(') && after.startsWith(')')) || beforeItalianArticle.test(before))
  );
}

function startsSentence({ word, gap, before, after }: Place): boolean {
  if (gap === ' ') return false;
  if (gap === undefined || splitLines(gap).length > 1) return true;
  if (!sentenceEnd.test(gap)) return false;
  // These may end a sentence or not, so the writer's own capital decides.
  const betweenInitials =
    /(^|\s)[a-z]$/i.test(before) && word.length === 1 && after.startsWith('.');
  if (betweenInitials || pauseOrQuotation.test(gap)) return word !== word.toLowerCase();
  if (/^\.[^.!?]*$/.test(gap) && abbreviation.test(before))
    return isCapitalised(word) && (word.length > 1 || after !== after.toUpperCase());
  return true;
}

export function toSentences(text: string): string {
  return recase(
    text,
    (place) =>
      startsSentence(place) ||
      isPronounI(place) ||
      (place.after.startsWith('. ') && honorific.test(place.word)),
  );
}
