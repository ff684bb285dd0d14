import { usePreventRemove } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Fill } from '@/components/ui/fill';
import { Text } from '@/components/ui/text';
import { Control } from '@/components/ui/touchable';
import { paper } from '@/constants/palette';
import { depth, size, space } from '@/constants/tokens';
import { TextScaleLimit, useTheme } from '@/contexts/theme';
import { vibrate } from '@/lib/device/haptics';
import { Corners } from './big/corners';
import { BigGroup, BigTimes } from './big/times';
import { HoldToStop } from './controls/hold-to-stop';
import { stageOf, startOrStop } from './controls/main-buttons';
import { markJob } from './controls/mark-job';
import { useOffers } from './controls/offers';
import { pressMark, pressStart } from './controls/presses';
import { LandingButton } from './controls/thumb-button';
import { UndoStop, useFreshStop } from './controls/undo-buttons';
import { useHandsFree } from './controls/use-hands-free';
import { useRunClock } from './live/live-clock';
import { usePhase } from './live/use-phase';
import { useStopwatch, type Stopwatch } from './live/use-stopwatch';
import { FingerField, useFingerControl } from './touch/finger-controls';
import { createBounceCheck, onTap } from './touch/gestures';

/** A hand that grips the phone reaches this far in from its edges. */
const gripWidth = 44;
const buttonWidth = 260;

export function BigDisplay(): ReactNode {
  const stopwatch = useStopwatch();
  const { scheme, colours } = useTheme();
  const Ground = scheme === 'dark' ? View : Fill;
  return (
    <Ground style={[styles.fill, { backgroundColor: colours.background }]}>
      <StatusBar hidden />
      <TextScaleLimit max={1.3}>{stopwatch && <Display stopwatch={stopwatch} />}</TextScaleLimit>
    </Ground>
  );
}

function Display({ stopwatch }: { stopwatch: Stopwatch }): ReactNode {
  const { session } = stopwatch;
  const { plan } = session;
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [locked, setLocked] = useState(false);
  const [isBounce] = useState(() => createBounceCheck());
  const clock = useRunClock(session);
  const phase = usePhase(plan, session.lanes[0], clock);
  const freshStop = useFreshStop(session);
  const { offer, notice: offered } = useOffers();
  const notice = locked ? undefined : offered;
  useHandsFree(stopwatch, locked);
  usePreventRemove(locked, () => vibrate('press'));

  const stage = stageOf(session);
  const job = markJob(plan, phase);
  const group = plan.kind === 'group';
  function mark(timestamp?: number): void {
    if (plan.kind === 'finish' || (!group && !isBounce(timestamp))) pressMark(timestamp);
  }
  function start(timestamp?: number): void {
    if (!isBounce(timestamp)) pressStart(timestamp);
  }
  const surface = useFingerControl(onTap(mark), mark, { disabled: locked || stage !== 'running' });

  const padding = {
    paddingTop: insets.top + space.sm,
    paddingBottom: Math.max(gripWidth, insets.bottom + space.lg),
    paddingHorizontal: Math.max(insets.left, insets.right) + space.lg,
  };
  const width = window.width - 2 * padding.paddingHorizontal;
  const onSide = window.width > window.height;
  const button = {
    width: Math.min(buttonWidth, window.width - 2 * gripWidth),
    height: onSide ? size.control + space.sm : size.mainButton,
  };
  const footHeight = button.height + depth.button + (onSide ? 0 : size.control + space.lg);
  const height =
    window.height - padding.paddingTop - padding.paddingBottom - size.control - footHeight;
  const hints = {
    ready: 'Ready when you are',
    running: group ? 'Tap each person' : job.hint,
    stopped: 'Stopped',
  };

  return (
    <FingerField style={padding}>
      {!group && (
        <Control
          label={job.label}
          {...surface}
          style={({ pressed }) => [StyleSheet.absoluteFill, pressed && styles.flash]}
        />
      )}
      <Corners
        offer={offer}
        locked={locked}
        onLocked={setLocked}
        canUndo={session.marks.length > 0}
      />
      <View style={[styles.middle, (locked || !group) && styles.untouchable]}>
        {group ? (
          <BigGroup
            timing={session}
            clock={clock}
            width={width}
            height={height}
            locked={locked}
            offer={offer}
          />
        ) : (
          <BigTimes
            stopwatch={stopwatch}
            phase={phase}
            clock={clock}
            width={width}
            height={height}
          />
        )}
      </View>
      <View style={[styles.foot, { height: footHeight }, onSide && styles.footOnSide]}>
        <View
          style={[
            styles.hint,
            freshStop && styles.centred,
            onSide ? styles.fill : styles.stretched,
            !freshStop && !notice && styles.untouchable,
          ]}
        >
          {freshStop ? (
            <UndoStop disabled={locked} />
          ) : (
            (notice ?? (
              <Text variant="heading" role="heading" tone="quiet" align="center" size={14}>
                {locked ? 'Hold the lock to release' : hints[stage]}
              </Text>
            ))
          )}
        </View>
        {stage === 'running' ? (
          <HoldToStop {...button} disabled={locked} onShort={mark} />
        ) : (
          <LandingButton {...button} {...startOrStop[stage]} disabled={locked} act={start} />
        )}
      </View>
    </FingerField>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centred: { alignItems: 'center' },
  stretched: { alignSelf: 'stretch' },

  flash: { backgroundColor: paper, opacity: 0.25 },
  middle: { flex: 1, alignItems: 'center', justifyContent: 'space-evenly' },
  untouchable: { pointerEvents: 'none' },
  foot: { alignItems: 'center', gap: space.lg, pointerEvents: 'box-none' },
  footOnSide: { flexDirection: 'row', paddingHorizontal: 2 * gripWidth },
  hint: { height: size.control, pointerEvents: 'box-none', justifyContent: 'center' },
});
