import type { ComponentType } from 'react';
import type { IconName } from '@/components/ui/icon';
import type { HueName } from '@/constants/palette';
import type { PageParams, ToolId } from '@/constants/routes';
import type { Query } from '@/lib/db/query';

/** Called when the component is first needed, so a tool's code is not evaluated at start-up. */
type Lazy = () => ComponentType;

export type Page = { name: keyof PageParams; path: string; screen: Lazy };

type Entry = {
  id: ToolId;
  title: string;
  icon: IconName;
  /** Other words that people search for it by. */
  words: string;
  screen: Lazy;
  pages?: readonly Page[];
  /** What its first screen lists. It is read once Home is drawn. */
  collection?: () => Pick<Query<unknown>, 'load'>;
  /** Mounted for the life of the app, for work that must go on while the tool is closed. */
  watcher?: Lazy;
  /** Shown above the tabs. It draws nothing unless the tool is running. */
  strip?: Lazy;
};

export type Tool = Entry & { hue: HueName };
export type Group = { title: string; hue: HueName; tools: readonly Tool[] };

function group(title: string, hue: HueName, entries: readonly Entry[]): Group {
  return { title, hue, tools: entries.map((entry) => ({ ...entry, hue })) };
}

export const groups: readonly Group[] = [
  group('Calculators', 'yellow', [
    {
      id: 'calculator',
      title: 'Calculator',
      icon: 'calculate',
      words: 'sums maths math arithmetic add subtract multiply divide basic',
      screen: () => require('./calculator/screen').CalculatorScreen,
    },
    {
      id: 'tip',
      title: 'Tip & split',
      icon: 'receipt-long',
      words: 'bill restaurant dinner gratuity share check round up',
      screen: () => require('./tip/screen').TipScreen,
    },
    {
      id: 'discount',
      title: 'Discount',
      icon: 'sell',
      words: 'sale price off saving tax vat shopping coupon',
      screen: () => require('./discount/screen').DiscountScreen,
    },
    {
      id: 'percentage',
      title: 'Percentage',
      icon: 'percent',
      words: '% change increase decrease',
      screen: () => require('./percentage/screen').PercentageScreen,
    },
    {
      id: 'loan',
      title: 'Loan',
      icon: 'account-balance',
      words: 'mortgage interest payment repayment credit emi finance',
      screen: () => require('./loan/screen').LoanScreen,
    },
    {
      id: 'bmi',
      title: 'BMI',
      icon: 'monitor-weight',
      words: 'body mass index weight height health',
      screen: () => require('./bmi/screen').BmiScreen,
    },
  ]),
  group('Converters', 'blue', [
    {
      id: 'units',
      title: 'Units',
      icon: 'straighten',
      words:
        'unit converter length weight volume area temperature speed data storage metric imperial kg lb pounds ounces grams km miles metres meters cm feet inches litres liters gallons cups celsius fahrenheit mph bytes mb gb',
      screen: () => require('./units/screen').UnitsScreen,
    },
    {
      id: 'currency',
      title: 'Currency',
      icon: 'currency-exchange',
      words: 'converter money exchange rates euros dollars pounds yen eur usd gbp travel',
      screen: () => require('./currency/screen').CurrencyScreen,
    },
    {
      id: 'time-zones',
      title: 'Time zones',
      icon: 'schedule',
      words: 'converter meeting call utc gmt daylight saving',
      screen: () => require('./time-zones/screen').TimeZonesScreen,
      collection: () => require('@/lib/zones/store').zonesQuery,
    },
  ]),
  group('Time', 'pink', [
    {
      id: 'stopwatch',
      title: 'Stopwatch',
      icon: 'timer',
      words: 'laps splits race run swim pace chronometer timing',
      screen: () => require('./stopwatch/screen').StopwatchScreen,
      watcher: () => require('./stopwatch/watcher').StopwatchWatcher,
      strip: () => require('./stopwatch/strip').StopwatchStrip,
      pages: [
        {
          name: 'big-display',
          path: 'stopwatch/big',
          screen: () => require('./stopwatch/big-display').BigDisplay,
        },
        {
          name: 'saved-runs',
          path: 'stopwatch/runs',
          screen: () => require('./stopwatch/saved/runs-screen').RunsScreen,
        },
        {
          name: 'saved-run',
          path: 'stopwatch/runs/:id',
          screen: () => require('./stopwatch/saved/run-screen').RunScreen,
        },
        {
          name: 'compare-runs',
          path: 'stopwatch/runs/:id/against/:otherId',
          screen: () => require('./stopwatch/saved/compare-screen').CompareScreen,
        },
      ],
    },
    {
      id: 'timer',
      title: 'Kitchen timer',
      icon: 'hourglass-top',
      words: 'alarm cooking egg oven countdown minutes',
      screen: () => require('./timer/screen').TimerScreen,
      watcher: () => require('./timer/watcher').TimerWatcher,
      strip: () => require('./timer/strip').TimerStrip,
    },
    {
      id: 'world-clock',
      title: 'World clock',
      icon: 'public',
      words: 'time zones city cities utc gmt travel',
      screen: () => require('./world-clock/screen').WorldClockScreen,
      collection: () => require('@/lib/zones/store').zonesQuery,
    },
    {
      id: 'countdowns',
      title: 'Countdowns',
      icon: 'cake',
      words: 'days until birthday trip holiday event date anniversary',
      screen: () => require('./countdowns/screen').CountdownsScreen,
      collection: () => require('./countdowns/store').countdownsQuery,
    },
  ]),
  group('Lists', 'green', [
    {
      id: 'lists',
      title: 'Lists',
      icon: 'checklist',
      words: 'shopping groceries grocery todo to-do tasks chores packing checklist',
      screen: () => require('./lists/screen').ListsScreen,
      collection: () => require('./lists/store/queries').listsQuery,
      pages: [
        {
          name: 'list',
          path: 'lists/:id',
          screen: () => require('./lists/list-screen').ListScreen,
        },
      ],
    },
    {
      id: 'notes',
      title: 'Notes',
      icon: 'sticky-note-2',
      words: 'quick memo notepad write text',
      screen: () => require('./notes/screen').NotesScreen,
      collection: () => require('./notes/store').previewsQuery,
      pages: [
        {
          name: 'note',
          path: 'notes/:id',
          screen: () => require('./notes/note-screen').NoteScreen,
        },
      ],
    },
  ]),
  group('Text & Colour & More', 'violet', [
    {
      id: 'case',
      title: 'Case converter',
      icon: 'text-fields',
      words: 'text uppercase lowercase capitals title sentence camelcase snake',
      screen: () => require('./case/screen').CaseScreen,
    },
    {
      id: 'counter',
      title: 'Character counter',
      icon: 'pin',
      words: 'text words letters lines length',
      screen: () => require('./counter/screen').CounterScreen,
    },
    {
      id: 'random',
      title: 'Random picker',
      icon: 'casino',
      words: 'choose decide dice draw raffle number coin spin',
      screen: () => require('./random/screen').RandomScreen,
    },
    {
      id: 'colour-picker',
      title: 'Colour picker',
      icon: 'colorize',
      words: 'color hex hue saturation brightness',
      screen: () => require('./colour-picker/screen').ColourPickerScreen,
    },
    {
      id: 'colour-converter',
      title: 'Colour converter',
      icon: 'invert-colors',
      words: 'color hex rgb hsl',
      screen: () => require('./colour-converter/screen').ColourConverterScreen,
    },
    {
      id: 'palettes',
      title: 'Palettes',
      icon: 'palette',
      words: 'colours colors swatches',
      screen: () => require('./palettes/screen').PalettesScreen,
      collection: () => require('@/lib/colour/palette-store').paletteQuery,
    },
    {
      id: 'contrast',
      title: 'Contrast',
      icon: 'contrast',
      words: 'checker colour color wcag accessibility ratio',
      screen: () => require('./contrast/screen').ContrastScreen,
    },
    {
      id: 'qr',
      title: 'QR code',
      icon: 'qr-code-2',
      words: 'generator link url barcode',
      screen: () => require('./qr/screen').QrScreen,
    },
    {
      id: 'password',
      title: 'Password',
      icon: 'key',
      words: 'generator passcode secure random',
      screen: () => require('./password/screen').PasswordScreen,
    },
  ]),
];

export const tools: readonly Tool[] = groups.flatMap((each) => each.tools);
