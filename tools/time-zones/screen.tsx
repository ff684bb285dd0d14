import type { ReactNode } from 'react';
import { DateField, TimeField } from '@/components/date-time-fields';
import { ResultCard } from '@/components/result-card';
import { AddZoneButton, dateAndOffset, SavedZones } from '@/components/saved-zones';
import { Banner } from '@/components/ui/banner';
import { Column, Row, Stack } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { Heading, Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useDateStyle } from '@/hooks/use-date-style';
import { useKept } from '@/hooks/use-kept';
import { useLocalClock } from '@/hooks/use-local-clock';
import { useQuery } from '@/hooks/use-query';
import { timeText, type DateStyle } from '@/lib/dates/format';
import { clearKept } from '@/lib/kept';
import { shapedLike } from '@/lib/shape';
import { isListedZone, type Place } from '@/lib/zones/places';
import { zonesQuery, type SavedZone } from '@/lib/zones/store';
import { offsetText, timeInZone, zoneUnavailable } from '@/lib/zones/zoned-time';
import { clockChangeNote, resolveTime, type Resolved } from './convert';
import { useTypedMoment } from './use-typed-moment';
import { ZoneField } from './zone-field';

const isPlace = (kept: unknown): boolean =>
  shapedLike({ label: '', ianaZone: '' }, kept) && isListedZone(kept.ianaZone);

export function TimeZonesScreen(): ReactNode {
  const clock = useLocalClock();
  const dateStyle = useDateStyle();
  const zones = useQuery(zonesQuery);
  const [chosen, setChosen] = useKept<Place | undefined>('time-zones', 'zone', undefined, {
    valid: isPlace,
  });

  const ownZone = { label: 'Your zone', ianaZone: clock.zone, detail: clock.zone };
  const source = chosen ?? ownZone;
  const { date, time, occurrence, setOccurrence, edited, reset } = useTypedMoment(
    clock,
    source.ianaZone,
    dateStyle,
  );
  const [day, minutes] = [date.reading.value, time.reading.value];
  const wall = day && minutes !== undefined ? { date: day, minutes } : undefined;
  const meantOffset = day === occurrence.date ? occurrence.offset : undefined;
  const outcome = wall && resolveTime(wall, source.ianaZone, meantOffset);
  const resolved = outcome?.ok ? outcome.value : undefined;
  const clockChange = wall && resolved && clockChangeNote(wall, resolved, dateStyle);
  useAnnouncement(clockChange);

  function clear(): () => void {
    const undos = [clearKept('time-zones'), reset()];
    return () => undos.forEach((undo) => undo());
  }

  const target =
    zones && ([...zones, ownZone].find(({ ianaZone }) => ianaZone !== source.ianaZone) ?? zones[0]);
  return (
    <Screen
      answer={<Answer target={target} resolved={resolved} dateStyle={dateStyle} />}
      onClear={clear}
      canClear={edited || chosen !== undefined}
    >
      <Row wrap gap="md" align="flex-start">
        <Column minWidth={170}>
          <DateField input={date} />
        </Column>
        <Column minWidth={144}>
          <TimeField input={time} dateStyle={dateStyle} />
        </Column>
      </Row>
      <ZoneField
        place={source}
        ownZone={ownZone}
        note={[...new Set([source.ianaZone, resolved && offsetText(resolved.offset)])]
          .filter(Boolean)
          .join(' · ')}
        error={outcome?.ok === false ? outcome.error : undefined}
        onChange={(place) =>
          setChosen(
            place === ownZone ? undefined : { label: place.label, ianaZone: place.ianaZone },
          )
        }
      />
      {resolved && resolved.offsets.length > 1 && (
        <Segments
          label="Which one"
          options={resolved.offsets.map((offset, index) => ({
            value: offset,
            label: index === 0 ? 'First' : 'Second',
          }))}
          value={resolved.offset}
          onChange={(offset) => setOccurrence({ date: resolved.date, offset })}
        />
      )}
      {clockChange && <Banner message={clockChange} />}
      {zones && <InSavedZones zones={zones} resolved={resolved} dateStyle={dateStyle} />}
    </Screen>
  );
}

type Converted = { resolved: Resolved | undefined; dateStyle: DateStyle };

function Answer({
  target,
  resolved,
  dateStyle,
}: Converted & { target: Place | undefined }): ReactNode {
  const time = target && resolved && timeInZone(resolved.instant, target.ianaZone);
  const lack = resolved ? zoneUnavailable : 'Enter a date and a time';
  return (
    <ResultCard
      caption={target ? `In ${target.label}` : 'Converted time'}
      value={time && timeText(time.minutes, dateStyle)}
      note={time && dateAndOffset(time, dateStyle)}
      hint={target ? lack : 'Add a zone to convert into'}
    />
  );
}

function InSavedZones({
  zones,
  resolved,
  dateStyle,
}: Converted & { zones: readonly SavedZone[] }): ReactNode {
  return (
    <>
      <Stack gap="xs">
        <Heading>Saved zones</Heading>
        {zones.length === 0 ? (
          <Text tone="quiet">Zones that you add show here and in the world clock.</Text>
        ) : (
          <SavedZones zones={zones} moment={resolved} dateStyle={dateStyle} />
        )}
      </Stack>
      <AddZoneButton />
    </>
  );
}
