import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Row } from '@/components/ui/layout';
import { space } from '@/constants/tokens';
import { Chart } from './chart';
import { FigureGrid } from './figure-grid';
import { FinishChart } from './finish-chart';
import { ComparePicker } from '../picker/run-picker';
import { isSolo } from '../rules/plan';
import type { Run } from '../rules/run';
import { summarise } from '../rules/statistics';
import { countLaps } from '../rules/timing';
import { ShareMenu } from '../sharing/share-menu';
import { kinds } from '../text/kinds';

export function StatsPanel({ run, width }: { run: Run; width: number }): ReactNode {
  const [sheet, setSheet] = useState<'share' | 'compare'>();
  const close = (): void => setSheet(undefined);
  const solo = isSolo(run.plan);
  const statistics = solo && summarise(run);
  const { noun } = kinds[run.plan.kind];

  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      {statistics && <Chart run={run} statistics={statistics} width={width} />}
      {!solo && countLaps(run) > 1 && <FinishChart lane={run.lanes[0]} width={width} />}
      {countLaps(run) > 0 ? (
        <FigureGrid run={run} width={width} />
      ) : (
        <EmptyState
          icon="bar-chart"
          title={`No ${noun}s yet`}
          message={`The average, the spread and a chart appear from the first ${noun}.`}
        />
      )}
      {run.totalMs > 0 && (
        <Row wrap>
          <Button
            variant="plain"
            grow
            icon="share"
            label="Share"
            onPress={() => setSheet('share')}
          />
          {solo && (
            <Button
              variant="plain"
              grow
              icon="compare-arrows"
              label="Compare"
              onPress={() => setSheet('compare')}
            />
          )}
        </Row>
      )}
      {sheet === 'share' && <ShareMenu run={run} onClose={close} />}
      {sheet === 'compare' && <ComparePicker id={run.id} onClose={close} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: space.sm } });
