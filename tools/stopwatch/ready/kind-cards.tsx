import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { depth, radius, space } from '@/constants/tokens';
import { useTheme } from '@/contexts/theme';
import { Slab } from '../controls/slab';
import { DrillSheet } from '../plan/drill-sheet';
import type { Kind } from '../rules/plan';
import { changePlan } from '../store/plan';
import { kinds } from '../text/kinds';

type Props = { chosen: Kind; width: number; compact: boolean };

const narrowest = 130;

export function KindCards({ chosen, width, compact }: Props): ReactNode {
  const [drill, setDrill] = useState<'repeats' | 'group'>();
  const half = Math.floor((width - space.sm) / 2);
  const cardWidth = half < narrowest * useTheme().textScale ? width : half;

  function choose(kind: Kind): void {
    if (kind === 'repeats' || kind === 'group') setDrill(kind);
    else changePlan({ kind });
  }
  return (
    <Row wrap align="stretch" role="radiogroup" aria-label="What are you timing?">
      {(Object.keys(kinds) as Kind[]).map((kind) => {
        const { label, hint, icon, hue } = kinds[kind];
        const title = <Text variant="figure">{label}</Text>;
        return (
          <Slab
            key={kind}
            role="radio"
            label={label}
            accessibilityHint={hint}
            aria-checked={kind === chosen}
            hue={hue}
            depth={depth.tile}
            cornerRadius={radius.card}
            onPress={() => choose(kind)}
            style={{ width: cardWidth }}
            contentStyle={compact ? styles.compact : styles.roomy}
          >
            <View style={[styles.top, !compact && styles.apart]}>
              {compact ? title : <Icon name={icon} size={32} />}
              <Icon
                name={kind === chosen ? 'check-box' : 'check-box-outline-blank'}
                size={compact ? 20 : 24}
              />
            </View>
            {!compact && title}
            <Text variant="caption">{hint}</Text>
          </Slab>
        );
      })}
      {drill && <DrillSheet kind={drill} onClose={() => setDrill(undefined)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  roomy: { padding: space.sm, minHeight: 116 },
  compact: { paddingLeft: space.sm, padding: space.xs, minHeight: 72 },
  top: { flexDirection: 'row', justifyContent: 'space-between' },
  apart: { marginBottom: space.sm },
});
