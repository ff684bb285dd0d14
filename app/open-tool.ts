import { CommonActions, createNavigationContainerRef, type Route } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { isTab, type StackParams, type ToolId } from '@/constants/routes';
import { recordToolUse } from '@/lib/tool-prefs';
import { tools } from '@/tools/registry';

type Page = Pick<Route<string>, 'name' | 'params'>;

export const navigationRef = createNavigationContainerRef<StackParams>();

const pagesLeftOpen = new Map<ToolId, readonly Page[]>();
let toolInFront: ToolId | undefined;

/** Called at every change of screen. */
export function notePlace(): void {
  const front = navigationRef.getCurrentRoute()?.name;
  const tool = tools.find(
    ({ id, pages }) => id === front || pages?.some(({ name }) => name === front),
  );
  if (tool && tool.id !== toolInFront) recordToolUse(tool.id);
  toolInFront = tool?.id;
  if (tool) pagesLeftOpen.delete(tool.id);
}

/** Only a switch leaves a page open. One that Back or a deletion closed is not returned to. */
function keepOpenPages(): void {
  const routes = navigationRef.getRootState()?.routes ?? [];
  for (const { id, pages } of tools) {
    const open = routes.filter((route) => pages?.some(({ name }) => name === route.name));
    if (open.length > 0) pagesLeftOpen.set(id, open);
  }
}

export function forgetPlaces(): void {
  pagesLeftOpen.clear();
  toolInFront = undefined;
}

/** Shows a page over whatever is open, so that Back returns there. */
export function openPage({ name, params }: Page): void {
  Keyboard.dismiss();
  navigationRef.dispatch(CommonActions.navigate(name, params));
}

/** Shows a tool in place of whatever is open. Back then leads Home. */
export function openTool(id: ToolId): void {
  Keyboard.dismiss();
  keepOpenPages();
  const tab = isTab(id) ? id : 'home';
  if (navigationRef.getCurrentRoute()?.name !== (tab as string))
    navigationRef.navigate('tabs', { screen: tab }, { pop: true });
  if (!isTab(id)) navigationRef.navigate(id);
}

/** Goes back into a tool at the page where it was left, such as the list that was open. */
export function returnToTool(id: ToolId): void {
  if (id === toolInFront) return;
  const pages = pagesLeftOpen.get(id);
  openTool(id);
  pages?.forEach(openPage);
}
