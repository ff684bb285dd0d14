import { getDocumentAsync } from 'expo-document-picker';
import type * as Phone from './pick-file';

export const withPickedFile: typeof Phone.withPickedFile = async (read) => {
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!asset?.file) return undefined;
  URL.revokeObjectURL(asset.uri);
  return read(asset.file);
};
