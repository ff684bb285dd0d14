import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/tokens';
import { IconButton } from './ui/icon-button';
import { Row, Stack } from './ui/layout';
import type { Option } from './ui/segments';
import { Select } from './ui/select';

type Pair = { from: string; to: string };

type Props = {
  options: readonly Option<string>[];
  value: Pair;
  onChange: (pair: Pair) => void;
};

/** The two ends of a conversion, and a button that swaps them. */
export function PairSelect({ options, value: { from, to }, onChange }: Props): ReactNode {
  return (
    <Row>
      <Stack grow>
        <Select
          label="From"
          options={options}
          value={from}
          onChange={(next) => onChange({ from: next, to })}
        />
        <Select
          label="To"
          options={options}
          value={to}
          onChange={(next) => onChange({ from, to: next })}
        />
      </Stack>
      <IconButton
        outlined
        icon="swap-vert"
        label="Swap"
        onPress={() => onChange({ from: to, to: from })}
        style={styles.swap}
      />
    </Row>
  );
}

// Makes up for the label over the first box, so that the button lies midway between the two.
const styles = StyleSheet.create({ swap: { marginTop: space.xl } });
