// expo-sqlite passes on SQLite's message, but not its code, on every platform.

/** Whether the trouble is the device's, such as a full disk, so that the same work can succeed later. */
export function mayPass(error: unknown): boolean {
  return /disk is full|disk I\/O|quota|is locked|out of memory|unable to open/i.test(String(error));
}

/** The app always opens its own file for writing, so a read-only one has a damaged header. */
export function isDamage(error: unknown): boolean {
  return /malformed|not a database|unsupported file format|readonly database/i.test(String(error));
}
