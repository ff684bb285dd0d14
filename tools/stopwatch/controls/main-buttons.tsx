import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/layout';
import { size, space } from '@/constants/tokens';
import { HoldToStop } from './hold-to-stop';
import { pressMark, pressReset, pressStart, pressStop } from './presses';
import { LandingButton, type Face } from './thumb-button';
import { needsHoldToStop, type Plan } from '../rules/plan';
import type { Watch } from '../rules/watch';

export type Stage = 'ready' | 'running' | 'stopped';

type Props = {
  plan: Plan;
  stage: Stage;
  job: Face;
  width: number;
  compact: boolean;
  onSide: boolean;
};

const sideHeight = 64;

export function stageOf({ startedAt, stoppedAtMs }: Watch): Stage {
  return stoppedAtMs === null ? 'running' : startedAt === null ? 'ready' : 'stopped';
}

export const startOrStop = {
  ready: { label: 'Start', icon: 'play-arrow', hue: 'green', act: pressStart },
  running: { label: 'Stop', icon: 'pause', hue: 'pink', act: pressStop },
  stopped: { label: 'Resume', icon: 'play-arrow', hue: 'green', act: pressStart },
} as const;

/** Each side stays one button as its job changes, so a screen reader keeps its place. */
export function MainButtons({ plan, stage, job, width, compact, onSide }: Props): ReactNode {
  const finishing = plan.kind === 'finish' && stage !== 'stopped';
  const alone = plan.kind === 'group' && stage !== 'stopped';
  const rightWidth = Math.round((width - space.md) * (finishing ? 0.32 : alone ? 0.66 : 0.5));
  const height = onSide ? sideHeight : size.mainButton;
  const finisherHeight = onSide ? sideHeight : compact ? 96 : 120;
  const leftWidth = width - space.md - rightWidth;
  return (
    <Row gap="md" align="flex-end" style={styles.row}>
      {stage === 'stopped' ? (
        <LandingButton
          label="Reset"
          icon="restart-alt"
          width={leftWidth}
          height={height}
          act={pressReset}
        />
      ) : (
        !alone && (
          <LandingButton
            label={job.label}
            icon={job.icon}
            hue={job.hue}
            width={leftWidth}
            height={finishing ? finisherHeight : height}
            disabled={stage === 'ready'}
            act={pressMark}
          />
        )
      )}
      {stage === 'running' && needsHoldToStop(plan) ? (
        <HoldToStop width={rightWidth} height={height} />
      ) : (
        <LandingButton {...startOrStop[stage]} width={rightWidth} height={height} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'flex-end' } });
