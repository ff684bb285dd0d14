import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { fills, ink, paper } from '@/constants/palette';
import { radius, size, space, stroke } from '@/constants/tokens';
import { OnFill } from '@/contexts/theme';
import { announce } from '@/lib/device/announce';
import { vibrate } from '@/lib/device/haptics';
import type { TapPerson } from './person-button';
import { pressMark } from '../controls/presses';
import { refusalText } from '../text/kinds';

type Refusal = { message: string; recordAnyway: () => unknown };

const offerMs = 8000;

/** Takes taps on people. One that comes too early keeps its time, and is offered in its turn. */
export function usePeopleTaps(): { tapPerson: TapPerson; notice: ReactNode } {
  const [refusals, setRefusals] = useState<Refusal[]>([]);
  const newest = refusals.at(-1);
  useEffect(() => {
    if (!newest) return;
    const timeout = setTimeout(() => setRefusals([]), offerMs);
    return () => clearTimeout(timeout);
  }, [newest]);

  const tapPerson: TapPerson = ({ person, name }, timestamp) => {
    const outcome = pressMark(timestamp, person);
    if (outcome.kind !== 'refused') return;
    const message = refusalText(name, outcome.why);
    vibrate('stop');
    announce(`${message}. Record anyway is available.`);
    setRefusals((earlier) => [
      ...earlier.filter((refusal) => refusal.message !== message),
      { message, recordAnyway: outcome.recordAnyway },
    ]);
  };
  function record(): void {
    newest?.recordAnyway();
    setRefusals(refusals.slice(0, -1));
  }
  return { tapPerson, notice: newest && <Notice message={newest.message} onRecord={record} /> };
}

/** Not a toast, which would cover someone else's button. */
function Notice({ message, onRecord }: { message: string; onRecord: () => void }): ReactNode {
  return (
    <View style={styles.notice}>
      <OnFill>
        <Text variant="strong" size={14} numberOfLines={2} grow style={styles.message}>
          {message}
        </Text>
        <Touchable label="Record anyway" fill={paper} onPress={onRecord} style={styles.record}>
          <Text variant="label" size={12}>
            Record anyway
          </Text>
        </Touchable>
      </OnFill>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    height: size.control,
    overflow: 'hidden',
    borderWidth: stroke.thin,
    borderColor: ink,
    borderRadius: radius.control,
    backgroundColor: fills.bad,
  },
  message: { paddingHorizontal: space.sm },
  record: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderLeftWidth: stroke.thin,
    borderColor: ink,
  },
});
