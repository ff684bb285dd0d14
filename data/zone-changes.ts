/** Zones that keep `offset` from an instant at which older rules give another. */
export type ZoneChange = {
  zones: readonly [string, ...string[]];
  from: string;
  until?: string;
  offset: number;
};

/**
 * The newest changes in the bundled rules, newest first. Rules that lack one are out of date.
 * A test compares these with the bundled rules, and names a zone that an update has changed.
 */
export const zoneChanges: readonly ZoneChange[] = [
  {
    zones: ['America/Havana'],
    from: '2026-11-01T05:00Z',
    until: '2027-03-14T05:00Z',
    offset: -240,
  },
  { zones: ['America/Winnipeg', 'America/Rainy_River'], from: '2026-11-01T07:00Z', offset: -300 },
  { zones: ['America/Inuvik'], from: '2026-11-01T08:00Z', offset: -360 },
  { zones: ['America/Edmonton', 'America/Yellowknife'], from: '2026-11-01T08:00Z', offset: -360 },
  { zones: ['America/Vancouver'], from: '2026-11-01T09:00Z', offset: -420 },
  { zones: ['Africa/Casablanca', 'Africa/El_Aaiun'], from: '2026-09-20T01:00Z', offset: 0 },
  { zones: ['America/Asuncion'], from: '2025-03-23T03:00Z', offset: -180 },
  { zones: ['Asia/Almaty', 'Asia/Qostanay'], from: '2024-02-29T18:00Z', offset: 300 },
  {
    zones: ['America/Mexico_City', 'America/Merida', 'America/Monterrey', 'America/Bahia_Banderas'],
    from: '2023-04-02T08:00Z',
    offset: -360,
  },
];
