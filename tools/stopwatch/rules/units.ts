export type DistanceUnit = 'm' | 'km' | 'yd' | 'mi';
export type PaceUnit = 'km' | 'mile' | '100m' | '100yd';

export const metresIn: Record<DistanceUnit, number> = { m: 1, km: 1000, yd: 0.9144, mi: 1609.344 };

export const paceUnits: Record<PaceUnit, { label: string; metres: number }> = {
  km: { label: 'km', metres: metresIn.km },
  mile: { label: 'mile', metres: metresIn.mi },
  '100m': { label: '100 m', metres: 100 },
  '100yd': { label: '100 yd', metres: 100 * metresIn.yd },
};

export function paceMs(ms: number, metres: number, unit: PaceUnit): number {
  return (ms / metres) * paceUnits[unit].metres;
}
