import { getCalendars, getLocales } from 'expo-localization';
import { currencies } from '@/data/currencies';

export type UnitSystem = 'metric' | 'imperial';
export type NumberLocale = { decimal: string; group: string; lakhGrouping?: boolean };
export type Region = {
  languageTag: string;
  country: string | null;
  currency: string | null;
  unitSystem: UnitSystem;
  numbers: NumberLocale;
};

const imperialRegions = ['US', 'LR', 'MM'];
const lakhRegions = ['IN', 'BD', 'NP'];

export function readRegion(): Region {
  const {
    languageTag,
    regionCode,
    currencyCode,
    measurementSystem,
    decimalSeparator,
    digitGroupingSeparator,
  } = getLocales()[0];
  // Browsers report no measurement system.
  const imperial = measurementSystem
    ? measurementSystem === 'us'
    : imperialRegions.includes(regionCode ?? '');
  // Answers use Western digits, so other scripts' separators give way to the Western ones.
  const decimal = decimalSeparator === ',' ? ',' : '.';
  const reported = (digitGroupingSeparator ?? '').replace(/\s/, '\u00a0');
  const usable = /^[.,'’\u00a0]$/.test(reported) && reported !== decimal;
  return {
    languageTag,
    country: regionCode,
    // Browsers report no currency, but a national one has a code that starts with its country's.
    currency:
      currencyCode ?? currencies.find(({ code }) => code.slice(0, 2) === regionCode)?.code ?? null,
    unitSystem: imperial ? 'imperial' : 'metric',
    numbers: {
      decimal,
      group: usable ? reported : decimal === ',' ? '.' : ',',
      lakhGrouping: lakhRegions.includes(regionCode ?? ''),
    },
  };
}

/** The phone's own 12/24-hour switch. Undefined in a browser that does not tell. */
export function uses24HourClock(): boolean | undefined {
  return getCalendars()[0].uses24hourClock ?? undefined;
}
