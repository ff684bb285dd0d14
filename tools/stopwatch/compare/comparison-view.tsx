import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/banner';
import { useContentWidth } from '@/components/ui/layout';
import { List } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { fills } from '@/constants/palette';
import { HueScope } from '@/contexts/theme';
import { useMomentFormat } from '@/hooks/use-date-format';
import { useNumbers } from '@/hooks/use-numbers';
import { ComparedHead, ComparedRow } from './compared-row';
import { SummaryAndList } from './summary-and-list';
import { VerdictCard } from './verdict-card';
import { gapsLapByLap, type Comparison } from '../rules/comparison';
import { LineChartCard } from '../stats/line-chart';
import { differenceText, resultsText } from '../text/comparison';
import { kinds } from '../text/kinds';
import { aheadOrBehind, signedTime } from '../text/time';

export function ComparisonView({ comparison }: { comparison: Comparison }): ReactNode {
  const { first, second, laps } = comparison;
  const formatMoment = useMomentFormat();
  // Two runs of one name are told apart by their dates.
  const names = [first, second].map(
    ({ name, startedAt }) => (first.name !== second.name && name) || formatMoment(startedAt),
  );
  return (
    <SummaryAndList
      summary={<Summary comparison={comparison} caption={names.join(' against ')} />}
      list={(above) => (
        <List
          tabIndex={0}
          data={laps}
          keyExtractor={(lap) => String(lap.number)}
          renderItem={({ item }) => <ComparedRow lap={item} />}
          ListHeaderComponent={
            <>
              {above}
              <ComparedHead names={names} />
            </>
          }
        />
      )}
    />
  );
}

function Summary({ comparison, caption }: { comparison: Comparison; caption: string }): ReactNode {
  const { width } = useContentWidth();
  const difference = differenceText(comparison, useNumbers());
  const { noun } = kinds[comparison.first.plan.kind];
  const gaps = gapsLapByLap(comparison);
  const [best, worst] = [Math.min(...gaps), Math.max(...gaps)].map(aheadOrBehind);
  return (
    <>
      <VerdictCard caption={caption} gapMs={comparison.gapMs} testID="result">
        <Text variant="strong">{resultsText(comparison)}</Text>
      </VerdictCard>
      {difference && (
        <HueScope hue="yellow">
          <Banner message={difference} />
        </HueScope>
      )}
      <LineChartCard
        title={`Seconds ahead, ${noun} by ${noun}`}
        description={`Chart of the gap ${noun} by ${noun}: at best ${best}, at worst ${worst}, and ${aheadOrBehind(comparison.gapMs)} at the end.`}
        values={gaps}
        write={(ms) => (ms === 0 ? '' : signedTime(-ms))}
        fillOf={(ms) => (ms < 0 ? fills.good : ms > 0 ? fills.bad : undefined)}
        zeroLine
        width={width}
      />
    </>
  );
}
