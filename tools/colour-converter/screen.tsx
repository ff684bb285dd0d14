import { useState, type ReactNode } from 'react';
import { ColourField } from '@/components/colour-field';
import { ColourResult } from '@/components/colour-result';
import { copyWithNotice } from '@/components/share';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { startingColours } from '@/constants/starting-colours';
import { writeColour, type Notation } from '@/lib/colour/format';
import { readColour } from '@/lib/colour/parse';

const notations: readonly Notation[] = ['hex', 'rgb', 'hsl'];

export function ColourConverterScreen(): ReactNode {
  // Only the text last typed is kept, so a rounded form never feeds back into the colour.
  const [typed, setTyped] = useState<{ notation: Notation; text: string }>({
    notation: 'hex',
    text: startingColours.converter,
  });
  const { rgb } = readColour(typed.text, typed.notation);
  return (
    <Screen answer={<ColourResult rgb={rgb} />}>
      {notations.map((notation) => {
        const label = notation.toUpperCase();
        const written = rgb ? writeColour(rgb, notation) : '';
        const text = notation === typed.notation ? typed.text : written;
        return (
          <ColourField
            key={notation}
            label={label}
            notation={notation}
            value={text}
            onChangeText={(next) => setTyped({ notation, text: next })}
            trailing={
              <IconButton
                icon="content-copy"
                label={`Copy ${label}`}
                disabled={!rgb}
                onPress={() => void copyWithNotice(text.trim())}
              />
            }
          />
        );
      })}
    </Screen>
  );
}
