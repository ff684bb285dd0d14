import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Row, Stack } from '@/components/ui/layout';
import { Raised } from '@/components/ui/raised';
import { Text } from '@/components/ui/text';
import { fills, ink } from '@/constants/palette';
import { depth, radius, size, space, stroke } from '@/constants/tokens';
import { OnFill, useTheme } from '@/contexts/theme';
import { useNumbers } from '@/hooks/use-numbers';
import type { Key } from './entry';
import { createThumbs, type KeyHandlers } from './thumbs';

const tallRows: Key[][] = [
  ['C', '⌫', '%', '÷'],
  ['7', '8', '9', '×'],
  ['4', '5', '6', '−'],
  ['1', '2', '3', '+'],
  ['±', '0', '.', '='],
];

// Five rows of thumb-sized keys do not fit a phone on its side.
const wideRows: Key[][] = [
  ['7', '8', '9', '÷', 'C'],
  ['4', '5', '6', '×', '⌫'],
  ['1', '2', '3', '−', '%'],
  ['±', '0', '.', '+', '='],
];

const names: Partial<Record<Key, string>> = {
  '+': 'Plus',
  '−': 'Minus',
  '×': 'Times',
  '÷': 'Divide',
  '%': 'Percent',
  '±': 'Change sign',
  '.': 'Decimal point',
  '=': 'Equals',
  '⌫': 'Backspace',
  C: 'Clear',
};

type Props = {
  /** Beside the display, not under it. */
  beside: boolean;
  compact: boolean;
  onPress: (key: Key) => void;
};

export function Keypad({ beside, compact, onPress }: Props): ReactNode {
  const { decimal } = useNumbers().locale;
  const gap = compact ? 'xs' : 'sm';
  const rows = beside && compact ? wideRows : tallRows;
  const handlersFor = useMemo(() => createThumbs(rows, space[gap], onPress), [rows, gap, onPress]);
  return (
    <Stack gap={gap} grow style={!beside && styles.underThumb}>
      {rows.map((row) => (
        <Row key={row.join()} gap={gap} align="stretch" grow style={styles.row}>
          {row.map((key) => (
            <KeyButton
              key={key}
              glyphSize={compact ? 28 : 36}
              value={key}
              title={key === '.' ? decimal : key}
              {...handlersFor(key)}
            />
          ))}
        </Row>
      ))}
    </Stack>
  );
}

type KeyProps = KeyHandlers & { value: Key; title: string; glyphSize: number };

function KeyButton({ value, title, glyphSize, ...handlers }: KeyProps): ReactNode {
  const { colours, hue } = useTheme();
  const special: Partial<Record<Key, string>> = { '=': hue.to, C: fills.bad };
  const fill = /[\d.±]/.test(value) ? undefined : (special[value] ?? hue.from);
  return (
    <Raised
      label={names[value] ?? value}
      repeatable
      {...handlers}
      depth={depth.tile}
      shadow={fill ? hue.shadow : colours.hairline}
      cornerRadius={radius.control}
      style={styles.key}
      faceStyle={[
        styles.face,
        { backgroundColor: fill ?? colours.surface, borderColor: fill ? ink : colours.outline },
      ]}
    >
      <OnFill when={fill !== undefined}>
        {value === '⌫' ? (
          <Icon name="backspace" size={glyphSize - space.xs} />
        ) : (
          <Text variant="large" size={glyphSize}>
            {title}
          </Text>
        )}
      </OnFill>
    </Raised>
  );
}

const styles = StyleSheet.create({
  underThumb: { justifyContent: 'flex-end' },
  row: { minHeight: size.target, maxHeight: 104 },
  key: { flex: 1 },
  face: { alignItems: 'center', justifyContent: 'center', borderWidth: stroke.thin },
});
