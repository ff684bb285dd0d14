import type { KeyPress } from '@/lib/device/keyboard-shortcuts';
import type { Key } from './entry';

const keysByName: Partial<Record<string, Key>> = {
  '+': '+',
  '-': '−',
  '*': '×',
  x: '×',
  '/': '÷',
  '%': '%',
  '.': '.',
  ',': '.',
  n: '±',
  '=': '=',
  enter: '=',
  backspace: '⌫',
  c: 'C',
  delete: 'C',
  escape: 'C',
};

/** The keypad key that a hardware key stands for, if any. */
export function keyFor({ key, onControl }: Pick<KeyPress, 'key' | 'onControl'>): Key | undefined {
  if (key === 'Enter' && onControl) return undefined;
  return /^\d$/.test(key) ? (key as Key) : keysByName[key.toLowerCase()];
}
