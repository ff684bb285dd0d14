import { memo, type ReactNode, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/text';
import type { HueName } from '@/constants/palette';
import { depth, radius, space, stroke } from '@/constants/tokens';
import { sizeToFit, widthInEms } from '@/lib/text/fit';
import { tapPerson } from './tap-person';
import type { MakeOffer } from '../controls/offers';
import { Slab } from '../controls/slab';
import { Digits } from '../live/digits';
import { countingFrom, type LiveClock } from '../live/live-clock';
import { usePhase } from '../live/use-phase';
import type { Plan } from '../rules/plan';
import type { Lane } from '../rules/timing';
import { lapTitle } from '../text/kinds';
import { spokenTime, timeText } from '../text/time';
import { useFingerControl } from '../touch/finger-controls';
import { onTap } from '../touch/gestures';

type Props = {
  plan: Plan;
  lane: Lane;
  clock: LiveClock;
  width: number;
  height: number;
  within: RefObject<View | null>;
  locked?: boolean;
  offer: MakeOffer;
};

const personHues: HueName[] = ['yellow', 'blue', 'pink', 'green', 'violet'];
const states = { waiting: 'Wait', rest: 'Rest', done: 'Done' };
/** A finger that travels further is scrolling. */
const scrollSlop = 16;

export const PersonButton = memo(function PersonButton({
  plan,
  lane,
  clock,
  width,
  height,
  within,
  locked,
  offer,
}: Props): ReactNode {
  const phase = usePhase(plan, lane, clock);
  const tap = (timestamp?: number): void => tapPerson(lane, offer, timestamp);
  const control = useFingerControl(onTap(tap, scrollSlop), tap, {
    disabled: locked || !clock.moving,
    within,
  });
  const last = lane.laps.at(-1);
  const state = phase.kind === 'lap' ? lapTitle(plan, phase.number) : states[phase.kind];
  const lastName = phase.kind === 'lap' ? 'Last' : `${lapTitle(plan, lane.laps.length)}:`;
  const own =
    phase.kind === 'done'
      ? { offsetMs: last?.splitMs ?? 0, moving: false }
      : countingFrom(clock, phase.untilMs ?? phase.sinceMs);

  const inner = width - depth.tile - 2 * (stroke.thick + space.sm);
  const small = height < 110 ? 12 : 14;
  const timeRoom = inner - (widthInEms(state.toUpperCase()) + 0.6) * (small - 2);
  return (
    <Slab
      {...control}
      testID={`person-${lane.person + 1}`}
      label={[lane.name, state, last && `${lastName} ${spokenTime(last.ms)}`]
        .filter(Boolean)
        .join(', ')}
      hue={phase.kind === 'lap' ? personHues[lane.person % personHues.length] : undefined}
      depth={depth.tile}
      cornerRadius={radius.card}
      style={{ width, height }}
      contentStyle={styles.content}
    >
      <Text
        aria-hidden
        variant="figure"
        size={Math.max(small, sizeToFit(lane.name, inner, small * 1.45))}
        numberOfLines={1}
      >
        {lane.name}
      </Text>
      <View style={styles.middle}>
        <Digits clock={own} format="brief" width={timeRoom} size={height * 0.3} />
        <Text variant="label" size={small - 2}>
          {state}
        </Text>
      </View>
      <Text variant="strong" size={small}>
        {last ? `${lastName} ${timeText(last.ms)}` : ' '}
      </Text>
    </Slab>
  );
});

const styles = StyleSheet.create({
  content: { justifyContent: 'space-evenly', paddingHorizontal: space.sm },
  middle: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
