import zoneGroups from '@vvo/tzdb/raw-time-zones.json';
import { moreCities, moreCountryNames, prominentPlaces } from '@/data/cities';
import { searchWords } from '@/lib/text/search';

export type Place = { label: string; ianaZone: string };
export type FoundPlace = Place & { detail: string };

/** `name` and `words` are folded, with a space around each word. */
type Entry = FoundPlace & { name: string; words: string };
type ZoneGroup = (typeof zoneGroups)[number];

const maxSearchLength = 100;
const namedAfterPlace =
  /^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//;

function spaced(text: string): string {
  // "St. John's" is typed as "st johns".
  return ` ${searchWords(text.replace(/['‘’.]/g, '')).join(' ')} `;
}

/** "America/New_York" is "New York". */
function zoneLabel(zone: string): string {
  return zone.slice(zone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** New York and New York City are one place. */
function placeKey(name: string): string {
  return name.replace(/ city $/, ' ');
}

function entriesOf(zone: ZoneGroup): Entry[] {
  const placeZones = zone.group.filter((name) => namedAfterPlace.test(name));
  const zoneByPlace = new Map(
    placeZones.toReversed().map((name) => [placeKey(spaced(zoneLabel(name))), name]),
  );
  const zoneWords = spaced(
    [
      zone.name,
      zone.alternativeName,
      zone.abbreviation,
      zone.dstAbbreviation,
      zone.countryName,
      moreCountryNames[zone.countryCode],
      ...zone.group.filter((name) => !namedAfterPlace.test(name)),
    ].join(' '),
  );
  const cities = [...zone.mainCities, ...(moreCities[zone.name] ?? [])];
  const detail = `${zone.countryName} · ${zone.alternativeName}`;
  const entries = new Map<string, Entry>();
  for (const label of [...cities, zoneLabel(zone.name)]) {
    const name = spaced(label);
    const key = placeKey(name);
    if (entries.has(key)) continue;
    // Zones of a group agree today, but Melbourne's past is not Sydney's.
    const ianaZone = zoneByPlace.get(key) ?? zone.name;
    const words = name + zoneWords + (ianaZone === zone.name ? '' : spaced(ianaZone));
    entries.set(key, { label, ianaZone, detail, name, words });
  }
  for (const [name, ianaZone] of zoneByPlace) {
    if (entries.has(name)) continue;
    // A group can reach into another country, so these show their zone's name instead.
    const label = zoneLabel(ianaZone);
    entries.set(name, { label, ianaZone, detail: ianaZone, name, words: spaced(ianaZone) });
  }
  return [...entries.values()];
}

let index: Entry[] | undefined;

function allEntries(): Entry[] {
  if (index) return index;
  const utc = { label: 'UTC', ianaZone: 'UTC', detail: 'Coordinated Universal Time' };
  const entries = [
    {
      ...utc,
      name: spaced(utc.label),
      words: spaced(`Etc/UTC ${utc.detail} GMT Greenwich Mean Zulu`),
    },
    ...zoneGroups.flatMap(entriesOf),
  ];
  // Of two cities with one name, the prominent one is the one that a zone is named after.
  const prominent = prominentPlaces.flatMap((label) => {
    const namesakes = entries.filter((each) => each.label === label);
    return namesakes.find((each) => zoneLabel(each.ianaZone) === label) ?? namesakes;
  });
  index = [...new Set([...prominent, ...entries])];
  return index;
}

/** Finds places by city, country or zone name, best match first. With no words, the prominent ones. */
export function searchPlaces(search: string): FoundPlace[] {
  if (search.length > maxSearchLength) return [];
  const whole = spaced(search);
  const typed = whole.split(' ').filter(Boolean);
  if (typed.length === 0) return allEntries().slice(0, prominentPlaces.length);

  const matches = allEntries().filter(({ words }) =>
    typed.every((word) => words.includes(` ${word}`)),
  );
  const rankings: ((match: Entry) => boolean)[] = [
    ({ name }) => name === whole,
    ({ name }) => whole.endsWith(name),
    ({ name }) => name.startsWith(whole),
    ({ words }) => words.includes(whole),
    ({ name }) => name.startsWith(whole.trimEnd()),
  ];
  return [...new Set([...rankings.flatMap((ranks) => matches.filter(ranks)), ...matches])];
}
