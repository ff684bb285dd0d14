import type { ReactNode } from 'react';
import { Row, Stack } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/tokens';
import { Dial } from './live/dial';
import { Digits } from './live/digits';
import { readouts } from './readouts';
import type { Stopwatch } from './use-stopwatch';

type Props = { stopwatch: Stopwatch; width: number; height: number };

/** The face, as large as the space allows, upright or on its side. */
export function BigTimes({
  stopwatch: { session, options, running },
  width,
  height,
}: Props): ReactNode {
  const { big, small, lastLap } = readouts(session, options.bigFigure);
  const wide = width > 1.6 * height;
  const dialSize =
    2 *
    Math.round(
      (wide ? Math.min(height * 0.9, width * 0.28) : Math.min(width * 0.66, height * 0.38)) / 2,
    );
  const textWidth = wide ? width - dialSize - space.xxl : width;
  const dial = <Dial watch={session} targetMs={session.plan.targetMs} size={dialSize} />;
  const main = (
    <Digits
      clock={big.clock}
      testID={big.testID}
      width={textWidth}
      size={height * (wide ? 0.62 : 0.22)}
      fraction={running ? 'none' : 'small'}
      countsIn
    />
  );
  const label = (
    <Text variant="heading" size={18}>
      {small.label}
    </Text>
  );
  const second = (
    <Digits
      clock={small.clock}
      testID={small.testID}
      width={textWidth * (wide ? 0.45 : 1)}
      size={height * (wide ? 0.2 : 0.11)}
    />
  );
  const last = (
    <Text variant="large" size={wide ? 18 : 24}>
      {lastLap}
    </Text>
  );

  if (wide) {
    return (
      <Row gap="xxl">
        {dial}
        <Stack gap="none" align="center">
          {main}
          <Row gap="md">
            {label}
            {second}
            {last}
          </Row>
        </Stack>
      </Row>
    );
  }
  return (
    <>
      {main}
      {dial}
      <Stack gap="xs" align="center">
        {label}
        {second}
        {last}
      </Stack>
    </>
  );
}
