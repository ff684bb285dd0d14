import { useState, type ReactNode } from 'react';
import { useFixedLayout } from '@/components/ui/fixed-layout';
import { Row, Stack } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { createCalculator } from './calculator';
import { Display } from './display';
import { HistoryButton } from './history';
import { KeyListener } from './key-listener';
import { Keypad } from './keypad';

export function CalculatorScreen(): ReactNode {
  const [calculator] = useState(createCalculator);
  const { sideBySide, width, room } = useFixedLayout();
  const compact = room < 1;
  const display = <Display calculator={calculator} width={width} compact={compact} />;
  const keypad = <Keypad wide={sideBySide} compact={compact} onPress={calculator.press} />;

  return (
    <Screen scroll={false} actions={<HistoryButton onReuse={calculator.reuse} />}>
      <KeyListener onKey={calculator.press} />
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
