import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { Touchable } from '@/components/ui/touchable';
import { radius, size, space, stroke } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { useNumbers } from '@/hooks/use-numbers';
import { useQuery } from '@/hooks/use-query';
import { plural } from '@/lib/text/plural';
import { DrillSheet } from './drill-sheet';
import { SetupSheet, setupTitle } from './setup-sheet';
import { plainPlan } from '../rules/plan';
import { optionsQuery } from '../store/options';
import { clearPlan } from '../store/plan';
import { savedRunQuery, sessionQuery } from '../store/queries';
import { joinFacts, planText } from '../text/plan';
import { useRunTitle } from '../text/use-run-title';

function keepUnitsWithNumbers(text: string): string {
  return text.replace(/(\d) (?=(s|k?m|yd|mi)\b)/g, '$1\u00a0');
}

function clearWithUndo(): void {
  showToast('Plan cleared', clearPlan());
}

/** Says what is set, so that nothing carries over unseen from the last run, and opens it. */
export function PlanLine(): ReactNode {
  const session = useQuery(sessionQuery);
  const countInSec = useQuery(optionsQuery)?.countInSec ?? 0;
  const rival = useQuery(savedRunQuery(session?.rivalId ?? ''));
  const numbers = useNumbers();
  const titleOf = useRunTitle();
  const { colours, textScale } = useTheme();
  const [open, setOpen] = useState(false);

  const plan = session?.plan ?? plainPlan;
  const begun = session?.startedAt !== null;
  const text = joinFacts([
    session?.name,
    plan.kind === 'group' && plural(plan.names.length, 'person', 'people'),
    planText(plan, numbers),
    plan.kind === 'repeats' && plan.rest === 'none' && 'no rest',
    countInSec > 0 && `${countInSec} s count-in`,
    rival && `racing ${rival.name || titleOf(rival)}`,
  ]);
  const shown = session?.name ? text : text.charAt(0).toUpperCase() + text.slice(1);
  const clears = text !== '' && !begun;
  const close = (): void => setOpen(false);
  return (
    <>
      {(text !== '' || !begun) && (
        <View
          testID="plan"
          style={[styles.line, { borderColor: colours.outline, backgroundColor: colours.surface }]}
        >
          <Touchable
            label={shown ? `Plan: ${shown}` : setupTitle}
            onPress={() => setOpen(true)}
            style={styles.opener}
          >
            <Icon name="tune" size={20} />
            <Text
              variant="strong"
              size={Math.round(14 * Math.min(textScale, 1.4))}
              numberOfLines={2}
              grow
            >
              {shown ? keepUnitsWithNumbers(shown) : setupTitle}
            </Text>
            {!clears && <Icon name="chevron-right" />}
          </Touchable>
          {clears && <IconButton icon="close" label="Clear plan" onPress={clearWithUndo} />}
        </View>
      )}
      {open &&
        (plan.kind === 'repeats' || plan.kind === 'group' ? (
          <DrillSheet kind={plan.kind} onClose={close} />
        ) : (
          <SetupSheet onClose={close} />
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: stroke.thin,
    borderRadius: radius.control,
  },
  opener: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.target,
    paddingHorizontal: space.sm,
  },
});
