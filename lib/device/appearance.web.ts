import { setBackgroundColorAsync } from 'expo-system-ui';
import { useState } from 'react';
import type * as Phone from './appearance';

const normalFontSize = 16;

export const applyAppearance: typeof Phone.applyAppearance = (choice, background) => {
  document.documentElement.style.colorScheme = choice === 'system' ? 'light dark' : choice;
  void setBackgroundColorAsync(background);
};

export const useTextScale: typeof Phone.useTextScale = () => {
  const [scale] = useState(
    () => parseFloat(getComputedStyle(document.documentElement).fontSize) / normalFontSize,
  );
  return scale;
};
