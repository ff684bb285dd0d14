import { tzOffset } from '@date-fns/tz/tzOffset';
import zoneGroups from '@vvo/tzdb/raw-time-zones.json';
import { withBundledRules } from './bundled-rules';

/** Minutes ahead of UTC, or NaN for a name that it does not know. */
type Rules = (zone: string, instant: number) => number;
type OffsetReader = (zone: string, instant: number) => number | undefined;

const engineRules: Rules = (zone, instant) => tzOffset(zone, new Date(instant));

// tzOffset keeps a formatter for each spelling, so capitals pass by those that failed the check.
const bundledRules: Rules = (zone, instant) =>
  withBundledRules(() => engineRules(zone.toUpperCase(), instant));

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

/** The phone's own rules come first, since its updates keep them current. */
function chooseReader(): OffsetReader {
  const sound = [engineRules, bundledRules]
    .map(createReader)
    .find((read) =>
      knownOffsets.every(({ zone, instant, offset }) => read(zone, instant) === offset),
    );
  return sound ?? (() => undefined);
}

let reader: OffsetReader | undefined;

/** Minutes ahead of UTC at that instant. Undefined where no rules can be trusted for the zone. */
export function zoneOffset(zone: string, instant: number): number | undefined {
  reader ??= chooseReader();
  return reader(zone, instant);
}
