import type { ComponentType } from 'react';
import type { IconName } from '@/components/ui/icon';
import type { HueName } from '@/constants/palette';
import type { PageParams, ToolId } from '@/constants/routes';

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
      id: 'tip',
      title: 'Tip & split',
      icon: 'receipt-long',
      words: 'bill restaurant dinner gratuity share check round up',
      screen: () => require('./tip/screen').TipScreen,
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
  ]),
];

export const tools: readonly Tool[] = groups.flatMap((each) => each.tools);
