import { useDeferredValue, useState, type ReactNode } from 'react';
import { ColourField } from '@/components/colour-field';
import { ResultCard } from '@/components/result-card';
import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/icon-button';
import { Row, Stack } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { startingColours } from '@/constants/starting-colours';
import { useNumbers } from '@/hooks/use-numbers';
import { readColour } from '@/lib/colour/parse';
import { contrastRatio, levels, passes, verdict, writeRatio, type Level } from './ratio';
import { Sample } from './sample';

const badges = {
  pass: { label: 'Pass', icon: 'check', tone: 'good' },
  fail: { label: 'Fail', icon: 'close', tone: 'bad' },
} as const;

export function ContrastScreen(): ReactNode {
  const numbers = useNumbers();
  const [foregroundText, setForegroundText] = useState<string>(startingColours.foreground);
  const [backgroundText, setBackgroundText] = useState<string>(startingColours.background);
  // A key is painted before the ratio, the sample and the levels are.
  const foreground = readColour(useDeferredValue(foregroundText)).rgb;
  const background = readColour(useDeferredValue(backgroundText)).rgb;
  const ratio = foreground && background && contrastRatio(foreground, background);

  function swap(): void {
    setForegroundText(backgroundText);
    setBackgroundText(foregroundText);
  }

  return (
    <Screen
      answer={
        <ResultCard
          caption="Contrast ratio"
          value={ratio ? writeRatio(ratio, numbers) : undefined}
          note={ratio ? verdict(ratio) : undefined}
          hint="Enter two colours"
        />
      }
    >
      <Sample foreground={foreground} background={background} />
      <Row gap="md">
        <Stack grow>
          <ColourField
            label="Foreground"
            swatch
            value={foregroundText}
            onChangeText={setForegroundText}
          />
          <ColourField
            label="Background"
            swatch
            value={backgroundText}
            onChangeText={setBackgroundText}
          />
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
