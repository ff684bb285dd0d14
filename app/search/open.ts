import type { ToolAnswer } from './answers';
import type { Found, Hit } from './search';
import { openTool } from '../open-tool';

export function openAnswer({ tool, open }: ToolAnswer): void {
  open?.();
  openTool(tool.id);
}

export async function openHit(
  { tool, foldedTitle, locate }: Hit,
  terms: readonly string[],
): Promise<void> {
  const inText = terms.filter((term) => !foldedTitle.includes(term));
  openTool(tool.id, locate && [await locate(inText)]);
}

/** Opens whatever stands first in the results. */
export function openBest({ answer, tools: [tool], hits: [hit], terms }: Found): void {
  if (answer) openAnswer(answer);
  else if (tool) openTool(tool.id);
  else if (hit) void openHit(hit, terms);
}
