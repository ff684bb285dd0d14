import type { ReactNode } from 'react';
import { ColourField } from '@/components/colour-field';
import { ColourResult } from '@/components/colour-result';
import { Button } from '@/components/ui/button';
import { usePanes } from '@/components/ui/panes';
import { Screen } from '@/components/ui/screen';
import { showToast } from '@/components/ui/toast';
import { useKept } from '@/hooks/use-kept';
import { toHex } from '@/lib/colour/format';
import type { Rgb } from '@/lib/colour/models';
import { addToPalette } from '@/lib/colour/palette-store';
import { readColour } from '@/lib/colour/parse';
import { empty } from '@/lib/reading';
import { ChannelField } from './channel-field';
import {
  channelNames,
  channelView,
  isPicking,
  pickedColour,
  startingPicking,
  typeHex,
} from './picking';

async function addWithNotice(rgb: Rgb): Promise<void> {
  showToast(
    (await addToPalette(rgb)) ? `Saved ${toHex(rgb)} to Palettes` : "Couldn't save the colour",
  );
}

export function ColourPickerScreen(): ReactNode {
  const [picking, setPicking] = useKept('colour-picker', 'picking', startingPicking, {
    valid: isPicking,
  });
  const rgb = pickedColour(picking);
  const hex =
    picking.typed?.field === 'hex'
      ? { text: picking.typed.text, reading: readColour(picking.typed.text) }
      : { text: rgb ? toHex(rgb) : '', reading: empty };
  const { twoPanes } = usePanes();
  const add = (
    <Button
      label="Add to palette"
      icon="add"
      disabled={!rgb}
      onPress={() => rgb && void addWithNotice(rgb)}
    />
  );
  return (
    <Screen
      answer={<ColourResult rgb={rgb} />}
      clears="colour-picker"
      {...(twoPanes ? { aside: add } : { footer: add })}
    >
      {channelNames.map((channel) => (
        <ChannelField
          key={channel}
          channel={channel}
          {...channelView(picking, channel)}
          onChange={setPicking}
        />
      ))}
      <ColourField
        label="HEX"
        input={{ ...hex, setText: (text) => setPicking((current) => typeHex(current, text)) }}
      />
    </Screen>
  );
}
