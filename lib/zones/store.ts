import { createQuery } from '@/lib/db/query';
import { save } from '@/lib/db/save';
import { deleteById, upsert } from '@/lib/db/statements';
import { newId } from '@/lib/device/random';
import type { Place } from './places';

export type SavedZone = Place & { id: string; sortOrder: number };

const maxZones = 50;

export const zonesQuery = createQuery<readonly SavedZone[]>((db) =>
  db.getAllAsync<SavedZone>('SELECT * FROM clockZones ORDER BY sortOrder'),
);

/** Returns why not, if the zone was refused. */
function putZone(zone: SavedZone): string | undefined {
  const zones = zonesQuery.peek() ?? [];
  if (zones.some(({ label, ianaZone }) => label === zone.label && ianaZone === zone.ianaZone)) {
    return `${zone.label} is already in your list`;
  }
  if (zones.length >= maxZones) return `You can keep ${maxZones} zones. Remove one to add another.`;
  zonesQuery.update((saved) =>
    [...saved, zone].sort((first, second) => first.sortOrder - second.sortOrder),
  );
  void save(upsert('clockZones', zone));
  return undefined;
}

/** Returns why not, if the zone was refused. */
export function addZone({ label, ianaZone }: Place): string | undefined {
  const sortOrder = (zonesQuery.peek()?.at(-1)?.sortOrder ?? 0) + 1;
  return putZone({ id: newId(), label, ianaZone, sortOrder });
}

/** Returns the undo, which can be refused as adding can. */
export function removeZone(zone: SavedZone): () => string | undefined {
  zonesQuery.update((zones) => zones.filter(({ id }) => id !== zone.id));
  void save(deleteById('clockZones', zone.id));
  return () => putZone(zone);
}
