import type { Face } from './thumb-button';
import type { Phase } from '../rules/phase';
import type { Plan } from '../rules/plan';

type Job = Face & { hint: string };

const jobs = {
  lap: { label: 'Lap', icon: 'flag', hue: 'yellow', hint: 'Tap anywhere for a lap' },
  finish: { label: 'Finish', icon: 'flag', hue: 'yellow', hint: 'Tap anywhere to finish' },
  go: { label: 'Go', icon: 'play-arrow', hue: 'green', hint: 'Tap anywhere to go' },
  finisher: {
    label: 'Finisher',
    icon: 'sports-score',
    hue: 'yellow',
    hint: 'Tap for each finisher',
  },
} satisfies Record<string, Job>;

/** What the next mark will be, as its button shows it. */
export function markJob({ kind }: Plan, phase: Phase): Job {
  if (kind === 'repeats') return phase.kind === 'rest' ? jobs.go : jobs.finish;
  return kind === 'finish' ? jobs.finisher : jobs.lap;
}
