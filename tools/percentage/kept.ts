import { keep } from '@/lib/kept';

export const modeNames = ['portion', 'share', 'change'] as const;
export type ModeName = (typeof modeNames)[number];

export function fillIn(mode: ModeName, x: string, y: string): void {
  keep('percentage', 'mode', mode);
  keep('percentage', 'x', x);
  keep('percentage', 'y', y);
}
