import { usePreventRemove } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MainButton } from '@/components/ui/button';
import { Fill } from '@/components/ui/fill';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Control } from '@/components/ui/touchable';
import { paper } from '@/constants/palette';
import { size, space } from '@/constants/tokens';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { vibrate } from '@/lib/device/haptics';
import { BigTimes } from './big-times';
import { pressLapIfRunning, pressStartOrStop } from './presses';
import { useLandingPress } from './use-landing-press';
import { useHandsFree, useStopwatch } from './use-stopwatch';

const unlockHoldMs = 800;

export function BigDisplay(): ReactNode {
  const stopwatch = useStopwatch();
  const running = stopwatch?.running ?? false;
  const navigation = useAppNavigation();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [locked, setLocked] = useState(false);
  const lap = useLandingPress(pressLapIfRunning);
  const startOrStop = useLandingPress(pressStartOrStop);
  useHandsFree(running, locked);
  usePreventRemove(locked, () => vibrate('press'));

  function unlock(): void {
    vibrate('pick');
    setLocked(false);
  }

  const side = Math.max(insets.left, insets.right) + space.lg;
  const width = window.width - 2 * side;
  const height =
    window.height - insets.top - insets.bottom - size.target - size.mainButton - 3 * space.xl;
  const hint = locked
    ? 'Hold the lock to release'
    : running
      ? 'Tap anywhere for a lap'
      : 'Ready when you are';
  return (
    <Fill
      style={[
        styles.screen,
        {
          paddingTop: insets.top + space.sm,
          paddingBottom: insets.bottom + space.lg,
          paddingHorizontal: side,
        },
      ]}
    >
      <StatusBar hidden />
      <Control
        label="Lap"
        disabled={locked || !running}
        {...lap}
        style={({ pressed }) => [StyleSheet.absoluteFill, pressed && styles.flash]}
      />
      <Row style={styles.corners}>
        <IconButton
          icon="fullscreen-exit"
          label="Close big display"
          disabled={locked}
          onPress={() => navigation.goBack()}
        />
        <IconButton
          icon={locked ? 'lock' : 'lock-open'}
          label={locked ? 'Hold to unlock' : 'Lock'}
          outlined={locked}
          onPress={() => setLocked(true)}
          onLongPress={locked ? unlock : undefined}
          delayLongPress={unlockHoldMs}
          accessibilityActions={locked ? [{ name: 'longpress', label: 'Unlock' }] : []}
          onAccessibilityAction={unlock}
        />
      </Row>
      <View style={styles.middle}>
        {stopwatch && <BigTimes stopwatch={stopwatch} width={width} height={height} />}
        <Text variant="heading" role="heading" size={14}>
          {hint}
        </Text>
      </View>
      <MainButton
        width={Math.min(width, size.readableWidth)}
        look="white"
        label={running ? 'Stop' : 'Start'}
        icon={running ? 'pause' : 'play-arrow'}
        disabled={locked}
        {...startOrStop}
      />
    </Fill>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  flash: { backgroundColor: paper, opacity: 0.5 },
  corners: {
    alignSelf: 'stretch',
    justifyContent: 'space-between',
    height: size.control,
    pointerEvents: 'box-none',
  },
  middle: { flex: 1, alignItems: 'center', justifyContent: 'space-evenly', pointerEvents: 'none' },
});
