import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { copyWithNotice } from '@/components/share';
import { Swatch } from '@/components/swatch';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { size } from '@/constants/tokens';
import type { PaletteColour } from '@/lib/colour/palette-store';

type Props = { colour: PaletteColour; onOpen: (colour: PaletteColour) => void };

export function ColourRow({ colour, onOpen }: Props): ReactNode {
  const { hex, name } = colour;
  return (
    <ListRow
      title={name ?? hex}
      detail={name ? hex : undefined}
      leading={<Swatch hex={hex} style={styles.swatch} />}
      onPress={() => onOpen(colour)}
      actions={
        <IconButton
          icon="content-copy"
          label={`Copy ${hex}`}
          onPress={() => void copyWithNotice(hex)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ swatch: { width: size.target, height: size.target } });
