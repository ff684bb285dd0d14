import type { ReactNode } from 'react';
import { heroInset } from '@/components/ui/card';
import { useContentWidth } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { hues } from '@/constants/palette';
import { useNumbers } from '@/hooks/use-numbers';
import { plural } from '@/lib/text/plural';
import { VerdictCard } from '../compare/verdict-card';
import type { Measure, Trend } from '../rules/trend';
import { LineChart } from '../stats/line-chart';
import { kinds } from '../text/kinds';
import { joinFacts, workText } from '../text/plan';
import { shortTime } from '../text/time';

/** The newest run of a plan against its first, and all between. */
export function TrendCard({ trend }: { trend: Trend }): ReactNode {
  const { newest, measure, runs, bestMs, changeMs } = trend;
  const { width } = useContentWidth();
  const work = workText(newest.plan, useNumbers());
  const { noun, label } = kinds[newest.plan.kind];
  const measures: Record<Measure, string> = {
    total: 'Total',
    average: `Average ${noun}`,
    winner: 'Winning time',
  };
  const extent = measure === 'total' ? plural(newest.lapCount, noun) : label;
  const subject = work || (newest.lapCount > 0 ? extent : newest.name);
  return (
    <VerdictCard
      caption={joinFacts([subject, plural(runs.length, 'run')])}
      gapMs={changeMs}
      testID="trend"
    >
      <Text variant="caption">{measures[measure]}, newest against first</Text>
      <LineChart
        values={runs.map(({ ms }) => ms)}
        write={shortTime}
        fillOf={(ms) => (ms === bestMs ? hues.yellow.from : undefined)}
        width={width - heroInset}
      />
    </VerdictCard>
  );
}
