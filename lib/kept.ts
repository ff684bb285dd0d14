import type { ToolId } from '@/constants/routes';
import { enqueue, withDatabase } from '@/lib/db/connection';
import { onErase } from '@/lib/db/lifecycle';
import { save } from '@/lib/db/save';
import { upsert } from '@/lib/db/statements';
import { shapedLike } from '@/lib/shape';
import { createSignal } from '@/lib/signal';

/** The defaults in Settings that a tool's choice can start from. */
type Default = 'unitSystem' | 'currencyPair';

export type Keeping = {
  /** Never written to disk, so it lasts until the app closes. */
  memoryOnly?: boolean;
  /** A change to this default forgets the value. */
  follows?: Default;
};

/** A stored value may come from any file. With neither check, it needs the initial value's shape. */
export type Check<Value> = { among?: readonly Value[]; valid?: (stored: unknown) => boolean };

type Entry = Keeping & { toolId: ToolId; name: string; value: unknown };
type Row = { toolId: ToolId; name: string; follows: Default | null; value: string };

// Not a query: what is being typed must stay on screen whatever happens to the disk.
const entries = createSignal<readonly Entry[]>([]);
onErase(() => {
  entries.set([]);
  void loadKept();
});

export const onKeptChange = entries.subscribe;

/** Tools open empty, rather than not at all, if their places cannot be read. */
export async function loadKept(): Promise<void> {
  const stored = await withDatabase(async (db) => {
    const rows = await db.getAllAsync<Row>('SELECT * FROM keptValues WHERE json_valid(value)');
    return rows.map((row): Entry => ({
      ...row,
      follows: row.follows ?? undefined,
      value: JSON.parse(row.value),
    }));
  }).catch(() => []);
  entries.set(stored);
}

function entryOf(toolId: ToolId, name: string): Entry | undefined {
  return entries.get().find((entry) => entry.toolId === toolId && entry.name === name);
}

export function uncheckedKept(toolId: ToolId, name: string): unknown {
  return entryOf(toolId, name)?.value;
}

export function usableOr<Value>(
  initial: Value,
  value: unknown,
  { among, valid, memoryOnly }: Check<Value> & Keeping = {},
): Value {
  if (value === undefined) return initial;
  const usable =
    among?.includes(value as Value) ?? valid?.(value) ?? (memoryOnly || shapedLike(initial, value));
  return usable ? (value as Value) : initial;
}

/** For code outside React. Components follow a value with `useKept`. */
export function readKept<Value>(
  toolId: ToolId,
  name: string,
  initial: Value,
  check?: Check<Value>,
): Value {
  return usableOr(initial, uncheckedKept(toolId, name), check);
}

export function hasKept(toolId: ToolId): boolean {
  return entries.get().some((entry) => entry.toolId === toolId);
}

function forget(matches: (entry: Entry) => boolean): readonly Entry[] {
  const forgotten = entries.get().filter(matches);
  entries.set(entries.get().filter((entry) => !matches(entry)));
  for (const { toolId, name, memoryOnly } of forgotten) {
    if (memoryOnly) continue;
    void save(['DELETE FROM keptValues WHERE toolId = ? AND name = ?', toolId, name]);
  }
  return forgotten;
}

function saveIfCurrent(entry: Entry): void {
  if (!entries.get().includes(entry)) return;
  const { toolId, name, follows = null, value } = entry;
  void save(upsert('keptValues', { toolId, name, follows, value: JSON.stringify(value) }));
}

/** Sets one of a tool's values, whether or not the tool is open. Undefined forgets it. */
export function keep(
  toolId: ToolId,
  name: string,
  value: unknown,
  { memoryOnly, follows }: Keeping = {},
): void {
  const previous = entryOf(toolId, name);
  if (Object.is(previous?.value, value)) return;
  if (value === undefined) return void forget((entry) => entry === previous);

  const others = entries.get().filter((entry) => entry !== previous);
  const entry = { toolId, name, value, memoryOnly, follows };
  entries.set([...others, entry]);
  // Waiting its turn means that keys which outrun the disk cost one write, not one each.
  if (!memoryOnly) void enqueue(async () => saveIfCurrent(entry));
}

/** Returns a tool to how it first opened. The function that it returns undoes that. */
export function clearKept(toolId: ToolId): () => void {
  const forgotten = forget((entry) => entry.toolId === toolId);
  return () => forgotten.forEach((entry) => keep(toolId, entry.name, entry.value, entry));
}

export function clearAllKept(): void {
  entries.set([]);
  void save(['DELETE FROM keptValues']);
}

export function yieldToDefault(changed: Default): void {
  forget((entry) => entry.follows === changed);
}
