import { createContext, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { Header } from './header';
import { AboveKeyboard, FormScroll, useKeyboardOpen } from './keyboard';
import { useContentWidth } from './layout';
import { withSteadyFrame } from './steady-frame';

/** True for an answer that is pinned above the keyboard, where it must be small. */
export const AnswerPinned = createContext(false);

type Props = ComponentProps<typeof Header> & {
  /** Comes first, and stays in sight while the keyboard is open. */
  answer?: ReactNode;
  /** Stays at the bottom, under the thumb. */
  footer?: ReactNode;
  /** False when the content is a List, or otherwise fills the screen by itself. */
  scroll?: boolean;
  children?: ReactNode;
};

export function Screen({ answer, children, ...page }: Props): ReactNode {
  const keyboardOpen = useKeyboardOpen();
  return (
    <Page {...page} pinned={keyboardOpen && answer}>
      {!keyboardOpen && answer}
      {children}
    </Page>
  );
}

const Page = withSteadyFrame(PageBox);

type PageProps = Omit<Props, 'answer'> & { pinned: ReactNode };

function PageBox({
  pinned,
  footer,
  scroll = true,
  children,
  title,
  actions,
  inTabs,
}: PageProps): ReactNode {
  const { colours } = useTheme();
  const { margin } = useContentWidth();
  const { bottom } = useSafeAreaInsets();
  const keyboardOpen = useKeyboardOpen();
  const sides = { paddingHorizontal: margin };
  const end = { paddingBottom: space.lg + (inTabs || keyboardOpen ? 0 : bottom) };

  const page = (
    <>
      <Header title={title} actions={actions} inTabs={inTabs} />
      {pinned && (
        <View style={[styles.pinned, sides]}>
          <AnswerPinned value>{pinned}</AnswerPinned>
        </View>
      )}
      {scroll ? (
        <FormScroll
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, sides, footer ? styles.aboveFooter : end]}
        >
          {children}
        </FormScroll>
      ) : (
        <View style={[styles.fill, styles.content, sides, !footer && end]}>{children}</View>
      )}
      {footer && <View style={[styles.footer, sides, end]}>{footer}</View>}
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
  content: { paddingTop: space.lg, gap: space.lg },
  aboveFooter: { paddingBottom: space.lg },
  pinned: { paddingTop: space.sm },
  footer: { paddingTop: space.sm, gap: space.sm },
});
