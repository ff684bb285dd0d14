import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useContentWidth } from '@/components/ui/layout';
import { fills } from '@/constants/palette';
import { space } from '@/constants/tokens';
import { useSignal } from '@/hooks/use-signal';
import { lastRefused, save, saveFailed, type Statement } from '@/lib/db/save';
import { tableOf } from '@/lib/db/statements';

/** What the user calls each table, by the start of its name. */
const subjects = {
  list: 'a list',
  notes: 'a note',
  stopwatchRuns: 'a saved run',
  stopwatch: 'the stopwatch',
  timer: 'a timer',
  countdown: 'a countdown',
  clockZones: 'your time zones',
  palette: 'your palette',
  currencyRates: 'the currency rates',
  manualRates: 'a currency rate',
  rateMeta: 'the currency rates',
  history: 'the calculator’s history',
  picker: 'the random picker’s history',
  settings: 'your settings',
  toolPrefs: 'your favourite and recent tools',
  kept: 'the inputs that a tool reopens with',
};

function refusalText(statements: readonly Statement[]): string {
  const [table] = statements.map(tableOf);
  const [, subject = 'your data'] =
    Object.entries(subjects).find(([start]) => table?.startsWith(start)) ?? [];
  return `Couldn't save a change to ${subject}. Your other changes are not affected.`;
}

/** Shows a banner above every screen while changes wait for the disk, or after one was given up. */
export function SaveFailureGuard({ children }: { children: ReactNode }): ReactNode {
  const waiting = useSignal(saveFailed);
  const refused = useSignal(lastRefused);
  const failed = waiting || refused !== undefined;
  const insets = useSafeAreaInsets();
  const { margin } = useContentWidth();
  return (
    <>
      {failed && (
        <View
          style={[styles.band, { paddingTop: insets.top + space.sm, paddingHorizontal: margin }]}
        >
          {refused && (
            <Banner
              tone="error"
              message={refusalText(refused)}
              action={
                <Button variant="plain" label="OK" onPress={() => lastRefused.set(undefined)} />
              }
            />
          )}
          {waiting && (
            <Banner
              tone="error"
              message="Couldn't save your latest changes. Free some storage, and keep the app open until they are saved."
              action={<Button variant="plain" label="Retry" onPress={() => void save()} />}
            />
          )}
        </View>
      )}
      <SafeAreaInsetsContext value={failed ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}

const styles = StyleSheet.create({ band: { backgroundColor: fills.bad, paddingBottom: space.sm } });
