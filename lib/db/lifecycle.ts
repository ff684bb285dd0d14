import { deleteSharedFiles } from '@/lib/device/share-file';
import { connect, recreateTables, scrubFile, type OpenResult } from './connection';
import { resetQueries } from './query';
import { dropUnsavedChanges } from './save';

export type EraseResult = 'erased' | 'not-scrubbed' | 'failed';

const eraseListeners = new Set<() => void>();

/** For whatever outlives the tables: scheduled alerts, pending autosaves, an offered Undo. */
export function onErase(listener: () => void): () => void {
  eraseListeners.add(listener);
  return () => eraseListeners.delete(listener);
}

export function openStorage(): Promise<OpenResult> {
  const opening = connect();
  dropUnsavedChanges();
  resetQueries();
  return opening;
}

export async function eraseAllData(): Promise<EraseResult> {
  try {
    await recreateTables();
  } catch {
    return 'failed';
  }
  dropUnsavedChanges();
  [...eraseListeners].forEach((listener) => listener());
  // A save made from the old data while the tables were being dropped must not outlive them.
  const sweeping = recreateTables().then(scrubFile).then(deleteSharedFiles);
  resetQueries();
  return sweeping.then(
    () => 'erased',
    () => 'not-scrubbed',
  );
}
