import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { splitLines } from '@/lib/text/lines';
import { plural } from '@/lib/text/plural';
import { checkName } from '@/lib/text/short-name';
import { readPastedNames } from './read-names';
import type { Run } from '../rules/run';
import type { Lap } from '../rules/timing';
import { nameMarks, removeMark } from '../store/marks';
import { timeText } from '../text/time';

type Props = { run: Run; from: Lap; onClose: () => void };

/** Names finishers one after another in one field, so that the keyboard stays open. */
export function NamingSheet(props: Props): ReactNode {
  const [error, setError] = useState<string>();
  return (
    <Sheet title="Names" unsaved={error !== undefined} onClose={props.onClose}>
      <Naming {...props} error={error} onError={setError} />
    </Sheet>
  );
}

type NamingProps = Props & { error: string | undefined; onError: (error?: string) => void };

function Naming({ run, from, error, onError, onClose }: NamingProps): ReactNode {
  const input = useRef<TextInput>(null);
  const [index, setIndex] = useState(from.number - 1);
  const [text, setText] = useState(from.mark.name);
  const { laps } = run.lanes[0];
  const lap = laps[index] ?? from;

  function goTo(nextIndex: number): void {
    const next = laps[nextIndex];
    if (!next) return onClose();
    setIndex(nextIndex);
    setText(next.mark.name);
    input.current?.focus();
  }
  function step(by: number): void {
    if (!error) goTo(index + by);
  }

  function nameInOrder(names: string[]): void {
    const namings = laps
      .slice(index, index + names.length)
      .map(({ mark }, at) => ({ mark, name: names[at] ?? '' }));
    showToast(`${plural(names.length, 'name')} added`, nameMarks(run.id, namings));
    goTo(index + names.length);
  }

  function change(typed: string): void {
    const lines = splitLines(typed);
    // A browser's Enter arrives as a line break.
    if (lines.length === 2 && lines.join('') === text) return step(1);
    setText(typed);
    if (lines.length > 1) {
      const { value, reason } = readPastedNames(typed, laps.length - index);
      onError(reason);
      if (value) nameInOrder(value);
      return;
    }
    const problem = checkName(typed);
    onError(problem);
    if (!problem) nameMarks(run.id, [{ mark: lap.mark, name: typed }]);
  }

  function remove(): void {
    onClose();
    showToast(`Place ${lap.number} removed`, removeMark(run.id, lap.mark));
  }

  return (
    <>
      <Row>
        <IconButton
          outlined
          repeatable
          icon="chevron-left"
          label="Previous place"
          disabled={index === 0}
          onPress={() => step(-1)}
        />
        <Text variant="figure" align="center" grow aria-live="polite">
          Place {lap.number} · {timeText(lap.splitMs)}
        </Text>
        <IconButton
          outlined
          repeatable
          icon="chevron-right"
          label="Next place"
          disabled={index === laps.length - 1}
          onPress={() => step(1)}
        />
      </Row>
      <TextField
        ref={input}
        label="Name or bib"
        note="Or paste them all, one a line."
        error={error}
        value={text}
        // A field of one line would join a pasted list into one name.
        lines={1}
        autoFocus
        autoCorrect={false}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={change}
        onSubmitEditing={() => step(1)}
      />
      <Row wrap>
        <Button
          variant="plain"
          grow
          icon="delete"
          label="Remove finisher"
          title="Remove"
          onPress={remove}
        />
        <Button grow icon="check" label="Done" disabled={error !== undefined} onPress={onClose} />
      </Row>
    </>
  );
}
