import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { HeroCard, heroInset } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { size, space } from '@/constants/tokens';
import { TextScaleLimit } from '@/contexts/theme';
import { KindCards } from './kind-cards';
import { MainDigits } from '../face/main-digits';
import { totalReadout } from '../face/readouts';
import { faceSizes, type Fit } from '../face/sizes';
import { PlanLine } from '../plan/plan-line';
import type { Session } from '../store/queries';
import { undoReset } from '../store/session';

type Size = { width: number; fit: Fit };

const zero = totalReadout({ offsetMs: 0, moving: false });

export function ReadyFace({ width, fit }: Size): ReactNode {
  return (
    <HeroCard compact={fit === 'compact'}>
      <MainDigits
        {...zero}
        width={width - heroInset}
        height={faceSizes[fit].big + faceSizes[fit].below}
      />
    </HeroCard>
  );
}

/** What can be chosen before Start. `children` scroll with it, above. */
export function Choices({
  session,
  children,
  width,
  fit,
}: Size & { session: Session; children: ReactNode }): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {children}
      <TextScaleLimit max={1.3}>
        <Row style={styles.question}>
          <Text variant="label" role="heading" aria-level={2} grow>
            What are you timing?
          </Text>
          {session.beforeReset && (
            <Button variant="plain" icon="undo" label="Undo reset" onPress={undoReset} />
          )}
        </Row>
      </TextScaleLimit>
      <KindCards chosen={session.plan.kind} width={width} compact={fit === 'compact'} />
      <PlanLine />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.sm },
  question: { minHeight: size.control / 2 },
});
