import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, type ViewStyle } from 'react-native';
import { size } from '@/constants/tokens';

type Props = {
  value: number;
  max: number;
  disabled: boolean;
  onSliding: (sliding: boolean) => void;
  onMove: (value: number) => void;
};

/** How far from each end the thumb's centre stops. Android fixes this, so the others follow. */
export const endInset = 16;

/** The system's slider, unseen. It lies on top of ours and only follows the finger. */
export function SliderTouch({ value, max, disabled, onSliding, onMove }: Props): ReactNode {
  return (
    <NativeSlider
      role="none"
      value={value}
      maximumValue={max}
      step={1}
      disabled={disabled}
      tapToSeek
      thumbSize={2 * endInset}
      thumbTintColor="transparent"
      minimumTrackTintColor="transparent"
      maximumTrackTintColor="transparent"
      onSlidingStart={() => onSliding(true)}
      onSlidingComplete={() => onSliding(false)}
      onValueChange={onMove}
      style={styles.unseen}
    />
  );
}

const iosSliderHeight = 40;
const browserInset = 10;

const styles = StyleSheet.create({
  // The library styles only a wrapper. A row stretches the slider inside to the full height,
  // except on iOS, where its height is fixed and only scaling makes it taller.
  unseen: Platform.select<ViewStyle>({
    ios: { transform: [{ scaleY: size.target / iosSliderHeight }] },
    web: {
      flex: 1,
      marginHorizontal: endInset - browserInset,
      touchAction: 'none',
    } as ViewStyle,
    default: { flex: 1, flexDirection: 'row' },
  }),
});
