import type { SQLiteDatabase } from 'expo-sqlite';
import { createSignal } from '@/lib/signal';
import { withDatabase } from './connection';
import { mayPass } from './failure';
import { writeAll } from './write';

export type SqlValue = string | number | boolean | null;
export type Statement = readonly [sql: string, ...values: SqlValue[]];

type Cache = { refresh: () => void };
type Edit = { cache: Cache; apply: unknown };

/** One thing that the user did: how the caches show it, and what stores it. */
type Change = { edits: Edit[]; statements: Statement[]; stored: boolean; tried: Promise<unknown> };

/** True while changes that the screens show are waiting for a disk that will not take them. */
export const saveFailed = createSignal(false);
/** The statements of the latest change that can never be stored, and so was given up. */
export const lastRefused = createSignal<readonly Statement[] | undefined>(undefined);
/** The statements of the latest transaction. */
export const lastStored = createSignal<readonly Statement[]>([]);

let waiting: Change[] = [];
/** The last of `waiting`, between its first edit and its `save`. */
let forming: Change | undefined;

/**
 * Stores what waits, in order and in one transaction. After a failure it takes one change, and then
 * twice as many each time. That singles out a bad change, and a retry costs the same however many wait.
 */
async function storeWaiting(db: SQLiteDatabase): Promise<void> {
  forming = undefined;
  let left = waiting.length;
  let size = saveFailed.get() ? 1 : left;
  while (left > 0) {
    const batch = waiting.slice(0, Math.min(size, left));
    const statements = batch.flatMap((change) => change.statements);
    try {
      await writeAll(db, statements);
      batch.forEach((change) => (change.stored = true));
      lastStored.set(statements);
      size *= 2;
    } catch (error) {
      if (mayPass(error)) return saveFailed.set(true);
      size = 1;
      if (batch.length > 1) continue;
      batch[0]?.edits.forEach(({ cache }) => cache.refresh());
      lastRefused.set(statements);
    }
    waiting.splice(0, batch.length);
    left -= batch.length;
  }
  saveFailed.set(false);
}

function formChange(): Change {
  if (!forming) {
    const tried = withDatabase(storeWaiting).catch(() => saveFailed.set(true));
    forming = { edits: [], statements: [], stored: false, tried };
    waiting.push(forming);
  }
  return forming;
}

/**
 * Stores all of the statements or none, after every earlier save, and resolves to whether it did.
 * On a full disk they wait for the next save. With no statements, it only retries.
 */
export function save(...statements: Statement[]): Promise<boolean> {
  const change = formChange();
  forming = undefined;
  change.statements = statements;
  return change.tried.then(() => change.stored);
}

/** Ties a cache's edit to the `save` that follows it. */
export function noteEdit<Value>(cache: Cache, apply: (value: Value) => Value): void {
  formChange().edits.push({ cache, apply });
}

/** Brings a value that was just read up to date with the changes that the disk does not have yet. */
export function withWaitingEdits<Value>(cache: Cache, stored: Value): Value {
  return waiting
    .flatMap(({ edits }) => edits.filter((edit) => edit.cache === cache))
    .reduce((value, { apply }) => (apply as (value: Value) => Value)(value), stored);
}

export function dropWaitingChanges(): void {
  waiting = [];
  forming = undefined;
  saveFailed.set(false);
  lastRefused.set(undefined);
}
