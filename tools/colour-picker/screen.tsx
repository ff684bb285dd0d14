import { useDeferredValue, useState, type ReactNode } from 'react';
import { ColourField } from '@/components/colour-field';
import { ColourResult } from '@/components/colour-result';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { showToast } from '@/components/ui/toast';
import { startingColours } from '@/constants/starting-colours';
import { toHex } from '@/lib/colour/format';
import type { Rgb } from '@/lib/colour/models';
import { addToPalette } from '@/lib/colour/palette-store';
import { ChannelField } from './channel-field';
import { pickedColour, typeHex, type Picking } from './picking';

async function addWithNotice(rgb: Rgb): Promise<void> {
  showToast(
    (await addToPalette(rgb)) ? `Saved ${toHex(rgb)} to Palettes` : "Couldn't save the colour",
  );
}

export function ColourPickerScreen(): ReactNode {
  const [picking, setPicking] = useState<Picking>({ hsb: startingColours.picker });
  // A key or the thumb is painted before the colour is.
  const rgb = pickedColour(useDeferredValue(picking));
  const hex = rgb ? toHex(rgb) : '';
  return (
    <Screen answer={<ColourResult rgb={rgb} />}>
      <ChannelField channel="hue" picking={picking} onChange={setPicking} />
      <ChannelField channel="saturation" picking={picking} onChange={setPicking} />
      <ChannelField channel="brightness" picking={picking} onChange={setPicking} />
      <ColourField
        label="HEX"
        value={picking.typed?.field === 'hex' ? picking.typed.text : hex}
        onChangeText={(text) => setPicking((current) => typeHex(current, text))}
      />
      <Button
        label="Add to palette"
        icon="add"
        disabled={!rgb}
        onPress={() => rgb && void addWithNotice(rgb)}
      />
    </Screen>
  );
}
