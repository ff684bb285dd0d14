import { tools } from '@/tools/registry';

/** Loads the tools' collections while the user looks for a tile, so that they open already full. */
export function readAhead(): void {
  for (const { collection } of tools) {
    // The tool's own screen reads again, and shows the failure.
    collection?.()
      .load()
      .catch(() => undefined);
  }
}
