import { createQuery } from '@/lib/db/query';
import { save } from '@/lib/db/save';
import { deleteById, upsert } from '@/lib/db/statements';
import { newId } from '@/lib/device/random';
import { checkName, tidyName } from '@/lib/text/short-name';
import { toHex } from './format';
import type { Rgb } from './models';

export type PaletteColour = { id: string; hex: string; name: string | null; sortOrder: number };

/** Newest first. */
export const paletteQuery = createQuery<readonly PaletteColour[]>((db) =>
  db.getAllAsync<PaletteColour>('SELECT * FROM paletteColors ORDER BY sortOrder DESC'),
);

function putColour(colour: PaletteColour): Promise<boolean> {
  paletteQuery.update((palette) =>
    [colour, ...palette.filter(({ id }) => id !== colour.id)].sort(
      (first, second) => second.sortOrder - first.sortOrder,
    ),
  );
  return save(upsert('paletteColors', colour));
}

/** Resolves to whether the colour is stored. */
export function addToPalette(rgb: Rgb): Promise<boolean> {
  return paletteQuery.load().then(
    () => {
      // Read only now, so that two quick taps take two places.
      const sortOrder = (paletteQuery.peek()?.[0]?.sortOrder ?? 0) + 1;
      return putColour({ id: newId(), hex: toHex(rgb), name: null, sortOrder });
    },
    () => false,
  );
}

/** A blank name takes the name away. */
export function nameColour(colour: PaletteColour, name: string): void {
  if (!checkName(name)) void putColour({ ...colour, name: tidyName(name) || null });
}

/** Returns the undo. */
export function deleteColour(colour: PaletteColour): () => void {
  paletteQuery.update((palette) => palette.filter(({ id }) => id !== colour.id));
  void save(deleteById('paletteColors', colour.id));
  return () => void putColour(colour);
}
