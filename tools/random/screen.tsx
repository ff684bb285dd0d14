import { useState, type ReactNode } from 'react';
import Animated from 'react-native-reanimated';
import { NumberField } from '@/components/number-field';
import { ResultCard } from '@/components/result-card';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Tabs, type Option } from '@/components/ui/segments';
import { TextField } from '@/components/ui/text-field';
import { useKept } from '@/hooks/use-kept';
import { useKeptNumber, type NumberInput } from '@/hooks/use-number-input';
import { useNumbers } from '@/hooks/use-numbers';
import { announce } from '@/lib/device/announce';
import { getRandomValues } from '@/lib/device/random';
import { addPick } from '@/lib/history';
import { plural } from '@/lib/text/plural';
import { HistorySheet } from './history-sheet';
import {
  createOptionReader,
  drawFrom,
  endRule,
  listPool,
  maxListCharacters,
  minOptions,
  rangePool,
  type Pool,
} from './pool';
import { useSpin } from './use-spin';

const modes: Option<Pool['kind']>[] = [
  { value: 'list', label: 'List' },
  { value: 'range', label: 'Range' },
];

/** A press of Pick. `input` is what was typed then, and `picks` how many were drawn from it. */
type Attempt = { input: string; result?: string; picks: number };

export function RandomScreen(): ReactNode {
  const numbers = useNumbers();
  const [mode, setMode] = useKept<Pool['kind']>('random', 'mode', 'list', {
    among: ['list', 'range'],
  });
  const [text, setText] = useKept('random', 'options', '');
  const min = useKeptNumber('random', 'minimum', '1', endRule);
  const max = useKeptNumber('random', 'maximum', '100', endRule);
  const [readOptions] = useState(createOptionReader);
  const [lastAttempt, setLastAttempt] = useState<Attempt>();
  const [showingHistory, setShowingHistory] = useState(false);
  const { style: spinStyle, spin } = useSpin();

  const options = readOptions(text);
  const pool =
    mode === 'list'
      ? listPool(options, numbers)
      : min.value && max.value && rangePool(min.value.toNumber(), max.value.toNumber());
  const error = pool && !pool.ok ? pool.error : undefined;
  // A pick is shown only beside the input that it was drawn from.
  const input = mode === 'list' ? text : `${min.text} to ${max.text}`;
  const attempt = lastAttempt?.input === input ? lastAttempt : undefined;

  function pick(): void {
    if (!pool?.ok) return setLastAttempt({ input, picks: 0 });
    const { result, options: drawnFrom } = drawFrom(pool.value, getRandomValues, numbers);
    addPick(drawnFrom, result);
    setLastAttempt({ input, result, picks: (attempt?.picks ?? 0) + 1 });
    // The card would stay silent when the same result comes up twice.
    announce(`Picked: ${result}`);
    spin();
  }

  const missing = (end: NumberInput): string | undefined =>
    attempt && end.reading.kind === 'empty' ? endRule.message : undefined;
  const answer = (
    <Animated.View style={spinStyle} testID="reel">
      <ResultCard
        caption="Picked"
        value={attempt?.result}
        hint={pool?.ok ? 'Tap Pick' : 'Fill in below, then tap Pick'}
        note={attempt && `${plural(attempt.picks, 'pick')} so far`}
        wrap
        silent
      />
    </Animated.View>
  );
  const footer = (
    <Row wrap gap="md" align="flex-start">
      <Button
        grow
        variant="plain"
        label="History"
        icon="history"
        onPress={() => setShowingHistory(true)}
      />
      <Button grow label="Pick" icon="casino" haptic={pool?.ok ? 'pick' : 'press'} onPress={pick} />
    </Row>
  );
  return (
    <Screen answer={answer} footer={footer} clears="random">
      <Tabs label="Pick from" options={modes} value={mode} onChange={setMode} />
      {mode === 'list' ? (
        <TextField
          label="Options"
          placeholder="One option a line"
          lines={6}
          limit={maxListCharacters}
          limitMessage={`Use at most ${numbers.exact(maxListCharacters)} characters in all`}
          autoCorrect={false}
          value={text}
          onChangeText={setText}
          // Too few options is no mistake while the first is being typed.
          error={attempt || options.count >= minOptions ? error : undefined}
          note={pool?.ok ? `${numbers.exact(options.count)} options` : 'Blank lines are ignored'}
        />
      ) : (
        <Row wrap gap="md" align="flex-start">
          <Column>
            <NumberField label="Minimum" input={min} signed error={missing(min)} />
          </Column>
          <Column>
            <NumberField label="Maximum" input={max} signed error={missing(max) ?? error} />
          </Column>
        </Row>
      )}
      {showingHistory && <HistorySheet onClose={() => setShowingHistory(false)} />}
    </Screen>
  );
}
