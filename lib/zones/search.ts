import zoneGroups from '@vvo/tzdb/raw-time-zones.json';
import { tidyTyped } from '@/lib/text/tidy-typed';
import { zoneOffset } from './offset';
import { allPlaces, bestKnownPlaces, idleWords, searchName, type ListedPlace } from './places';

const maxSummerShift = 120;
const offsetShape =
  /^\(?(etc\/gmt|utc|gmt)? ?([-+]) ?(\d\d?)(?:([:.,h]?)(\d\d)|([:.,h])(\d?))?\)?$/;

/** Reads UTC+5:30, GMT-8, +0530 and +5.5 as minutes ahead of UTC. */
function readOffset(text: string): number | undefined {
  const match = offsetShape.exec(text);
  if (!match) return undefined;
  const [, prefix, sign, hours] = match;
  const mark = match[4] ?? match[6] ?? '';
  const figures = (match[5] ?? match[7] ?? '').padEnd(2, '0');
  // No zone is at 50 or 75 minutes, and none at three tenths of an hour.
  const isFraction = /[.,]/.test(mark) && ['50', '75'].includes(figures);
  const size = 60 * Number(hours) + Number(figures) * (isFraction ? 0.6 : 1);
  // The zone database's own names have the opposite sign.
  return (sign === '-') === (prefix === 'etc/gmt') ? size : -size;
}

function placesAt(offset: number, instant: number): ListedPlace[] {
  const groups = zoneGroups.filter(({ name, rawOffsetInMinutes: standard, dstAbbreviation }) => {
    // Each zone that is asked needs a formatter, which is slow to make.
    const possible =
      offset >= standard && offset <= standard + (dstAbbreviation ? maxSummerShift : 0);
    return possible && zoneOffset(name, instant) === offset;
  });
  const names = new Set([...groups.map(({ name }) => name), offset === 0 && 'UTC']);
  return allPlaces().filter(({ group }) => names.has(group));
}

function placesNamed(words: readonly string[]): ListedPlace[] {
  if (words.length === 0) return bestKnownPlaces();
  const whole = ` ${words.join(' ')} `;
  const starts = words.map((word) => ` ${word}`);
  const matches = allPlaces().filter((place) =>
    starts.every((start) => place.words.includes(start)),
  );
  const begun = whole.trimEnd();
  // A first letter matches most places, so only those with a whole word in common are ranked finely.
  const wholeMatches = matches.filter((place) =>
    starts.some((start) => place.words.includes(`${start} `)),
  );
  const rankings: ((match: ListedPlace) => boolean)[] = [
    ({ countries }) => countries.includes(whole),
    ({ region }) => region === whole,
    ({ name, times }) => name === whole && times.includes(whole),
    ({ times }) => times.includes(whole),
    ({ name }) => name === whole,
    ({ name }) => whole.endsWith(name),
    ({ name }) => name.startsWith(whole) || whole.startsWith(name),
    ({ words: all }) => whole.length > 3 && all.includes(whole),
  ];
  const ranked = [
    ...rankings.flatMap((ranks) => wholeMatches.filter(ranks)),
    ...matches.filter(({ name }) => name.startsWith(begun)),
    ...matches.filter(({ countries }) => countries.some((country) => country.startsWith(begun))),
  ];
  return [...new Set(ranked.concat(matches))];
}

/**
 * Finds places by city, state, country, the name of their time or their offset at that instant,
 * best match first. With no words, the prominent ones.
 */
export function searchPlaces(search: string, instant: number): ListedPlace[] {
  const text = tidyTyped(search);
  if (text === undefined) return [];
  const offset = readOffset(text);
  if (offset !== undefined) return placesAt(offset, instant);

  // Invitations write "(UTC-08:00) Pacific Time (US & Canada)".
  const name = text.replace(/\([^()]*\)/g, ' ').trim() || text;
  const words = searchName(name).split(' ').filter(Boolean);
  const places = placesNamed(words);
  if (places.length > 0) return places;
  // "Pacific sta" is on its way to "Pacific Standard Time", and "Zuerich" is Zürich.
  return idleWords.some((idle) => idle.startsWith(words.at(-1) ?? ''))
    ? placesNamed(words.slice(0, -1))
    : placesNamed(words.map((word) => word.replace(/([aou])e/g, '$1')));
}
