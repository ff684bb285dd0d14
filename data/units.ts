export type Unit = {
  name: string;
  symbol: string;
  /** `per` of this unit are exactly `size` base units. Ratios such as 5/9 have no exact decimal. */
  size: string;
  per?: number;
  /** What a temperature scale reads at 0 K. */
  absoluteZero?: string;
  /** What people write for it, besides its name and symbol. */
  also?: readonly string[];
  /** The unit in which a part of it is told, as in 5 ft 11 in. */
  minor?: string;
  /** What someone who names only this unit wants it in. */
  counterpart?: string;
};

export type UnitCategory = {
  title: string;
  units: readonly Unit[];
  /** The names of the units to start from and to, for each unit system. */
  start: Record<'metric' | 'imperial', readonly [from: string, to: string]>;
};

const eitherWay = (metric: string, imperial: string): UnitCategory['start'] => ({
  metric: [metric, imperial],
  imperial: [imperial, metric],
});

/** The base units are the metre, kilogram, litre, square metre, kelvin, metre per second and byte. */
export const unitCategories: readonly [UnitCategory, ...UnitCategory[]] = [
  {
    title: 'Length',
    start: eitherWay('metre', 'foot'),
    units: [
      { name: 'millimetre', symbol: 'mm', size: '0.001', counterpart: 'inch' },
      { name: 'centimetre', symbol: 'cm', size: '0.01', counterpart: 'inch' },
      { name: 'metre', symbol: 'm', size: '1', counterpart: 'foot' },
      { name: 'kilometre', symbol: 'km', size: '1000', counterpart: 'mile' },
      { name: 'inch', symbol: 'in', size: '0.0254', also: ['"'], counterpart: 'centimetre' },
      {
        name: 'foot',
        symbol: 'ft',
        size: '0.3048',
        also: ["'"],
        minor: 'inch',
        counterpart: 'metre',
      },
      { name: 'yard', symbol: 'yd', size: '0.9144', counterpart: 'metre' },
      { name: 'mile', symbol: 'mi', size: '1609.344', counterpart: 'kilometre' },
      { name: 'nautical mile', symbol: 'nmi', size: '1852', counterpart: 'kilometre' },
    ],
  },
  {
    title: 'Weight',
    start: eitherWay('kilogram', 'pound'),
    units: [
      { name: 'milligram', symbol: 'mg', size: '0.000001' },
      { name: 'gram', symbol: 'g', size: '0.001', also: ['gm', 'gramme'], counterpart: 'ounce' },
      { name: 'kilogram', symbol: 'kg', size: '1', also: ['kilo'], counterpart: 'pound' },
      { name: 'metric tonne', symbol: 't', size: '1000', also: ['metric ton'] },
      { name: 'ounce', symbol: 'oz', size: '0.028349523125', counterpart: 'gram' },
      { name: 'pound', symbol: 'lb', size: '0.45359237', minor: 'ounce', counterpart: 'kilogram' },
      { name: 'stone', symbol: 'st', size: '6.35029318', minor: 'pound', counterpart: 'kilogram' },
      { name: 'US short ton', symbol: 'ton', size: '907.18474', also: ['US ton'] },
      { name: 'imperial long ton', symbol: 'ton', size: '1016.0469088', also: ['imperial ton'] },
    ],
  },
  {
    title: 'Volume',
    start: eitherWay('litre', 'US gallon'),
    units: [
      {
        name: 'millilitre',
        symbol: 'mL',
        size: '0.001',
        also: ['cc', 'cm³'],
        counterpart: 'US fluid ounce',
      },
      { name: 'centilitre', symbol: 'cL', size: '0.01' },
      { name: 'decilitre', symbol: 'dL', size: '0.1' },
      { name: 'litre', symbol: 'L', size: '1', also: ['ltr'], counterpart: 'US gallon' },
      { name: 'cubic metre', symbol: 'm³', size: '1000', counterpart: 'cubic foot' },
      { name: 'metric teaspoon', symbol: 'tsp', size: '0.005', counterpart: 'millilitre' },
      { name: 'metric tablespoon', symbol: 'tbsp', size: '0.015', counterpart: 'millilitre' },
      { name: 'metric cup', symbol: 'cup', size: '0.25', counterpart: 'millilitre' },
      { name: 'US teaspoon', symbol: 'tsp', size: '0.00492892159375', counterpart: 'millilitre' },
      {
        name: 'US tablespoon',
        symbol: 'tbsp',
        size: '0.01478676478125',
        counterpart: 'millilitre',
      },
      {
        name: 'US fluid ounce',
        symbol: 'fl oz',
        size: '0.0295735295625',
        also: ['oz', 'ounce'],
        counterpart: 'millilitre',
      },
      { name: 'US cup', symbol: 'cup', size: '0.2365882365', counterpart: 'millilitre' },
      { name: 'US pint', symbol: 'pt', size: '0.473176473', counterpart: 'millilitre' },
      { name: 'US quart', symbol: 'qt', size: '0.946352946', counterpart: 'litre' },
      { name: 'US gallon', symbol: 'gal', size: '3.785411784', counterpart: 'litre' },
      {
        name: 'imperial fluid ounce',
        symbol: 'fl oz',
        size: '0.0284130625',
        also: ['oz', 'ounce'],
        counterpart: 'millilitre',
      },
      { name: 'imperial cup', symbol: 'cup', size: '0.284130625', counterpart: 'millilitre' },
      { name: 'imperial pint', symbol: 'pt', size: '0.56826125', counterpart: 'millilitre' },
      { name: 'imperial quart', symbol: 'qt', size: '1.1365225', counterpart: 'litre' },
      { name: 'imperial gallon', symbol: 'gal', size: '4.54609', counterpart: 'litre' },
      { name: 'cubic inch', symbol: 'in³', size: '0.016387064' },
      { name: 'cubic foot', symbol: 'ft³', size: '28.316846592', counterpart: 'litre' },
    ],
  },
  {
    title: 'Area',
    start: eitherWay('square metre', 'square foot'),
    units: [
      { name: 'square millimetre', symbol: 'mm²', size: '0.000001' },
      { name: 'square centimetre', symbol: 'cm²', size: '0.0001' },
      { name: 'square metre', symbol: 'm²', size: '1', counterpart: 'square foot' },
      { name: 'hectare', symbol: 'ha', size: '10000', counterpart: 'acre' },
      { name: 'square kilometre', symbol: 'km²', size: '1000000', counterpart: 'square mile' },
      { name: 'square inch', symbol: 'in²', size: '0.00064516' },
      { name: 'square foot', symbol: 'ft²', size: '0.09290304', counterpart: 'square metre' },
      { name: 'square yard', symbol: 'yd²', size: '0.83612736' },
      { name: 'acre', symbol: 'ac', size: '4046.8564224', counterpart: 'hectare' },
      {
        name: 'square mile',
        symbol: 'mi²',
        size: '2589988.110336',
        counterpart: 'square kilometre',
      },
    ],
  },
  {
    title: 'Temperature',
    start: eitherWay('Celsius', 'Fahrenheit'),
    units: [
      {
        name: 'Celsius',
        symbol: '°C',
        size: '1',
        absoluteZero: '-273.15',
        also: ['centigrade'],
        counterpart: 'Fahrenheit',
      },
      {
        name: 'Fahrenheit',
        symbol: '°F',
        size: '5',
        per: 9,
        absoluteZero: '-459.67',
        counterpart: 'Celsius',
      },
      { name: 'kelvin', symbol: 'K', size: '1', absoluteZero: '0' },
    ],
  },
  {
    title: 'Speed',
    start: eitherWay('kilometre per hour', 'mile per hour'),
    units: [
      { name: 'metre per second', symbol: 'm/s', size: '1', counterpart: 'kilometre per hour' },
      {
        name: 'kilometre per hour',
        symbol: 'km/h',
        size: '1000',
        per: 3600,
        also: ['kph', 'kmh', 'kmph', 'km/hr'],
        counterpart: 'mile per hour',
      },
      { name: 'foot per second', symbol: 'ft/s', size: '0.3048' },
      {
        name: 'mile per hour',
        symbol: 'mph',
        size: '0.44704',
        also: ['mi/h'],
        counterpart: 'kilometre per hour',
      },
      {
        name: 'knot',
        symbol: 'kn',
        size: '1852',
        per: 3600,
        also: ['kt'],
        counterpart: 'kilometre per hour',
      },
    ],
  },
  {
    title: 'Data storage',
    start: { metric: ['gigabyte', 'megabyte'], imperial: ['gigabyte', 'megabyte'] },
    units: [
      { name: 'byte', symbol: 'B', size: '1' },
      { name: 'kilobyte', symbol: 'kB', size: '1e3' },
      { name: 'megabyte', symbol: 'MB', size: '1e6' },
      { name: 'gigabyte', symbol: 'GB', size: '1e9' },
      { name: 'terabyte', symbol: 'TB', size: '1e12' },
      { name: 'petabyte', symbol: 'PB', size: '1e15' },
      { name: 'kibibyte', symbol: 'KiB', size: '1024' },
      { name: 'mebibyte', symbol: 'MiB', size: '1048576' },
      { name: 'gibibyte', symbol: 'GiB', size: '1073741824' },
      { name: 'tebibyte', symbol: 'TiB', size: '1099511627776' },
      { name: 'pebibyte', symbol: 'PiB', size: '1125899906842624' },
      { name: 'bit', symbol: 'b', size: '1', per: 8 },
      { name: 'kilobit', symbol: 'kb', size: '1e3', per: 8 },
      { name: 'megabit', symbol: 'Mb', size: '1e6', per: 8 },
      { name: 'gigabit', symbol: 'Gb', size: '1e9', per: 8 },
    ],
  },
];
