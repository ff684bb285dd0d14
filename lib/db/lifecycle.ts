import type { SQLiteDatabase } from 'expo-sqlite';
import { deleteCachedFiles } from '@/lib/device/share-file';
import { connect, enqueue, overwriteFile, scrubFile, type OpenResult } from './connection';
import { resetQueries } from './query';
import { dropWaitingChanges } from './save';
import { formatVersion, withDraft } from './schema';

export type EraseResult = 'erased' | 'not-scrubbed' | 'failed';

const eraseListeners = new Set<() => void>();

/**
 * Calls back once the data is gone, by Erase all or by a restore. It is for whatever outlives the
 * tables: scheduled alerts, pending autosaves, an offered Undo.
 */
export function onErase(listener: () => void): () => void {
  eraseListeners.add(listener);
  return () => eraseListeners.delete(listener);
}

function forgetOldData(): void {
  resetQueries();
  dropWaitingChanges();
}

export function openStorage(): Promise<OpenResult> {
  return enqueue(() => {
    forgetOldData();
    return connect();
  });
}

/** Puts the draft's contents in place of everything stored. If it rejects, nothing was replaced. */
export async function replaceAllData(
  draft: SQLiteDatabase,
): Promise<Exclude<EraseResult, 'failed'>> {
  // One job, so that no save made from the old data can come between the swap and the forgetting.
  await enqueue(async () => {
    await overwriteFile(draft);
    [...eraseListeners].forEach((listener) => listener());
    forgetOldData();
  });
  try {
    await scrubFile().finally(deleteCachedFiles);
    return 'erased';
  } catch {
    return 'not-scrubbed';
  }
}

export function eraseAllData(): Promise<EraseResult> {
  return withDraft(formatVersion, replaceAllData).catch(() => 'failed');
}
