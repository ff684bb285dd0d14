import type { ToolAnswer } from './answers';
import type { Found, Hit } from './search';
import { openPage, openTool } from '../open-tool';

export function openAnswer({ tool, open }: ToolAnswer): void {
  open?.();
  openTool(tool.id);
}

export async function openHit(
  { tool, foldedTitle, locate }: Hit,
  terms: readonly string[],
): Promise<void> {
  const inText = terms.filter((term) => !foldedTitle.includes(term));
  if (locate) openPage(await locate(inText));
  else openTool(tool.id);
}

/** Opens whatever stands first in the results. */
export function openBest({ answer, tools: [tool], hits: [hit], terms }: Found): void {
  if (answer) openAnswer(answer);
  else if (tool) openTool(tool.id);
  else if (hit) void openHit(hit, terms);
}
