import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Field, FieldFrame } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { ZoneSearchSheet, type OfferedPlace } from '@/components/zone-search-sheet';
import { size, space } from '@/constants/tokens';
import type { Place } from '@/lib/zones/places';

type Props = {
  place: Place;
  ownZone: OfferedPlace;
  note: string | undefined;
  error: string | undefined;
  onChange: (place: Place) => void;
};

/** Looks like a Select, and opens the zone search. */
export function ZoneField({ place, ownZone, note, error, onChange }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <Field label="Zone" note={note} error={error}>
      <FieldFrame focused={open} invalid={Boolean(error)}>
        <Touchable
          label="Zone"
          accessibilityValue={{ text: place.label }}
          onPress={() => setOpen(true)}
          style={styles.opener}
        >
          <Text variant="strong" grow>
            {place.label}
          </Text>
          <Icon name="search" />
        </Touchable>
      </FieldFrame>
      {open && (
        <ZoneSearchSheet
          title="Convert from"
          suggestion={ownZone}
          onPick={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.target,
    paddingHorizontal: space.md,
  },
});
