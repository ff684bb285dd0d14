import { createContext, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ToolId } from '@/constants/routes';
import { size, space } from '@/constants/tokens';
import { TextScaleLimit, useTheme } from '@/contexts/theme';
import { ClearButton, ClearKeptButton } from './clear-button';
import { Header } from './header';
import { AboveKeyboard, FormScroll, useKeyboardOpen } from './keyboard';
import { ContentWidth, useContentWidth } from './layout';
import { InPane, paneGap, usePanes } from './panes';
import { RevealingScroll } from './reveal';

/** True for an answer that is pinned above the keyboard, where it must be small. */
export const AnswerPinned = createContext(false);

type Props = ComponentProps<typeof Header> & {
  /** Comes first, or in the first of two panes, and stays in sight while the keyboard is open. */
  answer?: ReactNode;
  /** Follows the answer, in its pane. */
  aside?: ReactNode;
  /** For content that lays out two panes by itself. */
  wide?: boolean;
  /** Ends the content with a button that clears what this tool keeps. */
  clears?: ToolId;
  /** The same button, for a tool with more to clear than that. Returns its undo. */
  onClear?: () => () => void;
  canClear?: boolean;
  /** Stays at the bottom, under the thumb. */
  footer?: ReactNode;
  /** False when the content is a List, or otherwise fills the screen by itself. */
  scroll?: boolean;
  children?: ReactNode;
};

export function Screen({
  answer,
  aside,
  wide,
  clears,
  onClear,
  canClear,
  footer,
  scroll = true,
  children,
  title,
  actions,
  inTabs,
}: Props): ReactNode {
  const { colours } = useTheme();
  const { twoPanes, width: paneWidth } = usePanes();
  const split = twoPanes && Boolean(answer ?? aside);
  const widest = split || (twoPanes && wide) ? size.gridWidth : size.readableWidth;
  const { margin } = useContentWidth(widest);
  const { bottom } = useSafeAreaInsets();
  const keyboardOpen = useKeyboardOpen();
  const pinned = keyboardOpen && !split && answer;
  const sides = { paddingLeft: split ? paneGap / 2 : margin, paddingRight: margin };
  const end = { paddingBottom: space.lg + (inTabs || keyboardOpen ? 0 : bottom) };

  const content = (
    <>
      {!split && !pinned && answer}
      {!split && aside}
      {children}
      {clears && <ClearKeptButton toolId={clears} />}
      {onClear && <ClearButton onClear={onClear} canClear={canClear} />}
    </>
  );
  const page = (
    <>
      <ContentWidth value={widest}>
        <Header title={title} actions={actions} inTabs={inTabs} />
      </ContentWidth>
      <View style={styles.panes}>
        {split && (
          <FormScroll
            keyboardShouldPersistTaps="handled"
            style={[styles.firstPane, { width: margin + paneWidth + paneGap / 2 }]}
            contentContainerStyle={[
              styles.content,
              { paddingLeft: margin, paddingRight: paneGap / 2 },
              end,
            ]}
          >
            <InPane>
              <AnswerPinned value={keyboardOpen}>{answer}</AnswerPinned>
              {aside}
            </InPane>
          </FormScroll>
        )}
        <ContentWidth value={split ? paneWidth : widest}>
          <View style={styles.fill}>
            {pinned && (
              <View style={[styles.pinned, sides]}>
                <AnswerPinned value>{answer}</AnswerPinned>
              </View>
            )}
            {scroll ? (
              <RevealingScroll
                contentContainerStyle={[styles.content, sides, footer ? styles.aboveFooter : end]}
              >
                {content}
              </RevealingScroll>
            ) : (
              <View style={[styles.fill, styles.content, sides, !footer && end]}>{content}</View>
            )}
            {footer && (
              <View
                style={[
                  styles.footer,
                  !split && styles.ruled,
                  { borderColor: colours.hairline },
                  sides,
                  end,
                ]}
              >
                <TextScaleLimit max={1.5}>{footer}</TextScaleLimit>
              </View>
            )}
          </View>
        </ContentWidth>
      </View>
    </>
  );
  return (
    <View style={[styles.fill, { backgroundColor: colours.background }]}>
      {scroll ? page : <AboveKeyboard>{page}</AboveKeyboard>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panes: { flex: 1, flexDirection: 'row' },
  firstPane: { flexGrow: 0, flexShrink: 0 },
  content: { paddingTop: space.lg, gap: space.lg },
  aboveFooter: { paddingBottom: space.lg },
  ruled: { borderTopWidth: 1 },
  pinned: { paddingTop: space.sm },
  footer: { paddingTop: space.sm, gap: space.sm },
});
