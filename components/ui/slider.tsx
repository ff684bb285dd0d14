import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ink, paper } from '@/constants/palette';
import { depth, radius, size, space, stroke } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { endInset, SliderTouch } from './slider-touch';
import { SliderTrack } from './slider-track';

type Props = {
  /** What a screen reader says. The field or row around the slider shows it. */
  label: string;
  /** A whole number from 0 to `max`. */
  value: number;
  max: number;
  /** Spoken after the value. */
  unit?: string;
  /** Two or more colours for the track. */
  gradient: readonly string[];
  onChange: (value: number) => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

type KeyEvent = { key: string; preventDefault: () => void };

const actions = [{ name: 'increment' }, { name: 'decrement' }];
const stridesInRange = 20;

/** It draws the track and thumb, and is what keys and screen readers adjust. */
export function Slider({
  label,
  value,
  max,
  unit = '',
  gradient,
  onChange,
  disabled = false,
  style,
}: Props): ReactNode {
  const { colours, hue } = useTheme();
  const [focused, setFocused] = useState(false);
  const [sliding, setSliding] = useState(false);
  const stride = Math.ceil(max / stridesInRange);

  function moveTo(target: number): void {
    if (!disabled) onChange(Math.min(max, Math.max(0, target)));
  }

  const browserProps = {
    onKeyDown(event: KeyEvent) {
      const target = {
        ArrowLeft: value - 1,
        ArrowDown: value - 1,
        ArrowRight: value + 1,
        ArrowUp: value + 1,
        PageDown: value - stride,
        PageUp: value + stride,
        Home: 0,
        End: max,
      }[event.key];
      if (target === undefined) return;
      event.preventDefault();
      moveTo(target);
    },
  };

  return (
    <View
      accessible
      // iOS does not make role="slider" adjustable.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={`${value}${unit}`}
      aria-disabled={disabled}
      accessibilityActions={actions}
      onAccessibilityAction={({ nativeEvent }) =>
        moveTo(value + (nativeEvent.actionName === 'increment' ? stride : -stride))
      }
      tabIndex={disabled ? -1 : 0}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      {...browserProps}
      style={[styles.slider, style]}
    >
      <View aria-hidden style={[styles.layers, disabled && styles.faded]}>
        <View style={styles.travel}>
          <View style={[styles.track, { borderColor: colours.outline }, disabled && styles.dashed]}>
            <SliderTrack gradient={gradient} />
          </View>
          <View
            style={[
              styles.thumb,
              { left: `${(100 * value) / max}%` },
              (focused || sliding) &&
                !disabled && {
                  backgroundColor: hue.from,
                  boxShadow: `${depth.tile}px ${depth.tile}px 0 ${hue.shadow}`,
                },
            ]}
          />
        </View>
        <SliderTouch
          value={value}
          max={max}
          disabled={disabled}
          onSliding={setSliding}
          // It can echo the value that it was given, which would round the caller's own.
          onMove={(next) => next !== value && moveTo(next)}
        />
      </View>
    </View>
  );
}

const thumbWidth = 18;

const styles = StyleSheet.create({
  slider: { height: size.target, borderRadius: radius.control },
  layers: { flex: 1, justifyContent: 'center' },
  travel: {
    position: 'absolute',
    top: space.xs,
    bottom: space.xs,
    left: endInset,
    right: endInset,
    pointerEvents: 'none',
  },
  track: {
    flex: 1,
    marginVertical: space.xs,
    borderWidth: stroke.thin,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
  thumb: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: thumbWidth,
    marginLeft: -thumbWidth / 2,
    backgroundColor: paper,
    borderWidth: stroke.thick,
    borderColor: ink,
    borderRadius: radius.control,
  },
  faded: { opacity: 0.45 },
  dashed: { borderStyle: 'dashed' },
});
