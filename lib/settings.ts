import { currencies } from '@/data/currencies';
import { createQuery } from '@/lib/db/query';
import { save } from '@/lib/db/save';
import { upsert, type Stored } from '@/lib/db/statements';
import { readRegion, type UnitSystem } from '@/lib/device/region';
import { yieldToDefault } from '@/lib/kept';

export type Settings = {
  unitSystem: UnitSystem;
  theme: 'light' | 'dark' | 'system';
  decimals: number;
  defaultFrom: string;
  defaultTo: string;
  favouriteHintSeen: boolean;
  backupHintSeen: boolean;
  lastBackupAt: number | null;
};

export const maxDecimals = 6;

export function defaultSettings(): Settings {
  const { unitSystem, currency } = readRegion();
  const local = currencies.find(({ code }) => code === currency && code !== 'EUR');
  return {
    unitSystem,
    theme: 'system',
    decimals: 4,
    defaultFrom: 'EUR',
    defaultTo: local?.code ?? 'USD',
    favouriteHintSeen: false,
    backupHintSeen: false,
    lastBackupAt: null,
  };
}

export const settingsQuery = createQuery<Settings>(async (db) => {
  const row = await db.getFirstAsync<Stored<Settings>>('SELECT * FROM settings');
  if (!row) return defaultSettings();
  return {
    ...row,
    favouriteHintSeen: Boolean(row.favouriteHintSeen),
    backupHintSeen: Boolean(row.backupHintSeen),
  };
});

/** Choosing the currency that is on the other side swaps the two. */
function withTwoCurrencies(before: Settings, after: Settings): Settings {
  if (after.defaultFrom !== after.defaultTo) return after;
  return { ...after, defaultFrom: before.defaultTo, defaultTo: before.defaultFrom };
}

export function changeSettings(changes: Partial<Settings>): void {
  const before = settingsQuery.peek();
  if (!before) return;
  const settings = withTwoCurrencies(before, { ...before, ...changes });
  settingsQuery.update(() => settings);
  void save(upsert('settings', { ...settings, id: 1 }));

  if (settings.unitSystem !== before.unitSystem) yieldToDefault('unitSystem');
  if (settings.defaultFrom !== before.defaultFrom || settings.defaultTo !== before.defaultTo) {
    yieldToDefault('currencyPair');
  }
}
