import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { HeroCard } from '@/components/ui/card';
import { Row, Stack, useContentWidth } from '@/components/ui/layout';
import { List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { usePageParams } from '@/hooks/use-app-navigation';
import { useQuery } from '@/hooks/use-query';
import { planColumns, rowPadding, TableHead, TableLine } from '../laps/columns';
import { shownLapMs } from '../rules/laps';
import { gapToRival, type Run } from '../rules/run';
import { savedRunQuery } from '../store/queries';
import { aheadOrBehind, signedTime, timeText } from '../text/time';
import { useStopwatch } from '../use-stopwatch';
import { MissingRun } from './missing-run';
import { useRunTitle } from './use-run-title';

export function CompareScreen(): ReactNode {
  const { id, otherId } = usePageParams<'compare-runs'>();
  const live = useStopwatch()?.run;
  const saved = useQuery(savedRunQuery(id));
  const first = live?.id === id ? live : saved;
  const second = useQuery(savedRunQuery(otherId));
  return (
    <Screen title="Compare" scroll={false}>
      {first && second && <Comparison first={first} second={second} />}
      {(first === null || second === null) && <MissingRun />}
    </Screen>
  );
}

function Comparison({ first, second }: { first: Run; second: Run }): ReactNode {
  const titleOf = useRunTitle();
  const { colours, textScale } = useTheme();
  const longer = first.laps.length >= second.laps.length ? first : second;
  const columns = planColumns(
    useContentWidth().width,
    longer.laps.length,
    Math.max(first.totalMs, second.totalMs),
    textScale,
  );
  const lapTime = (run: Run, index: number): string =>
    run.laps[index] ? timeText(shownLapMs(run.laps, index)) : '–';

  const heading = (
    <Stack>
      <HeroCard>
        {Object.entries({ A: first, B: second }).map(([letter, run]) => (
          <Row key={letter} wrap accessible>
            <Text variant="large">{letter}</Text>
            <Text variant="strong" style={styles.title}>
              {titleOf(run)}
            </Text>
            <Text variant="figure">{timeText(run.totalMs)}</Text>
          </Row>
        ))}
      </HeroCard>
      <TableHead columns={columns} cells={['#', 'Run A', 'A − B', 'Run B']} />
    </Stack>
  );
  return (
    <List
      tabIndex={0}
      data={longer.laps}
      keyExtractor={(lap) => String(lap.splitMs)}
      ListHeaderComponent={heading}
      renderItem={({ index }) => {
        const gapMs = gapToRival(first.laps, second.laps, index);
        const difference =
          gapMs === undefined
            ? ''
            : signedTime(shownLapMs(first.laps, index) - shownLapMs(second.laps, index));
        return (
          <View
            accessible
            testID={`compared-${index + 1}`}
            style={[styles.row, { borderColor: colours.hairline }]}
          >
            <TableLine
              columns={columns}
              cells={[String(index + 1), lapTime(first, index), difference, lapTime(second, index)]}
            />
            {gapMs !== undefined && (
              <Text variant="caption" tone="quiet" style={{ marginLeft: columns.numberWidth }}>
                A is {aheadOrBehind(gapMs)} at this split
              </Text>
            )}
          </View>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '40%' },
  row: { paddingHorizontal: rowPadding, paddingVertical: space.sm, borderBottomWidth: 1 },
});
