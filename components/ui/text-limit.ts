import type { RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { maxCodeUnits } from '@/lib/text/length';

// A phone cuts between characters, which can be a little short of `maxLength`.
const spareCodeUnits = 1000;

/**
 * Keeps a huge paste from being laid out. A phone can only cut it, so it cuts to a length that is
 * still refused, and the field then goes back to its old text.
 */
export function useEarlyLimit(
  _input: RefObject<TextInput | null>,
  limit: number,
  _admit: (text: string) => boolean,
): TextInputProps {
  return { maxLength: maxCodeUnits(limit) + spareCodeUnits };
}
