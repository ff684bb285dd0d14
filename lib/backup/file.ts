// The format is described in docs/backup.md.
import { formatVersion } from '@/lib/db/schema';
import { sha256 } from '@/lib/device/checksum';
import type { PickedFile } from '@/lib/device/pick-file';
import { accept, refuse, type Outcome } from '@/lib/outcome';
import { shapedLike } from '@/lib/shape';

export type Table = { name: string; columns: string[]; rows: unknown[][] };
export type Backup = { version: number; savedAt: number; tables: Table[] };

const format = 'everyday-backup';
const opening = `{"format":"${format}"`;
const maxMegabytes = 200;
const maxBytes = maxMegabytes * 1e6;

export const damaged = refuse('This backup is damaged. Try another copy of it.');
const cut = refuse('This backup is cut short. Copy or download it again.');
const empty = refuse('This file is empty. Copy or download the backup again.');
const foreign = refuse('This file is not an Everyday backup.');
const newer = refuse('This backup is from a newer version of Everyday. Update the app first.');
const tooLarge = refuse(`This file is over ${maxMegabytes} MB, which is too large for a backup.`);
const tooMuchData = refuse(
  `A backup would be over ${maxMegabytes} MB, too large to restore. Clear history or delete long notes first.`,
);

const fileShape = {
  version: 0,
  savedAt: 0,
  tables: [{ name: '', columns: [''], rows: [[]] }],
  sha256: '',
};

/** Of the contents, not the bytes, so that a change of line endings or spacing does no harm. */
function checksumOf({ version, savedAt, tables }: Backup): Promise<string> {
  const contents = tables.map(({ name, columns, rows }) => [name, columns, rows]);
  return sha256(JSON.stringify([version, savedAt, contents]));
}

export async function writeBackupFile(backup: Backup): Promise<Outcome<Uint8Array<ArrayBuffer>>> {
  const text = JSON.stringify({ format, ...backup, sha256: await checksumOf(backup) });
  const bytes = new TextEncoder().encode(text);
  return bytes.length > maxBytes ? tooMuchData : accept(bytes);
}

function whyNotJson(text: string): Outcome<never> {
  if (text === '') return empty;
  const startsAsOne = opening.startsWith(text) || text.slice(0, 100).includes(`"${format}"`);
  const endsAsOne = /"sha256":\s*"\w+"\s*[,}]/.test(text.slice(-200));
  if (endsAsOne) return damaged;
  return startsAsOne ? cut : foreign;
}

export async function readBackupFile(file: PickedFile): Promise<Outcome<Backup>> {
  if (file.size > maxBytes) return tooLarge;
  const text = (await file.text()).trim();
  let parsed: unknown;
  try {
    parsed = JSON.parse(text);
  } catch {
    return whyNotJson(text);
  }
  if (!shapedLike({ format }, parsed) || parsed.format !== format) return foreign;
  if (shapedLike({ version: 0 }, parsed) && parsed.version > formatVersion) return newer;
  if (!shapedLike(fileShape, parsed)) return damaged;
  const sound =
    Number.isInteger(parsed.version) &&
    parsed.version > 0 &&
    !Number.isNaN(new Date(parsed.savedAt).getTime()) &&
    parsed.sha256 === (await checksumOf(parsed));
  return sound ? accept(parsed) : damaged;
}
