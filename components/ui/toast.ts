import { announce } from '@/lib/device/announce';
import { createSignal } from '@/lib/signal';

export type Notice = {
  id: number;
  message: string;
  onUndo?: () => void;
  /** Its place in the stack, which it keeps, so that one Undo never slides into another's. */
  slot: number;
};

/** Oldest first. */
export const notices = createSignal<readonly Notice[]>([]);

export const undoMs = 5000;

const slots = [0, 1, 2];
let lastId = 0;

/** A plain notice replaces the last one. One with Undo lives its whole time, whatever follows. */
export function showToast(message: string, onUndo?: () => void): void {
  announce(onUndo ? `${message}. Undo is available.` : message);
  const undos = notices.get().filter((notice) => notice.onUndo);
  const free = slots.find((slot) => undos.every((notice) => notice.slot !== slot));
  // In a full stack an Undo lies on the last, and uncovers it when used.
  const slot = free ?? slots.length - (onUndo ? 1 : 0);
  lastId += 1;
  notices.set([...undos, { id: lastId, message, onUndo, slot }]);
}

/** False if it had already gone. */
export function dropNotice(notice: Notice): boolean {
  const before = notices.get();
  notices.set(before.filter((each) => each !== notice));
  return before.includes(notice);
}
