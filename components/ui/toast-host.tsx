import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { ink } from '@/constants/palette';
import { depth, radius, size, space, stroke } from '@/constants/tokens';
import { TextScaleLimit, useTheme } from '@/contexts/theme';
import { useSignal } from '@/hooks/use-signal';
import { onErase } from '@/lib/db/lifecycle';
import { useKeyboardHeight } from './keyboard';
import { useContentWidth } from './layout';
import { useOverlayOpen } from './overlay';
import { usePanes } from './panes';
import { Text } from './text';
import { dropNotice, notices, undoMs, type Notice } from './toast';
import { Touchable } from './touchable';

const noticeMs = 2500;
// Above the tabs with their running strip, and above the stopwatch's buttons.
const clearOfButtons = 164;
const clearOfField = 88;
const atOnce = { enter: { type: 'timing', duration: 0 } } as const;

const dropAll = (): void => notices.set([]);

export function ToastHost(): ReactNode {
  useEffect(() => onErase(dropAll), []);
  useEffect(() => dropAll, []);
  return useSignal(notices).length > 0 && <PlacedStack />;
}

const config = { stack: () => <NoticeStack /> };

/** Within a thumb's reach and above the keyboard, or in the room that a sheet leaves at the top. */
function PlacedStack(): ReactNode {
  const insets = useSafeAreaInsets();
  const keyboard = useKeyboardHeight();
  const position = useOverlayOpen() ? 'top' : 'bottom';
  const { room } = usePanes();
  const topOffset = insets.top + space.xs;
  const clearance = room < 0.7 ? clearOfField : clearOfButtons;
  const bottomOffset = keyboard ? keyboard + clearOfField : insets.bottom + clearance;
  useEffect(
    () => Toast.show({ position, topOffset, bottomOffset }),
    [position, topOffset, bottomOffset],
  );
  return (
    <Toast
      config={config}
      type="stack"
      autoHide={false}
      swipeable={false}
      // The library hears only of iOS's keyboard.
      avoidKeyboard={false}
      animationConfig={atOnce}
    />
  );
}

function NoticeStack(): ReactNode {
  const all = useSignal(notices);
  const oneLine = useOverlayOpen();
  const { width } = useContentWidth(size.dialogWidth);
  const slotOf = (notice: Notice): number => (oneLine ? Number(!notice.onUndo) : notice.slot);
  const height = size.toastRoom * (oneLine ? 1 : 1 + Math.max(0, ...all.map(slotOf)));
  return (
    <TextScaleLimit max={1.2}>
      <View style={[styles.stack, { width: width - depth.tile, height }]}>
        {all.map((notice) => (
          <View
            key={notice.id}
            style={[
              styles.slot,
              !oneLine && [styles.stacked, { bottom: notice.slot * size.toastRoom }],
              all.findLast((each) => slotOf(each) === slotOf(notice)) !== notice && styles.covered,
            ]}
          >
            <NoticeCard notice={notice} />
          </View>
        ))}
      </View>
    </TextScaleLimit>
  );
}

function NoticeCard({ notice }: { notice: Notice }): ReactNode {
  const { colours, hue } = useTheme();
  const { message, onUndo } = notice;
  useEffect(() => {
    const ending = setTimeout(() => dropNotice(notice), notice.onUndo ? undoMs : noticeMs);
    return () => clearTimeout(ending);
  }, [notice]);
  const look = {
    backgroundColor: colours.text,
    boxShadow: `${depth.tile}px ${depth.tile}px 0 ${hue.shadow}`,
  };
  return (
    <View testID="toast" style={[styles.card, look, onUndo ? styles.wide : styles.untouchable]}>
      <Text
        variant="name"
        numberOfLines={onUndo ? 2 : undefined}
        style={[styles.message, { color: colours.background }]}
      >
        {message}
      </Text>
      {onUndo && (
        <Touchable
          label="Undo"
          accessibilityHint={message}
          fill={hue.from}
          onPress={() => dropNotice(notice) && onUndo()}
          style={styles.undo}
        >
          <Text variant="heading">Undo</Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  slot: {
    flexDirection: 'row',
    justifyContent: 'center',
    flexShrink: 1,
    pointerEvents: 'box-none',
  },
  stacked: { position: 'absolute', left: 0, right: 0 },
  covered: { display: 'none' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    minHeight: size.target + 2 * stroke.thick,
    borderWidth: stroke.thick,
    borderColor: ink,
    borderRadius: radius.card,
  },
  wide: { flexGrow: 1 },
  untouchable: { pointerEvents: 'none' },
  message: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.md },
  undo: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    borderLeftWidth: stroke.thin,
    borderColor: ink,
    borderTopRightRadius: radius.control,
    borderBottomRightRadius: radius.control,
  },
});
