import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { fills } from '@/constants/palette';
import { space } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import type { Plan } from '../rules/plan';
import { gapsToTarget } from '../rules/run';
import { averageMs, type Lane, type Lap } from '../rules/timing';
import { aheadOrBehind, signedTime, spokenTime, timeText } from '../text/time';

type PersonProps = { lane: Lane; frame: ViewStyle; onPress: (lane: Lane) => void };

export function PersonCell({ lane, frame, onPress }: PersonProps): ReactNode {
  const { textScale } = useTheme();
  const meanMs = averageMs(lane);
  const figures =
    meanMs === undefined
      ? ['No times yet']
      : [`Best ${timeText(lane.fastestMs)}`, `Average ${timeText(meanMs)}`];
  return (
    <Touchable
      testID={`results-${lane.person + 1}`}
      label={[`Share times of ${lane.name}`, ...figures].join(', ')}
      onPress={() => onPress(lane)}
      style={[styles.cell, frame]}
    >
      <Row gap="xs">
        <Text variant="name" numberOfLines={1} grow>
          {lane.name}
        </Text>
        <Icon name="share" size={16} tone="quiet" />
      </Row>
      <Text variant="caption" tone="quiet" size={12 * textScale} numberOfLines={2}>
        {figures.join('\n')}
      </Text>
    </Touchable>
  );
}

type RepProps = {
  plan: Plan;
  lap: Lap | undefined;
  best: boolean;
  frame: ViewStyle;
  onPress: (lap: Lap) => void;
};

function remarkOn(plan: Plan, lap: Lap): string {
  const target = gapsToTarget(plan, lap);
  if (lap.mark.name) return lap.mark.name;
  if (lap.early) return 'Early';
  if (target) return aheadOrBehind(target.lapMs);
  return lap.changeMs === null ? '' : signedTime(lap.changeMs);
}

export function RepCell({ plan, lap, best, frame, onPress }: RepProps): ReactNode {
  const { textScale } = useTheme();
  if (!lap) return <View style={[styles.cell, frame]} />;
  const remark = remarkOn(plan, lap);
  const label = [
    `Rep ${lap.number} of ${plan.names[lap.mark.person]}`,
    spokenTime(lap.ms),
    best && 'Best',
    remark,
  ];
  return (
    <Touchable
      testID={`results-${lap.mark.person + 1}-${lap.number}`}
      label={label.filter(Boolean).join(', ')}
      accessibilityHint="Name, move or remove this time"
      fill={best ? fills.good : undefined}
      onPress={() => onPress(lap)}
      style={[styles.cell, styles.rep, frame]}
    >
      <Text variant="name">{timeText(lap.ms)}</Text>
      <Row gap="none">
        {best && <Icon name="bolt" size={14} />}
        <Text variant="caption" tone="quiet" size={12 * textScale} numberOfLines={1}>
          {remark || (best ? 'Best' : ' ')}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { justifyContent: 'center', paddingHorizontal: space.xs, borderBottomWidth: 1 },
  rep: { alignItems: 'center', paddingHorizontal: 0 },
});
