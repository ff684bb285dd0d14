import type { ToolId } from '@/constants/routes';
import type { AppNavigation } from '@/hooks/use-app-navigation';

/** Lists has a tab of its own. Every other tool is pushed over the tabs. */
export function isTab(id: ToolId): id is 'lists' {
  return id === 'lists';
}

export function openTool(navigation: AppNavigation, id: ToolId): void {
  if (isTab(id)) navigation.navigate('tabs', { screen: id });
  else navigation.navigate(id);
}
