import { Asset, requestPermissionsAsync } from 'expo-media-library';
import type { View } from 'react-native';
import { withPngFile } from './capture';

export type PhotoResult = 'saved' | 'denied' | 'unavailable' | 'failed';

/** Adds a picture of the view to Photos. It asks only to add, never to read. */
export async function saveToPhotos(view: View): Promise<PhotoResult> {
  try {
    const { granted } = await requestPermissionsAsync(true, []);
    if (!granted) return 'denied';
    await withPngFile(view, (uri) => Asset.create(uri));
    return 'saved';
  } catch {
    return 'failed';
  }
}
