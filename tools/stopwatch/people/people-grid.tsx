import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '@/constants/tokens';
import { PersonButton } from './person-button';
import type { MakeOffer } from '../controls/offers';
import type { LiveClock } from '../live/live-clock';
import type { Timing } from '../rules/timing';

type Props = {
  timing: Timing;
  clock: LiveClock;
  width: number;
  locked?: boolean;
  offer: MakeOffer;
};

const gap = space.sm;
const narrowest = 150;
const lowest = 66;
const lowestInLongList = 78;
const alwaysInSight = 6;

/** A button for each person, in the order of their names. */
export function PeopleGrid({
  timing: { plan, lanes },
  clock,
  width,
  locked,
  offer,
}: Props): ReactNode {
  const window = useRef<View>(null);
  const [room, setRoom] = useState(useWindowDimensions().height / 2);
  const squarish = Math.min(Math.ceil(Math.sqrt(lanes.length)), Math.floor(width / narrowest));
  const columns = Math.min(lanes.length, Math.max(2, squarish));
  const buttonWidth = Math.floor((width + gap) / columns - gap);
  const tallest = Math.min(200, Math.round(buttonWidth * 0.8));
  const rows = Math.ceil(lanes.length / columns);
  const rowsInSight = Math.min(
    rows,
    Math.max(
      Math.ceil(alwaysInSight / columns),
      Math.floor((room + gap) / (lowestInLongList + gap)),
    ),
  );
  const height = Math.min(tallest, Math.max(lowest, Math.floor((room + gap) / rowsInSight - gap)));
  return (
    <View
      ref={window}
      collapsable={false}
      style={styles.window}
      onLayout={(event) => setRoom(event.nativeEvent.layout.height || room)}
    >
      {/* A list that cannot scroll must not take a touch that slips a little. */}
      <ScrollView
        scrollEnabled={rows * (height + gap) - gap > room}
        contentContainerStyle={styles.grid}
      >
        {lanes.map((lane) => (
          <PersonButton
            key={lane.person}
            plan={plan}
            lane={lane}
            clock={clock}
            width={buttonWidth}
            height={height}
            within={window}
            locked={locked}
            offer={offer}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap },
});
