const locales = {
  'en-US': {
    regionCode: 'US',
    currencyCode: 'USD',
    measurementSystem: 'us',
    decimalSeparator: '.',
    digitGroupingSeparator: ',',
  },
  'en-GB': {
    regionCode: 'GB',
    currencyCode: 'GBP',
    measurementSystem: 'uk',
    decimalSeparator: '.',
    digitGroupingSeparator: ',',
  },
  'en-IN': {
    regionCode: 'IN',
    currencyCode: 'INR',
    measurementSystem: 'metric',
    decimalSeparator: '.',
    digitGroupingSeparator: ',',
  },
  'de-DE': {
    regionCode: 'DE',
    currencyCode: 'EUR',
    measurementSystem: 'metric',
    decimalSeparator: ',',
    digitGroupingSeparator: '.',
  },
  'de-CH': {
    regionCode: 'CH',
    currencyCode: 'CHF',
    measurementSystem: 'metric',
    decimalSeparator: '.',
    digitGroupingSeparator: '’',
  },
  'fr-FR': {
    regionCode: 'FR',
    currencyCode: 'EUR',
    measurementSystem: 'metric',
    decimalSeparator: ',',
    digitGroupingSeparator: '\u202f',
  },
  'ar-EG': {
    regionCode: 'EG',
    currencyCode: 'EGP',
    measurementSystem: 'metric',
    decimalSeparator: '٫',
    digitGroupingSeparator: '٬',
  },
};

let mockLocale;

export function setLocale(languageTag: keyof typeof locales) {
  mockLocale = { languageTag, ...locales[languageTag] };
}

jest.mock('expo-localization', () => ({
  getLocales: () => [mockLocale],
  getCalendars: () => [{ uses24hourClock: mockLocale.regionCode !== 'US' }],
}));

setLocale('en-GB');
beforeEach(() => setLocale('en-GB'));

/** The locales in which typed numbers are tried. */
export const numberLocales = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN'];
