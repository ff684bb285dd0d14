import type { ReactNode } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';

type Props = { password: string; perRow: number; face: TextStyle };

/**
 * Each character is set alone. A phone breaks lines only where words would, and iOS cannot be told
 * to leave out the ligatures that draw "!=" as one sign.
 */
export function Characters({ password, perRow, face }: Props): ReactNode {
  const rows = password.match(new RegExp(`.{1,${perRow}}`, 'g')) ?? [];
  return (
    <View accessible testID="result">
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {[...row].map((character, index) => (
            <Text key={index} allowFontScaling={false} style={face}>
              {character}
            </Text>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', direction: 'ltr' } });
