import type * as Phone from './share-file';

const downloadGraceMs = 10_000;

// A download belongs to the user's own folder, so the app holds no copy.
export const deleteCachedFiles: typeof Phone.deleteCachedFiles = () => undefined;

export const shareFile: typeof Phone.shareFile = async ({ name, mimeType, content }) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), downloadGraceMs);
  return true;
};
