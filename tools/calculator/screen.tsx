import { useState, type ReactNode } from 'react';
import { Panes, usePanes } from '@/components/ui/panes';
import { Screen } from '@/components/ui/screen';
import { useNumbers } from '@/hooks/use-numbers';
import { readClipboard } from '@/lib/device/clipboard';
import { createCalculator } from './calculator';
import { Display } from './display';
import { HistoryButton } from './history';
import { KeyListener } from './key-listener';
import { Keypad } from './keypad';

export function CalculatorScreen(): ReactNode {
  const { locale } = useNumbers();
  const [calculator] = useState(() => createCalculator(locale));
  const { twoPanes, width, room } = usePanes();
  const compact = room < 1;
  const paste = (): void => void readClipboard().then(calculator.paste);

  return (
    <Screen wide scroll={false} actions={<HistoryButton onReuse={calculator.reuse} />}>
      <KeyListener calculator={calculator} />
      <Panes
        first={<Display width={width} compact={room < (twoPanes ? 0.5 : 1)} onPaste={paste} />}
      >
        <Keypad beside={twoPanes} compact={compact} onPress={calculator.press} />
      </Panes>
    </Screen>
  );
}
