import { useDeferredValue, type ReactNode } from 'react';
import { NumberField } from '@/components/number-field';
import { useContentWidth } from '@/components/ui/layout';
import { Slider } from '@/components/ui/slider';
import { scaledSize } from '@/components/ui/text';
import { useTheme } from '@/contexts/theme';
import { useNumbers } from '@/hooks/use-numbers';
import {
  channels,
  gradientOf,
  readChannel,
  slide,
  typeChannel,
  type Channel,
  type Picking,
} from './picking';

type Props = {
  channel: Channel;
  picking: Picking;
  onChange: (change: (picking: Picking) => Picking) => void;
};

/** What the slider leaves for three digits and a unit: the field's padding, and the text in ems. */
const numberRoom = { padding: 42, ems: 3 };

/** A slider with its number beside it. Either one sets the channel. */
export function ChannelField({ channel, picking, onChange }: Props): ReactNode {
  const { locale } = useNumbers();
  const { textScale } = useTheme();
  const { width } = useContentWidth();
  const { label, max, unit } = channels[channel];
  const value = Math.round(picking.hsb[channel]);
  const text = picking.typed?.field === channel ? picking.typed.text : String(value);
  const reading = readChannel(channel, text, locale);
  // A key is painted before the sliders are, and a dragged thumb before the tracks.
  const settled = useDeferredValue(picking.hsb);
  const position = picking.typed ? Math.round(settled[channel]) : value;
  return (
    <NumberField
      label={label}
      unit={unit}
      selectTextOnFocus
      input={{
        text,
        setText: (next) => onChange((current) => typeChannel(current, channel, next, locale)),
        reading,
        value: reading.value,
      }}
      leading={
        <Slider
          label={label}
          value={position}
          max={max}
          unit={unit}
          gradient={gradientOf(channel, settled)}
          onChange={(next) => onChange((current) => slide(current, channel, next))}
          style={{
            width: width - numberRoom.padding - numberRoom.ems * scaledSize('body', textScale),
          }}
        />
      }
    />
  );
}
