import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Fill } from '@/components/ui/fill';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { ink } from '@/constants/palette';
import { radius, space, stroke } from '@/constants/tokens';
import { HueScope, useTheme } from '@/contexts/theme';
import { useNumbers } from '@/hooks/use-numbers';
import { plural } from '@/lib/text/plural';
import type { RunSummary } from '../rules/trend';
import { kinds } from '../text/kinds';
import { joinFacts, planText } from '../text/plan';
import { shortTime, timeText } from '../text/time';

type Props = { run: RunSummary; date: string; best: boolean; onPress: (id: string) => void };

export function RunRow({ run, date, best, onPress }: Props): ReactNode {
  const { id, name, plan, lapCount, totalMs, typicalMs } = run;
  const { colours, textScale } = useTheme();
  const numbers = useNumbers();
  const { label, noun, icon, hue } = kinds[plan.kind];
  const title = name || date;
  const count =
    plan.kind === 'group' ? plural(plan.names.length, 'person', 'people') : plural(lapCount, noun);
  const facts = joinFacts([count, label, name && date]);
  const typical =
    typicalMs !== null &&
    `${plan.kind === 'finish' ? 'won in' : 'average'}\u00a0${shortTime(typicalMs)}`;
  const work = joinFacts([planText({ ...plan, targetMs: null, startGapMs: 0 }, numbers), typical]);
  const total = timeText(totalMs);
  return (
    <Touchable
      label={[title, facts, work, total, best && 'Best'].filter(Boolean).join(', ')}
      unstable_pressDelay={60}
      onPress={() => onPress(id)}
      style={[styles.row, { borderColor: colours.hairline }]}
    >
      <HueScope hue={hue}>
        <Fill style={styles.kind}>
          <Icon name={icon} />
        </Fill>
      </HueScope>
      <View style={styles.words}>
        <Row wrap style={styles.heading}>
          <Text
            variant="strong"
            numberOfLines={2}
            style={[styles.title, { flexBasis: 80 * textScale }]}
          >
            {title}
          </Text>
          {best && <Badge label="Best" icon="star" tone="good" />}
          <Text variant="figure">{total}</Text>
        </Row>
        <Text variant="caption" tone="quiet">
          {work ? `${facts}\n${work}` : facts}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
  },
  kind: { padding: 6, borderWidth: stroke.thin, borderColor: ink, borderRadius: radius.control },
  words: { flex: 1 },
  heading: { rowGap: 0 },
  title: { flexGrow: 1, flexShrink: 1 },
});
