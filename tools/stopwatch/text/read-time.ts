import { toPlainDigits } from '@/lib/numbers/typed-text';
import { empty, readAs, refused, unfinished, type Reading } from '@/lib/reading';
import { clockText } from './time';

const longestMs = 100 * 3_600_000;
const example = 'Enter a time such as 90 or 1:30';

const withColons = /^(?:(?:(\d+):)?(\d+):)?(\d+)?(?:[.,](\d+))?$/;
const withUnits =
  /^(?:(\d+)(?:h|hrs?|hours?))?(?:(\d+)(?:m|mins?|minutes?|['′’]))?(?:(\d+)(?:[.,](\d+))?(?:s|secs?|seconds?|["”]|′′)?)?$/;

/** Reads seconds, m:ss or h:mm:ss, or "1 min 30 s", as milliseconds cut to hundredths. */
export function readDuration(typed: string): Reading<number> {
  const spaced = toPlainDigits(typed).normalize('NFKC').trim().toLowerCase();
  if (spaced === '') return empty;
  if (/^[-−–]/.test(spaced)) return refused('A time cannot be negative');
  // "1 30" is no more 130 than it is 1:30.
  if (/\d\s+\d/.test(spaced)) return refused(example);

  const text = spaced.replace(/\s/g, '');
  if (/[:.,]$/.test(text)) return unfinished(example);
  const parts = withColons.exec(text) ?? withUnits.exec(text);
  if (!parts || /h[a-z]*\d+$/.test(text)) return (/^\d/.test(text) ? unfinished : refused)(example);

  const [, hours, minutes, seconds = '0', fraction = ''] = parts;
  if (text.includes(':')) {
    if (Number(seconds) > 59 || (hours && Number(minutes) > 59))
      return refused('After a colon, use 00 to 59');
    if (seconds.length < 2) return unfinished('Use two digits after a colon, as in 1:05');
  }
  const wholeSeconds = (Number(hours ?? 0) * 60 + Number(minutes ?? 0)) * 60 + Number(seconds);
  const ms = wholeSeconds * 1000 + Number(fraction.padEnd(2, '0').slice(0, 2)) * 10;
  if (ms >= longestMs) return refused('Enter less than 100 hours');
  // Some write a minute and a half as 1.30.
  const looksLikeMinutes = /^\d[.,][0-5]\d$/.test(text);
  return readAs(
    ms,
    looksLikeMinutes ? `Read as ${clockText(ms)}. For minutes, use a colon.` : undefined,
  );
}
