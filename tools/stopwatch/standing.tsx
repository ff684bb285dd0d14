import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/badge';
import { Row } from '@/components/ui/layout';
import { gapsToTarget, raceGapMs, type Run } from './rules/run';
import { aheadOrBehind, shortTime } from './text/time';

/** Ahead or behind in total at the last split, against the target and the run being raced. */
export function Standing({ run, rival }: { run: Run; rival?: Run | null }): ReactNode {
  const { targetMs } = run.plan;
  if (targetMs === null && !rival) return null;
  const last = run.lanes[0].laps.at(-1);
  return (
    <Row wrap>
      {targetMs !== null && (
        <Gap
          name="Target"
          gapMs={last && gapsToTarget(run.plan, last)?.totalMs}
          otherwise={shortTime(targetMs)}
        />
      )}
      {rival && (
        <Gap
          name="Race"
          gapMs={raceGapMs(run, rival, false)}
          otherwise={`to beat ${shortTime(rival.totalMs)}`}
        />
      )}
    </Row>
  );
}

function Gap({
  name,
  gapMs,
  otherwise,
}: {
  name: string;
  gapMs: number | undefined;
  otherwise: string;
}): ReactNode {
  if (gapMs === undefined) return <Badge icon="flag" label={`${name} ${otherwise}`} />;
  const behind = gapMs > 0;
  return (
    <Badge
      tone={behind ? 'bad' : 'good'}
      icon={behind ? 'trending-down' : 'trending-up'}
      label={`${name} ${aheadOrBehind(gapMs)}`}
    />
  );
}
