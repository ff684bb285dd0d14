const locales = {
  'en-US': {
    regionCode: 'US',
    measurementSystem: 'us',
    decimalSeparator: '.',
    digitGroupingSeparator: ',',
  },
  'en-GB': {
    regionCode: 'GB',
    measurementSystem: 'uk',
    decimalSeparator: '.',
    digitGroupingSeparator: ',',
  },
  'en-IN': {
    regionCode: 'IN',
    measurementSystem: 'metric',
    decimalSeparator: '.',
    digitGroupingSeparator: ',',
  },
  'de-DE': {
    regionCode: 'DE',
    measurementSystem: 'metric',
    decimalSeparator: ',',
    digitGroupingSeparator: '.',
  },
  'fr-FR': {
    regionCode: 'FR',
    measurementSystem: 'metric',
    decimalSeparator: ',',
    digitGroupingSeparator: '\u202f',
  },
  'ar-EG': {
    regionCode: 'EG',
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
