// A page cannot draw on the lock screen. Each phone has a twin of this file.

/** A running clock, as the system shows it while the app is not running. */
export type LockScreenCard = {
  title: string;
  detail: string;
  /** The instant from which the system counts up, or the text of a time that stands still. */
  time: number | string;
  /** Android only. A press on iOS would be lost unless the app were listening. */
  buttons: readonly { id: string; label: string }[];
};

/** Gets a button's id, or `open` for a tap on the card. */
export type PressHandler = (id: string) => Promise<void>;

/** Whether the card shows only with the permission to notify. */
export function lockScreenNeedsPermission(): boolean {
  return false;
}

/** Shows, updates or removes the card. One that stands still is not brought back once dismissed. */
export async function showOnLockScreen(_card: LockScreenCard | undefined): Promise<void> {}

/** Call it as the code loads: such a press can start the app, with no screen. */
export function onPressWhileAway(_handler: PressHandler): void {}

export function onPressInFront(_handler: PressHandler): () => void {
  return () => undefined;
}
