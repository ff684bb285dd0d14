import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { useContentWidth } from '@/components/ui/layout';
import { fills } from '@/constants/palette';
import { space } from '@/constants/tokens';
import { useSignal } from '@/hooks/use-signal';
import { save, saveFailed } from '@/lib/db/save';

/** Shows a banner above every screen for as long as changes have not reached the disk. */
export function SaveFailureGuard({ children }: { children: ReactNode }): ReactNode {
  const failed = useSignal(saveFailed);
  const insets = useSafeAreaInsets();
  const { margin } = useContentWidth();
  return (
    <>
      {failed && (
        <View
          style={[styles.band, { paddingTop: insets.top + space.sm, paddingHorizontal: margin }]}
        >
          <Banner
            tone="error"
            message="Couldn't save your latest changes. Free some storage, and keep the app open until they are saved."
            action={<Button variant="plain" label="Retry" onPress={() => void save()} />}
          />
        </View>
      )}
      <SafeAreaInsetsContext value={failed ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </>
  );
}

const styles = StyleSheet.create({ band: { backgroundColor: fills.bad, paddingBottom: space.sm } });
