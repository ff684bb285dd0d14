import { defaultSettings, settingsQuery, type Settings } from '@/lib/settings';
import { useQuery } from './use-query';

/** Settings load before the first screen, so the defaults are never seen in their place. */
export function useSettings(): Settings {
  return useQuery(settingsQuery) ?? defaultSettings();
}
