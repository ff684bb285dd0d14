export type Currency = { code: string; name: string; places: number };

/** The euro and the currencies that the European Central Bank quotes, with ISO 4217 minor units. */
export const currencies: readonly Currency[] = [
  { code: 'AUD', name: 'Australian dollar', places: 2 },
  { code: 'BRL', name: 'Brazilian real', places: 2 },
  { code: 'CAD', name: 'Canadian dollar', places: 2 },
  { code: 'CHF', name: 'Swiss franc', places: 2 },
  { code: 'CNY', name: 'Chinese yuan', places: 2 },
  { code: 'CZK', name: 'Czech koruna', places: 2 },
  { code: 'DKK', name: 'Danish krone', places: 2 },
  { code: 'EUR', name: 'Euro', places: 2 },
  { code: 'GBP', name: 'Pound sterling', places: 2 },
  { code: 'HKD', name: 'Hong Kong dollar', places: 2 },
  { code: 'HUF', name: 'Hungarian forint', places: 2 },
  { code: 'IDR', name: 'Indonesian rupiah', places: 2 },
  { code: 'ILS', name: 'Israeli shekel', places: 2 },
  { code: 'INR', name: 'Indian rupee', places: 2 },
  { code: 'ISK', name: 'Icelandic króna', places: 0 },
  { code: 'JPY', name: 'Japanese yen', places: 0 },
  { code: 'KRW', name: 'South Korean won', places: 0 },
  { code: 'MXN', name: 'Mexican peso', places: 2 },
  { code: 'MYR', name: 'Malaysian ringgit', places: 2 },
  { code: 'NOK', name: 'Norwegian krone', places: 2 },
  { code: 'NZD', name: 'New Zealand dollar', places: 2 },
  { code: 'PHP', name: 'Philippine peso', places: 2 },
  { code: 'PLN', name: 'Polish złoty', places: 2 },
  { code: 'RON', name: 'Romanian leu', places: 2 },
  { code: 'SEK', name: 'Swedish krona', places: 2 },
  { code: 'SGD', name: 'Singapore dollar', places: 2 },
  { code: 'THB', name: 'Thai baht', places: 2 },
  { code: 'TRY', name: 'Turkish lira', places: 2 },
  { code: 'USD', name: 'US dollar', places: 2 },
  { code: 'ZAR', name: 'South African rand', places: 2 },
];

export const currencyOptions = currencies.map(({ code, name }) => ({
  value: code,
  label: `${name} (${code})`,
}));
