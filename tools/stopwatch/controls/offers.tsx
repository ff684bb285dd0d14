import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { fills, ink, paper } from '@/constants/palette';
import { radius, size, space, stroke } from '@/constants/tokens';
import { OnFill } from '@/contexts/theme';
import { announce } from '@/lib/device/announce';

type Offer = { message: string; label: string; take: () => void };
export type MakeOffer = (message: string, take: () => void, label?: string) => void;

const offerMs = 8000;

/** Offers, newest first, in room that is kept for them. A toast would swallow the next mark. */
export function useOffers(): { offer: MakeOffer; notice: ReactNode } {
  const [offers, setOffers] = useState<Offer[]>([]);
  const newest = offers.at(-1);
  useEffect(() => {
    if (!newest) return;
    const timeout = setTimeout(() => setOffers([]), offerMs);
    return () => clearTimeout(timeout);
  }, [newest]);

  const offer = useCallback<MakeOffer>((message, take, label = 'Undo') => {
    announce(`${message}. ${label} is available.`);
    setOffers((earlier) => [
      ...earlier.filter((each) => each.message !== message),
      { message, label, take },
    ]);
  }, []);
  function take(): void {
    newest?.take();
    setOffers(offers.slice(0, -1));
  }
  return { offer, notice: newest && <Notice {...newest} take={take} /> };
}

function Notice({ message, label, take }: Offer): ReactNode {
  return (
    <View style={styles.notice}>
      <OnFill>
        <Text variant="strong" size={14} numberOfLines={2} grow style={styles.message}>
          {message}
        </Text>
        <Touchable label={label} fill={paper} onPress={take} style={styles.record}>
          <Text variant="label" size={12}>
            {label}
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
    pointerEvents: 'box-none',
  },
  message: { paddingHorizontal: space.sm, pointerEvents: 'none' },
  record: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderLeftWidth: stroke.thin,
    borderColor: ink,
  },
});
