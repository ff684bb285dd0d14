import type * as Phone from './select-on-focus';

// react-native-web selects only in a later task, and so also selects a key typed before then.
export const selectOnFocus: typeof Phone.selectOnFocus = {
  onFocus({ target }) {
    const box = target as unknown as HTMLInputElement;
    const { value } = box;
    box.select();
    // A click can place its caret after the focus.
    setTimeout(() => box.value === value && document.activeElement === box && box.select());
  },
};
