import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export type SharedFile = {
  name: string;
  mimeType: string;
  /** The same type as iOS names it. */
  uti: string;
  content: string | Uint8Array<ArrayBuffer>;
};

const outbox = (): Directory => new Directory(Paths.cache, 'shared');

/** Copies that were shared or picked hold the user's data, so Erase all removes them too. */
export function deleteCachedFiles(): void {
  for (const folder of [outbox(), new Directory(Paths.cache, 'DocumentPicker')]) {
    if (folder.exists) folder.delete();
  }
}

/** Resolves to whether the share sheet opened. React Native's own Share drops files on Android. */
export async function shareFile({ name, mimeType, uti, content }: SharedFile): Promise<boolean> {
  try {
    const file = new File(outbox(), name);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType, UTI: uti });
    return true;
  } catch {
    return false;
  }
}
