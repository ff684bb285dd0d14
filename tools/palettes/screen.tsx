import { useState, type ReactNode } from 'react';
import { ColourResult } from '@/components/colour-result';
import { NameSheet } from '@/components/name-sheet';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { usePanes } from '@/components/ui/panes';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { space } from '@/constants/tokens';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useQuery } from '@/hooks/use-query';
import {
  deleteColour,
  nameColour,
  paletteQuery,
  type PaletteColour,
} from '@/lib/colour/palette-store';
import { readColour } from '@/lib/colour/parse';
import { checkName } from '@/lib/text/short-name';
import { ColourRow } from './colour-row';

export function PalettesScreen(): ReactNode {
  const palette = useQuery(paletteQuery);
  const navigation = useAppNavigation();
  const { twoPanes } = usePanes();
  const [opened, setOpened] = useState<PaletteColour>();
  const close = (): void => setOpened(undefined);
  const pickButton = (
    <Button
      label="Pick a colour"
      icon="colorize"
      onPress={() => navigation.navigate('colour-picker')}
    />
  );

  if (!palette) return <Screen />;
  const [newest] = palette;
  if (!newest) {
    return (
      <Screen>
        <EmptyState
          icon="palette"
          title="No colours yet"
          message="Add colours from the picker to keep them here."
          action={pickButton}
        />
      </Screen>
    );
  }
  return (
    <Screen
      scroll={false}
      footer={pickButton}
      aside={twoPanes && <ColourResult rgb={readColour(newest.hex).value} />}
    >
      <List
        data={palette}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <ColourRow colour={item} onOpen={setOpened} />}
        ListHeaderComponent={
          <Text variant="caption" tone="quiet" style={{ marginBottom: space.sm }}>
            Tap a colour to name or delete it.
          </Text>
        }
      />
      {opened && (
        <NameSheet
          title={opened.hex}
          label="Name"
          name={opened.name ?? ''}
          check={checkName}
          onSave={(name) => nameColour(opened, name)}
          onClose={close}
          actions={
            <Button
              label="Delete"
              icon="delete"
              variant="danger"
              onPress={() => {
                close();
                showToast(`Deleted ${opened.hex}`, deleteColour(opened));
              }}
            />
          }
        />
      )}
    </Screen>
  );
}
