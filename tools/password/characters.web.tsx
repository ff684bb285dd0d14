import { Text, type TextStyle } from 'react-native';
import type * as Phone from './characters';

// A browser's text can be selected, so it stays one run, which CSS breaks anywhere.
export const Characters: typeof Phone.Characters = ({ password, perRow, face }) => {
  const evenRows = {
    width: `${perRow + 0.5}ch`,
    lineBreak: 'anywhere',
    fontVariantLigatures: 'none',
  };
  return (
    <Text testID="result" style={[face, evenRows as TextStyle]}>
      {password}
    </Text>
  );
};
