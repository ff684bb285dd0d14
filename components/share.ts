import { copyText, type CopyOptions } from '@/lib/device/clipboard';
import { shareFile, type SharedFile } from '@/lib/device/share-file';
import { shareText } from '@/lib/device/share-text';
import { showToast } from './ui/toast';

// Each says what happened only after it has.

export async function copyWithNotice(text: string, options?: CopyOptions): Promise<void> {
  showToast((await copyText(text, options)) ? 'Copied' : "Couldn't copy");
}

export async function shareOrCopy(text: string): Promise<void> {
  if ((await shareText(text)) === 'shared') return;
  showToast(
    (await copyText(text)) ? 'Copied, as there is no share sheet here' : "Couldn't share or copy",
  );
}

export async function shareFileWithNotice(file: SharedFile): Promise<void> {
  if (!(await shareFile(file))) showToast("Couldn't share the file");
}
