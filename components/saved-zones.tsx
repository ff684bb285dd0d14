import { useState, type ReactNode } from 'react';
import type { CalendarDate } from '@/lib/dates/calendar';
import { daysBetween } from '@/lib/dates/days';
import { dateText, timeText, type DateStyle } from '@/lib/dates/format';
import { addZone, removeZone, type SavedZone } from '@/lib/zones/store';
import { offsetText, timeInZone, zoneUnavailable, type ZonedTime } from '@/lib/zones/zoned-time';
import { Button } from './ui/button';
import { IconButton } from './ui/icon-button';
import { Stack } from './ui/layout';
import { ListRow } from './ui/list-row';
import { showToast } from './ui/toast';
import { ZoneSearchSheet } from './zone-search-sheet';

/** An instant, and the date from which "tomorrow" and "yesterday" are counted. */
type Moment = { instant: number; date: CalendarDate };

type Shown = {
  /** Undefined while there is no time to show. */
  moment: Moment | undefined;
  dateStyle: DateStyle;
};

const dayWords: Record<number, string> = {
  [-2]: 'two days behind',
  [-1]: 'yesterday',
  1: 'tomorrow',
  2: 'two days ahead',
};

/** "Thu 7 Jan 2027 · UTC+9". */
export function dateAndOffset({ date, offset }: ZonedTime, dateStyle: DateStyle): string {
  return `${dateText(date, dateStyle)} · ${offsetText(offset)}`;
}

/** "Tomorrow" says the year too, so that is left out to keep to one line. */
function dayAndOffset(time: ZonedTime, from: Moment, dateStyle: DateStyle): string {
  const text = dateAndOffset(time, dateStyle);
  const day = dayWords[daysBetween(from.date, time.date)];
  return day ? `${text.replace(/,? \d{4}/, '')} · ${day}` : text;
}

export function SavedZones({
  zones,
  ...shown
}: Shown & { zones: readonly SavedZone[] }): ReactNode {
  return (
    <Stack gap="none">
      {zones.map((zone) => (
        <ZoneRow key={zone.id} zone={zone} {...shown} />
      ))}
    </Stack>
  );
}

function ZoneRow({ zone, moment, dateStyle }: Shown & { zone: SavedZone }): ReactNode {
  const time = moment && timeInZone(moment.instant, zone.ianaZone);
  const detail = time ? dayAndOffset(time, moment, dateStyle) : moment && zoneUnavailable;
  const remove = (): void => {
    const undo = removeZone(zone);
    showToast(`Removed ${zone.label}`, () => sayIfRefused(undo()));
  };
  return (
    <ListRow
      testID="zone"
      title={zone.label}
      detail={detail}
      value={time ? timeText(time.minutes, dateStyle) : '–'}
      actions={<IconButton icon="close" label={`Remove ${zone.label}`} onPress={remove} />}
    />
  );
}

export function AddZoneButton(): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button label="Add zone" icon="add" onPress={() => setOpen(true)} />
      {open && (
        <ZoneSearchSheet
          title="Add zone"
          onPick={(place) => sayIfRefused(addZone(place))}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

function sayIfRefused(refusal: string | undefined): void {
  if (refusal) showToast(refusal);
}
