import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/ui/layout';
import { size, space } from '@/constants/tokens';
import { BigDisplayButton, MainDigits } from '../face/main-digits';
import { totalReadout } from '../face/readouts';
import type { LiveClock } from '../live/live-clock';

/** The clock alone, which leaves the room to the people. */
export function GroupFace({ clock, width }: { clock: LiveClock; width: number }): ReactNode {
  return (
    <Row style={styles.row}>
      <MainDigits
        {...totalReadout(clock)}
        width={width - size.control - space.sm}
        height={size.control}
      />
      <BigDisplayButton outlined />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'space-between' } });
