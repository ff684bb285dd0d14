import type { ComponentType } from 'react';
import type { IconName } from '@/components/ui/icon';
import type { HueName } from '@/constants/palette';
import type { PageParams, ToolId } from '@/constants/routes';
import type { Query } from '@/lib/db/query';
import type { Answerer } from '@/lib/home/answer';
import type { Finder } from '@/lib/home/find';
import type { GlanceSource } from '@/lib/home/glance';

/** Called when the part is first needed, so a tool's code is not evaluated at start-up. */
type Lazy<Part = ComponentType> = () => Part;

type Page = {
  name: keyof PageParams;
  path: string;
  screen: Lazy;
  /** For a page that takes touches anywhere, where iOS would read a slide as Back. */
  noSwipeBack?: boolean;
};

type Entry = {
  id: ToolId;
  title: string;
  icon: IconName;
  /** Other words that people search for it by. */
  words: string;
  screen: Lazy;
  pages?: readonly Page[];
  /** What its first screen lists, or its answers need. It is read once Home is drawn. */
  collection?: Lazy<Pick<Query<unknown>, 'load'>>;
  /** Mounted for the life of the app, for work that must go on while the tool is closed. */
  watcher?: Lazy;
  /** Shown on every screen but the tool's own. It draws nothing unless the tool is running. */
  strip?: Lazy;
  /** The live figure on its tile. */
  glance?: Lazy<GlanceSource>;
  /** Its answer to a search that holds a number. */
  answer?: Lazy<Answerer>;
  /** Its stored words, for a search to look through. */
  find?: Lazy<Finder>;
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
      words: 'sums maths arithmetic add subtract multiply divide basic',
      screen: () =>
        (require('./calculator/screen') as typeof import('./calculator/screen')).CalculatorScreen,
      glance: () =>
        (require('./calculator/glance') as typeof import('./calculator/glance')).calculatorGlance,
      answer: () =>
        (require('./calculator/answer') as typeof import('./calculator/answer')).calculatorAnswer,
    },
    {
      id: 'tip',
      title: 'Tip & split',
      icon: 'receipt-long',
      words: 'calculator bill restaurant dinner gratuity share check round up',
      screen: () => (require('./tip/screen') as typeof import('./tip/screen')).TipScreen,
    },
    {
      id: 'discount',
      title: 'Discount',
      icon: 'sell',
      words: 'calculator sale price off saving tax vat shopping coupon',
      screen: () =>
        (require('./discount/screen') as typeof import('./discount/screen')).DiscountScreen,
    },
    {
      id: 'percentage',
      title: 'Percentage',
      icon: 'percent',
      words: 'calculator % change increase decrease',
      screen: () =>
        (require('./percentage/screen') as typeof import('./percentage/screen')).PercentageScreen,
      answer: () =>
        (require('./percentage/answer') as typeof import('./percentage/answer')).percentageAnswer,
    },
    {
      id: 'loan',
      title: 'Loan',
      icon: 'account-balance',
      words: 'calculator mortgage interest payment repayment credit emi finance',
      screen: () => (require('./loan/screen') as typeof import('./loan/screen')).LoanScreen,
    },
    {
      id: 'bmi',
      title: 'BMI',
      icon: 'monitor-weight',
      words: 'calculator body mass index weight height health',
      screen: () => (require('./bmi/screen') as typeof import('./bmi/screen')).BmiScreen,
    },
  ]),
  group('Converters', 'blue', [
    {
      id: 'units',
      title: 'Units',
      icon: 'straighten',
      words:
        'converter conversion length weight volume area temperature speed data storage metric imperial kg kilograms lb pounds ounces grams km miles metres kilometres centimetres cm feet inches litres gallons cups celsius fahrenheit mph bytes mb gb',
      screen: () => (require('./units/screen') as typeof import('./units/screen')).UnitsScreen,
      answer: () => (require('./units/answer') as typeof import('./units/answer')).unitsAnswer,
    },
    {
      id: 'currency',
      title: 'Currency',
      icon: 'currency-exchange',
      words:
        'converter conversion money exchange rates euros dollars pounds yen eur usd gbp travel',
      screen: () =>
        (require('./currency/screen') as typeof import('./currency/screen')).CurrencyScreen,
      answer: () =>
        (require('./currency/answer') as typeof import('./currency/answer')).currencyAnswer,
      collection: () =>
        (require('./currency/store') as typeof import('./currency/store')).ratesQuery,
    },
    {
      id: 'time-zones',
      title: 'Time zones',
      icon: 'schedule',
      words: 'converter meeting call utc gmt daylight saving',
      screen: () =>
        (require('./time-zones/screen') as typeof import('./time-zones/screen')).TimeZonesScreen,
      collection: () =>
        (require('@/lib/zones/store') as typeof import('@/lib/zones/store')).zonesQuery,
    },
  ]),
  group('Time', 'pink', [
    {
      id: 'stopwatch',
      title: 'Stopwatch',
      icon: 'timer',
      words: 'laps splits race run swim pace chronometer timing timer intervals repeats finish',
      screen: () =>
        (require('./stopwatch/screen') as typeof import('./stopwatch/screen')).StopwatchScreen,
      glance: () =>
        (require('./stopwatch/glance') as typeof import('./stopwatch/glance')).stopwatchGlance,
      find: () => (require('./stopwatch/find') as typeof import('./stopwatch/find')).findRuns,
      watcher: () =>
        (require('./stopwatch/watcher') as typeof import('./stopwatch/watcher')).StopwatchWatcher,
      strip: () =>
        (require('./stopwatch/strip') as typeof import('./stopwatch/strip')).StopwatchStrip,
      pages: [
        {
          name: 'big-display',
          path: 'stopwatch/big',
          noSwipeBack: true,
          screen: () =>
            (require('./stopwatch/big-display') as typeof import('./stopwatch/big-display'))
              .BigDisplay,
        },
        {
          name: 'saved-runs',
          path: 'stopwatch/runs',
          screen: () =>
            (
              require('./stopwatch/saved/runs-screen') as typeof import('./stopwatch/saved/runs-screen')
            ).RunsScreen,
        },
        {
          name: 'saved-run',
          path: 'stopwatch/runs/:id',
          screen: () =>
            (
              require('./stopwatch/saved/run-screen') as typeof import('./stopwatch/saved/run-screen')
            ).RunScreen,
        },
        {
          name: 'compare-runs',
          path: 'stopwatch/runs/:id/against/:otherId',
          screen: () =>
            (
              require('./stopwatch/saved/compare-screen') as typeof import('./stopwatch/saved/compare-screen')
            ).CompareScreen,
        },
      ],
    },
    {
      id: 'timer',
      title: 'Kitchen timer',
      icon: 'hourglass-top',
      words: 'alarm cooking egg oven countdown minutes',
      screen: () => (require('./timer/screen') as typeof import('./timer/screen')).TimerScreen,
      answer: () => (require('./timer/answer') as typeof import('./timer/answer')).timerAnswer,
      watcher: () => (require('./timer/watcher') as typeof import('./timer/watcher')).TimerWatcher,
      strip: () => (require('./timer/strip') as typeof import('./timer/strip')).TimerStrip,
    },
    {
      id: 'world-clock',
      title: 'World clock',
      icon: 'public',
      words: 'time zones city cities utc gmt travel',
      screen: () =>
        (require('./world-clock/screen') as typeof import('./world-clock/screen')).WorldClockScreen,
      glance: () =>
        (require('./world-clock/glance') as typeof import('./world-clock/glance')).worldClockGlance,
      collection: () =>
        (require('@/lib/zones/store') as typeof import('@/lib/zones/store')).zonesQuery,
    },
    {
      id: 'countdowns',
      title: 'Countdowns',
      icon: 'cake',
      words: 'days until birthday trip holiday event date anniversary',
      screen: () =>
        (require('./countdowns/screen') as typeof import('./countdowns/screen')).CountdownsScreen,
      glance: () =>
        (require('./countdowns/glance') as typeof import('./countdowns/glance')).countdownsGlance,
      find: () =>
        (require('./countdowns/find') as typeof import('./countdowns/find')).findCountdowns,
      collection: () =>
        (require('./countdowns/store') as typeof import('./countdowns/store')).countdownsQuery,
    },
  ]),
  group('Lists', 'green', [
    {
      id: 'lists',
      title: 'Lists',
      icon: 'checklist',
      words: 'shopping groceries grocery todo to-do tasks chores packing checklist',
      screen: () => (require('./lists/screen') as typeof import('./lists/screen')).ListsScreen,
      glance: () => (require('./lists/glance') as typeof import('./lists/glance')).listsGlance,
      find: () => (require('./lists/find') as typeof import('./lists/find')).findLists,
      collection: () =>
        (require('./lists/store/queries') as typeof import('./lists/store/queries')).listsQuery,
      pages: [
        {
          name: 'list',
          path: 'lists/:id',
          screen: () =>
            (require('./lists/list-screen') as typeof import('./lists/list-screen')).ListScreen,
        },
      ],
    },
    {
      id: 'notes',
      title: 'Notes',
      icon: 'sticky-note-2',
      words: 'quick memo notepad write text',
      screen: () => (require('./notes/screen') as typeof import('./notes/screen')).NotesScreen,
      glance: () => (require('./notes/glance') as typeof import('./notes/glance')).notesGlance,
      find: () => (require('./notes/find') as typeof import('./notes/find')).findNotes,
      collection: () => (require('./notes/store') as typeof import('./notes/store')).previewsQuery,
      pages: [
        {
          name: 'note',
          path: 'notes/:id',
          screen: () =>
            (require('./notes/note-screen') as typeof import('./notes/note-screen')).NoteScreen,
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
      screen: () => (require('./case/screen') as typeof import('./case/screen')).CaseScreen,
    },
    {
      id: 'counter',
      title: 'Character counter',
      icon: 'pin',
      words: 'text words letters lines length',
      screen: () =>
        (require('./counter/screen') as typeof import('./counter/screen')).CounterScreen,
    },
    {
      id: 'random',
      title: 'Random picker',
      icon: 'casino',
      words: 'choose decide dice draw raffle number generator name coin spin',
      screen: () => (require('./random/screen') as typeof import('./random/screen')).RandomScreen,
    },
    {
      id: 'colour-picker',
      title: 'Colour picker',
      icon: 'colorize',
      words: 'hex hue saturation brightness',
      screen: () =>
        (require('./colour-picker/screen') as typeof import('./colour-picker/screen'))
          .ColourPickerScreen,
    },
    {
      id: 'colour-converter',
      title: 'Colour converter',
      icon: 'invert-colors',
      words: 'hex rgb hsl',
      screen: () =>
        (require('./colour-converter/screen') as typeof import('./colour-converter/screen'))
          .ColourConverterScreen,
    },
    {
      id: 'palettes',
      title: 'Palettes',
      icon: 'palette',
      words: 'colours swatches',
      screen: () =>
        (require('./palettes/screen') as typeof import('./palettes/screen')).PalettesScreen,
      collection: () =>
        (require('@/lib/colour/palette-store') as typeof import('@/lib/colour/palette-store'))
          .paletteQuery,
    },
    {
      id: 'contrast',
      title: 'Contrast',
      icon: 'contrast',
      words: 'checker colour wcag accessibility ratio',
      screen: () =>
        (require('./contrast/screen') as typeof import('./contrast/screen')).ContrastScreen,
    },
    {
      id: 'qr',
      title: 'QR code',
      icon: 'qr-code-2',
      words: 'generator link url barcode',
      screen: () => (require('./qr/screen') as typeof import('./qr/screen')).QrScreen,
    },
    {
      id: 'password',
      title: 'Password',
      icon: 'key',
      words: 'generator passcode secure random',
      screen: () =>
        (require('./password/screen') as typeof import('./password/screen')).PasswordScreen,
    },
  ]),
];

export const tools: readonly Tool[] = groups.flatMap((each) => each.tools);

/** In the order given. A stored id that this version does not know is left out. */
export function toolsNamed(ids: readonly string[]): Tool[] {
  return ids.flatMap((id) => tools.find((tool) => tool.id === id) ?? []);
}
