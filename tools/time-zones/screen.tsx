import { useDeferredValue, useState, type ReactNode } from 'react';
import { DateField, TimeField } from '@/components/date-time-fields';
import { ResultCard } from '@/components/result-card';
import { AddZoneButton, dateAndOffset, SavedZones } from '@/components/saved-zones';
import { Banner } from '@/components/ui/banner';
import { Column, Row, Stack } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Heading, Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useDateStyle } from '@/hooks/use-date-style';
import { useLocalClock } from '@/hooks/use-local-clock';
import { useQuery } from '@/hooks/use-query';
import { timeText, type DateStyle } from '@/lib/dates/format';
import { readDate } from '@/lib/dates/read-date';
import { readTime } from '@/lib/dates/read-time';
import type { Place } from '@/lib/zones/places';
import { zonesQuery, type SavedZone } from '@/lib/zones/store';
import { offsetText, timeInZone, zoneUnavailable } from '@/lib/zones/zoned-time';
import { checkYear, clockChangeNote, resolveTime, type Resolved } from './convert';
import { ZoneField } from './zone-field';

export function TimeZonesScreen(): ReactNode {
  const clock = useLocalClock();
  const dateStyle = useDateStyle();
  const zones = useQuery(zonesQuery);
  const [typedDate, setTypedDate] = useState(clock.date);
  const [typedTime, setTypedTime] = useState(timeText(clock.minutes, dateStyle));
  const [chosen, setChosen] = useState<Place>();

  const ownZone = { label: 'Your zone', ianaZone: clock.zone, detail: clock.zone };
  const source = chosen ?? ownZone;
  const date = readDate(typedDate, dateStyle);
  const time = readTime(typedTime, dateStyle);
  const yearError = date.ok ? checkYear(date.value) : undefined;
  const wall =
    date.ok && time.ok && !yearError ? { date: date.value, minutes: time.value } : undefined;
  const outcome = wall && resolveTime(wall, source.ianaZone);
  const resolved = outcome?.ok ? outcome.value : undefined;
  const clockChange = wall && resolved && clockChangeNote(wall, resolved, dateStyle);
  useAnnouncement(clockChange);

  const target =
    zones && ([...zones, ownZone].find(({ ianaZone }) => ianaZone !== source.ianaZone) ?? zones[0]);
  return (
    <Screen answer={<Answer target={target} resolved={resolved} dateStyle={dateStyle} />}>
      <Row wrap gap="md" align="flex-start">
        <Column minWidth={170}>
          <DateField
            value={typedDate}
            onChangeText={setTypedDate}
            dateStyle={dateStyle}
            error={yearError}
          />
        </Column>
        <Column minWidth={150}>
          <TimeField value={typedTime} onChangeText={setTypedTime} dateStyle={dateStyle} />
        </Column>
      </Row>
      {clockChange && <Banner message={clockChange} />}
      <ZoneField
        place={source}
        ownZone={ownZone}
        note={[...new Set([source.ianaZone, resolved && offsetText(resolved.offset)])]
          .filter(Boolean)
          .join(' · ')}
        error={outcome?.ok === false ? outcome.error : undefined}
        onChange={(place) => setChosen(place === ownZone ? undefined : place)}
      />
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
  // A key and the answer are painted before a long list is.
  const moment = useDeferredValue(resolved);
  return (
    <>
      <Stack gap="xs">
        <Heading>Saved zones</Heading>
        {zones.length === 0 ? (
          <Text tone="quiet">Zones that you add show here and in the world clock.</Text>
        ) : (
          <SavedZones zones={zones} moment={moment} dateStyle={dateStyle} />
        )}
      </Stack>
      <AddZoneButton />
    </>
  );
}
