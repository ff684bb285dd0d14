import { useRef, useSyncExternalStore, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { copyWithNotice } from '@/components/share';
import { HeroCard, heroInset } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/layout';
import { FitText, lineHeightOf, Text } from '@/components/ui/text';
import { space } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useNumbers } from '@/hooks/use-numbers';
import { onKeptChange } from '@/lib/kept';
import { showEntry } from './entry';
import { keptEntry } from './kept';

type Props = { width: number; compact: boolean; onPaste: () => void };

const expressionRoom = { compact: 60, roomy: 108 };

/** The only part that follows the entry, so a key redraws nothing else. */
export function Display({ width, compact, onPaste }: Props): ReactNode {
  const entry = useSyncExternalStore(onKeptChange, keptEntry);
  const numbers = useNumbers();
  const { expression, answer, message } = showEntry(entry, numbers);
  useAnnouncement(answer && entry.finished ? `Equals ${answer}` : (answer ?? message));

  return (
    <HeroCard compact={compact}>
      <Row gap="none" align="flex-start">
        <View style={[styles.clipboard, compact && styles.inRow]}>
          <IconButton
            icon="content-copy"
            label="Copy"
            disabled={answer === undefined}
            onPress={() => void (answer && copyWithNotice(numbers.plain(answer)))}
          />
          <IconButton icon="content-paste" label="Paste" onPress={onPaste} />
        </View>
        <ExpressionLines compact={compact}>
          {entry.finished ? `${expression}\u00a0=` : expression}
        </ExpressionLines>
      </Row>
      <FitText variant="display" align="right" width={width - heroInset} testID="result">
        {answer ?? message ?? ''}
      </FitText>
    </HeroCard>
  );
}

/** Keeps one height, so the keys never move, and scrolls to the end of a long expression. */
function ExpressionLines({ compact, children }: { compact: boolean; children: string }): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const variant = compact ? 'figure' : 'large';
  const lineHeight = lineHeightOf(variant, useTheme().textScale);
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
  clipboard: { marginLeft: -space.md },
  inRow: { flexDirection: 'row' },
  scroller: { flex: 1 },
  lines: { flexGrow: 1, justifyContent: 'flex-end' },
});
