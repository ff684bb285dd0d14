import type { TextInputProps } from 'react-native';

/** Makes typing replace a field's text. */
export const selectOnFocus: Pick<TextInputProps, 'selectTextOnFocus' | 'onFocus'> = {
  selectTextOnFocus: true,
};
