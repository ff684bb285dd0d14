import { tzOffset } from '@date-fns/tz/tzOffset';
import zoneGroups from '@vvo/tzdb/raw-time-zones.json';
import { zoneChanges, type ZoneChange } from '@/data/zone-changes';
import { dayMs } from '@/lib/dates/calendar';
import { withBundledRules } from './bundled-rules';

/** Minutes ahead of UTC, or NaN for a name that it does not know. */
type Rules = (zone: string, instant: number) => number;
type OffsetReader = (zone: string, instant: number) => number | undefined;

const engineRules: Rules = (zone, instant) => tzOffset(zone, new Date(instant));

const knownOffsets = [
  { zone: 'Asia/Kolkata', instant: Date.UTC(2024, 0, 15), offset: 330 },
  { zone: 'America/St_Johns', instant: Date.UTC(2024, 0, 15), offset: -210 },
  { zone: 'America/St_Johns', instant: Date.UTC(2024, 6, 15), offset: -150 },
];

/** An old phone may know Kyiv only as Kiev, so a name that it rejects gives way to its group. */
function createReader(rules: Rules): OffsetReader {
  const acceptedNames = new Map<string, string | undefined>();
  return (zone, instant) => {
    if (!acceptedNames.has(zone)) {
      const accepted = (name: string): boolean => !Number.isNaN(rules(name, instant));
      acceptedNames.set(zone, accepted(zone) ? zone : otherNames(zone).find(accepted));
    }
    const name = acceptedNames.get(zone);
    const offset = name === undefined ? NaN : rules(name, instant);
    // tzOffset can get the sign wrong for the offsets with seconds that were in use until 1972.
    return Number.isInteger(offset) ? offset : undefined;
  };
}

function otherNames(zone: string): string[] {
  return zoneGroups.find(({ group }) => group.includes(zone))?.group ?? [];
}

function isSound(read: OffsetReader): boolean {
  return knownOffsets.every(({ zone, instant, offset }) => read(zone, instant) === offset);
}

function knows(read: OffsetReader, { zones: [zone], from, offset }: ZoneChange): boolean {
  return read(zone, Date.parse(from) + dayMs) === offset;
}

/** For a browser, which has no bundled rules to turn to. */
function withMissedChanges(read: OffsetReader): OffsetReader {
  return (zone, instant) => {
    const change = zoneChanges.find(
      ({ zones, from, until }) =>
        zones.includes(zone) &&
        instant >= Date.parse(from) &&
        (!until || instant < Date.parse(until)),
    );
    return change && !knows(read, change) ? change.offset : read(zone, instant);
  };
}

/** The phone's own rules come first while they are current, since its updates outlast the app's. */
function chooseReader(): OffsetReader {
  const engine = createReader(engineRules);
  if (!withBundledRules) return isSound(engine) ? withMissedChanges(engine) : () => undefined;
  if (zoneChanges.every((change) => knows(engine, change)) && isSound(engine)) return engine;

  const run = withBundledRules;
  // tzOffset keeps a formatter for each spelling, so capitals pass by those of the engine.
  const bundled = createReader((zone, instant) =>
    run(() => engineRules(zone.toUpperCase(), instant)),
  );
  return isSound(bundled) ? bundled : () => undefined;
}

let reader: OffsetReader | undefined;

/** Minutes ahead of UTC at that instant. Undefined where no rules can be trusted for the zone. */
export function zoneOffset(zone: string, instant: number): number | undefined {
  reader ??= chooseReader();
  return reader(zone, instant);
}
