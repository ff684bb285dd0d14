import { announce } from '@/lib/device/announce';
import { vibrate } from '@/lib/device/haptics';
import { changeSettings } from '@/lib/settings';
import { toggleFavourite } from '@/lib/tool-prefs';
import type { Tool } from '@/tools/registry';

export function dismissFavouriteHint(): void {
  changeSettings({ favouriteHintSeen: true });
}

export function toggleWithFeedback(tool: Tool): void {
  vibrate('pick');
  announce(`${tool.title} ${toggleFavourite(tool.id) ? 'added to' : 'removed from'} favourites`);
  dismissFavouriteHint();
}
