import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { hues, ink, paper, type HueName } from '@/constants/palette';
import type { LiveClock } from './live-clock';
import { LiveTurn } from './painters';

export type Turn = {
  clock: LiveClock;
  periodMs: number;
  /** Marked on the rim. */
  fastestMs?: number;
  /** The colour of the part that the hand has swept. */
  swept: HueName;
};

function disc(diameter: number): ViewStyle {
  return { width: diameter, height: diameter, borderRadius: diameter / 2 };
}

export function Dial({
  clock,
  periodMs,
  fastestMs,
  swept,
  size,
}: Turn & { size: number }): ReactNode {
  const turn = { clock, periodMs };
  const half = size / 2;
  const line = Math.max(2, Math.round(size / 24));

  // A half disc turns into view behind each half of the face, which draws the swept part.
  const sweep = (
    <View
      style={{
        width: half,
        height: size,
        borderTopLeftRadius: half,
        borderBottomLeftRadius: half,
        backgroundColor: hues[swept].from,
      }}
    />
  );
  return (
    <View testID="dial" style={[styles.face, disc(size)]}>
      {[half, 0].map((left) => (
        <View key={left} style={[styles.window, { left, width: half, height: size }]}>
          <View style={[disc(size), { left: -left }]}>
            <LiveTurn {...turn} from={left ? 0 : 180} to={left ? 180 : 360}>
              {sweep}
            </LiveTurn>
          </View>
        </View>
      ))}
      <Rim size={size} line={line} />
      <LiveTurn {...turn}>
        <View
          style={{
            marginTop: 2.5 * line,
            marginLeft: half - line * 0.6,
            width: line * 1.2,
            height: half - 2.5 * line,
            borderRadius: line,
            backgroundColor: ink,
          }}
        />
      </LiveTurn>
      <View style={[styles.layer, disc(3 * line), { backgroundColor: ink }]} />
      {fastestMs !== undefined && (
        <View
          testID="fastest-mark"
          style={[
            styles.markArm,
            { transform: [{ rotate: `${(fastestMs / periodMs) * 360}deg` }] },
          ]}
        >
          <View
            style={[styles.mark, disc(3.5 * line), { top: -1.25 * line, borderWidth: line * 0.6 }]}
          />
        </View>
      )}
    </View>
  );
}

function Rim({ size, line }: { size: number; line: number }): ReactNode {
  const tick = {
    width: line / 2,
    height: size,
    borderTopWidth: 2.2 * line,
    borderBottomWidth: 2.2 * line,
  };
  return (
    <>
      {[0, 30, 60, 90, 120, 150].map((degrees) => (
        <View
          key={degrees}
          style={[styles.layer, tick, { transform: [{ rotate: `${degrees}deg` }] }]}
        />
      ))}
      <View
        style={[
          styles.layer,
          { width: size + 2, height: size + 2, borderRadius: size, borderWidth: line + 1 },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: 'center', justifyContent: 'center', backgroundColor: paper },
  window: { position: 'absolute', top: 0, overflow: 'hidden' },
  layer: { position: 'absolute', borderColor: ink },
  markArm: { position: 'absolute', width: '100%', height: '100%', alignItems: 'center' },
  mark: { backgroundColor: hues.green.to, borderColor: ink },
});
