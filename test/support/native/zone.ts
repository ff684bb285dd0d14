import { runInThisContext } from 'node:vm';

// Jest gives tests a copy of `process.env`. Only a change to the real one moves `Date` and `Intl`.
const { env } = runInThisContext('process');
const machineZone = env.TZ;

export const deviceZones = ['UTC', 'America/Los_Angeles', 'Europe/Berlin', 'Australia/Sydney'];

export function setDeviceZone(zone: string) {
  env.TZ = zone;
  const resolved = (timeZone?) =>
    new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  if (resolved() !== resolved(zone)) throw new Error(`The process did not move to ${zone}`);
}

afterEach(() => {
  if (machineZone === undefined) delete env.TZ;
  else env.TZ = machineZone;
});
