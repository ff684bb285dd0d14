import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { copyWithNotice } from '@/components/share';
import { HeroCard, heroInset } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/layout';
import { FitText, scaledSize, Text, typeFace } from '@/components/ui/text';
import { space } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useNumbers } from '@/hooks/use-numbers';
import { useSignal } from '@/hooks/use-signal';
import type { Calculator } from './calculator';
import { preview, termsOf } from './entry';
import { localise, writeAnswer, writeExpression } from './text';

type Props = { calculator: Calculator; width: number; compact: boolean };

const expressionRoom = { compact: 60, roomy: 108 };

export function Display({ calculator, width, compact }: Props): ReactNode {
  const entry = useSignal(calculator.entry);
  const numbers = useNumbers();
  const expression = localise(writeExpression(termsOf(entry), !entry.outcome), numbers);
  const outcome = preview(entry);
  const answer = outcome?.ok ? localise(writeAnswer(outcome.value), numbers) : undefined;
  const result = outcome?.ok === false ? outcome.error : answer;
  useAnnouncement(result && entry.outcome?.ok ? `Equals ${result}` : result);

  return (
    <HeroCard compact={compact}>
      <Row gap="xs" align="flex-start">
        <IconButton
          icon="content-copy"
          label="Copy"
          disabled={answer === undefined}
          onPress={() => void (answer && copyWithNotice(answer))}
          style={styles.copy}
        />
        <ExpressionLines compact={compact}>
          {entry.outcome ? `${expression}\u00a0=` : expression}
        </ExpressionLines>
      </Row>
      <FitText variant="display" align="right" width={width - heroInset} testID="result">
        {result ?? '–'}
      </FitText>
    </HeroCard>
  );
}

/** Keeps one height, so the keys never move, and scrolls to the end of a long expression. */
function ExpressionLines({ compact, children }: { compact: boolean; children: string }): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const variant = compact ? 'figure' : 'large';
  const { lineHeight = 0 } = typeFace(variant, scaledSize(variant, useTheme().textScale));
  const lines = Math.floor(expressionRoom[compact ? 'compact' : 'roomy'] / lineHeight);
  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      // A tap would otherwise take the focus from the field that hears hardware keys.
      keyboardShouldPersistTaps="always"
      onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
      style={[styles.scroller, { height: lines * lineHeight }]}
      contentContainerStyle={styles.lines}
    >
      <Text variant={variant} align="right" testID="expression">
        {children}
      </Text>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  copy: { marginLeft: -space.md },
  scroller: { flex: 1 },
  lines: { flexGrow: 1, justifyContent: 'flex-end' },
});
