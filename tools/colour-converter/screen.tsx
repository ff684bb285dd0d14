import type { ReactNode } from 'react';
import { ColourField } from '@/components/colour-field';
import { ColourResult } from '@/components/colour-result';
import { copyWithNotice } from '@/components/share';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { startingColours } from '@/constants/starting-colours';
import { TextScaleLimit } from '@/contexts/theme';
import { useKept } from '@/hooks/use-kept';
import { writeColour, type Notation } from '@/lib/colour/format';
import type { Rgb } from '@/lib/colour/models';
import { readColour } from '@/lib/colour/parse';
import { empty, type Reading } from '@/lib/reading';
import { shapedLike } from '@/lib/shape';

type Typed = { notation: Notation; text: string };

const notations: readonly Notation[] = ['hex', 'rgb', 'hsl'];
const start: Typed = { notation: 'hex', text: startingColours.converter };
const valid = (kept: unknown): boolean =>
  shapedLike(start, kept) && notations.includes(kept.notation);

export function ColourConverterScreen(): ReactNode {
  // Only the text last typed is kept, so a rounded form never feeds back into the colour.
  const [typed, setTyped] = useKept('colour-converter', 'typed', start, { valid });
  const reading = readColour(typed.text, typed.notation);
  return (
    <Screen answer={<ColourResult rgb={reading.value} />} clears="colour-converter">
      <TextScaleLimit max={1.5}>
        {notations.map((notation) => (
          <Form
            key={notation}
            notation={notation}
            typed={typed}
            reading={reading}
            onType={setTyped}
          />
        ))}
      </TextScaleLimit>
    </Screen>
  );
}

type FormProps = {
  notation: Notation;
  typed: Typed;
  reading: Reading<Rgb>;
  onType: (typed: Typed) => void;
};

function Form({ notation, typed, reading, onType }: FormProps): ReactNode {
  const label = notation.toUpperCase();
  const written = reading.value ? writeColour(reading.value, notation) : '';
  const shown =
    notation === typed.notation ? { text: typed.text, reading } : { text: written, reading: empty };
  return (
    <ColourField
      label={label}
      notation={notation}
      input={{ ...shown, setText: (text) => onType({ notation, text }) }}
      trailing={
        <IconButton
          icon="content-copy"
          label={`Copy ${label}`}
          disabled={!written}
          onPress={() => void copyWithNotice(written)}
        />
      }
    />
  );
}
