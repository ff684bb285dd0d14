import { useEffect } from 'react';
import { readRegion } from '@/lib/device/region';
import { inTurns } from '@/lib/in-turns';

// A module is evaluated at its first use. These are the slow ones, and loading them here instead
// uses time in which the app would only be waiting.

type Load = () => unknown;

/** While the database opens and the fonts load. */
export const neededByHome: readonly Load[] = [
  readRegion,
  () => require('react-native-gesture-handler'),
  () => require('./navigator'),
  () => require('@/components/ui/text-field'),
];

/** While the user looks for a tile. */
export const neededByTools: readonly Load[] = [
  () => require('bignumber.js'),
  () => require('@/components/ui/motion'),
  () => require('@react-native-picker/picker'),
  () => require('react-native-svg'),
  () => require('@react-native-community/slider'),
  () => require('culori/require'),
];

export function LoadAhead({ loads }: { loads: readonly Load[] }): null {
  useEffect(() => {
    const waiting = [...loads];
    return inTurns(() => {
      waiting.shift()?.();
      return waiting.length > 0;
    });
  }, [loads]);
  return null;
}
