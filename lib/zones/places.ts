import zoneGroups from '@vvo/tzdb/raw-time-zones.json';
import {
  countriesOfLinks,
  leadingZones,
  moreCities,
  moreCountryNames,
  moreTimeNames,
  prominentPlaces,
  regionCities,
} from '@/data/cities';
import { searchWords } from '@/lib/text/search';

export type Place = { label: string; ianaZone: string };

/** The names are written by `searchName`. `group` is the main zone of those whose clocks agree with it. */
export type ListedPlace = Place & {
  detail: string;
  name: string;
  region: string | undefined;
  countries: readonly string[];
  times: readonly string[];
  /** Every name that finds it. */
  words: string;
  group: string;
};

type ZoneGroup = (typeof zoneGroups)[number];

const namedAfterPlace =
  /^(Africa|America|Antarctica|Arctic|Asia|Atlantic|Europe|Indian|Pacific)\/|^Australia\/(?!(West|South|North|ACT|NSW|LHI|Victoria|Queensland|Tasmania)$)/;

/** "Pacific Time", "Pacific Standard Time" and "the Pacific time zone" are one. */
export const idleWords = [
  'the',
  'standard',
  'daylight',
  'saving',
  'savings',
  'summer',
  'time',
  'zone',
  'timezone',
];

/** Folded, with a space around each word. "St. John's" is " st johns ". */
export function searchName(text: string): string {
  const words = searchWords(text.replace(/['‘’.]/g, '').replace(/\bsaint\b/i, 'st'));
  return ` ${words.filter((word) => !idleWords.includes(word)).join(' ')} `;
}

/** "America/New_York" is "New York". */
function zoneLabel(zone: string): string {
  return zone.slice(zone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

/** New York and New York City are one place. */
function placeKey(name: string): string {
  return name.replace(/ city $/, ' ');
}

function listPlaces(zone: ZoneGroup): ListedPlace[] {
  const placeZones = zone.group.filter((name) => namedAfterPlace.test(name));
  const zoneByPlace = new Map(
    placeZones.toReversed().map((name) => [placeKey(searchName(zoneLabel(name))), name]),
  );
  const regionByCity = new Map(
    Object.entries(regionCities[zone.name] ?? {}).map(([region, city]) => [
      city,
      searchName(region),
    ]),
  );
  const ownCountries = [zone.countryName, ...(moreCountryNames[zone.countryCode] ?? [])].map(
    searchName,
  );
  const times = [
    zone.alternativeName,
    zone.abbreviation,
    zone.dstAbbreviation ?? '',
    ...(moreTimeNames[zone.name] ?? []),
  ]
    // Some zones have an offset for an abbreviation.
    .filter((time) => /^\D+$/.test(time))
    .map(searchName);
  const aliases = zone.group.filter((name) => !namedAfterPlace.test(name));
  const zoneWords = times.join('') + searchName([zone.name, ...aliases].join(' '));

  const places = new Map<string, ListedPlace>();
  const cities = [...zone.mainCities, ...(moreCities[zone.name] ?? []), ...regionByCity.keys()];
  const namesake = cities.filter((city) => city === zoneLabel(zone.name));
  for (const label of [...namesake, ...cities, ...[zone.name, ...placeZones].map(zoneLabel)]) {
    const name = searchName(label);
    const key = placeKey(name);
    if (places.has(key)) continue;
    // Zones of a group agree today, but Melbourne's past is not Sydney's.
    const ianaZone = zoneByPlace.get(key) ?? zone.name;
    const abroad = countriesOfLinks[ianaZone];
    const countries = abroad ? [] : ownCountries;
    const region = regionByCity.get(label);
    const ownWords = ianaZone === zone.name ? '' : searchName(ianaZone);
    places.set(key, {
      label,
      ianaZone,
      detail: `${abroad ?? zone.countryName.trim()} · ${zone.alternativeName}`,
      name,
      region,
      countries,
      times,
      words: name + (region ?? '') + countries.join('') + zoneWords + ownWords,
      group: zone.name,
    });
  }
  return [...places.values()];
}

const placesByGroup = new Map<ZoneGroup, ListedPlace[]>();

function placesOf(zone: ZoneGroup): ListedPlace[] {
  const places = placesByGroup.get(zone) ?? listPlaces(zone);
  placesByGroup.set(zone, places);
  return places;
}

/** Listing every place at once would hold up a key. Returns whether any are left to list. */
export function listSomePlaces(): boolean {
  const unlisted = zoneGroups.filter((zone) => !placesByGroup.has(zone));
  unlisted.splice(0, 15).forEach(placesOf);
  return unlisted.length > 0;
}

function universalTime(): ListedPlace {
  const detail = 'Coordinated Universal Time';
  const times = ['Etc/UTC', detail, 'GMT', 'Greenwich Mean Time', 'Zulu'].map(searchName);
  const names = { name: searchName('UTC'), region: undefined, countries: [], times };
  return { label: 'UTC', ianaZone: 'UTC', detail, ...names, words: times.join(''), group: 'UTC' };
}

let prominent: ListedPlace[] | undefined;
let listed: ListedPlace[] | undefined;

export function bestKnownPlaces(): ListedPlace[] {
  prominent ??= prominentPlaces.flatMap((label) => {
    if (label === 'UTC') return universalTime();
    const groups = zoneGroups.filter(({ mainCities }) => mainCities.includes(label));
    // Of two cities with one name, the prominent one is the one that a zone is named after.
    const group = groups.find(({ name }) => zoneLabel(name) === label) ?? groups[0];
    return group ? placesOf(group).filter((place) => place.label === label) : [];
  });
  return prominent;
}

/** Every place, with those that most people mean first. */
export function allPlaces(): readonly ListedPlace[] {
  if (listed) return listed;
  const leading = leadingZones.flatMap((zone) =>
    zoneGroups.filter(({ name }) => name === zone).flatMap((group) => placesOf(group).slice(0, 1)),
  );
  listed = [...new Set([...bestKnownPlaces(), ...leading, ...zoneGroups.flatMap(placesOf)])];
  return listed;
}

export function isListedZone(zone: string): boolean {
  return (
    zone === 'UTC' || zoneGroups.some(({ name, group }) => name === zone || group.includes(zone))
  );
}
