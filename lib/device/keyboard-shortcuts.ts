export type KeyPress = {
  key: string;
  timestamp: number;
  repeat: boolean;
  /** The user tabbed to a control, so Space and Enter belong to it. */
  onControl: boolean;
};

/**
 * Hears hardware keys, except while the user is typing or a dialog is open. The handler returns
 * whether it used the key. Phones send key events only to a focused text field, so it hears none.
 */
export function listenForKeys(_handler: (press: KeyPress) => boolean): () => void {
  return () => undefined;
}
