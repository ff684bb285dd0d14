import { anchorColumns, storedAnchor, type AnchorColumns } from '@/lib/clock';
import type { Reader } from '@/lib/db/connection';
import type { Statement } from '@/lib/db/save';
import { upsert } from '@/lib/db/statements';
import { isRunning, type Timer } from './rules';

type Row = Omit<Timer, 'unseen'> & AnchorColumns & { unseen: number };

function timerFrom(row: Row): Timer {
  const { id, label, durationSec, addedSec, remainingSec, notificationId, state, endsAt } = row;
  const common = {
    id,
    label,
    durationSec,
    addedSec,
    remainingSec,
    notificationId,
    unseen: row.unseen === 1,
  };
  return state === 'running'
    ? { ...common, state, endsAt: endsAt ?? 0, anchor: storedAnchor(row) }
    : { ...common, state, endsAt };
}

export async function readTimers(db: Reader): Promise<readonly Timer[]> {
  return (await db.getAllAsync<Row>('SELECT * FROM timers ORDER BY rowid')).map(timerFrom);
}

const noAnchor = { wall: 0, mono: 0 };

export function writeTimer(timer: Timer): Statement {
  const { anchor, ...columns } = isRunning(timer) ? timer : { ...timer, anchor: noAnchor };
  return upsert('timers', { ...columns, ...anchorColumns(anchor) });
}
