import type { LocalClock } from '@/lib/device/local-clock';
import type { Readable } from '@/lib/signal';

/** The live figure on a tool's tile. */
export type Glance = { figure: string; caption?: string };

export type GlanceSource = {
  /** While the tile is in view, it is read again when one of these tells of a change, and each minute. */
  follows: readonly Readable<unknown>['subscribe'][];
  read: (clock: LocalClock) => Glance | undefined;
};
