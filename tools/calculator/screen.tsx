import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Row, Stack, useContentWidth } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { space } from '@/constants/tokens';
import { useKeyboardShortcuts } from '@/hooks/use-keyboard-shortcuts';
import { createCalculator } from './calculator';
import { Display } from './display';
import { keyFor } from './hardware-keys';
import { HistoryButton } from './history';
import { Keypad } from './keypad';

const roomyHeight = 720;
const sideBySideHeight = 520;

export function CalculatorScreen(): ReactNode {
  const [calculator] = useState(createCalculator);
  useKeyboardShortcuts((press) => {
    const key = keyFor(press);
    if (key) calculator.press(key);
    return key !== undefined;
  });

  const window = useWindowDimensions();
  const content = useContentWidth();
  const sideBySide = window.height < sideBySideHeight && window.width > window.height;
  const compact = window.height < roomyHeight;
  const width = sideBySide ? (content.width - space.lg) / 2 : content.width;
  const display = <Display calculator={calculator} width={width} compact={compact} />;
  const keypad = <Keypad wide={sideBySide} compact={compact} onPress={calculator.press} />;

  return (
    <Screen scroll={false} actions={<HistoryButton onReuse={calculator.reuse} />}>
      {sideBySide ? (
        <Row gap="lg" align="stretch" grow>
          <Stack grow>{display}</Stack>
          {keypad}
        </Row>
      ) : (
        <Stack gap={compact ? 'sm' : 'lg'} grow>
          {display}
          {keypad}
        </Stack>
      )}
    </Screen>
  );
}
