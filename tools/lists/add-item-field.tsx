import { useRef, useState, type ReactNode } from 'react';
import { Platform, type TextInput, type TextInputKeyPressEvent } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { useContentWidth } from '@/components/ui/layout';
import { scaledSize } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { showToast } from '@/components/ui/toast';
import { size, space } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { announce } from '@/lib/device/announce';
import { widthInEms } from '@/lib/text/fit';
import { plural } from '@/lib/text/plural';
import { hasLineBreak } from './rules';
import { setDraft, useDraft } from './store/draft';
import { addItems } from './store/items';

type Props = { listId: string; onAdded: (lastId: string | undefined) => void };

const longestPaste = 200_000;

/** Multiline even when one line high, because a single-line field drops pasted line breaks. */
export function AddItemField({ listId, onAdded }: Props): ReactNode {
  const text = useDraft(listId);
  const [error, setError] = useState<string>();
  const input = useRef<TextInput>(null);
  const room = useContentWidth().width - size.target;
  const fontSize = scaledSize('body', useTheme().textScale);
  const wraps = hasLineBreak(text) || widthInEms(text) * fontSize > room - 2 * space.md;

  function add(typed: string): void {
    const added = addItems(listId, typed);
    setDraft(listId, added.ok || !typed.trim() ? '' : typed);
    setError(added.ok ? undefined : added.error);
    if (!added.ok) return;
    const { added: items, title } = added.value;
    const words = `${plural(items.length, 'item')} added`;
    if (title) showToast(`${words}. The first line was read as their title.`);
    else announce(words);
    onAdded(items.at(-1)?.id);
  }
  function change(typed: string): void {
    // Lines are added as they are pasted. Refused ones wait for Enter, so they can be mended.
    if (hasLineBreak(typed) && !hasLineBreak(text)) return add(typed);
    setDraft(listId, typed);
    setError(undefined);
  }
  // react-native-web submits a multiline field only by blurring it, which closes the keyboard.
  function addOnEnter(event: TextInputKeyPressEvent): void {
    const { key, isComposing } = event.nativeEvent as KeyboardEvent;
    if (key !== 'Enter' || isComposing) return;
    event.preventDefault();
    add(text);
  }
  return (
    <TextField
      ref={input}
      label="Add item"
      hideLabel
      placeholder="Add item"
      lines={wraps ? 3 : 1}
      limit={longestPaste}
      limitMessage="Paste up to 200,000 characters at a time. Nothing was added."
      value={text}
      error={error}
      onChangeText={change}
      returnKeyType="done"
      submitBehavior="submit"
      onSubmitEditing={(event) => add(event.nativeEvent.text)}
      onKeyPress={Platform.OS === 'web' ? addOnEnter : undefined}
      trailing={
        <IconButton
          icon="add"
          label="Add"
          onPress={() => {
            if (text) add(text);
            input.current?.focus();
          }}
        />
      }
    />
  );
}
