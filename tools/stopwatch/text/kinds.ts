import type { IconName } from '@/components/ui/icon';
import type { HueName } from '@/constants/palette';
import type { Kind, Plan } from '../rules/plan';
import type { Refusal } from '../rules/tap';

type Noun = 'lap' | 'rep' | 'place';
type KindLook = { label: string; hint: string; noun: Noun; icon: IconName; hue: HueName };

export const kinds: Record<Kind, KindLook> = {
  laps: {
    label: 'Laps',
    hint: 'One clock, lap after lap',
    noun: 'lap',
    icon: 'flag',
    hue: 'yellow',
  },
  repeats: {
    label: 'Repeats',
    hint: 'Efforts with rests between',
    noun: 'rep',
    icon: 'repeat',
    hue: 'blue',
  },
  group: {
    label: 'Group',
    hint: 'A button for each person',
    noun: 'rep',
    icon: 'groups',
    hue: 'green',
  },
  finish: {
    label: 'Finish line',
    hint: 'Places, in order',
    noun: 'place',
    icon: 'sports-score',
    hue: 'violet',
  },
};

const titles: Record<Noun, string> = { lap: 'Lap', rep: 'Rep', place: 'Place' };

export function nounTitle({ kind }: Plan): string {
  return titles[kinds[kind].noun];
}

/** "Lap 3", "Rep 3" or "Place 3". */
export function lapTitle(plan: Plan, number: number): string {
  return `${nounTitle(plan)} ${number}`;
}

export function markLimitMessage({ kind }: Plan, running: boolean): string {
  const { noun } = kinds[kind];
  // Each Go counts too.
  const limit = `A run holds 10,000 ${noun === 'rep' ? 'tap' : noun}s.`;
  return running ? `${limit} The clock is still running.` : limit;
}

const refusals: Record<Refusal, string> = {
  waiting: 'has not left yet',
  rest: 'is resting',
  done: 'has finished',
};

export function refusalText(name: string, why: Refusal): string {
  return `${name} ${refusals[why]}`;
}
