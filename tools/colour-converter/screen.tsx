import { useDeferredValue, useState, type ReactNode } from 'react';
import { ColourField } from '@/components/colour-field';
import { ColourResult } from '@/components/colour-result';
import { copyWithNotice } from '@/components/share';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { startingColours } from '@/constants/starting-colours';
import { writeColour, type Notation } from '@/lib/colour/format';
import { readColour } from '@/lib/colour/parse';

type Typed = { notation: Notation; text: string };

const notations: readonly Notation[] = ['hex', 'rgb', 'hsl'];

export function ColourConverterScreen(): ReactNode {
  // Only the text last typed is kept, so a rounded form never feeds back into the colour.
  const [typed, setTyped] = useState<Typed>({
    notation: 'hex',
    text: startingColours.converter,
  });
  const { rgb } = readColour(typed.text, typed.notation);
  // A key is painted before the colour and its other forms are.
  const settled = useDeferredValue(rgb);
  return (
    <Screen answer={<ColourResult rgb={settled} />}>
      {notations.map((notation) => (
        <Form
          key={notation}
          notation={notation}
          text={
            notation === typed.notation ? typed.text : settled ? writeColour(settled, notation) : ''
          }
          copyable={settled !== undefined}
          onType={setTyped}
        />
      ))}
    </Screen>
  );
}

type FormProps = Typed & { copyable: boolean; onType: (typed: Typed) => void };

function Form({ notation, text, copyable, onType }: FormProps): ReactNode {
  const label = notation.toUpperCase();
  return (
    <ColourField
      label={label}
      notation={notation}
      value={text}
      onChangeText={(next) => onType({ notation, text: next })}
      trailing={
        <IconButton
          icon="content-copy"
          label={`Copy ${label}`}
          disabled={!copyable}
          onPress={() => void copyWithNotice(text.trim())}
        />
      }
    />
  );
}
