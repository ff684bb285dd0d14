import type * as Phone from './clipboard';

// When a browser refuses, expo-clipboard tries an older way and reports success whatever came of it.
export const copyText: typeof Phone.copyText = (text) =>
  navigator.clipboard.writeText(text).then(
    () => true,
    () => false,
  );

export const readClipboard: typeof Phone.readClipboard = () =>
  navigator.clipboard.readText().catch(() => '');
