import type { View } from 'react-native';
import { shareFileWithNotice } from '@/components/share';
import { showToast } from '@/components/ui/toast';
import { capturePng } from '@/lib/device/capture';
import { saveToPhotos } from '@/lib/device/photos';

export async function shareImage(view: View): Promise<void> {
  const content = await capturePng(view).catch(() => undefined);
  if (!content) return showToast("Couldn't make the image");
  await shareFileWithNotice({
    name: 'qr-code.png',
    mimeType: 'image/png',
    uti: 'public.png',
    content,
  });
}

/** Without Photos it falls back to sharing, which in a browser is a download. */
export async function saveImage(view: View): Promise<void> {
  const result = await saveToPhotos(view);
  if (result === 'saved') return showToast('Saved to Photos');
  if (result === 'failed') return showToast("Couldn't save to Photos. Try Share.");
  if (result === 'denied') showToast('No access to Photos. Share the code instead.');
  await shareImage(view);
}
