import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export type PickedFile = Pick<Blob, 'size' | 'text'>;

/** Lends the file that the user picks, and resolves to undefined if they pick none. */
export async function withPickedFile<Result>(
  read: (file: PickedFile) => Promise<Result>,
): Promise<Result | undefined> {
  // Any type, because mail and cloud apps relabel a file on its way between phones.
  const [asset] = (await getDocumentAsync()).assets ?? [];
  if (!asset) return undefined;
  const cachedCopy = new File(asset.uri);
  return read(cachedCopy).finally(() => cachedCopy.delete());
}
