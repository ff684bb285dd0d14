import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Sink } from './sink';
import { Control, type ControlProps } from './touchable';

type Props = ControlProps & {
  depth: number;
  shadow: string;
  cornerRadius: number;
  faceStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A control with a hard shadow. The shadow is its own plate, so it stays put as the face sinks. */
export function Raised({
  depth,
  shadow,
  cornerRadius,
  style,
  faceStyle,
  children,
  ...props
}: Props): ReactNode {
  const plate = (
    <View
      style={[
        styles.plate,
        { top: depth, left: depth, borderRadius: cornerRadius, backgroundColor: shadow },
      ]}
    />
  );
  return (
    <Control
      {...props}
      style={[{ paddingRight: depth, paddingBottom: depth, borderRadius: cornerRadius }, style]}
    >
      {({ pressed }) => (
        <>
          {plate}
          <Sink
            distance={pressed ? depth : 0}
            style={[styles.face, { borderRadius: cornerRadius }, faceStyle]}
          >
            {children}
          </Sink>
        </>
      )}
    </Control>
  );
}

const styles = StyleSheet.create({
  plate: { position: 'absolute', right: 0, bottom: 0 },
  face: { flexGrow: 1 },
});
