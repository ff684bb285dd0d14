/** A tile's id is stored with favourites and history and is its route, so it never changes. */
export type ToolId =
  | 'calculator'
  | 'tip'
  | 'discount'
  | 'percentage'
  | 'loan'
  | 'bmi'
  | 'units'
  | 'currency'
  | 'time-zones'
  | 'stopwatch'
  | 'timer'
  | 'world-clock'
  | 'countdowns'
  | 'lists'
  | 'notes'
  | 'case'
  | 'counter'
  | 'random'
  | 'colour-picker'
  | 'colour-converter'
  | 'palettes'
  | 'contrast'
  | 'qr'
  | 'password';

/** The pages that tools push over their first screen. */
export type PageParams = {
  'big-display': undefined;
  'saved-runs': undefined;
  'saved-run': { id: string };
  'compare-runs': { id: string; otherId: string };
  /** `item` is the one to scroll to. */
  list: { id: string; item?: string };
  note: { id: string };
};

export type PageRoute = {
  [Name in keyof PageParams]: { name: Name; params: PageParams[Name] };
}[keyof PageParams];

export type TabParams = { home: undefined; lists: undefined; settings: undefined };

/** Lists has a tab of its own. Every other tool is pushed over the tabs. */
export function isTab(id: ToolId): id is 'lists' {
  return id === 'lists';
}

export type StackParams = Record<Exclude<ToolId, keyof TabParams>, undefined> &
  PageParams & { tabs: { screen: keyof TabParams } | undefined };
