import type * as Views from '@expo/ui/swift-ui';
import type * as Modifiers from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityLayout } from 'expo-widgets';
import type { ReactNode } from 'react';
import type { LockScreenCard } from './lock-screen';

export type LiveActivityProps = Omit<LockScreenCard, 'buttons'> & { fill: string; ink: string };

/**
 * Compiled to text, and run by the widget extension. It can use no import and nothing else of this
 * file: the extension has SwiftUI's views and modifiers as globals.
 */
export function liveActivityLayout(props: LiveActivityProps): LiveActivityLayout {
  'widget';
  const ui = globalThis as unknown as typeof Views & typeof Modifiers;
  const { HStack, Image, Text, VStack, font, foregroundStyle, frame } = ui;
  const { title, detail, time, fill, ink } = props;

  function digits(size: number, colour: string, maxWidth: number): ReactNode {
    const modifiers = [
      font({ size, weight: 'heavy' }),
      ui.monospacedDigit(),
      foregroundStyle(colour),
      ui.lineLimit(1),
      ui.minimumScaleFactor(0.5),
      ui.multilineTextAlignment('trailing'),
      // Ticking text takes all the width that it is offered.
      frame({ maxWidth, alignment: 'trailing' }),
    ];
    return typeof time === 'number' ? (
      <Text date={new Date(time)} dateStyle="timer" modifiers={modifiers} />
    ) : (
      <Text modifiers={modifiers}>{time}</Text>
    );
  }

  function whole(colour: string): ReactNode {
    return (
      <HStack spacing={12} modifiers={[ui.padding({ all: 16 })]}>
        <VStack alignment="leading" spacing={4} modifiers={[foregroundStyle(colour)]}>
          <Text modifiers={[font({ size: 14, weight: 'heavy' })]}>{title.toUpperCase()}</Text>
          <Text modifiers={[font({ size: 16, weight: 'medium' }), ui.lineLimit(2)]}>{detail}</Text>
        </VStack>
        <ui.Spacer />
        {digits(40, colour, 160)}
      </HStack>
    );
  }

  const icon = <Image systemName="stopwatch.fill" color={fill} />;
  return {
    banner: <VStack modifiers={[ui.activityBackgroundTint(fill)]}>{whole(ink)}</VStack>,
    expandedBottom: whole(fill),
    compactLeading: icon,
    compactTrailing: digits(14, fill, 64),
    minimal: icon,
  };
}
