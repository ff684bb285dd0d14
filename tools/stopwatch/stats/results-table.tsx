import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, VirtualizedList } from 'react-native';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { scaledSize, Text } from '@/components/ui/text';
import { space, stroke } from '@/constants/tokens';
import { TextScaleLimit, useTheme } from '@/contexts/theme';
import { widthInEms } from '@/lib/text/fit';
import { FigureGrid } from './figure-grid';
import { PersonCell, RepCell } from './results-cells';
import type { Run } from '../rules/run';
import { rankOf, type Lap } from '../rules/timing';
import { ShareMenu } from '../sharing/share-menu';
import { lapTitle } from '../text/kinds';
import { timeText } from '../text/time';

type Props = { run: Run; width: number; onPressLap: (lap: Lap) => void };

// Any larger, and the names would leave a phone no room for a rep.
const largestScale = 1.4;

/** A group's people by their reps. The names stay in place while the reps scroll sideways. */
export function ResultsTable(props: Props): ReactNode {
  return (
    <TextScaleLimit max={largestScale}>
      <Results {...props} />
    </TextScaleLimit>
  );
}

function Results({ run, width, onPressLap }: Props): ReactNode {
  const { colours, textScale: scale } = useTheme();
  const [sharing, setSharing] = useState<number | 'all'>();
  const { plan, lanes } = run;
  const repCount = Math.max(1, ...lanes.map((lane) => lane.laps.length));
  const longestMs = Math.max(0, ...lanes.map((lane) => lane.slowestMs));
  const repWidth =
    Math.ceil(widthInEms(timeText(longestMs)) * scaledSize('name', scale)) + space.xl;
  const frame = { height: Math.ceil(60 * scale), borderColor: colours.hairline };
  const head = [styles.head, { borderColor: colours.outline }];

  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <Row gap="none" align="flex-start">
        <View
          style={[styles.people, { width: repWidth + 36 * scale, borderColor: colours.hairline }]}
        >
          <View style={head}>
            <Text variant="label" tone="quiet">
              Name
            </Text>
          </View>
          {lanes.map((lane) => (
            <PersonCell
              key={lane.person}
              lane={lane}
              frame={frame}
              onPress={({ person }) => setSharing(person)}
            />
          ))}
        </View>
        <VirtualizedList<number>
          horizontal
          data={lanes}
          getItemCount={() => repCount}
          getItem={(_, index) => index}
          getItemLayout={(_, index) => ({ index, length: repWidth, offset: index * repWidth })}
          keyExtractor={String}
          initialNumToRender={Math.ceil(width / repWidth)}
          maxToRenderPerBatch={2}
          windowSize={3}
          renderItem={({ index }) => (
            <View style={{ width: repWidth }}>
              <View style={head}>
                <Text variant="label" tone="quiet" align="center" numberOfLines={1}>
                  {lapTitle(plan, index + 1)}
                </Text>
              </View>
              {lanes.map(({ person, laps }) => {
                const lap = laps[index];
                const best = lap !== undefined && rankOf(run, lap) === 'fastest';
                return (
                  <RepCell
                    key={person}
                    plan={plan}
                    lap={lap}
                    best={best}
                    frame={frame}
                    onPress={onPressLap}
                  />
                );
              })}
            </View>
          )}
        />
      </Row>
      <FigureGrid run={run} width={width} />
      <Button variant="plain" icon="share" label="Share all" onPress={() => setSharing('all')} />
      {sharing !== undefined && (
        <ShareMenu
          run={run}
          only={sharing === 'all' ? undefined : lanes[sharing]}
          onClose={() => setSharing(undefined)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.sm },
  people: { borderRightWidth: 1 },
  head: { padding: space.xs, borderBottomWidth: stroke.thin },
});
