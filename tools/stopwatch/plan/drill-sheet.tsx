import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { ReadField, type ReadFieldProps } from '@/components/read-field';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { Segments, type Option } from '@/components/ui/segments';
import { Sheet } from '@/components/ui/sheet';
import { HueScope } from '@/contexts/theme';
import { useNumbers } from '@/hooks/use-numbers';
import { useQuery } from '@/hooks/use-query';
import { empty } from '@/lib/reading';
import { drillFormOf, readDrill, type DrillField, type DrillKind } from './drill-form';
import { SetupSheet } from './setup-sheet';
import { hasTimedRest, type RestRule } from '../rules/plan';
import { changePlan } from '../store/plan';
import { sessionQuery, type Session } from '../store/queries';
import { kinds } from '../text/kinds';

const restRules: readonly (Option<RestRule> & { note: string })[] = [
  { value: 'none', label: 'No rest', note: 'A rep starts as the last one ends' },
  { value: 'tap', label: 'Until I tap', note: 'A rep starts when you tap' },
  { value: 'fixed', label: 'Fixed rest', note: 'A rep starts after the rest time' },
  { value: 'every', label: 'Leave every', note: 'Reps start the same time apart' },
];

/** The plan of Repeats or Group. Done makes it the stopwatch's. */
export function DrillSheet({ kind, onClose }: { kind: DrillKind; onClose: () => void }): ReactNode {
  const session = useQuery(sessionQuery);
  const [step, setStep] = useState<'untouched' | 'typed' | 'setup'>('untouched');
  return (
    <HueScope hue={kinds[kind].hue}>
      {step === 'setup' ? (
        <SetupSheet onClose={onClose} />
      ) : (
        <Sheet title={kinds[kind].label} unsaved={step === 'typed'} onClose={onClose}>
          {session && (
            <DrillFields
              session={session}
              kind={kind}
              onType={() => setStep('typed')}
              onDone={onClose}
              onSetup={() => setStep('setup')}
            />
          )}
        </Sheet>
      )}
    </HueScope>
  );
}

type Props = Record<'onType' | 'onDone' | 'onSetup', () => void> & {
  session: Session;
  kind: DrillKind;
};

function DrillFields({ session, kind, onType, onDone, onSetup }: Props): ReactNode {
  const [form, setForm] = useState(() => drillFormOf(session.choices, kind));
  const [tried, setTried] = useState(false);
  const { readings, plan } = readDrill(form, session, useNumbers().locale);
  const namesField = useRef<TextInput>(null);
  const fixed = session.marks.length > 0;
  const timed = hasTimedRest(form);

  /** A field left empty is at fault only once Done has been tried. */
  function bind(name: DrillField, inUse = true): Pick<ReadFieldProps, 'input' | 'error'> {
    const text = inUse ? form[name] : '';
    function setText(next: string): void {
      setForm((before) => ({ ...before, [name]: next }));
      onType();
    }
    return {
      input: { text, setText, reading: text ? readings[name] : empty },
      error: tried && inUse ? readings[name].reason : undefined,
    };
  }
  function keepPlan(then: () => void): void {
    setTried(true);
    if (plan && changePlan(plan)) then();
    // On a short screen, its message would be out of sight from Done.
    else if (readings.names.reason) namesField.current?.focus();
  }
  return (
    <>
      {kind === 'group' && (
        <Row wrap gap="md" align="flex-start">
          <Column minWidth={170}>
            <ReadField
              ref={namesField}
              label="Names"
              note="One a line, in starting order"
              lines={5}
              autoCapitalize="words"
              {...bind('names')}
            />
          </Column>
          <Column minWidth={90}>
            <ReadField
              label="Start gap"
              placeholder="None"
              note="In seconds"
              keyboardType="numbers-and-punctuation"
              disabled={fixed}
              {...bind('startGap')}
            />
          </Column>
        </Row>
      )}
      <Segments
        label="Between reps"
        note={
          fixed
            ? 'Reset the run to change its rests'
            : restRules.find(({ value }) => value === form.rest)?.note
        }
        options={restRules}
        value={form.rest}
        disabled={fixed}
        onChange={(rest) => setForm({ ...form, rest })}
      />
      <Row wrap gap="md" align="flex-start">
        <Column>
          <ReadField
            label="Rest time"
            placeholder={timed ? '90 or 1:30' : undefined}
            keyboardType="numbers-and-punctuation"
            disabled={fixed || !timed}
            {...bind('restTime', timed)}
          />
        </Column>
        <Column>
          <ReadField label="Reps" placeholder="No limit" inputMode="numeric" {...bind('reps')} />
        </Column>
      </Row>
      <Button label="Done" icon="check" onPress={() => keepPlan(onDone)} />
      <Button
        variant="plain"
        icon="tune"
        label="Distance and target"
        onPress={() => keepPlan(onSetup)}
      />
    </>
  );
}
