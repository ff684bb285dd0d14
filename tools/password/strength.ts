import type { Recipe } from './recipe';

const levels = [
  { bits: 100, label: 'Very strong' },
  { bits: 75, label: 'Strong' },
  { bits: 50, label: 'Fair' },
];

/** Of the strings over an alphabet, those that use every one of `required`. */
function countPasswords(length: number, alphabetSize: number, required: readonly string[]): number {
  const [set, ...others] = required;
  if (set === undefined) return alphabetSize ** length;
  return (
    countPasswords(length, alphabetSize, others) -
    countPasswords(length, alphabetSize - set.length, others)
  );
}

/** Every password of a recipe is equally likely, so its entropy comes from how many there are. */
export function entropyBits({ length, sets }: Recipe): number {
  return Math.log2(countPasswords(length, sets.join('').length, sets));
}

export function strengthLabel(bits: number): string {
  return levels.find((level) => bits >= level.bits)?.label ?? 'Weak';
}
