import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { useContentWidth } from '@/components/ui/layout';
import { SegmentFrame } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { size, stroke } from '@/constants/tokens';
import { TextScaleLimit, useTheme } from '@/contexts/theme';

const presetMinutes = [1, 3, 5, 10, 15, 30];
const label = 'Start one, in minutes';
const oneRowWidth = (presetMinutes.length + 1) * (size.target + stroke.thin) + stroke.thin;

type Props = { onStart: (durationSec: number) => void; customOpen: boolean; onCustom: () => void };

export function Presets({ onStart, customOpen, onCustom }: Props): ReactNode {
  const { colours, hue } = useTheme();
  const narrow = useContentWidth().width < oneRowWidth;
  const key = [styles.key, narrow && styles.fourToARow, { backgroundColor: colours.surface }];
  return (
    <Field label={label}>
      <SegmentFrame role="group" aria-label={label} lines={colours.outline}>
        <TextScaleLimit max={1.5}>
          {presetMinutes.map((minutes) => (
            <Touchable
              key={minutes}
              label={String(minutes)}
              accessibilityHint={`Starts a ${minutes}-minute timer`}
              style={key}
              onPress={() => onStart(minutes * 60)}
            >
              <Text variant="figure">{minutes}</Text>
            </Touchable>
          ))}
        </TextScaleLimit>
        <Touchable
          label="Custom time"
          aria-expanded={customOpen}
          fill={customOpen ? hue.from : undefined}
          style={key}
          onPress={onCustom}
        >
          <Icon name="edit" />
        </Touchable>
      </SegmentFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  key: {
    flexGrow: 1,
    flexBasis: size.target,
    height: size.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  fourToARow: { flexBasis: '22%' },
});
