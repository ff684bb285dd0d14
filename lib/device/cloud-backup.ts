import { system } from './system';

/** Leaves a folder out of the iPhone's own backups. Android's are off for the whole app. */
export async function keepOutOfCloudBackup(path: string): Promise<void> {
  // It is asked again at every launch, and a refusal must not keep the data from opening.
  await system?.excludeFromBackup?.(path).catch(() => undefined);
}
