import type { View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

// Android can capture a view only if it has `collapsable={false}`.

export async function capturePng(view: View): Promise<Uint8Array<ArrayBuffer>> {
  const base64 = await captureRef(view, { format: 'png', result: 'base64' });
  return Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));
}

/** Lends the view as a PNG file, which is deleted once `read` has finished. Phones only. */
export async function withPngFile(
  view: View,
  read: (uri: string) => Promise<unknown>,
): Promise<void> {
  const path = await captureRef(view, { format: 'png', result: 'tmpfile' });
  // iOS gives a bare path.
  await read(path.startsWith('file://') ? path : `file://${path}`).finally(() =>
    releaseCapture(path),
  );
}
