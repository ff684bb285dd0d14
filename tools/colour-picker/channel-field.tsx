import type { ReactNode } from 'react';
import { NumberField } from '@/components/number-field';
import { useContentWidth } from '@/components/ui/layout';
import { Slider } from '@/components/ui/slider';
import { scaledSize } from '@/components/ui/text';
import { useTheme } from '@/contexts/theme';
import { useNumbers } from '@/hooks/use-numbers';
import {
  channels,
  readChannel,
  slide,
  typeChannel,
  type Channel,
  type ChannelView,
  type Picking,
} from './picking';

type Props = ChannelView & {
  channel: Channel;
  onChange: (change: (picking: Picking) => Picking) => void;
};

/** What the slider leaves for three digits and a unit: the field's padding, and the text in ems. */
const numberRoom = { padding: 42, ems: 3 };

/** A slider with its number beside it. Either one sets the channel. */
export function ChannelField({ channel, position, text, gradient, onChange }: Props): ReactNode {
  const { locale } = useNumbers();
  const { textScale } = useTheme();
  const { width } = useContentWidth();
  const { label, max, unit } = channels[channel];
  const reading = readChannel(channel, text, locale);
  return (
    <NumberField
      label={label}
      unit={unit}
      selectTextOnFocus
      input={{
        text,
        setText: (next) => onChange((current) => typeChannel(current, channel, next, locale)),
        reading,
      }}
      leading={
        <Slider
          label={label}
          value={position}
          max={max}
          unit={unit}
          gradient={gradient}
          onChange={(next) => onChange((current) => slide(current, channel, next))}
          style={{
            width: width - numberRoom.padding - numberRoom.ems * scaledSize('body', textScale),
          }}
        />
      }
    />
  );
}
