import type { ReactNode } from 'react';
import { ColourField } from '@/components/colour-field';
import { ResultCard } from '@/components/result-card';
import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/icon-button';
import { Row, Stack } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { startingColours } from '@/constants/starting-colours';
import { useKept } from '@/hooks/use-kept';
import { useNumbers } from '@/hooks/use-numbers';
import { contrastRatio, type Rgb } from '@/lib/colour/models';
import { readColour } from '@/lib/colour/parse';
import type { TypedInput } from '@/lib/reading';
import { levels, passes, verdict, writeRatio, type Level } from './ratio';
import { Sample } from './sample';

const badges = {
  pass: { label: 'Pass', icon: 'check', tone: 'good' },
  fail: { label: 'Fail', icon: 'close', tone: 'bad' },
} as const;

function useKeptColour(name: 'foreground' | 'background'): TypedInput<Rgb> {
  const [text, setText] = useKept<string>('contrast', name, startingColours[name]);
  return { text, setText, reading: readColour(text) };
}

export function ContrastScreen(): ReactNode {
  const numbers = useNumbers();
  const foregroundInput = useKeptColour('foreground');
  const backgroundInput = useKeptColour('background');
  const foreground = foregroundInput.reading.value;
  const background = backgroundInput.reading.value;
  const ratio = foreground && background && contrastRatio(foreground, background);

  function swap(): void {
    foregroundInput.setText(backgroundInput.text);
    backgroundInput.setText(foregroundInput.text);
  }

  return (
    <Screen
      clears="contrast"
      aside={<Sample foreground={foreground} background={background} />}
      answer={
        <ResultCard
          caption="Contrast ratio"
          value={ratio ? writeRatio(ratio, numbers) : undefined}
          note={ratio ? verdict(ratio) : undefined}
          hint="Enter two colours"
        />
      }
    >
      <Row gap="md">
        <Stack grow>
          <ColourField label="Foreground" swatch input={foregroundInput} />
          <ColourField label="Background" swatch input={backgroundInput} />
        </Stack>
        <IconButton icon="swap-vert" label="Swap" outlined onPress={swap} />
      </Row>
      <Stack gap="none">
        {levels.map((level) => (
          <LevelRow
            key={level.name}
            level={level}
            passed={ratio ? passes(ratio, level) : undefined}
          />
        ))}
      </Stack>
    </Screen>
  );
}

function LevelRow({ level, passed }: { level: Level; passed: boolean | undefined }): ReactNode {
  const numbers = useNumbers();
  return (
    <ListRow
      testID={`level-${level.name}`}
      title={level.name}
      detail={`Needs ${writeRatio(level.minimum, numbers)}`}
      actions={passed !== undefined && <Badge {...badges[passed ? 'pass' : 'fail']} />}
    />
  );
}
