import type { ReactNode } from 'react';
import { hues } from '@/constants/palette';
import { LineChartCard } from './line-chart';
import { gapToWinner, type Lane } from '../rules/timing';
import { shortTime, signedTime } from '../text/time';

/** How the field came in behind the winner. */
export function FinishChart({ lane, width }: { lane: Lane; width: number }): ReactNode {
  const gaps = lane.laps.map((place) => gapToWinner(lane, place));
  return (
    <LineChartCard
      title="Behind the winner, place by place"
      description={`Chart of ${gaps.length} places. The last is ${shortTime(gaps.at(-1) ?? 0)} behind the winner.`}
      values={gaps}
      write={(ms) => (ms === 0 ? '1st' : signedTime(ms))}
      fillOf={(ms) => (ms === 0 ? hues.yellow.from : undefined)}
      width={width}
    />
  );
}
