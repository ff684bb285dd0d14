/** When an alert for this instant sounds. iOS cuts a trigger down to its second, so it is rounded up. */
export function alertTime(instant: number): number {
  return Math.ceil(instant / 1000) * 1000;
}
