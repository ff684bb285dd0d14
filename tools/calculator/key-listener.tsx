import { useRef, type ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { useOverlayOpen } from '@/components/ui/overlay';
import { useInView } from '@/hooks/use-in-view';
import type { Calculator } from './calculator';

type Props = { calculator: Calculator };

// An empty field would not report Backspace.
const padding = ' '.repeat(1000);

/** A phone sends hardware keys only to a focused text field, so an unseen one takes them. */
export function KeyListener({ calculator }: Props): ReactNode {
  const covered = useOverlayOpen();
  return useInView() && !covered && <UnseenField calculator={calculator} />;
}

function UnseenField({ calculator }: Props): ReactNode {
  const previous = useRef(padding);

  // Android's `onKeyPress` leaves out hardware keys, so they are read from the text.
  function hear(text: string): void {
    const before = previous.current;
    previous.current = text;
    if (text.length < before.length) return calculator.press('⌫');
    const start = text.split('').findIndex((character, index) => character !== before[index]);
    const added = text.slice(start, start + text.length - before.length);
    (added.length > 1 ? calculator.paste : calculator.type)(added);
  }
  return (
    <TextInput
      testID="hardware-keys"
      aria-hidden
      autoFocus
      showSoftInputOnFocus={false}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      caretHidden
      contextMenuHidden
      defaultValue={padding}
      onChangeText={hear}
      submitBehavior="submit"
      onSubmitEditing={() => calculator.press('=')}
      style={styles.unseen}
    />
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, padding: 0, opacity: 0 },
});
